import { deviceHealthSchema } from '@merlon/protocol/managed';
import { z } from 'zod';

const HOUR_MS = 3_600_000;

export const reportStatusSchema = z.object({
  state: z.enum(['ok', 'pending', 'failed']),
  triedAt: z.number(),
  /** The last report that the server accepted. */
  delivered: z.object({ at: z.number(), health: deviceHealthSchema }).nullable(),
});
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const NEVER_REPORTED: ReportStatus = { state: 'pending', triedAt: 0, delivered: null };

export function isReportDue({ state, triedAt }: ReportStatus, now: number): boolean {
  const wasClockSetBack = now < triedAt;
  return wasClockSetBack || now - triedAt >= (state === 'pending' ? 1 : 24) * HOUR_MS;
}
