import { type ChildProcessWithoutNullStreams, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Program {
  child: ChildProcessWithoutNullStreams;
  output: { stdout: string; stderr: string };
  ended: Promise<{ code: number | null; stdout: string; stderr: string }>;
}

export function buildOutsideCheckout(): string {
  const folder = mkdtempSync(join(tmpdir(), 'merlon-build-'));
  execFileSync(process.execPath, ['--import', 'tsx', join(__dirname, '../../build.ts'), folder]);
  return folder;
}

/** Of the developer's environment, only what reaches PostgreSQL is passed on. */
export function runNode(args: string[], cwd: string, variables: object = {}): Program {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  const env = { ...Object.fromEntries(inherited), NODE_ENV: 'production' as const, ...variables };
  const child = spawn(process.execPath, args, { cwd, env });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export async function until<Value>(read: () => Value): Promise<NonNullable<Awaited<Value>>> {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await sleep(20)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Never became true: ${read}`);
}

/** The address that a Fastify program logs once it is ready. */
export function listeningUrl({ child, output }: Program): Promise<string> {
  return until(() => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${output.stderr}`);
    return /listening at (http:[^"\s]+)/.exec(output.stdout)?.[1];
  });
}
