import { type Palette, palettes } from '@merlon/protocol/brand';
import { useColorScheme } from 'react-native';

/** A colour that carries a meaning and has a soft ground to match. */
export type Tone = 'muted' | 'accent' | 'good' | 'caution' | 'danger' | 'info';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour. Styles use the class of the same name instead. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
