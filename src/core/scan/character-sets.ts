import { TextDecoder } from '@exodus/bytes/encoding.js';

// Accented Latin-1 letters are often valid Shift-JIS too, but come out as lone or rare characters
// among ASCII ones. Japanese has kana, or characters whose first byte is no letter in Latin-1.
const KANA = /[\u3041-\u30ff]|[\uff66-\uff9f]{3}/;
const KANJI_PAIR = /[\u4e00-\u9fff]{2}/;

/** Bytes in their declared character set or, failing that, in UTF-8, Shift-JIS or Latin-1. */
export function decodeText(bytes: Uint8Array, declared?: string): string {
  return (
    (declared ? strictly(declared, bytes) : null) ??
    strictly('utf-8', bytes) ??
    asJapanese(bytes) ??
    new TextDecoder('latin1').decode(bytes)
  );
}

function asJapanese(bytes: Uint8Array): string | null {
  const text = strictly('shift_jis', bytes) ?? '';
  const hasCommonKanji = KANJI_PAIR.test(text) && bytes.some((byte) => byte > 0x87 && byte < 0xa0);
  return KANA.test(text) || hasCommonKanji ? text : null;
}

function strictly(characterSet: string, bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(characterSet, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
