import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ProgressBar, StatusCard, Text } from '@/components/ui';
import { PROBE_STEPS, type ProbeStep } from '@/core/wifi/observe';

export function CheckProgress({ stepsDone }: { stepsDone: ProbeStep[] }): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi.running' });
  return (
    <StatusCard busy icon="wifi" title={t('label')}>
      <ProgressBar label={t('progress')} fraction={stepsDone.length / PROBE_STEPS.length} />
      {PROBE_STEPS.map((step) => {
        const done = stepsDone.includes(step);
        return (
          <View key={step} className="flex-row items-center gap-2">
            <Icon name={done ? 'ellipse' : 'ellipse-outline'} size={14} tone="accent" />
            <Text variant="small" tone={done ? 'muted' : 'text'} className="flex-1">
              {done ? t('stepDone', { step: t(step) }) : t(step)}
            </Text>
          </View>
        );
      })}
    </StatusCard>
  );
}
