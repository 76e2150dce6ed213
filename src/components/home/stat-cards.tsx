import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, type IconName, Text } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { accountsStore, selectAccountCount } from '@/stores/accounts.store';
import { type SafeStatus, safeStore } from '@/stores/safe.store';
import type { Tone } from '@/theme/use-palette';

interface StatProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  href: Href;
}

const SAFE_LOOKS: Record<SafeStatus, Pick<StatProps, 'icon' | 'tone'>> = {
  loading: { icon: 'lock-closed-outline', tone: 'muted' },
  unreadable: { icon: 'alert-circle-outline', tone: 'danger' },
  none: { icon: 'key-outline', tone: 'accent' },
  locked: { icon: 'lock-closed-outline', tone: 'good' },
  unlocked: { icon: 'lock-open-outline', tone: 'caution' },
};

function Stat({ icon, tone, value, label, href }: StatProps): ReactElement {
  return (
    <Card grow className="items-center" onPress={() => router.navigate(href)}>
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="subheading" maxFontSizeMultiplier={1.3} className="text-center">
        {value}
      </Text>
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
        {label}
      </Text>
    </Card>
  );
}

export function StatCards(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'home' });
  const count = useDeviceStore(accountsStore, selectAccountCount);
  const safe = useDeviceStore(safeStore, (state) => state.status);
  return (
    <View className="flex-row gap-3">
      <Stat
        icon="timer-outline"
        tone="accent"
        value={count?.toLocaleString() ?? t('noValue')}
        label={t('accounts', { count: count ?? 0 })}
        href="/authenticator"
      />
      <Stat {...SAFE_LOOKS[safe]} value={t(`safeStates.${safe}`)} label={t('safe')} href="/safe" />
    </View>
  );
}
