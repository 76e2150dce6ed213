import { z } from 'zod';

import { readListAge } from '../threats/list-age';
import { commonProblems } from './errors';
import type { Routes } from './routes';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('Degraded: unlisted hosts are answered "unknown".'),
  threatList: z.object({ state: z.enum(['fresh', 'stale', 'empty']), ageDays: z.int().nullable() }),
});

export const healthRoutes: Routes = async (app, { db, config }) => {
  const schema = {
    summary: 'Whether this instance can answer, and how old its threat list is',
    response: { 200: healthSchema, ...commonProblems },
  };

  // An old list still answers 200, or a load balancer would take every instance out at once.
  app.get('/health', { schema }, async () => {
    const threatList = await readListAge(db, config.THREAT_LIST_MAX_AGE_DAYS);
    return { status: threatList.state === 'fresh' ? 'ok' : 'degraded', threatList } as const;
  });
};
