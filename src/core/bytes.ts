type Bytes = ArrayBuffer | Uint8Array;

const viewOf = (bytes: Bytes): Uint8Array =>
  ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes);

export function joinBytes(parts: Bytes[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.byteLength, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(viewOf(part), offset);
    offset += part.byteLength;
  }
  return joined;
}

export function sameBytes(one: Bytes, other: Bytes): boolean {
  const a = viewOf(one);
  const b = viewOf(other);
  const { length } = a;
  if (length !== b.length) return false;
  for (let at = 0; at < length; at++) if (a[at] !== b[at]) return false;
  return true;
}
