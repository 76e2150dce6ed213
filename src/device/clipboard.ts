export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Marks the item sensitive and has the system remove it, even if the app is gone by then. */
  copySecret(text: string, lifetimeSeconds: number): Promise<void>;
  /** Removes the last secret. Spares what was copied since, where the system lets us tell. */
  clearSecret(): Promise<void>;
}
