import type { EnrollmentCode } from '@merlon/protocol/managed';
import { platformSchema, versionSchema } from '@merlon/protocol/os-latest';
import { urlCheckReplySchema } from '@merlon/protocol/url-check';
import { z } from 'zod';

/** An HTTP status, a connection that is cut, or one that is never answered. */
const failureSchema = z.union([z.int().min(400).max(599), z.enum(['drop', 'hang'])]).nullable();

export const backendSettingsSchema = z.strictObject({
  /** By exact host; any other is safe and unlisted. A `host` here answers for the wrong host. */
  verdicts: z.record(z.string(), urlCheckReplySchema.partial({ host: true, ttlSeconds: true })),
  latestOs: z.partialRecord(platformSchema, versionSchema),
  allowUnenroll: z.boolean(),
  delayMs: z.int().min(0).max(60_000),
  /** For every route. */
  failure: failureSchema,
  enrollFailure: failureSchema,
  reportFailure: failureSchema,
  /** Added to the Date header, from which the app learns that the phone's clock is off. */
  clockOffsetMs: z.int(),
});
export type BackendSettings = z.infer<typeof backendSettingsSchema>;

export const defaultBackendSettings: BackendSettings = {
  verdicts: {
    'bad.test': { verdict: 'malicious', category: 'phishing' },
    'casino.test': { verdict: 'inappropriate', category: 'gambling' },
    'example.com': { verdict: 'safe', category: 'business' },
  },
  latestOs: { ios: '26.2', android: '16' },
  allowUnenroll: true,
  delayMs: 0,
  failure: null,
  enrollFailure: null,
  reportFailure: null,
  clockOffsetMs: 0,
};

/** The body is kept as it was sent, so that a test can see fields that should not be there. */
interface RecordedRequest {
  body: unknown;
  authorization?: string;
}

/** What `GET /control` answers. `PATCH /control` changes settings; `DELETE /control` resets. */
export interface BackendState {
  settings: BackendSettings;
  enrollmentCode: EnrollmentCode;
  urlChecks: RecordedRequest[];
  osChecks: RecordedRequest[];
  enrollments: RecordedRequest[];
  reports: RecordedRequest[];
}
