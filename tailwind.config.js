const { join } = require('node:path');

const { brand, palettes } = require('./protocol/src/brand.ts');
const { fonts, radii, sizes, typeScale } = require('./src/theme/tokens.ts');

const each = (tokens, convert) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]));
const px = (value) => `${value}px`;

module.exports = {
  content: ['app', 'src/components'].map((folder) => join(__dirname, folder, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone picks a weight by its font's name, so font-bold and its kin set the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...each(palettes.dark, (_value, name) => `var(--${name})`),
      brand: brand.gradient[0],
      ink: brand.ink,
      // Tailwind's reset colours a browser's placeholders with this.
      gray: { 400: 'var(--muted)' },
      black: '#000000',
      white: '#FFFFFF',
      transparent: 'transparent',
    },
    fontFamily: each(fonts, (family) => [family]),
    fontSize: each(typeScale, (size) => size.map(px)),
    extend: { borderRadius: each(radii, px), spacing: each(sizes, px) },
  },
};
