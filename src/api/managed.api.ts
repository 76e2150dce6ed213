import {
  type DeviceHealth,
  type EnrollReply,
  enrollReplySchema,
  type EnrollRequest,
  type Refusal,
  refusalSchema,
  type ReportReply,
  reportReplySchema,
} from '@merlon/protocol/managed';

import { CallFailed, type Client } from './client';

type Credentials = EnrollRequest & { server: string };

export const managedApi = {
  enroll: (client: Client, { server, token, deviceId }: Credentials): Promise<EnrollReply> =>
    client({ server, path: '/v1/enroll', body: { token, deviceId }, reply: enrollReplySchema }),

  report: (
    client: Client,
    { server, token, deviceId }: Credentials,
    health: DeviceHealth,
  ): Promise<ReportReply> =>
    client({
      server,
      path: '/v1/report',
      bearer: token,
      body: { deviceId, ...health },
      reply: reportReplySchema,
    }),
};

/** What a 401 or 403 said, which may be nothing. Null for any other failure. */
export function refusalIn(error: unknown): Partial<Refusal> | null {
  if (!(error instanceof CallFailed) || (error.status !== 401 && error.status !== 403)) return null;
  return refusalSchema.partial().safeParse(error.body).data ?? {};
}
