import { useEffect, useState } from 'react';

import type { Strength } from '@/core/passwords/strength';

/** Waits for a pause in typing, since the first estimate has to index the dictionaries. */
const PAUSE_MS = 200;

/** Null for an empty password, and until the first estimate is ready. */
export function useStrength(password: string): Strength | null {
  const [strength, setStrength] = useState<Strength | null>(null);
  useEffect(() => {
    if (!password) return undefined;
    const timer = setTimeout(async () => {
      const { strengthOf } = await import('@/core/passwords/strength');
      setStrength(strengthOf(password));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [password]);
  return password ? strength : null;
}
