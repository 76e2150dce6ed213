import type { Database } from '../database/database';

export type ListState = 'fresh' | 'stale' | 'empty';

export function listState(ageDays: number | null, maxAgeDays: number): ListState {
  if (ageDays === null) return 'empty';
  return ageDays > maxAgeDays ? 'stale' : 'fresh';
}

export async function readListAge(
  db: Database,
  maxAgeDays: number,
): Promise<{ state: ListState; ageDays: number | null }> {
  const { rows } = await db.query<{ age_days: number | null }>('TABLE threat_list_age');
  const ageDays = rows[0]?.age_days ?? null;
  return { state: listState(ageDays, maxAgeDays), ageDays: ageDays && Math.trunc(ageDays) };
}
