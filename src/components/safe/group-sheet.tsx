import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row, SearchField, Sheet, Text } from '@/components/ui';
import type { Safe, SafeGroup } from '@/core/kdbx/types';
import { destinationsFor } from '@/core/safe/entries';
import { foldText } from '@/core/search';
import { useGroupNames } from '@/hooks/use-group-names';

/** With more than this, the groups get a search field and a virtualised list. */
const FEW_GROUPS = 6;

interface GroupSheetProps {
  safe: Safe;
  currentUuid: string | null;
  /** A group that is being moved, and so cannot be chosen. */
  movedUuid?: string;
  onChoose: (uuid: string) => void;
  onClose: () => void;
}

function Choices({
  safe,
  currentUuid,
  movedUuid,
  onChoose,
  onClose,
}: GroupSheetProps): ReactElement {
  const { t } = useTranslation('safe');
  const { height } = useWindowDimensions();
  const { nameOf, pathTo } = useGroupNames(safe);
  const [typed, setTyped] = useState('');
  const groups = useMemo(() => destinationsFor(safe, movedUuid), [safe, movedUuid]);

  const row = (group: SafeGroup, key?: string): ReactElement => (
    <View key={key} className="pb-2">
      <Row
        icon="folder"
        title={nameOf(group)}
        subtitle={pathTo(group.parentUuid)}
        lines={1}
        badge={group.uuid === currentUuid ? { label: t('group.current') } : undefined}
        onPress={() => {
          onClose();
          if (group.uuid !== currentUuid) onChoose(group.uuid);
        }}
      />
    </View>
  );

  if (groups.length <= FEW_GROUPS)
    return <View>{groups.map((group) => row(group, group.uuid))}</View>;
  const wanted = foldText(typed.trim());
  return (
    <>
      <SearchField label={t('group.search')} value={typed} onChange={setTyped} />
      <View style={{ height: height / 2 }}>
        <FlashList
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          data={groups.filter((group) => foldText(nameOf(group)).includes(wanted))}
          keyExtractor={(group) => group.uuid}
          renderItem={({ item }) => row(item)}
          ListEmptyComponent={<Text tone="muted">{t('browse.noMatchTitle')}</Text>}
        />
      </View>
    </>
  );
}

export function GroupSheet(props: GroupSheetProps): ReactElement {
  const { t } = useTranslation('safe');
  return (
    <Sheet visible title={t('group.choose')} onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}
