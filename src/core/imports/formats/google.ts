import { toBase32 } from '@exodus/bytes/base32.js';
import { fromBase64any } from '@exodus/bytes/base64.js';
import { PbfReader } from 'pbf';

import { isExportCode, splitName } from '@/core/otp/setup-uri';
import { type RawToken, readToken } from '@/core/otp/token';
import { percentDecode } from '@/core/otp/uri-parameters';

import { nameOfNumber, type Row } from '../rows';

/** Ten accounts go in a code. */
const MAX_CODES = 1000;

const ALGORITHMS = { 0: 'SHA1', 1: 'SHA1', 2: 'SHA256', 3: 'SHA512' };
const DIGITS = { 0: '6', 1: '6', 2: '8' };
const TYPES = { 0: 'totp', 1: 'hotp', 2: 'totp' };

/** One QR code of a Google Authenticator export. */
export interface ExportCode {
  /** Shared by the codes of one export. */
  batch: number;
  /** From 1, as Google Authenticator shows it. */
  number: number;
  total: number;
  rows: Row[];
}

/** Null when the text is no export code, or a damaged one. */
export function readExportCode(text: string): ExportCode | null {
  const data = isExportCode(text) && /[?&]data=([^&#]+)/i.exec(text.trim())?.[1];
  if (!data) return null;
  try {
    // A "+" that was left unescaped may have become a space on its way here.
    const bytes = fromBase64any(percentDecode(data).replaceAll(' ', '+').replaceAll('=', ''));
    const code = readWhole(bytes, readCodeField, { batch: 0, number: 1, total: 1, rows: [] });
    const isNumbered = code.number <= code.total && code.total <= MAX_CODES;
    return isNumbered && code.rows.length > 0 ? code : null;
  } catch {
    return null;
  }
}

/** The reader would hand back a key that was cut short as if it were whole. */
function readWhole<Result>(
  bytes: Uint8Array,
  readField: (field: number, result: Result, reader: PbfReader) => void,
  result: Result,
): Result {
  const reader = new PbfReader(bytes);
  reader.readFields(readField, result);
  if (reader.pos !== bytes.length) throw new Error('The message was cut short.');
  return result;
}

function readCodeField(field: number, code: ExportCode, reader: PbfReader): void {
  if (field === 1) code.rows.push(readAccount(reader.readBytes()));
  else if (field === 3) code.total = reader.readVarint() || 1;
  else if (field === 4) code.number = reader.readVarint() + 1;
  else if (field === 5) code.batch = reader.readVarint(true);
}

function readAccount(bytes: Uint8Array): Row {
  const raw = readWhole<RawToken>(bytes, readAccountField, {});
  const name = raw.label ?? '';
  const hasPrefix = !raw.issuer || name.startsWith(`${raw.issuer}:`);
  return { reading: readToken(hasPrefix ? { ...raw, ...splitName(name, raw.issuer ?? '') } : raw) };
}

function readAccountField(field: number, raw: RawToken, reader: PbfReader): void {
  if (field === 1) raw.secret = toBase32(reader.readBytes());
  else if (field === 2) raw.label = reader.readString();
  else if (field === 3) raw.issuer = reader.readString();
  else if (field === 4) raw.algorithm = nameOfNumber(ALGORITHMS, reader.readVarint());
  else if (field === 5) raw.digits = nameOfNumber(DIGITS, reader.readVarint());
  else if (field === 6) raw.type = nameOfNumber(TYPES, reader.readVarint());
  else if (field === 7) raw.counter = reader.readVarint(true);
}
