import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Screen, Section } from '@/components/ui';

const MENU = [
  {
    section: 'phone',
    items: [
      { name: 'history', href: '/history', icon: 'time-outline' },
      { name: 'wifi', href: '/wifi', icon: 'wifi' },
      { name: 'os', href: '/os-update', icon: 'phone-portrait-outline' },
      { name: 'managed', href: '/managed', icon: 'business-outline' },
    ],
  },
  {
    section: 'app',
    items: [
      { name: 'settings', href: '/settings', icon: 'settings-outline' },
      { name: 'about', href: '/about', icon: 'information-circle-outline' },
    ],
  },
] as const;

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  return (
    <Screen title={t('common:tabs.more')}>
      {MENU.map(({ section, items }) => (
        <Section key={section} title={t(`more.sections.${section}`)}>
          {items.map(({ name, href, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`more.${name}.title`)}
              subtitle={t(`more.${name}.hint`)}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
