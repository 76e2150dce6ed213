import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_LOOKS } from '@/components/managed/enrolled-status';
import { OS_LOOKS } from '@/components/os/os-looks';
import { Row } from '@/components/ui';
import { RESULT_LOOKS } from '@/components/wifi/result-looks';
import type { WifiCheck } from '@/core/wifi/record';
import { useTimeAgo } from '@/hooks/use-dates';
import { useDeviceStore } from '@/hooks/use-device';
import { useOsStatus } from '@/hooks/use-os-status';
import { managedStore } from '@/stores/managed.store';
import { wifiStore } from '@/stores/wifi.store';

export function SystemRow(): ReactElement {
  const { t } = useTranslation('health');
  const { state, words } = useOsStatus();
  return (
    <Row
      icon="phone-portrait-outline"
      title={t('home.system')}
      subtitle={t('os.version', { os: words.os, version: words.installed })}
      badge={{ label: t(`os.states.${state}.label`), ...OS_LOOKS[state] }}
      onPress={() => router.navigate('/os-update')}
    />
  );
}

export function WifiRow(): ReactElement {
  const { t } = useTranslation('health');
  const ago = useTimeAgo();
  const captionOf = ({ ssid, ranAt }: WifiCheck): string =>
    ssid
      ? t('wifi.networkAndTime', { ssid, time: ago(ranAt) })
      : t('wifi.checkedAt', { time: ago(ranAt) });
  const check = useDeviceStore(wifiStore, (state) => state.checks[0]);
  const running = useDeviceStore(wifiStore, (state) => state.stepsDone !== null);
  const result = check && {
    label: t(`wifi.results.${check.result}.label`),
    ...RESULT_LOOKS[check.result],
  };
  return (
    <Row
      icon="wifi"
      title={t('home.wifi')}
      subtitle={check ? captionOf(check) : t('wifi.notChecked.label')}
      badge={running ? { label: t('wifi.running.label'), icon: 'sync', tone: 'info' } : result}
      onPress={() => router.navigate('/wifi')}
    />
  );
}

export function ManagedRow(): ReactElement {
  const { t } = useTranslation(['health', 'managed', 'common']);
  const { status, enrollment, report } = useDeviceStore(managedStore, (state) => state);
  const subtitles = {
    loading: t('common:loading'),
    unavailable: t('managed:unavailable.title'),
    ready: enrollment
      ? t('home.enrolledWith', { org: enrollment.org })
      : t('managed:notEnrolled.title'),
  };
  const badge = { label: t(`managed:report.${report.state}.badge`), ...REPORT_LOOKS[report.state] };
  return (
    <Row
      icon="business-outline"
      title={t('home.managed')}
      subtitle={subtitles[status]}
      lines={2}
      badge={enrollment ? badge : undefined}
      onPress={() => router.navigate('/managed')}
    />
  );
}
