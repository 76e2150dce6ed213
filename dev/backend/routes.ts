import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { enrollRequestSchema, reportRequestSchema } from '@merlon/protocol/managed';
import { osLatestQuerySchema } from '@merlon/protocol/os-latest';
import { UNLISTED, urlCheckRequestSchema } from '@merlon/protocol/url-check';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

import type { BackendState } from './settings';

type Log = 'urlChecks' | 'osChecks' | 'enrollments' | 'reports';

/** Records the request, then delays or fails it as the settings say. */
function disturbed(
  state: BackendState,
  log: Log,
  ownFailure: 'failure' | 'enrollFailure' | 'reportFailure' = 'failure',
): RouteShorthandOptions {
  return {
    async preHandler(request, reply) {
      const { settings } = state;
      state[log].push({ body: request.body, authorization: request.headers.authorization });
      await sleep(settings.delayMs, undefined, { ref: false });
      reply.header('date', new Date(Date.now() + settings.clockOffsetMs).toUTCString());

      const failure = settings.failure ?? settings[ownFailure];
      if (failure === null) return;
      if (typeof failure === 'number') {
        return reply.code(failure).send({ ok: false, ...refusal(failure, log, settings) });
      }
      reply.hijack();
      if (failure === 'drop') request.socket.destroy();
    },
  };
}

function refusal(status: number, log: Log, { allowUnenroll }: BackendState['settings']): object {
  if (status !== 401 && status !== 403) return {};
  if (log === 'enrollments') return { error: status === 401 ? 'unknown_token' : 'used_token' };
  return { error: status === 401 ? 'unknown_device' : 'revoked', allowUnenroll };
}

export function addStandInRoutes(app: FastifyInstance, state: BackendState): void {
  app.post('/v1/url-check', disturbed(state, 'urlChecks'), async (request, reply) => {
    const host = canonicalUrl(urlCheckRequestSchema.parse(request.body).url)?.host;
    if (!host) return reply.code(400).send();
    const listed = state.settings.verdicts[host];
    return { host, verdict: 'safe', category: UNLISTED, ttlSeconds: 3600, ...listed };
  });

  app.get('/v1/os-latest', disturbed(state, 'osChecks'), async (request, reply) => {
    const { platform } = osLatestQuerySchema.parse(request.query);
    const latest = state.settings.latestOs[platform];
    return latest ? { platform, latest } : reply.code(404).send();
  });

  app.post('/v1/enroll', disturbed(state, 'enrollments', 'enrollFailure'), async (request) => {
    enrollRequestSchema.parse(request.body);
    return { ok: true, allowUnenroll: state.settings.allowUnenroll };
  });

  app.post('/v1/report', disturbed(state, 'reports', 'reportFailure'), async (request) => {
    reportRequestSchema.parse(request.body);
    return { ok: true, allowUnenroll: state.settings.allowUnenroll };
  });
}
