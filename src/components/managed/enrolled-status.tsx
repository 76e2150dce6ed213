import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, Section, StatusCard, Text } from '@/components/ui';
import type { Enrollment } from '@/core/managed/enrollment-keeper';
import { useDeviceStore } from '@/hooks/use-device';
import { useToast } from '@/hooks/use-toast';
import { managedStore } from '@/stores/managed.store';

import { HealthValues } from './health-values';
import { ServerCard } from './server-card';

export const REPORT_LOOKS = {
  ok: { icon: 'checkmark-circle', tone: 'good' },
  pending: { icon: 'time', tone: 'caution' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

function UnenrollButton({ org }: { org: string }): ReactElement {
  const { t } = useTranslation('managed', { keyPrefix: 'unenroll' });
  const unenroll = useDeviceStore(managedStore, (state) => state.unenroll);
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={t('action')} variant="ghost" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        destructive
        title={t('title')}
        message={t('message', { org })}
        confirmLabel={t('action')}
        onClose={() => setIsAsking(false)}
        onConfirm={() => unenroll().catch(() => toast(t('failed'), { tone: 'danger' }))}
      />
    </>
  );
}

export function EnrolledStatus({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation('managed');
  const { report, isReporting, reportNow } = useDeviceStore(managedStore, (state) => state);
  const { org, server, allowUnenroll } = enrollment;
  return (
    <>
      <StatusCard
        {...REPORT_LOOKS[report.state]}
        title={t('enrolled')}
        busy={isReporting}
        badge={isReporting ? t('reporting') : t(`report.${report.state}.badge`)}
        message={t(`report.${isReporting ? 'ok' : report.state}.message`)}
      />
      <ServerCard org={org} server={server} />
      <Section title={t('lastReport')}>
        {report.delivered ? <HealthValues {...report.delivered} /> : <Text>{t('noReport')}</Text>}
        <Text variant="small" tone="muted">
          {t('neverReported')}
        </Text>
      </Section>
      <Button label={t('reportNow')} variant="outline" busy={isReporting} onPress={reportNow} />
      {allowUnenroll ? (
        <UnenrollButton org={org} />
      ) : (
        <Notice tone="info" message={t('unenroll.forbidden')} />
      )}
    </>
  );
}
