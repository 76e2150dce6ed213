// The look that the app and the administrator's pages share.

const dark = {
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  /** Round buttons, tracks and disabled controls. */
  well: '#273449',
  text: '#F8FAFC',
  muted: '#94A3B8',
  accent: '#FF8F3A',
  good: '#4ADE80',
  caution: '#FACC15',
  danger: '#F87171',
  info: '#38BDF8',
  // The ground under each of those colours, in badges and icon tiles.
  'muted-soft': '#273449',
  'accent-soft': '#3D3436',
  'good-soft': '#234243',
  'caution-soft': '#3D4036',
  'danger-soft': '#3A2C3C',
  'info-soft': '#213D55',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E2E8F0',
  well: '#E6EAF0',
  text: '#0F172A',
  muted: '#475569',
  accent: '#B84D00',
  good: '#15803D',
  caution: '#854D0E',
  danger: '#B91C1C',
  info: '#0369A1',
  'muted-soft': '#E6EAF0',
  'accent-soft': '#FDF0E5',
  'good-soft': '#E6F9EC',
  'caution-soft': '#FDF3CE',
  'danger-soft': '#FCE5E5',
  'info-soft': '#DFEFF9',
};

export const palettes = { dark, light };

export const brand = {
  gradient: ['#FF7A18', '#FFB347'],
  /** Text on the gradient, where white reaches a contrast of only 2.6. */
  ink: '#0F172A',
} as const;

/** A battlemented shield around a QR finder square, in a 96-unit box. Fill it even-odd. */
export const MARK_PATH =
  'M14 6h16v10h10V6h16v10h10V6h16v46c0 20-16 33-34 40C30 85 14 72 14 52Z' +
  'M30 30v36h36V30ZM36 36h24v24H36ZM42 42v12h12V42Z';
