import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListScreen, MessageView, Notice, Text } from '@/components/ui';
import type { ImportSession, ReviewStep } from '@/stores/import-session';

import { FaultNotice } from './fault-notice';
import { CandidateRow, SkippedRow } from './review-rows';

interface ReviewProps {
  session: ImportSession;
  step: ReviewStep;
}

function Summary({ session, step }: ReviewProps): ReactElement {
  const { t } = useTranslation('authenticator', { keyPrefix: 'importing' });
  const { source, candidates, chosen, skipped, missingCodes } = step;
  const allChosen = chosen.size === candidates.length;
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <View className="max-w-full">
          <Text variant="strong">{t('review.found', { count: candidates.length })}</Text>
          <Text variant="small" tone="muted">
            {t(`sources.${source}`)}
          </Text>
        </View>
        {candidates.length > 1 && (
          <Button
            label={t(allChosen ? 'review.none' : 'review.all')}
            variant="ghost"
            onPress={() => session.choose(candidates, !allChosen)}
          />
        )}
      </View>
      {missingCodes.length > 0 && (
        <Notice
          tone="caution"
          message={t('review.missingCodes', {
            count: missingCodes.length,
            numbers: missingCodes.join(', '),
          })}
        />
      )}
      {skipped.length > 0 && (
        <Notice tone="caution" message={t('review.skippedCount', { count: skipped.length })} />
      )}
    </View>
  );
}

export function ReviewList({ session, step }: ReviewProps): ReactElement {
  const { t } = useTranslation('authenticator', { keyPrefix: 'importing.review' });
  const { busy, fault, choose, save, restart } = session;
  const { candidates, chosen, skipped } = step;
  // What stays behind comes first, where it cannot be overlooked.
  const rows = useMemo(() => [...skipped, ...candidates], [candidates, skipped]);

  return (
    <ListScreen
      title={t('title')}
      onBack={busy ? undefined : restart}
      list={{
        data: rows,
        getItemType: (row) => ('reason' in row ? 'skipped' : 'candidate'),
        ListHeaderComponent: <Summary session={session} step={step} />,
        renderItem: ({ item }) =>
          'reason' in item ? (
            <SkippedRow skipped={item} />
          ) : (
            <CandidateRow
              candidate={item}
              isChosen={chosen.has(item)}
              onChange={(isChosen) => choose([item], isChosen)}
            />
          ),
      }}
      empty={
        <MessageView
          icon="document-outline"
          tone="muted"
          title={t('found', { count: 0 })}
          message={t('nothing')}
        />
      }
      footer={
        candidates.length === 0 ? (
          <Button label={t('another')} onPress={restart} />
        ) : (
          <>
            <FaultNotice fault={fault} />
            <Button
              label={t('confirm', { count: chosen.size })}
              busy={busy}
              disabled={chosen.size === 0}
              onPress={save}
            />
          </>
        )
      }
    />
  );
}
