import encodeQR from 'qr';
import sharp, { type Sharp } from 'sharp';

type Sample = [texts: string[], image: Sharp];

const SCREEN = { width: 1170, height: 2532 };
const PHOTO = { width: 4032, height: 3024 };

interface CodeLook {
  at?: [x: number, y: number];
  /** Pixels to a module. */
  scale: number;
  ink?: string;
  paper?: string;
  margin?: number;
  /** More SVG transforms, applied in modules. */
  transform?: string;
  characterSet?: BufferEncoding;
}

function code(text: string, look: CodeLook): string {
  const { at = [0, 0], scale, ink = '#000', paper = '#fff', margin = 4, transform = '' } = look;
  const textEncoder = (): Uint8Array => Uint8Array.from(Buffer.from(text, look.characterSet));
  const rows = encodeQR(text, 'raw', { border: 1, textEncoder });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x + margin - 1} ${y + margin - 1}h1v1h-1z` : '')),
  );
  const side = rows.length - 2 + 2 * margin;
  return `<g transform="translate(${at}) scale(${scale}) ${transform}">
    <rect width="${side}" height="${side}" fill="${paper}"/><path fill="${ink}" d="${squares.join('')}"/>
  </g>`;
}

function scene({ width, height }: typeof SCREEN, ground: string, ...codes: string[]): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${ground}"/>${codes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 });
}

const link = 'https://example.com/menu?table=5';
const other = 'WIFI:T:WPA;S:Harbour;P:tide-pool-555;;';
const square = (side: number): typeof SCREEN => ({ width: side, height: side });
const alone = (look: Partial<CodeLook>, text = link): Sample => [
  [text],
  scene(square(260), look.paper ?? '#fff', code(text, { scale: 7, ...look })),
];
const onScreen = (ground: string, look: CodeLook): Sample => [
  [link],
  scene(SCREEN, ground, code(link, { at: [301, 905], ...look })),
];
const skewed = { scale: 14, ink: '#333', paper: '#ccc', transform: 'rotate(17) skewX(8)' };

export function twoCodes(upper: string, lower: string): Sharp {
  const codes = [code(upper, { scale: 14 }), code(lower, { at: [400, 1400], scale: 9 })];
  return scene(SCREEN, '#fff', ...codes);
}

/** The kinds of picture that people import, drawn for tests and the benchmark. */
export const samplePictures: Record<string, Sample> = {
  plain: alone({}),
  inverted: alone({ ink: '#fff', paper: '#000' }),
  mirrored: alone({ at: [260, 0], transform: 'scale(-1 1)' }),
  faint: alone({ ink: '#787878', paper: '#888' }),
  'black on transparent': alone({ paper: 'none' }),
  'white on transparent': alone({ ink: '#fff', paper: 'none' }),
  'UTF-8': alone({}, 'Zoë’s 喫茶 ☕'),
  'Latin-1': alone({ characterSet: 'latin1' }, 'Grüße aus Köln'),
  'one pixel to a module': [[link], scene(square(29), '#fff', code(link, { scale: 1, margin: 0 }))],
  screenshot: onScreen('#f5f5f5', { scale: 14 }),
  'tiny code on a screenshot': onScreen('#f5f5f5', { scale: 2 }),
  'dark screenshot, no margin': onScreen('#121212', { scale: 14, margin: 0 }),
  'two codes': [[link, other], twoCodes(link, other)],
  '12 MP photo': [[link], scene(PHOTO, '#765', code(link, { at: [1800, 900], ...skewed })).jpeg()],
  'no code': [[], scene(SCREEN, '#f5f5f5')],
};
