import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { findFileFault } from '@/core/kdbx/safe-file';

import { type ExportFile, ImportError } from './export-file';
import { readAegis } from './formats/aegis';
import { isAndOtp, readAndOtp, readEncryptedAndOtp } from './formats/and-otp';
import { isBitwardenCsv, readBitwarden, readBitwardenCsv } from './formats/bitwarden';
import { readFreeOtp } from './formats/free-otp';
import { keePassError, keePassUnlocker } from './formats/keepass';
import { readEncryptedProton, readProton } from './formats/proton';
import { readEncryptedStratum, readOldEncryptedStratum, readStratum } from './formats/stratum';
import { readTwoFas } from './formats/two-fas';
import { readUriList } from './formats/uri-list';

/** KeePass files have the safe's own limit. */
const MAX_EXPORT_BYTES = 32 * 1024 * 1024;
const PICTURE_SIGNATURE = /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp)/;
const DOCUMENT_SIGNATURE = /^(?:PK\x03\x04|%PDF|SQLite|\xac\xed\0)/;

/** Works out a file's format from its contents. Pass what it throws to `importFault`. */
export async function readExport(bytes: Uint8Array): Promise<ExportFile> {
  const keePassFault = await findFileFault(bytes);
  if (!keePassFault) return { source: 'keePass', unlock: keePassUnlocker(bytes) };
  if (keePassFault !== 'notKdbx') throw keePassError(keePassFault);
  if (bytes.length > MAX_EXPORT_BYTES) throw new ImportError('tooLarge');

  const signature = isomorphicDecode(bytes.subarray(0, 16));
  if (signature === 'AUTHENTICATORPRO') return readEncryptedStratum(bytes);
  if (signature === 'AuthenticatorPro') return readOldEncryptedStratum(bytes);
  if (PICTURE_SIGNATURE.test(signature)) throw new ImportError('picture');
  if (DOCUMENT_SIGNATURE.test(signature)) throw new ImportError('unknownFormat');

  const text = legacyHookDecode(bytes);
  if (looksEncrypted(text)) return readEncryptedAndOtp(bytes);
  if (/^\s*(?:\{|\[\s*[{\]])/.test(text)) return readJson(JSON.parse(text.trim()));
  // A note in a Bitwarden item may hold a line that is a setup code.
  const file = isBitwardenCsv(text) ? readBitwardenCsv(text) : readUriList(text);
  if (!file) throw new ImportError('unknownFormat');
  return file;
}

/** Random bytes hold both control characters and sequences that are not UTF-8. */
function looksEncrypted(text: string): boolean {
  const start = text.slice(0, 1024);
  return /[\0-\x08\x0e-\x1f]/.test(start) && start.includes('\ufffd');
}

function readJson(json: object): ExportFile {
  if (isAndOtp(json)) return readAndOtp(json);
  const names = Object.keys(json);
  const has = (...wanted: string[]): boolean => wanted.every((name) => names.includes(name));
  if (has('header', 'db')) return readAegis(json);
  if (has('schemaVersion', 'services') || has('servicesEncrypted')) return readTwoFas(json);
  if (has('Authenticators')) return readStratum(json);
  if (has('tokens', 'tokenOrder')) return readFreeOtp(json);
  if (has('encrypted') || has('folders', 'items')) return readBitwarden(json);
  if (has('version', 'entries')) return readProton(json);
  if (has('salt', 'content')) return readEncryptedProton(json);
  throw new ImportError(has('kdfParams') ? 'encryptedEnte' : 'unknownFormat');
}
