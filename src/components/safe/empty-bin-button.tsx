import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useSafeActions } from '@/hooks/use-safe-actions';

export function EmptyBinButton(): ReactElement {
  const { t } = useTranslation('safe');
  const { edit } = useSafeActions();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="trash-outline"
        label={t('bin.empty')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('bin.emptyQuestion')}
        message={t('bin.emptyWarning')}
        confirmLabel={t('remove.confirmForGood')}
        onClose={() => setAsking(false)}
        onConfirm={() => edit((safe) => safe.emptyRecycleBin(), t('remove.deleted'))}
      />
    </>
  );
}
