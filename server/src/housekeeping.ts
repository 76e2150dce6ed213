import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config';
import { withConnection } from './database/connection';
import { pruneReports } from './fleet/reports';
import { readListAge } from './threats/list-age';

/** Migrates, prunes old reports and warns of an old list. Any instance may do it at any time. */
export function keepHouse(config: Config, log: FastifyBaseLogger): Promise<void> {
  return withConnection(config.DATABASE_URL, async (db) => {
    const pruned = await pruneReports(db, config.REPORT_RETENTION_DAYS);
    if (pruned > 0) log.info({ pruned }, 'Pruned old reports.');

    const { state, ageDays } = await readListAge(db, config.THREAT_LIST_MAX_AGE_DAYS);
    if (state !== 'fresh') {
      log.warn({ ageDays }, `The threat list is ${state}: unlisted hosts are answered "unknown".`);
    }
  });
}
