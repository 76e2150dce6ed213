import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { clipboardStore } from '@/stores/clipboard.store';

import { useDevice } from './use-device';
import { useToast } from './use-toast';

interface Copy {
  copyText: (text: string) => Promise<void>;
  /** The one way that a password or a code reaches the clipboard. */
  copySecret: (text: string) => Promise<void>;
}

/** Copies, then tells the user how it went. Neither function rejects. */
export function useCopy(): Copy {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();

  return useMemo(() => {
    const announce = (copying: Promise<string>): Promise<void> =>
      copying.then(
        (message) => {
          device.system.hapticTick();
          toast(message);
        },
        () => toast(t('copyFailed'), { tone: 'danger' }),
      );
    const { copySecret } = clipboardStore(device).getState();
    return {
      copyText: (text) => announce(device.clipboard.copy(text).then(() => t('copied'))),
      copySecret: (text) =>
        announce(copySecret(text).then((seconds) => t('copiedSecret', { seconds }))),
    };
  }, [device, t, toast]);
}
