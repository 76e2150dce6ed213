import { ByteUtils } from 'kdbxweb';

export function joinBytes(parts: (ArrayBuffer | Uint8Array)[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.byteLength, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(ArrayBuffer.isView(part) ? part : new Uint8Array(part), offset);
    offset += part.byteLength;
  }
  return joined;
}

export function sameBytes(a: ArrayBuffer | Uint8Array, b: ArrayBuffer | Uint8Array): boolean {
  return ByteUtils.arrayBufferEquals(ByteUtils.arrayToBuffer(a), ByteUtils.arrayToBuffer(b));
}
