import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VERDICT_LOOKS } from '@/components/scanner/looks';
import { Button, StatusCard } from '@/components/ui';
import type { LinkVerdict } from '@/core/links/verdict';

interface VerdictCardProps {
  /** Null while the link is being checked. */
  verdict: LinkVerdict | null;
  scannedHost: string;
  onCheckAgain: () => void;
}

export function VerdictCard(props: VerdictCardProps): ReactElement {
  const { t } = useTranslation('scanner');
  if (!props.verdict) {
    return (
      <StatusCard
        busy
        icon="link"
        tone="info"
        title={t('verdicts.checking')}
        message={t('link.reasons.checking')}
      />
    );
  }

  const { host, verdict, category, basis } = props.verdict;
  const reason = t(`link.reasons.${basis === 'listed' ? verdict : basis}`);
  const isAboutInnerLink = host !== props.scannedHost && basis !== 'unverified';
  return (
    <StatusCard
      {...VERDICT_LOOKS[verdict]}
      title={t(`verdicts.${verdict}`)}
      badge={basis === 'listed' ? categoryName(category ?? '') : t(`link.badges.${basis}`)}
      message={isAboutInnerLink ? t('link.innerDecides', { host, reason }) : reason}
    >
      {(basis === 'unverified' || basis === 'unknown') && (
        <Button
          label={t('link.checkAgain')}
          icon="refresh"
          variant="quiet"
          onPress={props.onCheckAgain}
        />
      )}
    </StatusCard>
  );
}

/** Categories are the server operator's own words, such as "phishing" or "adult_content". */
function categoryName(category: string): string {
  return category.charAt(0).toUpperCase() + category.slice(1).replace(/_/g, ' ');
}
