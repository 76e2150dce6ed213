import type { Database } from '../database/database';
import type { Entry } from './entry';
import { hostAndParents, pairsOf, pathAndParents, type Target } from './target';

/** What the list holds for a host and its parents. */
interface HostFacts {
  hostEntries: Entry[];
  hasPathEntries: boolean;
  listAgeDays: number | null;
}

type HostRow = { ageDays: number | null; host: string | null; hasPaths: boolean | null } & (
  Entry | { verdict: null }
);

// A shared host can have thousands of path entries, so only the last in the index is read.
const HOSTS_QUERY = `
  SELECT age_days AS "ageDays", listed.*
  FROM threat_list_age
  LEFT JOIN (
    SELECT asked.host, last.path <> '' AS "hasPaths",
           t.path, t.query, t.verdict, t.category, t.list_id AS "listId"
    FROM unnest($1::text[]) AS asked (host)
    JOIN LATERAL (
      SELECT path FROM threats WHERE host = asked.host ORDER BY path DESC LIMIT 1
    ) AS last ON true
    LEFT JOIN threats AS t ON t.host = asked.host AND t.path = ''
  ) AS listed ON true`;

export async function lookUpHosts(db: Database, hosts: readonly string[]): Promise<HostFacts[]> {
  const families = hosts.map(hostAndParents);
  const { rows } = await db.query<HostRow>({
    name: 'look-up-hosts',
    text: HOSTS_QUERY,
    values: [[...new Set(families.flat())]],
  });

  return families.map((family) => {
    const found = rows.filter(({ host }) => host !== null && family.includes(host));
    return {
      hostEntries: found.filter((row) => row.verdict !== null),
      hasPathEntries: found.some((row) => row.hasPaths),
      listAgeDays: rows[0]?.ageDays ?? null,
    };
  });
}

/** Every entry that covers the address, with the name of its list. */
export async function findMatches(
  db: Database,
  address: Target,
): Promise<(Entry & { list: string })[]> {
  const { rows } = await db.query<Entry & { list: string }>({
    name: 'find-matches',
    text: `SELECT host, path, query, verdict, category, list_id AS "listId", name AS list
           FROM threats JOIN threat_lists ON id = list_id
           WHERE host = ANY($1) AND path = ANY($2) AND string_to_array(query, '&') <@ $3
           ORDER BY length(host), path, query, list_id`,
    values: [hostAndParents(address.host), pathAndParents(address.path), pairsOf(address.query)],
  });
  return rows.filter((entry) => entry.verdict !== 'safe' || staysWithin(entry, address));
}

/** An added parameter or an escaped "../" never escapes a block, but can leave an allowed page. */
function staysWithin(allowed: Target, address: Target): boolean {
  if (allowed.query && allowed.query !== address.query) return false;
  return !allowed.path || !address.path.includes('..', allowed.path.length);
}
