import { useTranslation } from 'react-i18next';

import type { WifiCheck } from '@/core/wifi/record';

import { useTimeAgo } from './use-dates';

/** Says where and when a Wi-Fi check ran, such as "Harbour Café · 2 min ago". */
export function useCheckCaption(): (check: WifiCheck) => string {
  const { t } = useTranslation('health', { keyPrefix: 'wifi' });
  const ago = useTimeAgo();
  return ({ ssid, ranAt }) =>
    ssid ? t('networkAndTime', { ssid, time: ago(ranAt) }) : t('checkedAt', { time: ago(ranAt) });
}
