type OwnerProof = 'confirmed' | 'refused' | 'noPasscode';

/** The phone's own passcode, face or fingerprint check. */
export interface ScreenLock {
  isSet(): Promise<boolean>;
  confirmOwner(reason: string): Promise<OwnerProof>;
}
