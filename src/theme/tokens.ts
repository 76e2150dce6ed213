export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Font size and line height. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 28],
  '2xl': [24, 32],
  '3xl': [28, 36],
} as const;

export const radii = { tile: 14, input: 16, card: 20, sheet: 24 } as const;

export const sizes = {
  edge: 20,
  touch: 44,
  button: 52,
  input: 58,
  tabBar: 64,
  /** How far the centre tab stands above the bar. */
  tabRise: 16,
  /** Below this width, divided by the text scale, decoration gives way. */
  roomy: 360,
  /** The widest that content gets on a tablet. */
  readable: 640,
} as const;
