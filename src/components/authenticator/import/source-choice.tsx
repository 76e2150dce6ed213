import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Row, Screen, Text } from '@/components/ui';
import type { ImportSession } from '@/stores/import-session';

import { FaultNotice } from './fault-notice';

export function SourceChoice({ session }: { session: ImportSession }): ReactElement {
  const { t } = useTranslation('authenticator');
  const sources = [
    {
      name: 'google',
      icon: 'qr-code-outline',
      onPress: () => router.push('/accounts/import/google'),
    },
    { name: 'file', icon: 'document-text-outline', onPress: session.pickFile },
    { name: 'backup', icon: 'archive-outline', onPress: session.pickFile },
  ] as const;

  return (
    <Screen title={t('add.import')}>
      {session.busy ? (
        <BusyView message={t('importing.start.reading')} />
      ) : (
        <>
          <FaultNotice fault={session.fault} />
          {sources.map(({ name, ...row }) => (
            <Row
              key={name}
              title={t(`importing.start.${name}`)}
              subtitle={t(`importing.start.${name}Hint`)}
              {...row}
            />
          ))}
          <Text variant="small" tone="muted" className="px-1">
            {t('importing.start.promise')}
          </Text>
        </>
      )}
    </Screen>
  );
}
