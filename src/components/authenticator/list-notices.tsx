import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useAccountActions } from '@/hooks/use-accounts';
import { useClockError } from '@/hooks/use-clock-error';
import { useDeviceStore } from '@/hooks/use-device';
import { accountsStore } from '@/stores/accounts.store';

const LONG_UNITS = [
  ['days', 86_400],
  ['hours', 3_600],
  ['minutes', 60],
] as const;

function ClockNotice({ secondsAhead }: { secondsAhead: number }): ReactElement {
  const { t } = useTranslation('authenticator');
  const error = Math.abs(secondsAhead);
  const [unit, length] = LONG_UNITS.find(([, seconds]) => error >= 2 * seconds) ?? ['seconds', 1];
  const amount = t(`clock.${unit}`, { count: Math.round(error / length) });
  return (
    <Notice
      tone="caution"
      title={t(secondsAhead > 0 ? 'clock.ahead' : 'clock.behind', { amount })}
      message={t('clock.message')}
    />
  );
}

/** Says so when the codes below may be wrong. */
export function ListNotices(): ReactElement | null {
  const { t } = useTranslation('authenticator');
  const secondsAhead = useClockError();
  const fellBack = useDeviceStore(accountsStore, (state) => state.fellBack);
  const { dismissFallBack } = useAccountActions();
  if (!secondsAhead && !fellBack) return null;
  return (
    <View className="gap-2 pb-2">
      {fellBack && (
        <Notice tone="caution" title={t('fellBack.title')} message={t('fellBack.message')}>
          <Button label={t('fellBack.dismiss')} variant="inset" onPress={dismissFallBack} />
        </Notice>
      )}
      {secondsAhead !== 0 && <ClockNotice secondsAhead={secondsAhead} />}
    </View>
  );
}
