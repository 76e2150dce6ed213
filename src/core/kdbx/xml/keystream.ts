import { type KdbxHeader, ProtectSaltGenerator } from 'kdbxweb';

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

  private constructor(private readonly generator: ProtectSaltGenerator) {}

  static async of({ protectedStreamKey, crsAlgorithm }: KdbxHeader): Promise<Keystream> {
    const key = required(protectedStreamKey);
    return new Keystream(await ProtectSaltGenerator.create(key, required(crsAlgorithm)));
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
    this.bytes.set(new Uint8Array(this.generator.getSalt(length - this.length)), this.length);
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
