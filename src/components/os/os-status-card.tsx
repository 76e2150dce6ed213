import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, StatusCard } from '@/components/ui';
import { useOsStatus } from '@/hooks/use-os-status';

import { OS_LOOKS } from './os-looks';

export function OsStatusCard(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'os' });
  const { state, feed, latest, words } = useOsStatus();
  return (
    <>
      <StatusCard
        {...OS_LOOKS[state]}
        busy={feed === 'asking'}
        title={t(`states.${state}.label`)}
        message={t(`states.${state}.message`, words)}
      />
      {feed === 'unreachable' && (
        <Notice
          tone="caution"
          title={t('unreachable.title')}
          message={t(latest === null ? 'unreachable.none' : 'unreachable.kept')}
        />
      )}
    </>
  );
}
