import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useAccountActions, useAccountBook, useReportNotSaved } from './use-accounts';
import { useOnBackground } from './use-on-background';

const REVEAL_MS = 30_000;

interface ShownCodes {
  isHidden: (id: string) => boolean;
  reveal: (id: string) => void;
  /** The HOTP codes that were asked for on this visit, by account. */
  counterCodes: Record<string, string>;
  showNextCode: (id: string) => void;
}

/** Which codes the list shows. Rows are recycled, so they cannot remember it themselves. */
export function useShownCodes(): ShownCodes {
  const hideCodes = useAccountBook((book) => book.hideCodes);
  const { nextCode } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const [revealed, setRevealed] = useState<{ id: string } | null>(null);
  const [counterCodes, setCounterCodes] = useState<Record<string, string>>({});

  useOnBackground(() => setRevealed(null));
  useEffect(() => {
    if (!revealed) return undefined;
    const timer = setTimeout(() => setRevealed(null), REVEAL_MS);
    return () => clearTimeout(timer);
  }, [revealed]);
  useFocusEffect(
    useCallback(
      () => () => {
        setRevealed(null);
        setCounterCodes({});
      },
      [],
    ),
  );

  const reveal = useCallback((id: string) => setRevealed(hideCodes ? { id } : null), [hideCodes]);
  const showNextCode = useCallback(
    (id: string) => {
      nextCode(id).then((code) => {
        setCounterCodes((codes) => ({ ...codes, [id]: code }));
        reveal(id);
      }, reportNotSaved);
    },
    [nextCode, reportNotSaved, reveal],
  );
  return { isHidden: (id) => hideCodes && revealed?.id !== id, reveal, counterCodes, showNextCode };
}
