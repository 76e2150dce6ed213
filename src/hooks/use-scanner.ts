import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { enrollingStore } from '@/stores/enrolling.store';
import { type Reading, scanStore } from '@/stores/scan.store';

import { useDevice } from './use-device';
import { useToast } from './use-toast';

interface Scanner {
  onCodes: (texts: string[]) => void;
  /** The codes of a picture that holds several, until the user chooses one. */
  choices: Reading[];
  choose: (reading: Reading) => void;
  dismissChoices: () => void;
}

/** Takes scanned codes to Scan Result. */
export function useScanner(): Scanner {
  const { t } = useTranslation('scanner');
  const toast = useToast();
  const device = useDevice();
  const { read, open } = scanStore(device).getState();
  const [choices, setChoices] = useState<Reading[]>([]);
  // With two codes in view, the second is reported before the screen has changed.
  const isLeaving = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isLeaving.current = false;
      // Loads the readers while the user is still aiming.
      read([]).catch(() => undefined);
    }, [read]),
  );

  function choose(reading: Reading): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    open(reading);
    router.push('/scan-result');
  }

  function offer(readings: Reading[]): void {
    const enrollments = readings.flatMap(({ payload }) =>
      payload.kind === 'enrollment' ? payload.code : [],
    );
    if (enrollments.length > 1) {
      // A sheet's codes look alike, and choosing a colleague's would use it up.
      void enrollingStore(device)
        .getState()
        .offer(...enrollments);
      router.push('/managed/enroll');
    } else if (readings.length > 1) setChoices(readings);
    else readings.forEach(choose);
  }

  return {
    onCodes: (texts) =>
      read(texts).then(offer, () => toast(t('result.failed'), { tone: 'danger' })),
    choices,
    choose,
    dismissChoices: () => setChoices([]),
  };
}
