import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BusyView, ListScreen, MessageView, ProgressBar, Text } from '@/components/ui';
import type { Safe } from '@/core/kdbx/types';
import type { PasswordHealth } from '@/core/passwords/health';
import { usePasswordHealth } from '@/hooks/use-password-health';

import { CountCard } from './count-card';
import { headed, safeList } from './safe-list';

const PROBLEMS = [
  { kind: 'weak', icon: 'warning-outline', tone: 'danger' },
  { kind: 'reused', icon: 'repeat', tone: 'caution' },
  { kind: 'expired', icon: 'time-outline', tone: 'info' },
] as const;
const NOT_BEGUN: PasswordHealth = { weak: [], reused: [], expired: [], progress: 0 };

export function HealthScreen({ safe }: { safe: Safe }): ReactElement {
  const { t } = useTranslation('safe');
  const [shown, show] = useState<(typeof PROBLEMS)[number]['kind']>('weak');
  const health = usePasswordHealth(safe) ?? NOT_BEGUN;
  const isKnown = shown === 'weak' ? health.progress === 1 : health !== NOT_BEGUN;
  const items =
    shown === 'reused'
      ? health.reused.flatMap((sharing) =>
          headed(t('health.shared', { count: sharing.length }), sharing),
        )
      : health[shown];

  return (
    <ListScreen
      key={shown}
      title={t('health.title')}
      pinned={
        <>
          <View role="radiogroup" aria-label={t('health.kinds')} className="flex-row gap-2">
            {PROBLEMS.map(({ kind, ...look }) => (
              <CountCard
                key={kind}
                {...look}
                count={health[kind].flat().length}
                label={t(`health.${kind}`)}
                choice={{ chosen: kind === shown, choose: () => show(kind) }}
              />
            ))}
          </View>
          {health.progress < 1 && (
            <ProgressBar label={t('health.checking')} fraction={health.progress} />
          )}
        </>
      }
      list={{
        ...safeList(items, safe),
        ListHeaderComponent: (
          <Text variant="small" tone="muted" className="pb-3">
            {t(`health.advice.${shown}`)}
          </Text>
        ),
      }}
      empty={
        isKnown ? (
          <MessageView
            icon="checkmark-circle"
            tone="good"
            title={t(`health.none.${shown}`)}
            message={t('health.scope')}
          />
        ) : (
          <BusyView message={t('health.checking')} />
        )
      }
    />
  );
}
