import type { EnrollmentCode } from '@merlon/protocol/managed';

import { withTransaction } from '../server/src/database/connection';
import { issueCode } from '../server/src/fleet/enrollments';
import { readOsFeed, setLatestOs } from '../server/src/os-feed';
import type { Rating } from '../server/src/threats/entry';
import { addEntry } from '../server/src/threats/lists';

/** On names that are reserved for testing, so that no real site is accused. */
const demoThreats: (Rating & { host: string; path?: string })[] = [
  { host: 'bad.test', verdict: 'malicious', category: 'phishing' },
  { host: 'secure-login.test', verdict: 'malicious', category: 'phishing' },
  { host: 'files.test', path: '/invoice.exe', verdict: 'malicious', category: 'malware' },
  { host: 'casino.test', verdict: 'inappropriate', category: 'gambling' },
  { host: 'example.com', verdict: 'safe', category: 'business' },
];

const demoReleases = [
  { platform: 'ios', latest: '26.2' },
  { platform: 'android', latest: '16' },
] as const;

/** Migrates and fills the database. Versions and entries that a developer added are kept. */
export function loadDemoData(databaseUrl: string): Promise<void> {
  return withTransaction(databaseUrl, async (db) => {
    for (const { host, path = '', ...rating } of demoThreats) {
      await addEntry(db, { host, path, query: '' }, rating);
    }
    const alreadySet = (await readOsFeed(db)).map(({ platform }) => platform);
    for (const release of demoReleases) {
      if (!alreadySet.includes(release.platform)) await setLatestOs(db, release);
    }
  });
}

/** A code that one phone can enroll with at `server`, and leave again. */
export async function issueDemoCode(databaseUrl: string, server: string): Promise<EnrollmentCode> {
  const terms = { server, org: 'Example Ltd', allowUnenroll: true, validDays: 1 };
  const { code } = await withTransaction(databaseUrl, (db) =>
    issueCode(db, terms, { name: 'Demo phone' }),
  );
  return code;
}
