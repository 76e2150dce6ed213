import { brand, MARK_PATH } from '@merlon/protocol/brand';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Paints its parent, which clips it with `overflow-hidden`, in the brand gradient. */
export function BrandFill(): ReactElement {
  return (
    <LinearGradient
      colors={brand.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function BrandMark({ size, onBrand }: { size: number; onBrand?: boolean }): ReactElement {
  return (
    // In a browser, an unpositioned picture would be painted under a BrandFill beside it.
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      style={{ position: 'relative' }}
      aria-hidden
    >
      <Path d={MARK_PATH} fill={onBrand ? brand.ink : brand.gradient[0]} fillRule="evenodd" />
    </Svg>
  );
}
