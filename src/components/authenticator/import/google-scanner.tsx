import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeScanner } from '@/components/scanner/code-scanner';
import { Button, Card, FieldError, ProgressBar, Text } from '@/components/ui';
import type { ImportSession } from '@/stores/import-session';

export function GoogleScanner({ session }: { session: ImportSession }): ReactElement {
  const { t } = useTranslation('authenticator', { keyPrefix: 'importing.google' });
  const { codes, missing, problem } = session.batch;
  const read = codes.length;
  const total = read + missing.length;
  const progress = t('progress', { read, total });

  return (
    <CodeScanner
      title={t('title')}
      hint={t(read > 0 ? 'next' : 'howTo')}
      onCodes={session.readCodes}
    >
      {(read > 0 || problem) && (
        <Card className="gap-2">
          {problem && <FieldError message={t(problem)} />}
          {read > 0 && (
            <>
              <Text variant="strong" aria-live="polite">
                {progress}
              </Text>
              <ProgressBar label={progress} fraction={read / total} />
              <Text variant="small" tone="muted" numberOfLines={3}>
                {t('missing', { count: missing.length, numbers: missing.join(', ') })}
              </Text>
              <View className="flex-row gap-2">
                <Button grow label={t('startAgain')} variant="quiet" onPress={session.restart} />
                <Button grow label={t('skipRest')} variant="quiet" onPress={session.reviewCodes} />
              </View>
            </>
          )}
        </Card>
      )}
    </CodeScanner>
  );
}
