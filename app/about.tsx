import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/components/about/app-identity';
import { WhatLeaves, WhatStays } from '@/components/about/data-flows';
import { Screen } from '@/components/ui';

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Screen title={t('about.title')}>
      <AppIdentity />
      <WhatStays />
      <WhatLeaves />
    </Screen>
  );
}
