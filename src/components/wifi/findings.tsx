import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/components/ui';
import type { WifiVerdict } from '@/core/wifi/record';

import { RESULT_LOOKS } from './result-looks';

export function Findings({ result, findings }: WifiVerdict): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi' });
  const codes = [...new Set(findings.map(({ code }) => code))];

  // What both hosts have in common is said once, naming them both.
  const hostsWith = (code: string): string =>
    findings
      .filter((finding) => finding.code === code)
      .map(({ host }) => host)
      .join(t('hostSeparator'));

  return (
    <Section title={t('findingsTitle')}>
      {codes.map((code) => (
        <Row
          key={code}
          {...RESULT_LOOKS[result]}
          title={t(`findings.${code}.title`)}
          subtitle={t(`findings.${code}.detail`, { hosts: hostsWith(code) })}
        />
      ))}
    </Section>
  );
}
