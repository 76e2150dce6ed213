import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Inspection } from '@/core/links/inspection';
import type { LinkVerdict } from '@/core/links/verdict';
import { scanStore } from '@/stores/scan.store';

import { useDevice } from './use-device';

interface LiveVerdict {
  /** Null while the link is being checked. */
  verdict: LinkVerdict | null;
  checkAgain: () => void;
}

export function useLinkVerdict(scanId: string, inspection: Inspection): LiveVerdict {
  const device = useDevice();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['link-verdict', scanId],
    queryFn: () => scanStore(device).getState().check(scanId, inspection),
  });

  // A result that was left open must not go on saying "safe" after the verdict has expired.
  useEffect(
    () =>
      device.lifecycle.subscribe((presence) => {
        if (presence === 'active') void refetch({ cancelRefetch: false });
      }),
    [device, refetch],
  );

  return { verdict: isFetching ? null : (data ?? null), checkAgain: () => void refetch() };
}
