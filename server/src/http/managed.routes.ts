import {
  type EnrollReply,
  enrollReplySchema,
  enrollRequestSchema,
  type Refusal,
  refusalSchema,
  reportRequestSchema,
} from '@merlon/protocol/managed';

import { batched } from '../database/batched';
import { enroll } from '../fleet/enrollments';
import { saveReports, type SignedReport } from '../fleet/reports';
import { commonProblems } from './errors';
import type { Routes } from './routes';

const response = {
  200: enrollReplySchema,
  401: refusalSchema.describe('The token or the phone is unknown.'),
  403: refusalSchema.describe('The token is expired, used by another phone, or revoked.'),
  ...commonProblems,
};

const enrollSchema = { summary: 'Bind a token to a phone', body: enrollRequestSchema, response };

const reportSchema = {
  summary: "Record a phone's health",
  security: [{ enrollmentToken: [] }],
  body: reportRequestSchema,
  response,
};

function statusOf(answer: EnrollReply | Refusal): 200 | 401 | 403 {
  if (answer.ok) return 200;
  return answer.error === 'unknown_token' || answer.error === 'unknown_device' ? 401 : 403;
}

export const managedRoutes: Routes = async (app, { db }) => {
  const saveReport = batched((reports: readonly SignedReport[]) => saveReports(db, reports));

  app.post('/v1/enroll', { schema: enrollSchema }, async (request, reply) => {
    const answer = await enroll(db, request.body);
    reply.code(statusOf(answer));
    return answer;
  });

  app.post('/v1/report', { schema: reportSchema }, async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    // No allowUnenroll without a token: a proxy that drops the header must not release the fleet.
    const answer: EnrollReply | Refusal = token
      ? await saveReport({ token, report: request.body })
      : { ok: false, error: 'unknown_token' };
    reply.code(statusOf(answer));
    return answer;
  });
};
