import type { DeviceHealth } from '@merlon/protocol/managed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { formatDateTime } from '@/hooks/use-dates';

function Line({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function HealthValues({ health, at }: { health: DeviceHealth; at?: number }): ReactElement {
  const { t } = useTranslation('managed');
  const { platform, passcodeSet } = health;
  // Typed by the report's keys, so that no field can be sent without being shown.
  const values: Record<keyof DeviceHealth, string | undefined> = {
    platform: platform && t(`values.platform.${platform}`),
    osVersion: health.osVersion,
    osState: t(`values.osState.${health.osState}`),
    patchLevel: health.patchLevel,
    passcodeSet: passcodeSet === undefined ? undefined : t(`values.passcodeSet.${passcodeSet}`),
    wifiResult: t(`values.wifiResult.${health.wifiResult}`),
    safeState: t(`values.safeState.${health.safeState}`),
    appVersion: health.appVersion,
  };
  const lines = Object.entries(values) as [keyof DeviceHealth, string | undefined][];
  return (
    <Card className="gap-3">
      {at !== undefined && <Line label={t('sentAt')} value={formatDateTime(at)} />}
      {lines.map(
        ([field, value]) =>
          !!value && <Line key={field} label={t(`fields.${field}`)} value={value} />,
      )}
    </Card>
  );
}
