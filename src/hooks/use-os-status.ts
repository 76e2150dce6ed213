import { useTranslation } from 'react-i18next';

import { type OsStore, osStore } from '@/stores/os.store';

import { useDevice, useDeviceStore } from './use-device';

/** The OS store, with the values that its sentences fill in. */
export function useOsStatus(): OsStore & {
  words: { os: string; installed: string; latest: string };
} {
  const { t } = useTranslation('health');
  const os = t(`os.names.${useDevice().system.platform}`);
  const status = useDeviceStore(osStore, (state) => state);
  return { ...status, words: { os, installed: status.installed, latest: status.latest ?? '' } };
}
