import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Pacer } from '@/core/kdbx/pacer';
import type { Safe } from '@/core/kdbx/types';
import { checkPasswords, type PasswordHealth } from '@/core/passwords/health';
import { failureOf } from '@/core/safe/failure';

import { useDevice } from './use-device';

const SLICE_MS = 12;

/** Null until the first findings. It rests behind other screens, and all of it goes with this one. */
export function usePasswordHealth(safe: Safe): PasswordHealth | null {
  const { clock } = useDevice();
  const [verdicts] = useState(() => new Map<string, boolean>());
  const [health, report] = useState<PasswordHealth | null>(null);
  useFocusEffect(
    useCallback(() => {
      const pacer = new Pacer(SLICE_MS);
      checkPasswords(safe, { now: clock.now(), pacer, verdicts, report }).catch(
        (error: unknown) => {
          if (failureOf(error) !== 'locked') throw error;
        },
      );
      return () => pacer.cancel();
    }, [safe, clock, verdicts]),
  );
  return health;
}
