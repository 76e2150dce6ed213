import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Row } from '@/components/ui';
import type { Connection } from '@/device/network';
import { useDevice } from '@/hooks/use-device';
import { usePermission } from '@/hooks/use-permission';

interface NetworkRowProps {
  connection: Connection;
  onPermissionAnswered: () => void;
}

/** The current network. Location is asked for here alone, and only after saying why. */
export function NetworkRow({ connection, onPermissionAnswered }: NetworkRowProps): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { network, system } = useDevice();
  const location = usePermission(network.locationPermission);
  const [explaining, setExplaining] = useState(false);
  const { kind, ssid, vpn } = connection;
  const subtitle = t(`wifi.connection.${vpn ? 'vpn' : kind}`);
  const mayAsk = location.state === 'undetermined' || location.state === 'denied';

  async function allowName(): Promise<void> {
    setExplaining(false);
    await (mayAsk ? location.request() : system.openAppSettings());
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
