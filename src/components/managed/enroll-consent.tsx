import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyView, Button, MessageView, Notice, Screen, Section, Text } from '@/components/ui';
import { useDevice, useDeviceStore } from '@/hooks/use-device';
import { useGoBack } from '@/hooks/use-go-back';
import { readDeviceHealth } from '@/stores/device-health';
import { enrollingStore, type EnrollQuestion } from '@/stores/enrolling.store';

import { HealthValues } from './health-values';
import { ServerCard } from './server-card';

export function EnrollConsent({ question }: { question: EnrollQuestion }): ReactElement {
  const { code, binding, isBusy, failure } = question;
  const { t } = useTranslation(['managed', 'common']);
  const device = useDevice();
  const agree = useDeviceStore(enrollingStore, (state) => state.agree);
  const goBack = useGoBack();
  const health = useQuery({ queryKey: ['device-health'], queryFn: () => readDeviceHealth(device) });

  const footer = (
    <>
      {failure && <Notice tone="danger" message={t(`failure.${failure}`)} />}
      <Button
        label={t(binding ? 'binding.agree' : 'consent.agree')}
        busy={isBusy}
        disabled={!health.data}
        onPress={agree}
      />
      <Button label={t('common:cancel')} variant="quiet" onPress={goBack} />
    </>
  );

  return (
    <Screen title={t('consent.title')} footer={footer}>
      {binding ? (
        <MessageView
          icon="lock-closed"
          tone="caution"
          title={t('binding.title')}
          message={t('binding.message', { org: code.org })}
        />
      ) : (
        <>
          <ServerCard org={code.org} server={code.server} />
          <Text variant="small" tone="muted">
            {t('consent.message')}
          </Text>
          <Section title={t('consent.values')}>
            {health.data && <HealthValues health={health.data} />}
            {health.isPending && <BusyView />}
            {health.isError && <Notice tone="danger" message={t('unavailable.message')} />}
            <Notice tone="good" message={t('neverReported')} />
          </Section>
        </>
      )}
    </Screen>
  );
}
