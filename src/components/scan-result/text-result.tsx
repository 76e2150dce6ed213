import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';

import { CopyButton } from './copy-button';
import { type ResultProps, ResultScreen } from './result-screen';

export function TextResult({ scan, text }: ResultProps<'text'>): ReactElement {
  const { t } = useTranslation('scanner');
  const isSecret = text !== scan.record.raw;
  useScreenPrivacy(isSecret);
  return (
    <ResultScreen
      scan={scan}
      message={t('text.message')}
      footer={<CopyButton text={text} isSecret={isSecret} />}
    >
      <Card>
        <Text>{text}</Text>
      </Card>
    </ResultScreen>
  );
}
