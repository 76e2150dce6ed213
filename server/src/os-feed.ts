import type { OsLatestReply, Platform } from '@merlon/protocol/os-latest';

import type { Database } from './database/database';

export const PLATFORM_NAMES: Record<Platform, string> = { ios: 'iOS', android: 'Android' };

export interface OsRelease extends OsLatestReply {
  updatedAt: Date;
}

export async function readOsFeed(db: Database): Promise<OsRelease[]> {
  const { rows } = await db.query<OsRelease>(
    'SELECT platform, latest, updated_at AS "updatedAt" FROM os_versions',
  );
  return rows;
}

export async function setLatestOs(
  db: Database,
  { platform, latest }: OsLatestReply,
): Promise<void> {
  await db.query(
    `INSERT INTO os_versions (platform, latest) VALUES ($1, $2)
     ON CONFLICT (platform) DO UPDATE SET latest = $2, updated_at = now()`,
    [platform, latest],
  );
}
