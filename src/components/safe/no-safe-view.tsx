import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView } from '@/components/ui';
import { useSafeActions } from '@/hooks/use-safe-actions';

import { useFileActions } from './file-actions';

export function NoSafeView(): ReactElement {
  const { t } = useTranslation('safe');
  const { importSafe } = useSafeActions();
  const { setAside } = useFileActions();
  return (
    <MessageView icon="lock-closed-outline" title={t('none.title')} message={t('none.message')}>
      <Button icon="add" label={t('none.create')} onPress={() => router.navigate('/safe/create')} />
      <Button
        variant="outline"
        icon="download-outline"
        label={t('import.start')}
        onPress={importSafe}
      />
      {setAside && <Button variant="ghost" label={setAside.label} onPress={setAside.onPress} />}
    </MessageView>
  );
}
