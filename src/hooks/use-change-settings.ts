import { useTranslation } from 'react-i18next';

import { type Settings, settingsStore } from '@/stores/settings.store';

import { useDeviceStore } from './use-device';
import { useToast } from './use-toast';

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation('health');
  const toast = useToast();
  const change = useDeviceStore(settingsStore, (state) => state.change);
  return (changes) =>
    void change(changes).catch(() => toast(t('settings.notSaved'), { tone: 'danger' }));
}
