import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section, Text } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';

const STAYING = [
  ['secrets', 'key-outline'],
  ['histories', 'time-outline'],
] as const;

const LEAVING = [
  ['links', 'link-outline'],
  ['versions', 'phone-portrait-outline'],
  ['probes', 'wifi'],
  ['reports', 'business-outline'],
  ['backups', 'archive-outline'],
] as const;
const LEAVING_ANDROID = [...LEAVING, ['codeReader', 'scan-outline']] as const;

export function WhatStays(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'about.stays' });
  return (
    <Section title={t('title')}>
      {STAYING.map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          tone="good"
          title={t(`${name}.title`)}
          subtitle={t(`${name}.detail`)}
        />
      ))}
    </Section>
  );
}

/** Names the hosts that this build really contacts. */
export function WhatLeaves(): ReactElement {
  const { t } = useTranslation('health');
  const { backend, probes, system } = useDevice();
  const { pinned, plain } = probes.targets;
  const names = {
    backend: new URL(backend.url).host,
    os: t(`os.names.${system.platform}`),
    first: pinned[0].host,
    second: pinned[1].host,
    plain: plain.host,
  };
  return (
    <Section title={t('about.leaves.title')}>
      {(system.platform === 'android' ? LEAVING_ANDROID : LEAVING).map(([name, icon]) => (
        <Row
          key={name}
          icon={icon}
          title={t(`about.leaves.${name}.title`)}
          subtitle={t(`about.leaves.${name}.detail`, names)}
        />
      ))}
      <Text variant="small" tone="muted" className="px-1">
        {t('about.leaves.address')}
      </Text>
    </Section>
  );
}
