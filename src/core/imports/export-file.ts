import type { KdbxDevice } from '@/core/kdbx/types';
import type { NewAccount } from '@/core/otp/account-book';
import type { TokenFault, TokenName } from '@/core/otp/token';

export type Source =
  | 'aegis'
  | 'andOtp'
  | 'bitwarden'
  | 'freeOtp'
  | 'google'
  | 'keePass'
  | 'proton'
  | 'stratum'
  | 'twoFas'
  | 'uriList';

export interface Skipped extends TokenName {
  /** From 1, in the order of the file. It names a row that has no readable name. */
  row: number;
  reason: TokenFault | 'trashed';
}

export interface ExportContents {
  accounts: NewAccount[];
  skipped: Skipped[];
  /** The numbers of the Google export codes that belong with these, but were not read. */
  missingCodes: number[];
}

interface ExportCredentials {
  password: string;
  keyFile?: Uint8Array;
}

export type Unlock = (
  credentials: ExportCredentials,
  device: KdbxDevice,
) => Promise<ExportContents>;

export type ExportFile =
  { source: Source; contents: ExportContents } | { source: Source; unlock: Unlock };

export type ImportFault =
  | 'unknownFormat'
  | 'picture'
  | 'damaged'
  | 'tooLarge'
  | 'tooCostly'
  | 'wrongPassword'
  | 'invalidKeyFile'
  | 'unsupportedKeePass'
  | 'encryptedAegis'
  | 'encryptedBitwarden'
  | 'encryptedEnte';

/** Its message is the fault alone, so that it reveals nothing from the file. */
export class ImportError extends Error {
  constructor(readonly fault: ImportFault) {
    super(fault);
    this.name = 'ImportError';
  }
}

/** Readers leave bad JSON, Base64 and shapes to the libraries, whose errors may quote the file. */
export function importFault(error: unknown): ImportFault {
  return error instanceof ImportError ? error.fault : 'damaged';
}
