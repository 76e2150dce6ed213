import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, SwitchRow } from '@/components/ui';
import type { Device } from '@/device/device';
import type { PermissionState } from '@/device/permission';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useDevice, useDeviceStore } from '@/hooks/use-device';
import { usePhoneFact } from '@/hooks/use-phone-fact';
import { settingsStore } from '@/stores/settings.store';

const readPermission = ({ notifications }: Device): Promise<PermissionState> =>
  notifications.permission.state();

export function UpdateAlertsSwitch(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { notifications, system } = useDevice();
  const wanted = useDeviceStore(settingsStore, (state) => state.notifyOfUpdates);
  const changeSettings = useChangeSettings();
  const [permission, readAgain] = usePhoneFact(readPermission);
  const [refused, setRefused] = useState(false);

  async function choose(notifyOfUpdates: boolean): Promise<void> {
    changeSettings({ notifyOfUpdates });
    if (!notifyOfUpdates) return;
    setRefused((await notifications.permission.request()) !== 'granted');
    readAgain();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('os.notify.title')}
        subtitle={t('os.notify.hint')}
        value={wanted && permission === 'granted'}
        onChange={choose}
      />
      {refused && permission !== 'granted' && (
        <Notice tone="caution" message={t('os.notify.refused')}>
          <Button
            variant="quiet"
            label={t('common:openSettings')}
            onPress={() => system.openAppSettings()}
          />
        </Notice>
      )}
    </>
  );
}
