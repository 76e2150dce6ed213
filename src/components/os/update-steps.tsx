import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';
import { useToast } from '@/hooks/use-toast';

/** No link reaches the update page on every phone, so the way there is spelled out too. */
export function UpdateSteps(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'os' });
  const { system } = useDevice();
  const toast = useToast();
  return (
    <>
      <Text variant="small" tone="muted" className="text-center">
        {t(`steps.${system.platform}`)} {t('makerNote')}
      </Text>
      <Button
        label={t('openSettings')}
        icon="open-outline"
        onPress={() =>
          system.openUpdateSettings().catch(() => toast(t('settingsFailed'), { tone: 'danger' }))
        }
      />
    </>
  );
}
