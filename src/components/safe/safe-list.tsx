import type { FlashListProps } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Section } from '@/components/ui';
import type { EntrySummary, Safe, SafeGroup } from '@/core/kdbx/types';
import { isExpired } from '@/core/safe/entries';
import { useCopy } from '@/hooks/use-copy';
import { useDevice } from '@/hooks/use-device';
import { useGroupNames } from '@/hooks/use-group-names';

export type SafeListItem = { uuid: string; heading: string } | SafeGroup | EntrySummary;

/** The items under their heading, or nothing when there are none. */
export function headed(heading: string, items: readonly SafeListItem[]): SafeListItem[] {
  return items[0] ? [{ uuid: `above ${items[0].uuid}`, heading }, ...items] : [];
}

function GroupRow({ safe, group }: { safe: Safe; group: SafeGroup }): ReactElement {
  const { t } = useTranslation('safe');
  const { nameOf } = useGroupNames(safe);
  const isBin = group.uuid === safe.recycleBinUuid;
  return (
    <Row
      icon={isBin ? 'trash' : 'folder'}
      tone={group.inRecycleBin ? 'muted' : 'accent'}
      title={nameOf(group)}
      subtitle={t('entries', { count: group.entryCount })}
      lines={1}
      onPress={() => router.push({ pathname: '/safe/group', params: { id: group.uuid } })}
    />
  );
}

const EntryRow = memo(function EntryRow(props: { safe?: Safe; entry: EntrySummary }): ReactElement {
  const { safe, entry } = props;
  const { t } = useTranslation('safe');
  const { clock } = useDevice();
  const { copySecret } = useCopy();
  const title = entry.title || t('entry.untitled');
  const password = safe?.entry(entry.uuid)?.password;
  const expired = { label: t('entry.expired'), tone: 'caution', icon: 'time-outline' } as const;
  return (
    <Row
      monogram
      title={title}
      subtitle={entry.username}
      lines={1}
      badge={isExpired(entry, clock.now()) ? expired : undefined}
      onPress={
        safe && (() => router.navigate({ pathname: '/safe/entry', params: { id: entry.uuid } }))
      }
      actions={
        !!password && (
          <IconButton
            bare
            icon="copy-outline"
            label={t('browse.copyPassword', { title })}
            onPress={() => copySecret(safe.resolve(password))}
          />
        )
      }
    />
  );
});

/** A list of groups and entries. Without a safe, as in a merge preview, its rows lead nowhere. */
export function safeList(data: readonly SafeListItem[], safe?: Safe): FlashListProps<SafeListItem> {
  return {
    data,
    keyExtractor: (item) => item.uuid,
    getItemType: (item) => ['heading', 'title', 'name'].findIndex((mark) => mark in item),
    renderItem: ({ item }) => {
      if ('heading' in item) return <Section title={item.heading} />;
      if ('title' in item) return <EntryRow safe={safe} entry={item} />;
      return safe ? <GroupRow safe={safe} group={item} /> : null;
    },
  };
}
