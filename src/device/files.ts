/** The app's private documents folder. Paths are relative to it and use `/`. */
export interface Files {
  /** File names in a folder: none when the folder is missing, a rejection when it is unreadable. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  /** Creates missing folders. Not atomic, and may write fewer bytes than given without failing. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Forces a file, or a folder's list of names, onto the disk. */
  sync(path: string): Promise<void>;
  /** Rejects when `to` exists, because an overwriting move deletes its target first. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing when the file is missing. */
  remove(path: string): Promise<void>;
}
