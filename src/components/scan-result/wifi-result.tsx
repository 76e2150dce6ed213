import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Detail, Notice } from '@/components/ui';
import { useCopy } from '@/hooks/use-copy';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';

import { type ResultProps, ResultScreen } from './result-screen';

export function WifiResult({ scan, network }: ResultProps<'wifi'>): ReactElement {
  const { ssid, security, password, hidden } = network;
  const { t } = useTranslation('scanner');
  const { copySecret } = useCopy();
  const hasPassword = password !== '';
  useScreenPrivacy(hasPassword);
  return (
    <ResultScreen
      scan={scan}
      message={hasPassword ? t('wifi.howToJoin') : undefined}
      footer={
        hasPassword && (
          <Button
            label={t('wifi.copyPassword')}
            icon="copy-outline"
            onPress={() => void copySecret(password)}
          />
        )
      }
    >
      <Card className="gap-4">
        <Detail label={t('wifi.ssid')} value={ssid} />
        <Detail label={t('wifi.security')} value={t(`wifi.securities.${security}`)} />
        {hasPassword && <Detail secret label={t('wifi.password')} value={password} />}
      </Card>
      {hidden && <Notice tone="info" message={t('wifi.hidden')} />}
      {(security === 'open' || security === 'WEP') && (
        <Notice tone="caution" message={t('wifi.weak')} />
      )}
    </ResultScreen>
  );
}
