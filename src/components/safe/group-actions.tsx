import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import type { Safe, SafeGroup } from '@/core/kdbx/types';
import { useDeviceStore } from '@/hooks/use-device';
import { useGroupNames } from '@/hooks/use-group-names';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeStore } from '@/stores/safe.store';

import { DeleteSheet } from './delete-sheet';
import { useFileActions } from './file-actions';
import { GroupNameSheet } from './group-name-sheet';
import { GroupSheet } from './group-sheet';

type OpenSheet = 'menu' | 'add' | 'newGroup' | 'rename' | 'move' | 'delete' | null;

export function addEntryTo(group: SafeGroup): void {
  router.navigate({ pathname: '/safe/edit', params: { group: group.uuid } });
}

function useMenu(group: SafeGroup, show: (sheet: OpenSheet) => void): SheetAction[] {
  const { t } = useTranslation('safe');
  const { edit } = useSafeActions();
  const { exportFile, importFile, changePassword } = useFileActions();
  if (group.parentUuid === null) {
    return [
      {
        label: t('health.title'),
        hint: t('health.hint'),
        icon: 'pulse',
        onPress: () => router.navigate('/safe/health'),
      },
      importFile,
      exportFile,
      changePassword,
      {
        label: t('settings.title'),
        icon: 'settings-outline',
        onPress: () => router.navigate('/safe/settings'),
      },
    ];
  }
  const remove: SheetAction = {
    label: t('group.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => show('delete'),
  };
  if (group.inRecycleBin) {
    const onPress = (): void => void edit((safe) => safe.restore(group.uuid), t('bin.restored'));
    return [{ label: t('bin.restore'), icon: 'arrow-undo-outline', onPress }, remove];
  }
  return [
    { label: t('group.rename'), icon: 'create-outline', onPress: () => show('rename') },
    { label: t('group.move'), icon: 'folder-open-outline', onPress: () => show('move') },
    remove,
  ];
}

/** The buttons in a group's header, with the sheets that they open. */
export function GroupActions({ safe, group }: { safe: Safe; group: SafeGroup }): ReactElement {
  const { t } = useTranslation('safe');
  const { edit } = useSafeActions();
  const lock = useDeviceStore(safeStore, (state) => state.lock);
  const name = useGroupNames(safe).nameOf(group);
  const [sheet, show] = useState<OpenSheet>(null);
  const menu = useMenu(group, show);
  const close = (): void => show(null);
  const { uuid, parentUuid } = group;

  return (
    <>
      {parentUuid === null && (
        <IconButton icon="lock-closed-outline" label={t('lock')} onPress={lock} />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => show('menu')} />
      {!group.inRecycleBin && (
        <IconButton icon="add" label={t('browse.add')} onPress={() => show('add')} />
      )}
      <ActionSheet visible={sheet === 'menu'} title={name} onClose={close} actions={menu} />
      <ActionSheet
        visible={sheet === 'add'}
        title={t('browse.add')}
        onClose={close}
        actions={[
          { label: t('entry.add'), icon: 'key-outline', onPress: () => addEntryTo(group) },
          { label: t('group.add'), icon: 'folder-outline', onPress: () => show('newGroup') },
        ]}
      />
      {sheet === 'newGroup' && (
        <GroupNameSheet
          title={t('group.add')}
          change={(current, typed) => current.addGroup(uuid, typed).safe}
          onClose={close}
        />
      )}
      {sheet === 'rename' && (
        <GroupNameSheet
          title={t('group.rename')}
          name={group.name}
          change={(current, typed) => current.renameGroup(uuid, typed)}
          onClose={close}
        />
      )}
      {sheet === 'move' && (
        <GroupSheet
          safe={safe}
          currentUuid={parentUuid}
          movedUuid={uuid}
          onChoose={(to) => edit((current) => current.move(uuid, to), t('group.moved'))}
          onClose={close}
        />
      )}
      {sheet === 'delete' && <DeleteSheet safe={safe} item={group} name={name} onClose={close} />}
    </>
  );
}
