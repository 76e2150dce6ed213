import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

/** KDBX 4 counts seconds from the year 1. */
const SECONDS_BEFORE_1970 = 62_135_596_800;
const BINARY_TIME = /^[A-Za-z\d+/]{10}[AEIMQUYcgkosw048]=$/;
const TEXT_TIME = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** Reads the form of either version. A missing or unreadable time is 0. */
export function parseTime(stored: string): number {
  const text = stored.trim();
  if (!BINARY_TIME.test(text)) return parseTextTime(text) || 0;
  const seconds = fromBase64(text).reduceRight((sum, byte) => sum * 256 + byte, 0);
  return (seconds - SECONDS_BEFORE_1970) * 1000;
}

export function formatTime(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000) + SECONDS_BEFORE_1970);
  return toBase64(new Uint8Array(8).map((_, place) => (seconds / 256 ** place) % 256));
}

/** KDBX 3's form as KDBX 4's. Any other text is left alone. */
export function upgradeTime(stored: string): string {
  const time = parseTextTime(stored.trim());
  return Number.isNaN(time) ? stored : formatTime(time);
}

function parseTextTime(text: string): number {
  const match = TEXT_TIME.exec(text);
  return match ? Date.parse(`${match[1]}${match[2] ?? 'Z'}`) : NaN;
}
