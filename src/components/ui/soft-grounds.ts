import type { Tone } from '@/theme/use-palette';

// Spelled out, because Tailwind finds classes by reading the source.
export const SOFT_GROUNDS: Record<Tone, string> = {
  muted: 'bg-muted-soft',
  accent: 'bg-accent-soft',
  good: 'bg-good-soft',
  caution: 'bg-caution-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
};
