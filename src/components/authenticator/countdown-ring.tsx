import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { secondsLeft } from '@/core/otp/codes';
import { useTick } from '@/hooks/use-tick';
import { sizes } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const CENTRE = sizes.touch / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: 18, strokeWidth: 3.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CountdownRing({ period }: { period: number }): ReactElement {
  const { t } = useTranslation('authenticator');
  const palette = usePalette();
  const left = useTick((seconds) => secondsLeft(period, seconds));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('row.secondsLeft', { count: left })}
      className="h-touch w-touch items-center justify-center"
    >
      <Svg width={sizes.touch} height={sizes.touch} style={styles.fromTheTop} aria-hidden>
        <Circle {...RING} stroke={palette.line} />
        <Circle
          {...RING}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * left) / period, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="tag" allowFontScaling={false} numberOfLines={1}>
        {left}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
