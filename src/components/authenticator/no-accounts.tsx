import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView } from '@/components/ui';

export const WAYS_TO_ADD = [
  { name: 'scan', icon: 'qr-code-outline', route: '/accounts/scan', variant: 'primary' },
  { name: 'manual', icon: 'keypad-outline', route: '/accounts/new', variant: 'outline' },
  { name: 'import', icon: 'download-outline', route: '/accounts/import', variant: 'ghost' },
] as const;

export function NoAccounts(): ReactElement {
  const { t } = useTranslation('authenticator');
  return (
    <MessageView icon="timer-outline" title={t('empty.title')} message={t('empty.message')}>
      {WAYS_TO_ADD.map(({ name, route, ...look }) => (
        <Button key={name} label={t(`add.${name}`)} onPress={() => router.push(route)} {...look} />
      ))}
    </MessageView>
  );
}
