import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { useSafeActions } from '@/hooks/use-safe-actions';
import { safeStore } from '@/stores/safe.store';
import { setAsideSafesStore } from '@/stores/set-aside-safes.store';

interface FileActions {
  exportFile: SheetAction;
  importFile: SheetAction;
  changePassword: SheetAction;
  /** False while nothing is set aside. */
  setAside: SheetAction | false;
}

/** What can be done with the safe as a whole, for the several menus that offer it. */
export function useFileActions(): FileActions {
  const { t } = useTranslation('safe');
  const { exportSafe, importSafe } = useSafeActions();
  const canMerge = useDeviceStore(safeStore, (state) => state.status === 'unlocked');
  const count = useDeviceStore(setAsideSafesStore, (state) => state.times?.length ?? 0);
  return {
    exportFile: {
      label: t('export.title'),
      hint: t('export.hint'),
      icon: 'share-outline',
      onPress: exportSafe,
    },
    importFile: {
      label: t(canMerge ? 'import.orMerge' : 'import.start'),
      hint: t('import.hint'),
      icon: 'download-outline',
      onPress: importSafe,
    },
    changePassword: {
      label: t('password.title'),
      icon: 'key-outline',
      onPress: () => router.navigate('/safe/password'),
    },
    setAside: count > 0 && {
      label: t('setAside.title'),
      hint: t('setAside.count', { count }),
      icon: 'archive-outline',
      onPress: () => router.navigate('/safe/set-aside'),
    },
  };
}
