type DocumentPick =
  | { outcome: 'picked'; name: string; bytes: Uint8Array }
  | { outcome: 'tooLarge' }
  | { outcome: 'cancelled' };

/** Files that enter and leave the app through the system's picker and share sheet. */
export interface Documents {
  /** The picker's copy is deleted before this resolves. */
  pick(maxBytes: number): Promise<DocumentPick>;
  /** Resolves the same way whether the user saved the file or dismissed the sheet. */
  share(name: string, bytes: Uint8Array): Promise<void>;
  /** Deletes the copies that `share` leaves for a receiver that reads late. A launch does it too. */
  discardShared(): Promise<void>;
}
