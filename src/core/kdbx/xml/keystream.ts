import { Consts, CryptoEngine, type KdbxHeader, ProtectSaltGenerator } from 'kdbxweb';

import type { Cryptography } from '@/device/cryptography';

import { required } from '../errors';
import type { Pacer } from '../pacer';

const STEP_BYTES = 2048;

/**
 * A file's protected values are masked with one stream, in the order in which they appear. This
 * generates it as far as it is asked for and keeps it, so that any value can be read on its own.
 */
export class Keystream {
  private bytes = new Uint8Array(0);
  private length = 0;

  private constructor(private readonly generate: (size: number) => Uint8Array) {}

  static async of(header: KdbxHeader, cryptography: Cryptography): Promise<Keystream> {
    const key = required(header.protectedStreamKey);
    if (header.crsAlgorithm !== Consts.CrsAlgorithm.ChaCha20) {
      const generator = await ProtectSaltGenerator.create(key, required(header.crsAlgorithm));
      return new Keystream((size) => new Uint8Array(generator.getSalt(size)));
    }
    // In an interpreter, kdbxweb's own ChaCha20 needs about a second for each megabyte.
    const seed = new Uint8Array(await CryptoEngine.sha512(key));
    const chacha = cryptography.chacha20(seed.slice(0, 32), seed.slice(32, 44));
    return new Keystream((size) => chacha(new Uint8Array(size)));
  }

  /** Masks or unmasks `size` bytes from `start`, with the stream from `offset`. */
  toggleMask(bytes: Uint8Array, start: number, size: number, offset: number): void {
    const mask = this.upTo(offset + size);
    for (let index = 0; index < size; index++) bytes[start + index]! ^= mask[offset + index]!;
  }

  /** The stream from its start, valid at least up to `end`. */
  private upTo(end: number): Uint8Array {
    if (end <= this.length) return this.bytes;
    const length = Math.ceil(end / STEP_BYTES) * STEP_BYTES;
    if (length > this.bytes.length) {
      const known = this.bytes;
      this.bytes = new Uint8Array(2 * length);
      this.bytes.set(known);
    }
    this.bytes.set(this.generate(length - this.length), this.length);
    this.length = length;
    return this.bytes;
  }

  async generateAhead(end: number, pacer: Pacer): Promise<void> {
    while (this.length < end) {
      await pacer.pauseIfDue();
      this.upTo(this.length + STEP_BYTES);
    }
  }
}
