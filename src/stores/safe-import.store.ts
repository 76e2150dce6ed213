import { createStore } from 'zustand';

import { SafeError } from '@/core/kdbx/errors';
import { MAX_FILE_BYTES } from '@/core/kdbx/limits';
import type {
  MergePreview,
  OpenedSafe,
  ProgressListener,
  Safe,
  SafeCredentials,
} from '@/core/kdbx/types';
import { failureOf, type SafeFailure } from '@/core/safe/failure';

import { perDevice } from './per-device';
import { type SafeNotice, safeStore } from './safe.store';
import { loadEngine, safeIdleWatch } from './safe-parts';

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportChoice {
  kind: 'choice';
  file: PickedFile;
  opened: OpenedSafe;
  /** Set when the file is another copy of the safe that is open. */
  merge: (MergePreview & { base: Safe }) | null;
}

type ImportStep =
  | { kind: 'idle' | 'done' }
  | { kind: 'refused'; failure: SafeFailure }
  | { kind: 'reading' | 'password' | 'saving'; file: PickedFile }
  | ImportChoice;

interface ImportActions {
  /** False when the user cancels the picker. */
  pick: () => Promise<boolean>;
  unlock: (credentials: SafeCredentials, onProgress?: ProgressListener) => Promise<void>;
  replace: () => Promise<void>;
  /** Resolves with whether the merged safe is on the disk. */
  merge: () => Promise<boolean>;
  cancel: () => void;
}

/** A picked file on its way in. The present safe stays as it is until the user has chosen. */
export const safeImportStore = perDevice((device) =>
  createStore<{ step: ImportStep } & ImportActions>()((set, get) => {
    const current = safeStore(device);
    const idle = safeIdleWatch(device);
    let stopWatching: (() => void) | undefined;

    function go(step: ImportStep): void {
      const left = get().step;
      if (left.kind === 'choice') left.opened.key.forget();
      stopWatching?.();
      set({ step });
      // The file is decrypted while the user decides, so it locks as the safe does.
      if (step.kind === 'choice') {
        stopWatching = idle.watch(() => go({ kind: 'password', file: step.file }));
      }
    }

    function isWanted(file: PickedFile): boolean {
      const { step } = get();
      return 'file' in step && step.file === file;
    }

    async function adopt(file: PickedFile, opened: OpenedSafe): Promise<void> {
      const notices: SafeNotice[] = [opened.upgraded ? 'upgraded' : 'imported'];
      await current
        .getState()
        .adopt(file.name.replace(/\.kdbx$/i, ''), file.bytes, opened, notices);
      if (isWanted(file)) go({ kind: 'done' });
    }

    async function offer(file: PickedFile, opening: Promise<OpenedSafe>): Promise<void> {
      const opened = await idle.attend(opening);
      await current.getState().loaded;
      const { status, safe: base } = current.getState();
      const merge = base?.isCopyOf(opened.safe) && { ...(await base.merge(opened.safe)), base };
      if (!isWanted(file)) opened.key.forget();
      else if (status === 'none') await adopt(file, opened);
      else go({ kind: 'choice', file, opened, merge: merge || null });
    }

    async function examine(file: PickedFile): Promise<void> {
      try {
        const fault = await (await loadEngine()).findFileFault(file.bytes);
        // Another copy of the open safe most likely has the same password.
        const key = current.getState().session?.key;
        if (fault || !key) throw new SafeError(fault ?? 'wrongCredentials');
        await offer(file, key.open(file.bytes));
      } catch (error) {
        const failure = failureOf(error);
        const mayOpen = failure === 'wrongCredentials' || failure === 'locked';
        if (isWanted(file)) go(mayOpen ? { kind: 'password', file } : { kind: 'refused', failure });
      }
    }

    async function carryOut<Result>(
      act: (choice: ImportChoice) => Promise<Result>,
    ): Promise<Result> {
      idle.touch();
      const { step } = get();
      if (step.kind !== 'choice') throw new SafeError('locked');
      // Not through `go`: the key may become the new safe's, even if the user leaves the screen.
      stopWatching?.();
      set({ step: { kind: 'saving', file: step.file } });
      return act(step).catch((error: unknown) => {
        if (isWanted(step.file)) go(step);
        throw error;
      });
    }

    return {
      step: { kind: 'idle' },
      async pick() {
        const picked = await device.documents.pick(MAX_FILE_BYTES);
        if (picked.outcome === 'tooLarge') go({ kind: 'refused', failure: 'tooLarge' });
        if (picked.outcome === 'picked') {
          go({ kind: 'reading', file: picked });
          void examine(picked);
        }
        return picked.outcome !== 'cancelled';
      },
      async unlock(credentials, onProgress) {
        const { step } = get();
        if (step.kind !== 'password') return;
        const { openSafe } = await loadEngine();
        await offer(step.file, openSafe(device, step.file.bytes, credentials, onProgress));
      },
      replace: () => carryOut(({ file, opened }) => adopt(file, opened)),
      merge: () =>
        carryOut(async ({ file, opened, merge }) => {
          const { safe, edit } = current.getState();
          if (!safe) throw new SafeError('locked');
          const { merged } = safe === merge?.base ? merge : await safe.merge(opened.safe);
          const saved = await edit(() => merged);
          opened.key.forget();
          if (isWanted(file)) go({ kind: 'done' });
          return saved;
        }),
      cancel: () => go({ kind: 'idle' }),
    };
  }),
);
