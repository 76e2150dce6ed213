import { useState } from 'react';

import { useDevice } from './use-device';

export interface OwnerCheck {
  /** Asks for the phone's passcode, or on a phone without one, for `answer` to be called. */
  confirm: () => Promise<boolean>;
  /** Set while the user's confirmation is awaited. */
  answer: ((goAhead: boolean) => void) | null;
  reason: string;
}

export function useOwnerCheck(reason: string): OwnerCheck {
  const { screenLock } = useDevice();
  const [answer, setAnswer] = useState<OwnerCheck['answer']>(null);

  async function confirm(): Promise<boolean> {
    const proof = await screenLock.confirmOwner(reason).catch(() => 'refused');
    if (proof !== 'noPasscode') return proof === 'confirmed';
    const goAhead = await new Promise<boolean>((resolve) => setAnswer(() => resolve));
    setAnswer(null);
    return goAhead;
  }

  return { confirm, answer, reason };
}
