import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';
import { useLinkVerdict } from '@/hooks/use-link-verdict';
import { useScreenPrivacy } from '@/hooks/use-screen-privacy';
import { useToast } from '@/hooks/use-toast';

import { CopyButton } from './copy-button';
import { LinkAddress } from './link-address';
import { LinkWarnings } from './link-warnings';
import { type ResultProps, ResultScreen } from './result-screen';
import { VerdictCard } from './verdict-card';

export function LinkResult({ scan, link, inspection }: ResultProps<'url'>): ReactElement {
  const { t } = useTranslation('scanner');
  const { system } = useDevice();
  const toast = useToast();
  const { verdict, checkAgain } = useLinkVerdict(scan.record.id, inspection);
  const isSecret = link.href !== scan.record.raw;
  useScreenPrivacy(isSecret);

  function open(): void {
    system.openLink(link.href).catch(() => toast(t('link.openFailed'), { tone: 'danger' }));
  }

  return (
    <ResultScreen
      scan={scan}
      status={<VerdictCard verdict={verdict} scannedHost={link.host} onCheckAgain={checkAgain} />}
      footer={
        <>
          <Button label={t('link.open')} disabled={verdict?.verdict !== 'safe'} onPress={open} />
          <CopyButton text={link.href} isSecret={isSecret} />
        </>
      }
    >
      <Card className="gap-4">
        {inspection.links.map((each, index) => (
          <LinkAddress
            key={each.href}
            label={t(index === 0 ? 'kinds.url' : 'link.inner')}
            link={each}
          />
        ))}
      </Card>
      <LinkWarnings {...inspection} />
    </ResultScreen>
  );
}
