import { toBase32 } from '@exodus/bytes/base32.js';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Secret } from 'otpauth';

/** Ten times a SHA512 key, and still within a QR code. */
const MAX_SECRET_LENGTH = 1024;

/** Services print keys in groups. A web page adds its own dashes and invisible marks. */
function withoutSeparators(typed: string): string {
  return typed.replace(/[\s\u200b-\u2015-]/g, '');
}

/** The key in its one canonical spelling, or null when the text is not a Base32 key. */
export function readBase32Secret(text: string): string | null {
  // The alphabet is checked before the case changes, because "ß" would become "SS".
  const letters = /^([A-Za-z2-7]{2,})=*$/.exec(withoutSeparators(text))?.[1];
  if (!letters || letters.length > MAX_SECRET_LENGTH) return null;
  // Some services draw random letters, so a last partial group may carry bits that mean nothing.
  return letters.length % 8 === 0 ? letters.toUpperCase() : Secret.fromBase32(letters).base32;
}

/** The same for a key that the user says is hexadecimal. */
export function readHexSecret(text: string): string | null {
  const digits = /^(?:0x)?([\da-f]+)$/i.exec(withoutSeparators(text).replaceAll(':', ''))?.[1];
  return digits && digits.length % 2 === 0 ? readBase32Secret(Secret.fromHex(digits).base32) : null;
}

export function readBase64Secret(text: string): string | null {
  try {
    return toBase32(fromBase64(text.trim()));
  } catch {
    return null;
  }
}
