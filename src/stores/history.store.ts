import { z } from 'zod';
import { createStore } from 'zustand';

import { type ScanRecord, scanRecordSchema, withRecord } from '@/core/scan/history';

import { perDevice } from './per-device';
import { savedValue } from './saved-value';
import { verdictsStore } from './verdicts.store';

interface HistoryState {
  status: 'loading' | 'ready' | 'unreadable';
  /** Newest first. */
  records: ScanRecord[];
}

/** A change rejects, and changes nothing, when it cannot be stored. */
interface HistoryActions {
  load: () => Promise<void>;
  add: (record: ScanRecord) => Promise<void>;
  /** Does nothing if the record has been deleted meanwhile. */
  setVerdict: (id: string, verdict: Pick<ScanRecord, 'verdict' | 'category'>) => Promise<void>;
  /** Resolves with a function that puts the record back. */
  remove: (record: ScanRecord) => Promise<() => Promise<void>>;
  clear: () => Promise<void>;
}

export const historyStore = perDevice((device) => {
  const saved = savedValue(device.preferences, {
    key: 'scan-history',
    version: 1,
    schema: z.array(scanRecordSchema),
    initial: [],
  });

  const store = createStore<HistoryState & HistoryActions>()((set, get) => {
    const show = (records: ScanRecord[]): void => set({ records, status: 'ready' });
    const change = (edit: (records: ScanRecord[]) => ScanRecord[]): Promise<void> =>
      saved.update(edit).then(show);

    async function keepOnly(isKept: (record: ScanRecord) => boolean): Promise<void> {
      await verdictsStore(device).getState().forget();
      await change((records) => records.filter(isKept));
    }

    return {
      status: 'loading',
      records: [],
      load: () => saved.read().then(show, () => set({ status: 'unreadable' })),
      add: (record) => change((records) => withRecord(records, record)),
      setVerdict: (id, verdict) =>
        change((records) => records.map((old) => (old.id === id ? { ...old, ...verdict } : old))),
      async remove(record) {
        const at = get().records.findIndex(({ id }) => id === record.id);
        const isOther = ({ id }: ScanRecord): boolean => id !== record.id;
        await keepOnly(isOther);
        return () => change((records) => withRecord(records.filter(isOther), record, at));
      },
      clear: () => keepOnly(() => false),
    };
  });
  void store.getState().load();
  return store;
});
