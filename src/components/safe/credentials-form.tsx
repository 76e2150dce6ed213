import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import type { UnlockProgress } from '@/core/kdbx/types';
import type { Credentials } from '@/hooks/use-credentials';

import { FailureNotice } from './failure-notice';

interface CredentialsFormProps {
  credentials: Credentials;
  expectsKeyFile?: boolean;
  /** Other ways to unlock. */
  children?: ReactNode;
}

function Progress({ step, fraction }: UnlockProgress): ReactElement {
  const { t } = useTranslation('safe');
  return (
    <View aria-live="polite" className="gap-2">
      {fraction !== null && <ProgressBar label={t(`unlock.${step}`)} fraction={fraction} />}
      <Text variant="small" tone="muted" className="text-center">
        {t(`unlock.${step}`)}
      </Text>
    </View>
  );
}

export function CredentialsForm(props: CredentialsFormProps): ReactElement {
  const { credentials, expectsKeyFile, children } = props;
  const { keyFileName, progress, failure } = credentials;
  const { t } = useTranslation('safe');
  const isWrong = failure === 'wrongCredentials';
  const hasKeyFile = keyFileName !== undefined;
  return (
    <>
      <Field
        secret
        label={t('masterPassword')}
        icon="key-outline"
        value={credentials.password}
        onChangeText={credentials.setPassword}
        onSubmitEditing={() => credentials.submit()}
        returnKeyType="go"
        error={isWrong ? t('failures.wrongCredentials') : undefined}
      />
      {isWrong && (expectsKeyFile || hasKeyFile) && (
        <Text variant="small" tone="muted" className="px-1">
          {t('unlock.checkKeyFile')}
        </Text>
      )}
      {hasKeyFile && (
        <Row
          icon="document-lock-outline"
          title={keyFileName}
          subtitle={t('unlock.keyFile')}
          lines={1}
          actions={
            <IconButton
              bare
              icon="close"
              label={t('unlock.removeKeyFile')}
              onPress={credentials.dropKeyFile}
            />
          }
        />
      )}
      {!hasKeyFile && expectsKeyFile && (
        <Row
          icon="document-lock-outline"
          title={t('unlock.keyFileNeeded')}
          onPress={credentials.pickKeyFile}
        />
      )}
      {failure && !isWrong && <FailureNotice failure={failure} />}
      <Button label={t('unlock.submit')} busy={!!progress} onPress={() => credentials.submit()} />
      {progress ? <Progress {...progress} /> : children}
      {!progress && !hasKeyFile && !expectsKeyFile && (
        <Button
          variant="ghost"
          icon="document-lock-outline"
          label={t('unlock.addKeyFile')}
          onPress={credentials.pickKeyFile}
        />
      )}
    </>
  );
}
