import closeWithGrace from 'close-with-grace';
import { setInterval } from 'node:timers';

import { reportFailure } from './cli/output';
import { readConfig } from './config';
import { openPool } from './database/pool';
import { keepHouse } from './housekeeping';
import { buildApp } from './http/app';
import { HOUR_MS } from './time';

const SHUTDOWN_GRACE_MS = 10_000;

async function serve(): Promise<void> {
  const config = readConfig();
  const db = openPool(config.DATABASE_URL);
  const app = await buildApp(db, config);

  await keepHouse(config, app.log);
  setInterval(() => {
    keepHouse(config, app.log).catch((error) => app.log.error(error, 'Housekeeping failed.'));
  }, HOUR_MS).unref();

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ signal, err }) => {
    app.log[err ? 'fatal' : 'info']({ signal, err }, 'Stopping.');
    // Fastify closes only the connections that are idle now; busy ones would be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await db.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

serve().catch(reportFailure);
