import { TextDecoder } from '@exodus/bytes/encoding.js';

const JAPANESE = /[\u3041-\u30ff]|[\u4e00-\u9fff]{2}|[\uff66-\uff9f]{3}/;

/** Bytes in their declared character set or, failing that, in UTF-8, Shift-JIS or Latin-1. */
export function decodeText(bytes: Uint8Array, declared?: string): string {
  return (
    (declared ? strictly(declared, bytes) : null) ??
    strictly('utf-8', bytes) ??
    asJapanese(bytes) ??
    new TextDecoder('latin1').decode(bytes)
  );
}

/** Latin-1 letters are often valid Shift-JIS too, so Japanese needs a byte that is no such letter. */
function asJapanese(bytes: Uint8Array): string | null {
  const text = strictly('shift_jis', bytes) ?? '';
  return JAPANESE.test(text) && bytes.some((byte) => byte >= 0x80 && byte < 0xc0) ? text : null;
}

function strictly(characterSet: string, bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(characterSet, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
