import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useDeviceStore } from '@/hooks/use-device';
import { settingsStore } from '@/stores/settings.store';

const AUTO_LOCK_MINUTES = [1, 2, 3, 5, 10, 15, 30, 45, 60];
const CLIPBOARD_SECONDS = [10, 20, 30, 45, 60, 90, 120, 300, 600];

export function TimerSteppers(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'settings' });
  const settings = useDeviceStore(settingsStore, (state) => state);
  const change = useChangeSettings();
  return (
    <>
      <Stepper
        icon="lock-closed-outline"
        label={t('autoLock')}
        value={settings.autoLockMinutes}
        valueText={t('minutes', { count: settings.autoLockMinutes })}
        steps={AUTO_LOCK_MINUTES}
        onChange={(autoLockMinutes) => change({ autoLockMinutes })}
      />
      <Stepper
        icon="clipboard-outline"
        label={t('clipboard')}
        value={settings.clipboardClearSeconds}
        valueText={t('seconds', { count: settings.clipboardClearSeconds })}
        steps={CLIPBOARD_SECONDS}
        onChange={(clipboardClearSeconds) => change({ clipboardClearSeconds })}
      />
    </>
  );
}
