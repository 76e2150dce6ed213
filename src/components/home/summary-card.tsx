import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Badge, Card, Icon, type IconName, Text } from '@/components/ui';
import type { Advice } from '@/core/home/advice';
import { useAdvice } from '@/hooks/use-advice';
import { useOsStatus } from '@/hooks/use-os-status';
import type { Tone } from '@/theme/use-palette';

const ADVICE_LOOKS: Record<Advice, { href: Href; icon: IconName; tone: Tone }> = {
  leaveWifi: { href: '/wifi', icon: 'wifi', tone: 'danger' },
  recoverAccounts: { href: '/authenticator', icon: 'timer-outline', tone: 'danger' },
  openSafe: { href: '/safe', icon: 'lock-closed-outline', tone: 'danger' },
  setPasscode: { href: '/settings', icon: 'keypad-outline', tone: 'caution' },
  updateOs: { href: '/os-update', icon: 'phone-portrait-outline', tone: 'caution' },
  askAdministrator: { href: '/managed', icon: 'business-outline', tone: 'caution' },
  backUp: { href: '/accounts/backup', icon: 'archive-outline', tone: 'caution' },
  backUpAgain: { href: '/accounts/backup', icon: 'archive-outline', tone: 'caution' },
  checkWifi: { href: '/wifi', icon: 'wifi', tone: 'info' },
  checkOs: { href: '/os-update', icon: 'phone-portrait-outline', tone: 'info' },
  checkWifiLater: { href: '/wifi', icon: 'wifi', tone: 'info' },
};

interface SummaryProps {
  badge: string;
  title: string;
  message: string;
  shield: IconName;
  tone: Tone;
  onPress?: () => void;
}

function Summary({ badge, title, message, shield, tone, onPress }: SummaryProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <View className="flex-1">
        <Badge label={badge} tone={tone} />
        <Text variant="subheading" className="pt-2">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </View>
      <Icon name={shield} size={40} tone={tone} />
    </Card>
  );
}

/** Names the one thing most worth doing. With more than one, it opens the whole list. */
export function SummaryCard(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'home' });
  const advice = useAdvice();
  const { words } = useOsStatus();
  const [listOpen, setListOpen] = useState(false);

  const toDo = (advice ?? []).map((code) => ({
    ...ADVICE_LOOKS[code],
    label: t(`advice.${code}.title`),
    hint: t(`advice.${code}.message`, words),
    onPress: () => router.navigate(ADVICE_LOOKS[code].href),
  }));
  const [first, ...others] = toDo;

  if (!first) {
    const state = advice ? 'allWell' : 'looking';
    return (
      <Summary
        badge={t(`${state}.badge`)}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        shield={advice ? 'shield-checkmark' : 'shield-outline'}
        tone={advice ? 'good' : 'muted'}
      />
    );
  }
  return (
    <>
      <Summary
        badge={t('toDo', { count: toDo.length })}
        title={first.label}
        message={first.hint}
        shield="shield-half"
        tone={first.tone}
        onPress={others.length > 0 ? () => setListOpen(true) : first.onPress}
      />
      <ActionSheet
        visible={listOpen}
        title={t('toDoTitle')}
        actions={toDo}
        onClose={() => setListOpen(false)}
      />
    </>
  );
}
