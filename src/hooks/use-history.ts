import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanRecord } from '@/core/scan/history';
import { searcher } from '@/core/search';
import { historyStore } from '@/stores/history.store';
import { scanStore } from '@/stores/scan.store';

import { useDevice, useDeviceStore } from './use-device';
import { useToast } from './use-toast';

interface History {
  total: number;
  matches: ScanRecord[];
  reopen: (record: ScanRecord) => void;
  remove: (record: ScanRecord) => void;
  clear: () => void;
}

export function useHistory(query: string): History {
  const { t } = useTranslation('scanner');
  const device = useDevice();
  const toast = useToast();
  const { records, remove, clear } = useDeviceStore(historyStore, (state) => state);
  const changeFailed = (): void => toast(t('history.changeFailed'), { tone: 'danger' });

  const search = useMemo(
    () =>
      searcher(({ title, raw, kind, verdict, category }: ScanRecord) =>
        [title, raw, t(`kinds.${kind}`), verdict && t(`verdicts.${verdict}`), category].join(' '),
      ),
    [t],
  );

  function offerUndo(restore: () => Promise<void>): void {
    const action = { label: t('history.undo'), onPress: () => void restore().catch(changeFailed) };
    toast(t('history.deleted'), { action });
  }

  return {
    total: records.length,
    matches: search(records, query),
    reopen: (record) =>
      scanStore(device)
        .getState()
        .reopen(record)
        .then(
          () => router.navigate('/scan-result'),
          () => toast(t('result.failed'), { tone: 'danger' }),
        ),
    remove: (record) => remove(record).then(offerUndo, changeFailed),
    clear: () => clear().catch(changeFailed),
  };
}
