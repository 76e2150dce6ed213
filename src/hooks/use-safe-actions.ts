import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Attachment, Safe } from '@/core/kdbx/types';
import { failureOf, isFileFault } from '@/core/safe/failure';
import { safeStore } from '@/stores/safe.store';
import { safeImportStore } from '@/stores/safe-import.store';

import { useDevice } from './use-device';
import { useToast } from './use-toast';

type Change = (safe: Safe) => Safe;

interface SafeActions {
  /** Resolves with whether the work went through. */
  attempt: (work: () => Promise<unknown>) => Promise<boolean>;
  /** Resolves with whether the safe took the change, even if the disk has not yet. */
  edit: (change: Change, done: string, undo?: Change) => Promise<boolean>;
  tellSaved: (saved: boolean, done: string) => void;
  exportSafe: () => Promise<boolean>;
  importSafe: () => Promise<boolean>;
  shareAttachment: (attachment: Attachment) => Promise<boolean>;
  openAddress: (text: string) => Promise<boolean>;
}

/** What the safe's buttons do. Each tells the user how it went, and none rejects. */
export function useSafeActions(): SafeActions {
  const { t } = useTranslation('safe');
  const device = useDevice();
  const toast = useToast();
  const store = safeStore(device).getState();

  async function attempt(work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      const failure = failureOf(error);
      toast(isFileFault(failure) ? t('badFile') : t(`failures.${failure}`), { tone: 'danger' });
      return false;
    }
  }

  function tellSaved(saved: boolean, done: string, undo?: Change): void {
    const action = undo && {
      label: t('remove.undo'),
      onPress: () => edit(undo, t('bin.restored')),
    };
    if (saved) toast(done, { action });
    else toast(t('unsaved.toast'), { tone: 'danger' });
  }

  function edit(change: Change, done: string, undo?: Change): Promise<boolean> {
    return attempt(async () => tellSaved(await store.edit(change), done, undo));
  }

  return {
    attempt,
    edit,
    tellSaved,
    exportSafe: () => attempt(store.exportFile),
    importSafe: () =>
      attempt(async () => {
        if (await safeImportStore(device).getState().pick()) router.navigate('/safe/import');
      }),
    shareAttachment: (attachment) => attempt(() => store.shareAttachment(attachment)),
    openAddress: (text) =>
      attempt(async () => {
        const address = (await import('@/core/safe/site-domains')).webAddressOf(text);
        if (address) await device.system.openLink(address.href);
        else toast(t('entry.notWebAddress'), { tone: 'info' });
      }),
  };
}
