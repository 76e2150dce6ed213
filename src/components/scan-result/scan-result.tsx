import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { OpenScan } from '@/stores/scan.store';

import { ContactResult } from './contact-result';
import { HandOverResult } from './hand-over-result';
import { LinkResult } from './link-result';
import { ResultScreen } from './result-screen';
import { TextResult } from './text-result';
import { WifiResult } from './wifi-result';

export function ScanResult({ scan }: { scan: OpenScan }): ReactElement {
  const { t } = useTranslation('authenticator');
  const { payload, record } = scan;
  if (!payload) return <ResultScreen scan={scan} message={record.title} />;
  switch (payload.kind) {
    case 'url':
      return <LinkResult scan={scan} {...payload} />;
    case 'contact':
      return <ContactResult scan={scan} {...payload} />;
    case 'wifi':
      return <WifiResult scan={scan} {...payload} />;
    case 'text':
      return <TextResult scan={scan} {...payload} />;
    case 'invalid':
      return (
        <ResultScreen
          scan={scan}
          message={t(`faults.${payload.fault}`)}
          footer={
            <Button
              label={t('add.manual')}
              variant="outline"
              onPress={() => router.replace('/accounts/new')}
            />
          }
        />
      );
    default:
      return <HandOverResult scan={scan} {...payload} />;
  }
}
