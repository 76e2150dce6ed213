import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { version } from '../../package.json';
import type { Config } from '../config';
import type { Database } from '../database/database';
import { answerError } from './errors';
import { healthRoutes } from './health.routes';
import { managedRoutes } from './managed.routes';
import { osLatestRoutes } from './os-latest.routes';
import { addSecurityHeaders } from './security-headers';
import { urlCheckRoutes } from './url-check.routes';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

export async function buildApp(db: Database, config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: true,
    // Fastify's own request lines hold the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  await addSecurityHeaders(app);
  if (config.ALLOWED_ORIGINS.length > 0) {
    await app.register(cors, { origin: config.ALLOWED_ORIGINS, exposedHeaders: ['date'] });
  }
  await app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Merlon', version },
      components: { securitySchemes: { enrollmentToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const routes of [urlCheckRoutes, osLatestRoutes, managedRoutes, healthRoutes]) {
    await app.register(routes, { db, config });
  }
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
