import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { DatabaseUnavailable } from '../database/pool';

export const problemSchema = z.object({ message: z.string() });

/** What any route can answer. */
export const commonProblems = {
  400: problemSchema.describe('The request does not fit the schema.'),
  429: problemSchema.describe('Too many requests from this address.'),
  503: problemSchema.describe('The database is unavailable.'),
};

/** Logs codes and stack frames only, because an error's message can quote a URL or a token. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, statusCode = 500 } = error;
  if (error instanceof DatabaseUnavailable) {
    request.log.error({ code }, message);
    reply.code(503).header('retry-after', 5).send({ message });
  } else if (statusCode < 500) {
    reply.code(statusCode).send({ message });
  } else {
    const frames = error.stack?.replace(message, '');
    request.log.error({ code, frames, route: request.routeOptions.url }, 'A request failed.');
    reply.code(500).send({ message: 'The server failed.' });
  }
}
