import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, SwitchRow } from '@/components/ui';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useDevice, useDeviceStore } from '@/hooks/use-device';
import { usePermission } from '@/hooks/use-permission';
import { settingsStore } from '@/stores/settings.store';

export function UpdateAlertsSwitch(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { notifications, system } = useDevice();
  const wanted = useDeviceStore(settingsStore, (state) => state.notifyOfUpdates);
  const changeSettings = useChangeSettings();
  const permission = usePermission(notifications.permission);
  const granted = permission.state === 'granted';
  const [refused, setRefused] = useState(false);

  async function choose(notifyOfUpdates: boolean): Promise<void> {
    changeSettings({ notifyOfUpdates });
    if (notifyOfUpdates) setRefused((await permission.request()) !== 'granted');
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('os.notify.title')}
        subtitle={t('os.notify.hint')}
        value={wanted && granted}
        onChange={choose}
      />
      {refused && !granted && (
        <Notice tone="caution" message={t('os.notify.refused')}>
          <Button
            variant="inset"
            label={t('common:openSettings')}
            onPress={() => system.openAppSettings()}
          />
        </Notice>
      )}
    </>
  );
}
