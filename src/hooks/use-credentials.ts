import { useState } from 'react';

import { MAX_FILE_BYTES } from '@/core/kdbx/limits';
import type { ProgressListener, SafeCredentials, UnlockProgress } from '@/core/kdbx/types';
import { failureOf, type SafeFailure } from '@/core/safe/failure';

import { useDevice } from './use-device';

export interface Credentials {
  password: string;
  setPassword: (password: string) => void;
  keyFileName: string | undefined;
  pickKeyFile: () => Promise<void>;
  dropKeyFile: () => void;
  /** Null unless an attempt is under way. */
  progress: UnlockProgress | null;
  failure: SafeFailure | null;
  /** Tries the typed password, or a digest in its place, and resolves with what went wrong. */
  submit: (passwordDigest?: string) => Promise<SafeFailure | null>;
}

/** The state of a form that opens a safe. The key file lives here alone, and goes with the form. */
export function useCredentials(
  open: (credentials: SafeCredentials, onProgress: ProgressListener) => Promise<void>,
): Credentials {
  const { documents } = useDevice();
  const [password, setPassword] = useState('');
  const [keyFile, setKeyFile] = useState<{ name: string; bytes: Uint8Array }>();
  const [progress, setProgress] = useState<UnlockProgress | null>(null);
  const [failure, setFailure] = useState<SafeFailure | null>(null);

  return {
    password,
    keyFileName: keyFile?.name,
    progress,
    failure,
    setPassword(typed) {
      setPassword(typed);
      setFailure(null);
    },
    dropKeyFile: () => setKeyFile(undefined),
    async pickKeyFile() {
      const picked = await documents.pick(MAX_FILE_BYTES).catch(() => null);
      if (!picked) return setFailure('device');
      if (picked.outcome === 'picked') setKeyFile(picked);
      setFailure(picked.outcome === 'tooLarge' ? 'invalidKeyFile' : null);
    },
    async submit(passwordDigest) {
      if (progress) return null;
      setFailure(null);
      setProgress({ step: 'derivingKey', fraction: null });
      const secret = passwordDigest === undefined ? { password } : { passwordDigest };
      const opening = open({ ...secret, keyFile: keyFile?.bytes }, setProgress);
      const outcome = await opening.then(() => null, failureOf);
      setFailure(outcome);
      setProgress(null);
      return outcome;
    },
  };
}
