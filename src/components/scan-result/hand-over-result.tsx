import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Detail } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';
import { enrollingStore } from '@/stores/enrolling.store';
import { incomingCodeStore } from '@/stores/incoming-code.store';

import { type ResultProps, ResultScreen } from './result-screen';

const ROUTES = {
  otpauth: '/accounts/new',
  migration: '/accounts/import/google',
  enrollment: '/managed/enroll',
} as const;

/** A code that another part of the app acts on. It gets there through a store, never a route. */
export function HandOverResult(props: ResultProps<keyof typeof ROUTES>): ReactElement {
  const { scan, kind, code } = props;
  const { t } = useTranslation('scanner');
  const device = useDevice();

  function handOver(): void {
    if (kind === 'enrollment') enrollingStore(device).getState().offer(code);
    else incomingCodeStore(device).getState().hand(code);
    router.replace(ROUTES[kind]);
  }

  const { issuer, label } = props.kind === 'otpauth' ? props.token : { issuer: '', label: '' };
  const org = props.kind === 'enrollment' ? props.org : '';
  return (
    <ResultScreen
      scan={scan}
      message={t(`${kind}.message`)}
      footer={<Button label={t(`${kind}.action`)} onPress={handOver} />}
    >
      {!!(issuer || label || org) && (
        <Card className="gap-4">
          {!!issuer && <Detail label={t('otpauth.issuer')} value={issuer} />}
          {!!label && <Detail label={t('otpauth.account')} value={label} />}
          {!!org && <Detail label={t('contact.organisation')} value={org} />}
        </Card>
      )}
    </ResultScreen>
  );
}
