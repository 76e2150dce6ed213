import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, BusyView, ConfirmSheet, ListScreen, MessageView, Row } from '@/components/ui';
import { formatDateTime } from '@/hooks/use-dates';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeLabelsStore } from '@/stores/safe-labels.store';
import { setAsideSafesStore } from '@/stores/set-aside-safes.store';

function SetAsideRow({ time }: { time: number }): ReactElement {
  const { t } = useTranslation(['safe', 'common']);
  const { attempt } = useSafeActions();
  const { bringBack, exportFile, remove } = useDeviceStore(setAsideSafesStore, (state) => state);
  const label = useDeviceStore(safeLabelsStore, (state) => state.setAside[time]);
  const name = label?.name || t('setAside.unnamed');
  const [sheet, show] = useState<'menu' | 'delete' | null>(null);
  const close = (): void => show(null);

  return (
    <>
      <Row
        icon="archive-outline"
        title={name}
        subtitle={t('setAside.when', { when: formatDateTime(time) })}
        lines={2}
        onPress={() => show('menu')}
      />
      <ActionSheet
        visible={sheet === 'menu'}
        title={name}
        onClose={close}
        actions={[
          {
            label: t('setAside.bringBack'),
            hint: t('setAside.bringBackHint'),
            icon: 'arrow-undo-outline',
            onPress: () => attempt(() => bringBack(time).then(() => router.dismissTo('/safe'))),
          },
          {
            label: t('export.title'),
            hint: t('export.hint'),
            icon: 'share-outline',
            onPress: () => attempt(() => exportFile(time)),
          },
          {
            label: t('common:delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => show('delete'),
          },
        ]}
      />
      <ConfirmSheet
        destructive
        visible={sheet === 'delete'}
        title={t('setAside.deleteTitle')}
        message={t('setAside.deleteMessage')}
        confirmLabel={t('remove.confirmForGood')}
        onClose={close}
        onConfirm={() => {
          close();
          void attempt(() => remove(time));
        }}
      />
    </>
  );
}

export function SetAsideScreen(): ReactElement {
  const { t } = useTranslation('safe');
  const times = useDeviceStore(setAsideSafesStore, (state) => state.times);
  const nothing = (
    <MessageView
      icon="archive-outline"
      tone="muted"
      title={t('setAside.emptyTitle')}
      message={t('setAside.emptyMessage')}
    />
  );
  return (
    <ListScreen
      title={t('setAside.title')}
      list={{ data: times, renderItem: ({ item }) => <SetAsideRow key={item} time={item} /> }}
      empty={times ? nothing : <BusyView />}
    />
  );
}
