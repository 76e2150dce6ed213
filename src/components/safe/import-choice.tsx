import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListScreen, MessageView, Notice, Row, Screen, Text } from '@/components/ui';
import type { MergePreview } from '@/core/kdbx/types';
import { useDeviceStore } from '@/hooks/use-device';
import { useGoBack } from '@/hooks/use-go-back';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeStore } from '@/stores/safe.store';
import { type ImportChoice, safeImportStore } from '@/stores/safe-import.store';

import { CountCard } from './count-card';
import { headed, safeList } from './safe-list';

const CHANGES = [
  { kind: 'added', icon: 'add-circle-outline', tone: 'good' },
  { kind: 'changed', icon: 'create-outline', tone: 'info' },
  { kind: 'deleted', icon: 'trash-outline', tone: 'danger' },
] as const;

interface MergeScreenProps {
  preview: MergePreview;
  bringsNews: boolean;
  onReplace: () => void;
}

function MergeScreen({ preview, bringsNews, onReplace }: MergeScreenProps): ReactElement {
  const { t } = useTranslation(['safe', 'common']);
  const { attempt, tellSaved } = useSafeActions();
  const merge = useDeviceStore(safeImportStore, (state) => state.merge);
  const goBack = useGoBack('/safe');
  const items = CHANGES.flatMap(({ kind }) => headed(t(`merge.${kind}`), preview[kind]));

  const summary = (
    <View className="gap-3 pb-2">
      <Text role="heading" variant="heading">
        {t(bringsNews ? 'merge.title' : 'merge.nothingTitle')}
      </Text>
      <Text variant="small" tone="muted">
        {t(bringsNews ? 'merge.message' : 'merge.nothingMessage')}
      </Text>
      <View className="flex-row gap-2">
        {CHANGES.map(({ kind, ...look }) => (
          <CountCard key={kind} {...look} count={preview[kind].length} label={t(`merge.${kind}`)} />
        ))}
      </View>
      {preview.groupChanges > 0 && (
        <Notice tone="info" message={t('merge.groups', { count: preview.groupChanges })} />
      )}
    </View>
  );

  return (
    <ListScreen
      title={t('import.title')}
      list={{ ...safeList(items), ListHeaderComponent: summary, tabIndex: 0 }}
      footer={
        <>
          {bringsNews ? (
            <Button
              icon="git-merge-outline"
              label={t('merge.submit')}
              onPress={() => attempt(async () => tellSaved(await merge(), t('merge.done')))}
            />
          ) : (
            <Button label={t('common:done')} onPress={goBack} />
          )}
          <Button variant="ghost" label={t('merge.replaceInstead')} onPress={onReplace} />
        </>
      }
    />
  );
}

function ReplaceScreen(props: { choice: ImportChoice; onBack?: () => void }): ReactElement {
  const { file, opened, merge } = props.choice;
  const { t } = useTranslation(['safe', 'common']);
  const { attempt } = useSafeActions();
  const replace = useDeviceStore(safeImportStore, (state) => state.replace);
  const isOpen = useDeviceStore(safeStore, (state) => state.status === 'unlocked');
  const goBack = useGoBack('/safe');
  return (
    <Screen
      title={t('import.title')}
      onBack={props.onBack}
      footer={
        <>
          <Button label={t('import.replace')} onPress={() => attempt(replace)} />
          <Button variant="quiet" label={t('common:cancel')} onPress={props.onBack ?? goBack} />
        </>
      }
    >
      <MessageView
        icon="swap-horizontal"
        title={t('import.replaceTitle')}
        message={t('create.replaces')}
      >
        <Row
          icon="document-lock-outline"
          title={file.name}
          subtitle={t('entries', { count: opened.safe.entries.length })}
          lines={2}
        />
        {!merge && (
          <Notice tone="info" message={t(isOpen ? 'import.different' : 'import.unlockToMerge')} />
        )}
      </MessageView>
    </Screen>
  );
}

/** The picked file has opened, and there is a safe already. */
export function ImportChoiceScreen({ choice }: { choice: ImportChoice }): ReactElement {
  const [replacing, setReplacing] = useState(false);
  const { merge } = choice;
  if (!merge) return <ReplaceScreen choice={choice} />;
  if (replacing) return <ReplaceScreen choice={choice} onBack={() => setReplacing(false)} />;
  return (
    <MergeScreen
      preview={merge}
      bringsNews={merge.merged !== merge.base}
      onReplace={() => setReplacing(true)}
    />
  );
}
