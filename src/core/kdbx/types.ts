import type { Device } from '@/device/device';

export type KdbxDevice = Pick<Device, 'clock' | 'codecs' | 'cryptography'>;

export interface CustomField {
  name: string;
  value: string;
  isProtected: boolean;
}

/** What a user can change in an entry. Times are milliseconds since 1970 throughout. */
export interface EntryContent {
  title: string;
  username: string;
  password: string;
  url: string;
  notes: string;
  /** Every other field, such as `otp`. */
  fields: CustomField[];
  tags: string[];
  expiresAt: number | null;
}

export interface Attachment {
  name: string;
  size: number;
  read(): Uint8Array;
}

/** Values as they are stored: pass one through `Safe.resolve` to show or copy it. */
export interface EntryVersion extends EntryContent {
  modifiedAt: number;
  notesProtected: boolean;
  attachments: Attachment[];
}

interface EntryPlace {
  /** Base64url, so that a route can carry it. */
  uuid: string;
  groupUuid: string;
  inRecycleBin: boolean;
}

export interface SafeEntry extends EntryVersion, EntryPlace {
  createdAt: number;
}

/** A row of a list. References are resolved, except those to a password. */
export interface EntrySummary
  extends EntryPlace, Pick<EntryContent, 'title' | 'username' | 'url' | 'tags' | 'expiresAt'> {}

export interface SafeGroup {
  uuid: string;
  name: string;
  parentUuid: string | null;
  /** True for the bin itself too. */
  inRecycleBin: boolean;
  /** With those of its subgroups. The bin's count for the bin alone. */
  entryCount: number;
}

export interface MergePreview {
  /** The very safe that was asked, when the other copy brings nothing new. */
  merged: Safe;
  added: EntrySummary[];
  /** Edited, moved, restored, or given an earlier version. */
  changed: EntrySummary[];
  /** Moved to the recycle bin or deleted for good. */
  deleted: EntrySummary[];
  /** How many groups were added, renamed, moved or deleted. */
  groupChanges: number;
}

/**
 * The decrypted contents of a file. A safe never changes: an edit returns a new one that shares
 * what it did not touch, or the same one when there was nothing to do. Edits throw `SafeError`.
 */
export interface Safe {
  readonly name: string;
  readonly rootUuid: string;
  /** Null until something has been deleted. */
  readonly recycleBinUuid: string | null;
  /** False when the safe's settings make every delete final. */
  readonly usesRecycleBin: boolean;
  /** The root first, and each group before its subgroups. */
  readonly groups: readonly SafeGroup[];
  /** Sorted by title, those in the recycle bin included. */
  readonly entries: readonly EntrySummary[];

  group(uuid: string): SafeGroup | undefined;
  entry(uuid: string): SafeEntry | undefined;
  /** Earlier versions, newest first. */
  history(uuid: string): EntryVersion[];
  /** Entries outside the bin that hold every word, title matches first. Secrets are not searched. */
  search(query: string): EntrySummary[];
  /** Replaces each `{REF:…}` by the value that it points to, unless that is an unwanted password. */
  resolve(text: string, wanted?: { passwords: boolean }): string;

  addEntries(groupUuid: string, contents: Partial<EntryContent>[]): { safe: Safe; uuids: string[] };
  /** What is left out stays as it is. `fields` replaces all custom fields. */
  updateEntry(uuid: string, changes: Partial<EntryContent>): Safe;
  /** `index` counts as in `history`. The current version goes to the history. */
  restoreVersion(uuid: string, index: number): Safe;
  addGroup(parentUuid: string, name: string): { safe: Safe; uuid: string };
  renameGroup(uuid: string, name: string): Safe;
  /** Moves an entry or a group. */
  move(uuid: string, groupUuid: string): Safe;
  /** Sends an entry or a group to the bin. Final when it is there already, or there is no bin. */
  remove(uuid: string): Safe;
  /** Takes an entry or a group out of the bin, to where it came from or else to the root. */
  restore(uuid: string): Safe;
  emptyRecycleBin(): Safe;
  /** Records the date, by which desktop clients remind their users to change the password. */
  markPasswordChanged(): Safe;

  isCopyOf(other: Safe): boolean;
  /** `merged` grows from this safe, so it lacks any edit made while the user was deciding. */
  merge(other: Safe): Promise<MergePreview>;
}

/** With a key file, an empty password also opens a safe that has none. */
export type SafeCredentials = ({ password: string | null } | { passwordDigest: string }) & {
  keyFile?: Uint8Array | null;
};

export interface UnlockProgress {
  step: 'derivingKey' | 'decrypting' | 'reading';
  /** From 0 to 1 within the step. Null when it cannot be known, as with Argon2. */
  fraction: number | null;
}

export type ProgressListener = (progress: UnlockProgress) => void;

/** The master key and encryption settings of an open safe. */
export interface SafeKey {
  readonly usesKeyFile: boolean;
  /** What biometric unlock keeps, as `SafeCredentials`. It holds nothing of the key file. */
  passwordDigest(): string;
  matchesPassword(password: string): Promise<boolean>;
  /** A key with another password and the same key file. This one keeps working. */
  withPassword(password: string): Promise<SafeKey>;
  /** Derives the next save's key ahead, with a fresh salt. Never rejects; nobody need await it. */
  prepare(safe: Safe): Promise<void>;
  /** The safe as a KDBX 4 file. Uses no timer, so it finishes in the background too. */
  encrypt(safe: Safe): Promise<Uint8Array>;
  /** Opens another file with the same credentials. */
  open(file: Uint8Array, onProgress?: ProgressListener): Promise<OpenedSafe>;
  /** Wipes the key. An `encrypt` that has begun still finishes; later calls fail with `locked`. */
  forget(): void;
}

export interface OpenedSafe {
  safe: Safe;
  key: SafeKey;
  /** The file was KDBX 3, and will be saved as KDBX 4. */
  upgraded: boolean;
}
