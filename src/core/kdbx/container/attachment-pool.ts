import { ByteUtils, KdbxBinaries, type KdbxBinaryIn, ProtectedValue } from 'kdbxweb';

const WORD = Int32Array.BYTES_PER_ELEMENT;

/** Every open and save unmasks each attachment, which kdbxweb does one byte at a time. */
class MaskedAttachment extends ProtectedValue {
  override getBinary(): Uint8Array {
    const { salt } = this;
    const bytes = this.value.slice();
    const count = Math.floor(bytes.length / WORD);
    const words = new Int32Array(bytes.buffer, 0, count);
    const saltWords = new Int32Array(salt.buffer, 0, count);
    for (let at = 0; at < count; at++) words[at]! ^= saltWords[at]!;
    for (let at = count * WORD; at < bytes.length; at++) bytes[at]! ^= salt[at]!;
    return bytes;
  }
}

export class AttachmentPool extends KdbxBinaries {
  override addWithId(id: string, binary: KdbxBinaryIn): void {
    if (!(binary instanceof ProtectedValue)) return super.addWithId(id, binary);
    const { arrayToBuffer } = ByteUtils;
    super.addWithId(
      id,
      new MaskedAttachment(arrayToBuffer(binary.value), arrayToBuffer(binary.salt)),
    );
  }
}
