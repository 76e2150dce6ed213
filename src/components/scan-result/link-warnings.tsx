import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import type { Inspection } from '@/core/links/inspection';

export function LinkWarnings({ warnings, ownSiteWarnings }: Inspection): ReactElement[] {
  const { t } = useTranslation('scanner');
  const aboutOwnSites = ownSiteWarnings.map((warning) => ({
    ...warning,
    reason: 'ownSite' as const,
  }));
  return [...aboutOwnSites, ...warnings].map(({ reason, domain, imitated = '' }) => (
    <Row
      key={reason + domain}
      icon={reason === 'ownSite' ? 'key' : 'eye'}
      tone="caution"
      title={t(`warnings.${reason}.title`)}
      subtitle={t(`warnings.${reason}.sentence`, { domain, imitated })}
    />
  ));
}
