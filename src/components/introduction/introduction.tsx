import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BrandMark, Button, Screen, Text } from '@/components/ui';

import { Slide, SLIDES } from './slide';

const SWIPE_DISTANCE = 24;

export function Introduction({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const [step, setStep] = useState(0);
  const isLast = step === SLIDES.length - 1;
  const move = (by: number): void => setStep(SLIDES[step + by] ? step + by : step);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => move(translationX < 0 ? 1 : -1));

  return (
    <Screen
      pinned={
        <View className="min-h-button flex-row items-center gap-2">
          <BrandMark size={32} />
          <Text variant="title" maxFontSizeMultiplier={1.3} className="flex-1">
            {t('common:appName')}
          </Text>
          {!isLast && <Button variant="ghost" label={t('introduction.skip')} onPress={onDone} />}
        </View>
      }
      footer={
        <Button
          label={t(isLast ? 'introduction.start' : 'introduction.next')}
          onPress={isLast ? onDone : () => move(1)}
        />
      }
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View aria-live="polite" collapsable={false} className="grow justify-center">
          <Slide {...(SLIDES[step] ?? SLIDES[0])} />
        </View>
      </GestureDetector>
      <View
        accessible
        role="img"
        aria-label={t('introduction.position', { step: step + 1, total: SLIDES.length })}
        className="flex-row justify-center gap-2"
      >
        {SLIDES.map(({ name }, index) => (
          <View
            key={name}
            className={`h-2 rounded-full ${index === step ? 'w-6 bg-brand' : 'w-2 bg-muted'}`}
          />
        ))}
      </View>
    </Screen>
  );
}
