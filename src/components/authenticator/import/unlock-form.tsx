import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, IconButton, Row, Screen } from '@/components/ui';
import type { ImportSession, UnlockStep } from '@/stores/import-session';

import { FaultNotice } from './fault-notice';

interface UnlockFormProps {
  session: ImportSession;
  step: UnlockStep;
}

export function UnlockForm({ session, step: { source, keyFile } }: UnlockFormProps): ReactElement {
  const { t } = useTranslation('authenticator', { keyPrefix: 'importing' });
  const { busy, fault, restart, pickKeyFile, removeKeyFile } = session;
  const [password, setPassword] = useState('');
  const unlock = (): Promise<void> => session.unlock(password);

  return (
    <Screen
      title={t('unlock.title')}
      onBack={busy ? undefined : restart}
      footer={
        <Button
          label={t('unlock.open')}
          busy={busy}
          disabled={!password && source !== 'keePass'}
          onPress={unlock}
        />
      }
    >
      <Row
        icon="lock-closed-outline"
        title={t(`sources.${source}`)}
        subtitle={t(source === 'andOtp' ? 'unlock.guessed' : 'unlock.locked')}
      />
      <Field
        secret
        autoFocus
        label={t('unlock.password')}
        icon="key-outline"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={password ? unlock : undefined}
        error={fault === 'wrongPassword' ? t('faults.wrongPassword') : undefined}
      />
      {source === 'keePass' && (
        <Row
          icon="document-lock-outline"
          title={t('unlock.keyFile')}
          subtitle={keyFile?.name ?? t('unlock.noKeyFile')}
          lines={2}
          onPress={pickKeyFile}
          actions={
            keyFile && (
              <IconButton
                bare
                icon="close"
                label={t('unlock.removeKeyFile')}
                onPress={removeKeyFile}
              />
            )
          }
        />
      )}
      {fault !== 'wrongPassword' && <FaultNotice fault={fault} />}
    </Screen>
  );
}
