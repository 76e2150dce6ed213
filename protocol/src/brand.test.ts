import { brand, palettes } from './brand';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])(
  '%s text has a contrast of 4.5 on every ground it is used on',
  (scheme) => {
    const palette = palettes[scheme];
    const pairs = ['muted', 'accent', 'good', 'caution', 'danger', 'info'].flatMap((tone) => [
      [tone, 'page'],
      [tone, 'card'],
      [tone, `${tone}-soft`],
      ['text', `${tone}-soft`],
    ]);
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
      [],
    );
  },
);

test.each(brand.gradient)('ink is readable on %s', (color) => {
  expect(contrast(brand.ink, color)).toBeGreaterThan(4.5);
});
