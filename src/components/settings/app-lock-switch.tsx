import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SwitchRow } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { usePasscodeSet } from '@/hooks/use-phone-fact';
import { useToast } from '@/hooks/use-toast';
import { appLockStore } from '@/stores/app-lock.store';

export function AppLockSwitch(): ReactElement {
  const { t } = useTranslation('health');
  const toast = useToast();
  const lacksPasscode = usePasscodeSet() === false;
  const { enabled, setEnabled } = useDeviceStore(appLockStore, (state) => state);
  const { mutate } = useMutation({
    mutationFn: (on: boolean) => setEnabled(on, t(`appLock.reasons.${on ? 'enable' : 'disable'}`)),
    onError: () => toast(t('settings.notSaved'), { tone: 'danger' }),
  });
  return (
    <>
      <SwitchRow
        icon="finger-print"
        title={t('appLock.title')}
        subtitle={t('appLock.hint')}
        value={enabled}
        disabled={lacksPasscode && !enabled}
        onChange={mutate}
      />
      {lacksPasscode && <Notice tone="caution" message={t('appLock.needsPasscode')} />}
    </>
  );
}
