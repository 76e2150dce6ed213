import { createStore } from 'zustand';

import { SafeError } from '@/core/kdbx/errors';
import { i18n } from '@/i18n';

import { perDevice } from './per-device';
import { safeStore } from './safe.store';
import { fileNameOf, safeLabelsStore } from './safe-labels.store';
import { safeFile } from './safe-parts';

interface SetAsideState {
  /** When each safe was set aside, latest first. Null until the folder has been read. */
  times: number[] | null;
}

interface SetAsideActions {
  /** The safe comes back locked, and the present one is set aside in turn. */
  bringBack: (time: number) => Promise<void>;
  exportFile: (time: number) => Promise<void>;
  /** No master password guards this, so the phone's owner must confirm. False if they do not. */
  remove: (time: number) => Promise<boolean>;
}

export const setAsideSafesStore = perDevice((device) =>
  createStore<SetAsideState & SetAsideActions>()((set) => {
    const file = safeFile(device);
    const safe = safeStore(device);
    const labels = safeLabelsStore(device);
    const list = (): Promise<void> =>
      file.listSetAside().then(
        (times) => set({ times }),
        () => undefined,
      );

    void list();
    safe.subscribe((now, before) => now.status !== before.status && void list());

    return {
      times: null,
      async bringBack(time) {
        const { swapFile, lookAgain } = safe.getState();
        await swapFile(labels.getState().setAside[time], () => file.bringBack(time));
        await Promise.all([labels.getState().drop(time), lookAgain(), list()]);
      },
      async exportFile(time) {
        const bytes = await file.setAsideAt(time).readNewest();
        if (!bytes) throw new SafeError('notFound');
        await device.documents.share(fileNameOf(labels.getState().setAside[time]), bytes);
      },
      async remove(time) {
        const proof = await device.screenLock.confirmOwner(i18n.t('safe:setAside.deletePrompt'));
        if (proof === 'refused') return false;
        await file.setAsideAt(time).remove();
        await Promise.all([labels.getState().drop(time), list()]);
        return true;
      },
    };
  }),
);
