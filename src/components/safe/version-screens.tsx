import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListScreen, MessageView, Row, Screen, Text } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import { shownOpenly } from '@/core/safe/entries';
import { formatDateTime } from '@/hooks/use-dates';
import { useSafeActions } from '@/hooks/use-safe-actions';

import { EntryView } from './entry-view';
import { GoneScreen } from './gone-screen';

interface VersionsProps {
  safe: Safe;
  uuid: string;
}

export function VersionsScreen({ safe, uuid }: VersionsProps): ReactElement {
  const { t } = useTranslation('safe');
  const entry = safe.entry(uuid);
  if (!entry) return <GoneScreen />;
  const otherPassword = { label: t('versions.otherPassword'), icon: 'key-outline' } as const;
  return (
    <ListScreen
      title={t('versions.title')}
      list={{
        data: safe.history(uuid),
        renderItem: ({ item, index }) => (
          <Row
            icon="time-outline"
            title={formatDateTime(item.modifiedAt)}
            subtitle={shownOpenly(safe, item.title)}
            lines={2}
            badge={item.password === entry.password ? undefined : otherPassword}
            onPress={() =>
              router.navigate({ pathname: '/safe/version', params: { id: uuid, index } })
            }
          />
        ),
      }}
      empty={
        <MessageView
          icon="time-outline"
          tone="muted"
          title={t('versions.emptyTitle')}
          message={t('versions.emptyMessage')}
        />
      }
    />
  );
}

export function VersionScreen({
  safe,
  uuid,
  index,
}: VersionsProps & { index: number }): ReactElement {
  const { t } = useTranslation('safe');
  const { edit } = useSafeActions();
  // Restoring renumbers the versions, so this screen holds on to its own and restores it once.
  const [version] = useState(() => safe.history(uuid)[index]);
  const [restoring, setRestoring] = useState(false);
  if (!version) return <GoneScreen />;

  function restore(): void {
    setRestoring(true);
    router.dismissTo({ pathname: '/safe/entry', params: { id: uuid } });
    void edit((current) => current.restoreVersion(uuid, index), t('bin.restored'));
  }

  return (
    <Screen
      title={t('versions.one')}
      footer={
        <>
          <Text variant="small" tone="muted" className="text-center">
            {t('versions.restoreHint')}
          </Text>
          <Button
            icon="arrow-undo-outline"
            label={t('versions.restore')}
            busy={restoring}
            onPress={restore}
          />
        </>
      }
    >
      <EntryView safe={safe} version={version} />
    </Screen>
  );
}
