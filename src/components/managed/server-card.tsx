import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Detail } from '@/components/ui';

export function ServerCard({ org, server }: { org: string; server: string }): ReactElement {
  const { t } = useTranslation('managed');
  return (
    <Card className="gap-3">
      <Detail label={t('server')} value={new URL(server).host} />
      <Detail label={t('organisation')} value={org} />
    </Card>
  );
}
