import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { dropDatabase, ensureDatabase } from '../../dev/database';
import { startServer } from '../../dev/server-process';

/** The real server on an empty database of its own, and the administrator's console for it. */
export async function realServer({ baseURL }, provide) {
  const { default: getPort } = await import('get-port');
  const name = `merlon_e2e_${process.pid}`;
  const databaseUrl = await ensureDatabase(name);
  const { url, child } = await startServer({ databaseUrl, appUrl: baseURL, port: await getPort() });
  const log = [];
  child.stdout.on('data', (chunk) => log.push(String(chunk)));

  await provide({
    url,
    databaseUrl,
    log,
    /** Runs `npm run -s admin -- …` and resolves with what it printed. */
    async admin(...words) {
      const env = { ...process.env, DATABASE_URL: databaseUrl };
      const command = ['run', '-s', 'admin', '--', ...words];
      return (await promisify(execFile)('npm', command, { env })).stdout;
    },
  });

  if (child.kill()) await once(child, 'exit');
  await dropDatabase(name);
}
