import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UpdateAlertsSwitch } from '@/components/os/update-alerts-switch';
import { AppLockSwitch } from '@/components/settings/app-lock-switch';
import { TimerSteppers } from '@/components/settings/timer-steppers';
import { Screen, Section } from '@/components/ui';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'settings' });
  return (
    <Screen title={t('title')}>
      <Section title={t('security')}>
        <AppLockSwitch />
        <TimerSteppers />
      </Section>
      <Section title={t('notifications')}>
        <UpdateAlertsSwitch />
      </Section>
    </Screen>
  );
}
