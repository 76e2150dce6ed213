import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_ATTEMPTS = 600;

/** Resolves once `url` answers, and rejects if the process that should serve it ends first. */
export async function untilServing(url: string, child: ChildProcess): Promise<void> {
  for (let attempt = 0; attempt < START_ATTEMPTS && child.exitCode === null; attempt++) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  child.kill();
  throw new Error(`Nothing answers at ${url}.`);
}

interface ServerOptions {
  databaseUrl: string;
  port: number;
  /** Where the dev app is served. */
  appUrl: string;
}

/** Starts the real server on loopback, as `npm run server` does. */
export async function startServer(
  options: ServerOptions,
): Promise<{ url: string; child: ChildProcess }> {
  const { databaseUrl, port, appUrl } = options;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: join(__dirname, '..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      ALLOWED_ORIGINS: `${appUrl},${appUrl.replace('localhost', '127.0.0.1')}`,
    },
  });
  const url = `http://127.0.0.1:${port}`;
  await untilServing(`${url}/health`, child);
  return { url, child };
}
