import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ProgressBar, TONE_ICONS } from '@/components/ui';
import { useStrength } from '@/hooks/use-strength';

const LOOKS = {
  veryWeak: { tone: 'danger', fraction: 0.1 },
  weak: { tone: 'danger', fraction: 0.3 },
  fair: { tone: 'caution', fraction: 0.5 },
  good: { tone: 'good', fraction: 0.75 },
  strong: { tone: 'good', fraction: 1 },
} as const;

export function StrengthMeter({ password }: { password: string }): ReactElement | null {
  const { t } = useTranslation('safe');
  const strength = useStrength(password);
  if (!password) return null;
  const { tone, fraction } = LOOKS[strength ?? 'veryWeak'];
  return (
    <View aria-live="polite" className="min-h-6 flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <ProgressBar label={t('strength.label')} fraction={strength ? fraction : 0} tone={tone} />
      </View>
      {strength && <Badge label={t(`strength.${strength}`)} tone={tone} icon={TONE_ICONS[tone]} />}
    </View>
  );
}
