import { createStore, type StoreApi } from 'zustand';

import {
  type ExportContents,
  type ImportFault,
  importFault,
  type Source,
  type Unlock,
} from '@/core/imports/export-file';
import type { Batch } from '@/core/imports/google-batch';
import { MAX_FILE_BYTES } from '@/core/kdbx/limits';
import { type Candidate, compareAccounts, isDuplicate } from '@/core/otp/merge-accounts';
import type { Device } from '@/device/device';

import { accountsStore } from './accounts.store';

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface UnlockStep {
  name: 'unlock';
  source: Source;
  unlock: Unlock;
  keyFile?: PickedFile;
}

export interface ReviewStep extends Omit<ExportContents, 'accounts'> {
  name: 'review';
  source: Source;
  wasEncrypted: boolean;
  candidates: Candidate[];
  chosen: ReadonlySet<Candidate>;
}

export interface DoneStep {
  name: 'done';
  count: number;
  wasEncrypted: boolean;
}

interface ImportState {
  step: { name: 'start' } | UnlockStep | ReviewStep | DoneStep;
  batch: Batch;
  busy: boolean;
  fault: ImportFault | 'unreadable' | 'notSaved' | null;
}

/** None rejects: a failure becomes `fault`, and leaves the step as it was. */
interface ImportActions {
  pickFile: () => Promise<void>;
  readFile: (bytes: Uint8Array) => Promise<void>;
  readCodes: (texts: string[]) => Promise<void>;
  /** Goes on with the export codes read so far. It happens by itself once all are read. */
  reviewCodes: () => Promise<void>;
  pickKeyFile: () => Promise<void>;
  removeKeyFile: () => void;
  unlock: (password: string) => Promise<void>;
  choose: (candidates: Candidate[], isChosen: boolean) => void;
  save: () => Promise<void>;
  restart: () => void;
}

export type ImportSession = ImportState & ImportActions;

const START: ImportState = {
  step: { name: 'start' },
  batch: { codes: [], missing: [], problem: null },
  busy: false,
  fault: null,
};

/** One import. It belongs to its screen, not to the device, so that its secrets go with the screen. */
export function createImportSession(device: Device): StoreApi<ImportSession> {
  const accounts = accountsStore(device);

  return createStore<ImportSession>()((set, get) => {
    async function attempt(
      work: () => Promise<void>,
      faultOf: (error: unknown) => ImportState['fault'] = importFault,
    ): Promise<void> {
      if (get().busy) return;
      set({ busy: true, fault: null });
      set({ fault: await work().then(() => null, faultOf), busy: false });
    }

    async function pick(): Promise<PickedFile | null> {
      const picked = await device.documents.pick(MAX_FILE_BYTES).catch(() => null);
      if (picked?.outcome === 'picked') return picked;
      if (picked?.outcome !== 'cancelled') set({ fault: picked?.outcome ?? 'unreadable' });
      return null;
    }

    function review(source: Source, contents: ExportContents, wasEncrypted = false): void {
      const { accounts: found, ...rest } = contents;
      const candidates = compareAccounts(accounts.getState().book, found);
      const chosen = new Set(candidates.filter((candidate) => !isDuplicate(candidate)));
      set({ step: { name: 'review', source, wasEncrypted, candidates, chosen, ...rest } });
    }

    function setKeyFile(keyFile?: PickedFile): void {
      const { step } = get();
      if (step.name === 'unlock') set({ step: { ...step, keyFile }, fault: null });
    }

    return {
      ...START,
      pickFile: async () => {
        const file = await pick();
        if (file) await get().readFile(file.bytes);
      },
      readFile: (bytes) =>
        attempt(async () => {
          const { readExport } = await import('@/core/imports/read-export');
          const file = await readExport(bytes);
          if ('unlock' in file) set({ step: { name: 'unlock', ...file } });
          else review(file.source, file.contents);
        }),
      readCodes: async (texts) => {
        const { addToBatch } = await import('@/core/imports/google-batch');
        const batch = addToBatch(get().batch.codes, texts);
        set({ batch });
        if (batch.codes.length > 0 && batch.missing.length === 0) await get().reviewCodes();
      },
      reviewCodes: async () => {
        const { batchContents } = await import('@/core/imports/google-batch');
        review('google', batchContents(get().batch));
      },
      pickKeyFile: async () => {
        const file = await pick();
        if (file) setKeyFile(file);
      },
      removeKeyFile: () => setKeyFile(),
      unlock: (password) =>
        attempt(async () => {
          const { step } = get();
          if (step.name !== 'unlock') return;
          const contents = await step.unlock({ password, keyFile: step.keyFile?.bytes }, device);
          review(step.source, contents, true);
        }),
      choose: (candidates, isChosen) => {
        const { step } = get();
        if (step.name !== 'review') return;
        const chosen = new Set(step.chosen);
        for (const candidate of candidates) chosen[isChosen ? 'add' : 'delete'](candidate);
        set({ step: { ...step, chosen } });
      },
      save: () =>
        attempt(
          async () => {
            const { step } = get();
            if (step.name !== 'review') return;
            const { candidates, chosen, wasEncrypted } = step;
            await accounts.getState().merge(candidates.filter((each) => chosen.has(each)));
            set({ ...START, step: { name: 'done', count: chosen.size, wasEncrypted } });
          },
          () => 'notSaved',
        ),
      restart: () => set(START),
    };
  });
}
