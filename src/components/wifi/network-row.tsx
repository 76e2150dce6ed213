import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Row } from '@/components/ui';
import type { Device } from '@/device/device';
import type { Connection } from '@/device/network';
import type { PermissionState } from '@/device/permission';
import { useDevice } from '@/hooks/use-device';
import { usePhoneFact } from '@/hooks/use-phone-fact';

const readPermission = ({ network }: Device): Promise<PermissionState> =>
  network.locationPermission.state();

interface NetworkRowProps {
  connection: Connection;
  onPermissionAnswered: () => void;
}

/** The current network. Location is asked for here alone, and only after saying why. */
export function NetworkRow({ connection, onPermissionAnswered }: NetworkRowProps): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { network, system } = useDevice();
  const [permission, readAgain] = usePhoneFact(readPermission);
  const [explaining, setExplaining] = useState(false);
  const { kind, ssid, vpn } = connection;
  const subtitle = t(`wifi.connection.${vpn ? 'vpn' : kind}`);
  const mayAsk = permission === 'undetermined' || permission === 'denied';

  async function allowName(): Promise<void> {
    setExplaining(false);
    await (mayAsk ? network.locationPermission.request() : system.openAppSettings());
    readAgain();
    onPermissionAnswered();
  }

  if (kind !== 'wifi') {
    return (
      <Row icon="wifi" tone="muted" title={t('wifi.connection.notWifi')} subtitle={subtitle} />
    );
  }
  if (ssid) return <Row icon="wifi" title={ssid} subtitle={subtitle} />;
  return (
    <>
      <Row
        icon="wifi"
        title={t('wifi.unnamed')}
        subtitle={subtitle}
        badge={{ label: t('wifi.name.show'), tone: 'accent' }}
        onPress={() => setExplaining(true)}
      />
      <ConfirmSheet
        visible={explaining}
        title={t('wifi.name.title')}
        message={
          mayAsk
            ? t('wifi.name.reason')
            : `${t('wifi.name.reason')}\n\n${t('wifi.name.inSettings')}`
        }
        confirmLabel={t(mayAsk ? 'wifi.name.confirm' : 'common:openSettings')}
        onConfirm={allowName}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
