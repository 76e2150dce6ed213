import { useMutation } from '@tanstack/react-query';

import { importPicture } from '@/stores/import-picture';

import { useDevice } from './use-device';

export interface PictureCodes {
  pick: () => void;
  isBusy: boolean;
  problem: 'noCode' | 'unreadable' | null;
  dismissProblem: () => void;
}

export function usePictureCodes(onCodes: (texts: string[]) => void): PictureCodes {
  const { pictures } = useDevice();
  const { mutate, isPending, isError, data, reset } = useMutation({
    mutationFn: () => importPicture(pictures),
  });

  function deliver(texts: string[] | null): void {
    if (!texts?.length) return;
    // The texts may be secrets, and the scanner's tab stays mounted.
    reset();
    onCodes(texts);
  }

  const outcome = data?.length === 0 ? 'noCode' : null;
  return {
    pick: () => mutate(undefined, { onSuccess: deliver }),
    isBusy: isPending,
    problem: isError ? 'unreadable' : outcome,
    dismissProblem: reset,
  };
}
