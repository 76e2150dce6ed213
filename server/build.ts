import { buildSync } from 'esbuild';
import { cpSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { engines } from '../package.json';
import { version } from './package.json';
import { FONT_PACKAGE, FONT_WEIGHTS } from './src/pages/font';

// Everything is bundled at the locked versions, so the folder needs Node and no install.
const outdir = resolve(process.argv[2] ?? join(__dirname, 'dist'));

buildSync({
  absWorkingDir: __dirname,
  entryPoints: { server: 'src/main.ts', admin: 'src/admin.ts' },
  outdir,
  bundle: true,
  // Node keeps the source in its heap, at two bytes a character if one comment is not Latin-1.
  minifyWhitespace: true,
  lineLimit: 200,
  platform: 'node',
  target: 'node20',
});

cpSync(join(__dirname, 'src/database/migrations'), join(outdir, 'migrations'), { recursive: true });
cpSync(join(__dirname, 'src/pages/styles'), join(outdir, 'styles'), { recursive: true });

const usedFontFile = new RegExp(`\\b(${FONT_WEIGHTS.join('|')})(\\.css|-normal\\.woff2)$`);
cpSync(
  dirname(require.resolve(`${FONT_PACKAGE}/package.json`)),
  join(outdir, 'node_modules', FONT_PACKAGE),
  {
    recursive: true,
    filter: (path) => !/\.(css|ts|woff2?)$/.test(path) || usedFontFile.test(path),
  },
);

const manifest = { version, engines, private: true, type: 'commonjs' };
writeFileSync(join(outdir, 'package.json'), JSON.stringify(manifest, null, 2));
console.log(`Built the server in ${outdir}`);
