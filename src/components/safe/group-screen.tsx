import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListScreen, MessageView, SearchField } from '@/components/ui';
import type { Safe, SafeGroup } from '@/core/kdbx/types';
import { contentsOf } from '@/core/safe/entries';
import { useDevice } from '@/hooks/use-device';
import { useGroupNames } from '@/hooks/use-group-names';
import { safeIdleWatch } from '@/stores/safe-parts';

import { EmptyBinButton } from './empty-bin-button';
import { GoneScreen } from './gone-screen';
import { addEntryTo, GroupActions } from './group-actions';
import { SafeNotices } from './notices';
import { headed, safeList, type SafeListItem } from './safe-list';

function Nothing({ group, searching }: { group: SafeGroup; searching: boolean }): ReactElement {
  const { t } = useTranslation('safe');
  if (searching) {
    return (
      <MessageView
        icon="search"
        tone="muted"
        title={t('browse.noMatchTitle')}
        message={t('browse.noMatchMessage')}
      />
    );
  }
  if (group.inRecycleBin) {
    return (
      <MessageView
        icon="trash-outline"
        tone="muted"
        title={t('bin.emptyTitle')}
        message={t('bin.emptyMessage')}
      />
    );
  }
  return (
    <MessageView
      icon="key-outline"
      title={t('browse.emptyTitle')}
      message={t('browse.emptyMessage')}
    >
      <Button icon="add" label={t('entry.add')} onPress={() => addEntryTo(group)} />
    </MessageView>
  );
}

/** One group's subgroups and entries, under a search of the whole safe. */
export function GroupScreen({ safe, uuid }: { safe: Safe; uuid: string }): ReactElement {
  const { t } = useTranslation('safe');
  const { touch } = safeIdleWatch(useDevice());
  const { nameOf } = useGroupNames(safe);
  const listRef = useRef<FlashListRef<SafeListItem>>(null);
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  const items = useMemo(() => {
    if (query) return safe.search(query);
    const { groups, entries } = contentsOf(safe, uuid);
    return [...headed(t('browse.groups'), groups), ...headed(t('browse.entries'), entries)];
  }, [safe, uuid, query, t]);

  const group = safe.group(uuid);
  if (!group) return <GoneScreen />;
  const count = safe.group(safe.rootUuid)?.entryCount ?? 0;

  function search(text: string): void {
    touch();
    setTyped(text);
    listRef.current?.scrollToTop();
  }

  return (
    <ListScreen
      title={nameOf(group)}
      actions={uuid !== safe.recycleBinUuid && <GroupActions safe={safe} group={group} />}
      pinned={
        !group.inRecycleBin &&
        (count > 0 || !!typed) && (
          <SearchField label={t('browse.search', { count })} value={typed} onChange={search} />
        )
      }
      list={{
        ...safeList(items, safe),
        ref: listRef,
        ListHeaderComponent: (
          <View className="gap-2">
            <SafeNotices />
            <View />
          </View>
        ),
      }}
      empty={
        <>
          <SafeNotices />
          <Nothing group={group} searching={!!query} />
        </>
      }
      footer={uuid === safe.recycleBinUuid && items.length > 0 && <EmptyBinButton />}
    />
  );
}
