import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Config } from '../config';
import type { Database } from '../database/database';

export type Routes = FastifyPluginAsyncZod<{ db: Database; config: Config }>;
