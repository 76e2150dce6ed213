export type KeychainItem =
  /** Readable while the phone is unlocked; may follow an encrypted backup to a new iPhone. */
  | { name: string; access: 'whenUnlocked' }
  /** Readable by background work on a locked phone; never leaves this device. */
  | { name: string; access: 'background' }
  /** Readable on a locked phone, and may follow an encrypted backup. */
  | { name: string; access: 'restorable' }
  /** Asks for a face or finger, and is lost when the enrolled ones change. */
  | { name: string; access: 'biometric'; prompt: string };

export interface Keychain {
  /** Null means absent or lost for good. A rejection is temporary: retry, and write nothing. */
  get(item: KeychainItem): Promise<string | null>;
  set(item: KeychainItem, value: string): Promise<void>;
  remove(item: KeychainItem): Promise<void>;
  supportsBiometric(): boolean;
}
