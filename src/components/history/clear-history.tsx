import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';

export function ClearHistory({
  count,
  onClear,
}: {
  count: number;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation('scanner');
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={t('history.clear')} variant="ghost" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={t('history.clearTitle')}
        message={t('history.clearWhy', { count })}
        confirmLabel={t('history.clear')}
        onClose={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          onClear();
        }}
      />
    </>
  );
}
