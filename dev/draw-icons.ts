// Redraws the files in assets/ from the brand mark: npx tsx dev/draw-icons.ts
import { join } from 'node:path';

import { brand, MARK_PATH } from '@merlon/protocol/brand';
import sharp from 'sharp';

const GRADIENT = 'url(#brand)';

// `share` is the mark's share of the picture. Android may crop an adaptive icon to its middle 61%.
const PICTURES = [
  { file: 'icon.png', side: 1024, share: 0.66, ground: GRADIENT, fill: brand.ink },
  { file: 'adaptive-icon.png', side: 1024, share: 0.46, ground: 'none', fill: GRADIENT },
  { file: 'adaptive-icon-monochrome.png', side: 1024, share: 0.46, ground: 'none', fill: 'white' },
  { file: 'splash-icon.png', side: 1024, share: 0.7, ground: 'none', fill: GRADIENT },
  { file: 'notification-icon.png', side: 96, share: 0.9, ground: 'none', fill: 'white' },
  { file: 'favicon.png', side: 96, share: 1, ground: 'none', fill: GRADIENT },
];

for (const { file, side, share, ground, fill } of PICTURES) {
  const margin = 48 * (1 - share);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 96 96">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${brand.gradient[0]}"/><stop offset="1" stop-color="${brand.gradient[1]}"/>
    </linearGradient>
    <rect width="96" height="96" fill="${ground}"/>
    <path d="${MARK_PATH}" fill="${fill}" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${share})"/>
  </svg>`;
  void sharp(Buffer.from(svg)).toFile(join(__dirname, '../assets', file));
}
