import type { Client } from 'pg';

import type { Database } from '../database/database';
import { MANUAL_LIST, type Rating } from './entry';
import type { Target } from './target';

export interface ThreatList {
  name: string;
  entries: number;
  updatedAt: Date | null;
}

export async function readLists(db: Database): Promise<ThreatList[]> {
  const { rows } = await db.query<ThreatList>(
    `SELECT name, entries, updated_at AS "updatedAt" FROM threat_lists
     WHERE entries > 0 ORDER BY name`,
  );
  return rows;
}

/** Until the transaction ends, other changes to the lists wait. Checks are not held up. */
export async function lockLists(transaction: Client): Promise<void> {
  await transaction.query('LOCK threat_lists IN EXCLUSIVE MODE');
}

/** Ends every change to a list. `added` is the rating of what was put in, if anything was. */
export async function recountList(db: Database, listId: number, added?: Rating): Promise<void> {
  await db.query(
    `UPDATE threat_lists
     SET updated_at = CASE WHEN $2 THEN now() ELSE updated_at END,
         (entries, blocking_entries) = (
           SELECT count(*), count(*) FILTER (WHERE verdict <> 'safe') FROM threats WHERE list_id = $1
         )
     WHERE id = $1`,
    [listId, added !== undefined && added.verdict !== 'safe'],
  );
}

export async function addEntry(transaction: Client, target: Target, rating: Rating): Promise<void> {
  await lockLists(transaction);
  await transaction.query(
    `INSERT INTO threats (host, path, query, list_id, verdict, category)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT ON CONSTRAINT threats_pkey DO UPDATE SET verdict = $5, category = $6`,
    [target.host, target.path, target.query, MANUAL_LIST.id, rating.verdict, rating.category],
  );
  await recountList(transaction, MANUAL_LIST.id, rating);
}

/** Removes one target, one list, or one target from one list. Returns how many entries went. */
export async function removeEntries(
  transaction: Client,
  { target, list }: { target: Target; list?: string } | { target?: Target; list: string },
): Promise<number> {
  await lockLists(transaction);
  const { rows } = await transaction.query<{ listId: number; removed: number }>(
    `WITH gone AS (
       DELETE FROM threats
       WHERE ($1::text IS NULL OR (host, path, query) = ($1, $2, $3))
         AND ($4::text IS NULL OR list_id = (SELECT id FROM threat_lists WHERE name = $4))
       RETURNING list_id
     )
     SELECT list_id AS "listId", count(*)::int AS removed FROM gone GROUP BY list_id`,
    [target?.host, target?.path, target?.query, list],
  );
  for (const { listId } of rows) await recountList(transaction, listId);
  return rows.reduce((sum, { removed }) => sum + removed, 0);
}
