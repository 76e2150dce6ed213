/** Why a file cannot be opened, whatever the password. */
export const FILE_FAULTS = [
  'notKdbx',
  'damaged',
  'keePass1',
  'unsupportedVersion',
  'twofish',
  'unsupportedCipher',
  'unsupportedKdf',
  'oldArgon2',
  'kdfTooCostly',
  'tooLarge',
] as const;
export type FileFault = (typeof FILE_FAULTS)[number];

export type SafeErrorCode =
  | FileFault
  | 'wrongCredentials'
  | 'invalidKeyFile'
  /** The key was used after `forget`. */
  | 'locked'
  | 'notFound'
  /** The root was moved or deleted, or a group moved into itself. */
  | 'invalidMove'
  /** A custom field's name is empty, used twice, or that of a standard field. */
  | 'invalidFieldName'
  /** A secret holds half of a surrogate pair, which UTF-8 could only store as something else. */
  | 'invalidText';

/** Its message is the code alone, so that logging it reveals nothing from the safe. */
export class SafeError extends Error {
  constructor(readonly code: SafeErrorCode) {
    super(code);
    this.name = 'SafeError';
  }
}

/** For what every sound file has. */
export function required<T>(value: T | null | undefined): T {
  if (value === undefined || value === null) throw new SafeError('damaged');
  return value;
}
