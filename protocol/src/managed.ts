import { z } from 'zod';

import { platformSchema, versionSchema } from './os-latest';
import { osStateSchema } from './os-version';
import { lineOfText } from './text';

export const orgSchema = lineOfText(100);

/** Printable ASCII without spaces, so that it fits an Authorization header. */
const credentialSchema = z.string().regex(/^[!-~]{1,512}$/);

/** What an enrollment QR code holds, as JSON. The reader decides which servers it accepts. */
export const enrollmentCodeSchema = z.object({
  server: lineOfText(512),
  token: credentialSchema,
  org: orgSchema,
});
export type EnrollmentCode = z.infer<typeof enrollmentCodeSchema>;

export const enrollRequestSchema = z.object({
  token: credentialSchema,
  deviceId: credentialSchema.describe('Random for each enrollment, and as secret as the token.'),
});
export type EnrollRequest = z.infer<typeof enrollRequestSchema>;

export const enrollReplySchema = z.object({ ok: z.literal(true), allowUnenroll: z.boolean() });
export type EnrollReply = z.infer<typeof enrollReplySchema>;

export const wifiResultSchema = z.enum(['safe', 'suspicious', 'not_wifi', 'failed']);
export type WifiResult = z.infer<typeof wifiResultSchema>;

/** Everything that a phone tells its organisation. Parsing drops any other field. */
export const deviceHealthSchema = z.object({
  osVersion: versionSchema,
  osState: osStateSchema,
  wifiResult: wifiResultSchema.nullable().describe('Null until the first Wi-Fi check.'),
  safeState: z.enum(['none', 'locked', 'unlocked']),
  appVersion: versionSchema,
  platform: platformSchema.optional(),
  patchLevel: versionSchema.optional(),
  passcodeSet: z.boolean().optional(),
});
export type DeviceHealth = z.infer<typeof deviceHealthSchema>;

export const reportRequestSchema = deviceHealthSchema.extend({ deviceId: credentialSchema });
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Other management servers may answer a report without these fields. */
export const reportReplySchema = enrollReplySchema.partial();
export type ReportReply = z.infer<typeof reportReplySchema>;

/** The body of a 401 or 403. Other management servers may refuse without one. */
export const refusalSchema = z.object({
  ok: z.literal(false),
  error: z.enum(['unknown_token', 'expired_token', 'used_token', 'unknown_device', 'revoked']),
  allowUnenroll: z.boolean().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
