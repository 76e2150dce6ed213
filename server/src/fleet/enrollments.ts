import type { EnrollmentCode, EnrollReply, EnrollRequest, Refusal } from '@merlon/protocol/managed';
import { hash, randomBytes } from 'node:crypto';

import type { Database } from '../database/database';
import { DAY_MS } from '../time';
import type { Person } from './people';

/** Tokens and device ids are long and random, so a fast hash protects them. */
export function hashed(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export interface EnrollmentTerms {
  server: string;
  org: string;
  allowUnenroll: boolean;
  validDays: number;
}

export interface IssuedCode extends Person {
  /** The id that administrators see. */
  id: number;
  expiresAt: Date;
  code: EnrollmentCode;
}

/** The token exists only in what this returns. */
export async function issueCode(
  db: Database,
  { server, org, allowUnenroll, validDays }: EnrollmentTerms,
  { name, email }: Person,
): Promise<IssuedCode> {
  const token = randomBytes(24).toString('base64url');
  const expiresAt = new Date(Date.now() + validDays * DAY_MS);
  const { rows } = await db.query<{ id: number }>(
    `INSERT INTO devices (org, name, email, token_hash, allow_unenroll, code_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [org, name, email, hashed(token), allowUnenroll, expiresAt],
  );
  return { id: rows[0]!.id, name, email, expiresAt, code: { server, token, org } };
}

/** Binds the token to the first phone that presents it. That phone may ask again. */
export async function enroll(
  db: Database,
  { token, deviceId }: EnrollRequest,
): Promise<EnrollReply | Refusal> {
  // One statement: of phones that race, all but one find the row changed once they get its lock.
  const claim = await db.query<{ allowUnenroll: boolean }>(
    `UPDATE devices SET device_id_hash = $2, enrolled_at = coalesce(enrolled_at, now())
     WHERE token_hash = $1 AND revoked_at IS NULL
       AND (device_id_hash = $2 OR (device_id_hash IS NULL AND code_expires_at > now()))
     RETURNING allow_unenroll AS "allowUnenroll"`,
    [hashed(token), hashed(deviceId)],
  );
  if (claim.rows[0]) return { ok: true, ...claim.rows[0] };

  const { rows } = await db.query<Pick<Refusal, 'error'>>(
    `SELECT CASE WHEN revoked_at IS NOT NULL THEN 'revoked'
                 WHEN device_id_hash IS NOT NULL THEN 'used_token'
                 ELSE 'expired_token' END AS error
     FROM devices WHERE token_hash = $1`,
    [hashed(token)],
  );
  return { ok: false, error: rows[0]?.error ?? 'unknown_token' };
}
