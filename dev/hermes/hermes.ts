import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Job, Outcome } from './tasks';

const ROOT = path.join(__dirname, '../..');
const VM_FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

const output = (name: string): string => path.join(ROOT, '.expo/hermes', name);

/** The same bundler, resolver and Babel settings as a release, behind a simulated native side. */
export function buildScript(): string {
  const [host, bundle] = [output('host.js'), output('bundle.js')];
  buildSync({
    entryPoints: [path.join(__dirname, 'host/native-modules.js')],
    bundle: true,
    outfile: host,
  });

  const options = '--platform ios --dev false --minify false --entry-file dev/hermes/entry.ts';
  execFileSync('npx', ['expo', 'export:embed', ...options.split(' '), '--bundle-output', bundle], {
    cwd: ROOT,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://merlon.invalid',
    },
  });

  // This VM has no classes, and no Unicode properties in patterns.
  const source = [host, bundle].map((file) => readFileSync(file, 'utf8')).join('\n');
  const env = { targets: 'ie 11', exclude: ['transform-regenerator'] };
  return transformSync(source, { isModule: false, env }).code;
}

export function runOnHermes(script: string, jobs: Job[]): Outcome[] {
  const file = output('script.js');
  writeFileSync(file, `var JOBS = ${JSON.stringify(jobs)};\n${script}`);
  const vm = require.resolve(`hermes-engine-cli/${VM_FOLDER}/hermes`);
  const run = spawnSync(vm, ['-w', file], { encoding: 'utf8', maxBuffer: Infinity });
  if (run.error) throw run.error;
  if (!run.stdout.startsWith('[{')) throw new Error(`Hermes failed:\n${run.stdout}${run.stderr}`);
  return JSON.parse(run.stdout);
}
