import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OsStatusCard } from '@/components/os/os-status-card';
import { OsVersions } from '@/components/os/os-versions';
import { UpdateAlertsSwitch } from '@/components/os/update-alerts-switch';
import { UpdateSteps } from '@/components/os/update-steps';
import { IconButton, Screen } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { osStore } from '@/stores/os.store';

export default function OsUpdateRoute(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'os' });
  const check = useDeviceStore(osStore, (state) => state.check);
  return (
    <Screen
      title={t('title')}
      actions={<IconButton icon="refresh" label={t('checkNow')} onPress={check} />}
      footer={<UpdateSteps />}
    >
      <OsStatusCard />
      <OsVersions />
      <UpdateAlertsSwitch />
    </Screen>
  );
}
