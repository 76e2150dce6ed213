import { type Palette, palettes } from '@merlon/protocol/brand';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

/** A colour that carries a meaning and has a soft ground to match. */
export type Tone = 'muted' | 'accent' | 'good' | 'caution' | 'danger' | 'info';

function followAppearance(onChange: () => void): () => void {
  const watch = Appearance.addChangeListener(onChange);
  return () => watch.remove();
}

/** In a browser, `useColorScheme` misses a change that arrives while its component redraws. */
export function useScheme(): keyof typeof palettes {
  const scheme = useSyncExternalStore(followAppearance, Appearance.getColorScheme);
  return scheme === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour. Styles use the class of the same name instead. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
