// `npm run check:bundles`: exports what a phone runs, and fails if it holds more than the app.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { EXPO_ENVIRONMENT } from './expo-environment';

const ROOT = join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES =
  /^\/(dev|server|bench|e2e)\/|^\/src\/.*\/testing\/|\/node_modules\/(hash-wasm|zxing-wasm|fastify|pg)\//;

const megabytes = (bytes: Uint8Array): string => `${(bytes.length / 1e6).toFixed(1)} MB`;

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--no-bytecode',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  ],
  {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: 'https://merlon.invalid' },
  },
);

for (const platform of PLATFORMS) {
  const folder = join(ROOT, 'dist/_expo/static/js', platform);
  const file = join(folder, readdirSync(folder).find((name) => name.endsWith('.js')) ?? '');
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/start.tsx'))
    throw new Error('The source map names its files another way.');

  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  const bundle = readFileSync(file);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes(bundle)}, ${megabytes(gzipSync(bundle))} gzipped`,
  );
}
