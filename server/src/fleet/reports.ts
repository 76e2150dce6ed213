import type { DeviceHealth, EnrollReply, Refusal, ReportRequest } from '@merlon/protocol/managed';

import type { Database } from '../database/database';
import { hashed } from './enrollments';

export interface SignedReport {
  token: string;
  report: ReportRequest;
}

export interface StoredReport {
  receivedAt: Date;
  health: DeviceHealth;
}

const SAVE_REPORTS = `
  WITH sent AS (
    SELECT position::int, health, d.id, d.allow_unenroll, d.revoked_at IS NOT NULL AS revoked
    FROM unnest($1::text[], $2::text[], $3::json[])
      WITH ORDINALITY AS r (token_hash, device_id_hash, health, position)
    JOIN devices AS d USING (token_hash, device_id_hash)
  ), saved AS (
    INSERT INTO reports (device, health)
    SELECT id, health FROM sent WHERE NOT revoked ORDER BY position
  )
  SELECT position, allow_unenroll AS "allowUnenroll", revoked FROM sent`;

/** Keeps each report whose token and deviceId belong together, and answers each in order. */
export async function saveReports(
  db: Database,
  reports: readonly SignedReport[],
): Promise<(EnrollReply | Refusal)[]> {
  const { rows } = await db.query<{ position: number; allowUnenroll: boolean; revoked: boolean }>({
    name: 'save-reports',
    text: SAVE_REPORTS,
    values: [
      reports.map(({ token }) => hashed(token)),
      reports.map(({ report }) => hashed(report.deviceId)),
      reports.map(({ report }) => JSON.stringify({ ...report, deviceId: undefined })),
    ],
  });

  const devices = new Map(rows.map((row) => [row.position - 1, row]));
  return reports.map((_report, index) => {
    const device = devices.get(index);
    if (device && !device.revoked) return { ok: true, allowUnenroll: device.allowUnenroll };
    // Nobody manages this phone any more, so it must be able to leave.
    return { ok: false, error: device ? 'revoked' : 'unknown_device', allowUnenroll: true };
  });
}

/** Newest first. */
export async function readReports(
  db: Database,
  id: number,
  limit: number,
): Promise<StoredReport[]> {
  const { rows } = await db.query<StoredReport>(
    `SELECT received_at AS "receivedAt", health FROM reports
     WHERE device = $1 ORDER BY id DESC LIMIT $2`,
    [id, limit],
  );
  return rows;
}

/** A managed phone's last report stays, as all that is known of a phone gone silent. */
export async function pruneReports(db: Database, retentionDays: number): Promise<number> {
  const { rowCount } = await db.query(
    `DELETE FROM reports AS old USING devices AS d
     WHERE d.id = old.device AND old.received_at < now() - make_interval(days => $1)
       AND (d.revoked_at IS NOT NULL
            OR EXISTS (SELECT FROM reports WHERE device = old.device AND id > old.id))`,
    [retentionDays],
  );
  return rowCount ?? 0;
}
