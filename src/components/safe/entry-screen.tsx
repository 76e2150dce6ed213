import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Notice, Row, Screen } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import { shownOpenly } from '@/core/safe/entries';
import { useGroupNames } from '@/hooks/use-group-names';
import { useSafeActions } from '@/hooks/use-safe-actions';

import { DeleteSheet } from './delete-sheet';
import { EntryView } from './entry-view';
import { GoneScreen } from './gone-screen';
import { GroupSheet } from './group-sheet';
import { UnsavedNotice } from './notices';

export function EntryScreen({ safe, uuid }: { safe: Safe; uuid: string }): ReactElement {
  const { t } = useTranslation('safe');
  const { edit } = useSafeActions();
  const { pathTo } = useGroupNames(safe);
  const [sheet, show] = useState<'move' | 'delete' | null>(null);
  const close = (): void => show(null);

  const entry = safe.entry(uuid);
  if (!entry) return <GoneScreen />;
  const name = shownOpenly(safe, entry.title) || t('entry.untitled');
  const count = safe.history(uuid).length;
  const params = { id: uuid };

  return (
    <Screen
      title={t('entry.screen')}
      actions={
        !entry.inRecycleBin && (
          <IconButton
            icon="create-outline"
            label={t('entry.edit')}
            onPress={() => router.navigate({ pathname: '/safe/edit', params })}
          />
        )
      }
    >
      <UnsavedNotice />
      {entry.inRecycleBin && (
        <Notice tone="info" message={t('bin.inside')}>
          <Button
            variant="inset"
            icon="arrow-undo-outline"
            label={t('bin.restore')}
            onPress={() => edit((current) => current.restore(uuid), t('bin.restored'))}
          />
        </Notice>
      )}
      <EntryView safe={safe} version={entry} place={pathTo(entry.groupUuid)} />
      <View className="gap-2 pt-2">
        {count > 0 && (
          <Row
            icon="time-outline"
            title={t('versions.title')}
            subtitle={t('versions.count', { count })}
            onPress={() => router.navigate({ pathname: '/safe/versions', params })}
          />
        )}
        <Row icon="folder-open-outline" title={t('entry.move')} onPress={() => show('move')} />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('entry.delete')}
          onPress={() => show('delete')}
        />
      </View>
      {sheet === 'move' && (
        <GroupSheet
          safe={safe}
          currentUuid={entry.groupUuid}
          onChoose={(to) => edit((current) => current.move(uuid, to), t('group.moved'))}
          onClose={close}
        />
      )}
      {sheet === 'delete' && <DeleteSheet safe={safe} item={entry} name={name} onClose={close} />}
    </Screen>
  );
}
