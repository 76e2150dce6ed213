import { runner } from 'node-pg-migrate';
import { join } from 'node:path';
import type { Client } from 'pg';

/** Instances and administrators may start at the same moment; each waits for its turn. */
export async function migrate(dbClient: Client): Promise<void> {
  await runner({
    dbClient,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
