import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, CARD_SURFACE, Icon, Monogram, Text, Touchable } from '@/components/ui';
import type { Skipped } from '@/core/imports/export-file';
import { type Candidate, isDuplicate } from '@/core/otp/merge-accounts';
import { useAccountName } from '@/hooks/use-accounts';

interface CandidateRowProps {
  candidate: Candidate;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}

export function CandidateRow({ candidate, isChosen, onChange }: CandidateRowProps): ReactElement {
  const { t } = useTranslation('authenticator');
  const { account, standing } = candidate;
  const { title, subtitle } = useAccountName()(account);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange(!isChosen)}
      pressedScale={0.98}
      className={`${CARD_SURFACE} flex-row items-center gap-3 px-4 py-3`}
    >
      <Monogram name={title} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {standing !== 'new' && (
          <Badge
            label={t(`importing.review.standings.${standing}`)}
            tone={isDuplicate(candidate) ? 'muted' : 'info'}
          />
        )}
      </View>
      <Icon
        name={isChosen ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isChosen ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

export function SkippedRow({ skipped }: { skipped: Skipped }): ReactElement {
  const { t } = useTranslation('authenticator');
  const { issuer, label, row, reason } = skipped;
  const name = useAccountName()(skipped).full;
  return (
    <Card className="gap-1">
      <Badge label={t('importing.review.skipped')} tone="caution" icon="warning" />
      <Text variant="strong" numberOfLines={2}>
        {issuer || label ? name : t('importing.review.row', { row })}
      </Text>
      <Text variant="small" tone="muted">
        {t(reason === 'trashed' ? 'importing.review.trashed' : `faults.${reason}`)}
      </Text>
    </Card>
  );
}
