import type { DeviceHealth } from '@merlon/protocol/managed';
import { judgeOsVersion } from '@merlon/protocol/os-version';

import type { Database } from '../database/database';
import { OperatorError } from '../operator-error';
import { type OsRelease, readOsFeed } from '../os-feed';
import { DAY_MS } from '../time';

export const DEVICE_STATUSES = ['enrolled', 'invited', 'expired', 'revoked'] as const;

/** Most urgent first. */
export const CONCERNS = ['suspiciousWifi', 'withoutPasscode', 'outdated', 'silent'] as const;
export type Concern = (typeof CONCERNS)[number];

/** Phones cannot promise a daily report, so one missed day means nothing. */
export const DEFAULT_SILENT_DAYS = 3;

interface DeviceRecord {
  id: number;
  name: string | null;
  email: string | null;
  org: string;
  status: (typeof DEVICE_STATUSES)[number];
  allowUnenroll: boolean;
  enrolledAt: Date | null;
  lastReportAt: Date | null;
}

/** A code or a phone, with the values of its last report. */
export interface Device extends DeviceRecord, Partial<DeviceHealth> {
  concerns: Concern[];
}

export interface Selection {
  ids?: number[];
  org?: string;
  silentDays?: number;
}

const DEVICES_QUERY = `
  SELECT d.id, name, email, org,
         CASE WHEN revoked_at IS NOT NULL THEN 'revoked'
              WHEN enrolled_at IS NOT NULL THEN 'enrolled'
              WHEN code_expires_at > now() THEN 'invited'
              ELSE 'expired' END AS status,
         allow_unenroll OR revoked_at IS NOT NULL AS "allowUnenroll", enrolled_at AS "enrolledAt",
         received_at AS "lastReportAt", health
  FROM devices AS d
  LEFT JOIN LATERAL (
    SELECT * FROM reports WHERE device = d.id ORDER BY id DESC LIMIT 1
  ) AS last ON true
  WHERE ($1::int[] IS NULL OR d.id = ANY($1)) AND ($2::text IS NULL OR lower(org) = lower($2))
  ORDER BY d.id`;

/** Throws for an unknown id or organisation, so that a slip never reads as a healthy fleet. */
export async function readDevices(
  db: Database,
  { ids, org, silentDays = DEFAULT_SILENT_DAYS }: Selection = {},
): Promise<Device[]> {
  const feed = await readOsFeed(db);
  const { rows } = await db.query<DeviceRecord & { health: DeviceHealth | null }>(DEVICES_QUERY, [
    ids,
    org,
  ]);
  const missing = ids?.find((id) => !rows.some((row) => row.id === id));
  if (missing) throw new OperatorError(`No device has the id ${missing}.`);
  if (org !== undefined && rows.length === 0) {
    throw new OperatorError(`No device belongs to "${org}".`);
  }

  return rows.map(({ health, ...record }) => {
    const lastHeard = Number(record.lastReportAt ?? record.enrolledAt);
    const has: Record<Concern, boolean> = {
      suspiciousWifi: health?.wifiResult === 'suspicious',
      withoutPasscode: health?.passcodeSet === false,
      outdated: health !== null && isOutdated(health, feed),
      silent: Date.now() - lastHeard > silentDays * DAY_MS,
    };
    const concerns = CONCERNS.filter((concern) => record.status === 'enrolled' && has[concern]);
    return { ...record, ...health, concerns };
  });
}

/** Today's feed decides, since a release may be newer than the report. Failing that, the phone. */
function isOutdated({ platform, osVersion, osState }: DeviceHealth, feed: OsRelease[]): boolean {
  const latest = feed.find((release) => release.platform === platform)?.latest ?? null;
  const judged = judgeOsVersion(osVersion, latest);
  return (judged === 'unknown' ? osState : judged) === 'update';
}

export async function revokeDevices(db: Database, ids: number[]): Promise<void> {
  await db.query('UPDATE devices SET revoked_at = coalesce(revoked_at, now()) WHERE id = ANY($1)', [
    ids,
  ]);
}

export async function setPolicy(
  db: Database,
  ids: number[],
  allowUnenroll: boolean,
): Promise<void> {
  await db.query('UPDATE devices SET allow_unenroll = $2 WHERE id = ANY($1)', [ids, allowUnenroll]);
}

export async function deleteDevices(db: Database, ids: number[]): Promise<void> {
  const managed = (await readDevices(db, { ids })).find(({ status }) => status === 'enrolled');
  if (managed) throw new OperatorError(`Device ${managed.id} is enrolled. Revoke it first.`);
  await db.query('DELETE FROM devices WHERE id = ANY($1)', [ids]);
}
