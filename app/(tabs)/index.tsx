import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedRow, SystemRow, WifiRow } from '@/components/home/device-rows';
import { HomeScreen } from '@/components/home/home-screen';
import { StatCards } from '@/components/home/stat-cards';
import { SummaryCard } from '@/components/home/summary-card';
import { Section } from '@/components/ui';

export default function HomeRoute(): ReactElement {
  const { t } = useTranslation('health');
  return (
    <HomeScreen summary={<SummaryCard />}>
      <StatCards />
      <Section title={t('home.thisDevice')}>
        <SystemRow />
        <WifiRow />
        <ManagedRow />
      </Section>
    </HomeScreen>
  );
}
