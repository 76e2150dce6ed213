import { platformSchema } from '@merlon/protocol/os-latest';
import type { Command } from 'commander';

import type { Config } from '../config';
import type { Database } from '../database/database';
import { DEVICE_STATUSES, readDevices } from '../fleet/devices';
import { PLATFORM_NAMES, readOsFeed } from '../os-feed';
import { counted } from '../text';
import { type ListState, readListAge } from '../threats/list-age';
import { readLists } from '../threats/lists';
import { ago } from '../time';
import { table } from './output';
import { type Outcome, run } from './run';

const CONSEQUENCE = 'Unlisted links are "unknown" and cannot be opened; run "threats import".';
const LIST_STATES: Record<ListState, string> = {
  fresh: 'The threat list is up to date.',
  stale: `The threat list is too old. ${CONSEQUENCE}`,
  empty: `The threat list blocks nothing. ${CONSEQUENCE}`,
};

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description('how old the threat list and the OS feed are, and the size of the fleet')
    .action(() => run(program, status));
}

async function status(db: Database, config: Config): Promise<Outcome> {
  const age = await readListAge(db, config.THREAT_LIST_MAX_AGE_DAYS);
  const lists = await readLists(db);
  const osFeed = await readOsFeed(db);
  const fleet = await readDevices(db);
  const counts = DEVICE_STATUSES.map(
    (wanted) => [wanted, fleet.filter((device) => device.status === wanted).length] as const,
  );
  const needAttention = fleet.filter(({ concerns }) => concerns.length > 0).length;

  const listRows = lists.map(({ name, entries, updatedAt }) => [
    name,
    entries.toLocaleString('en'),
    updatedAt && ago(updatedAt),
  ]);
  const osRows = platformSchema.options.map((platform) => {
    const release = osFeed.find((candidate) => candidate.platform === platform);
    return [
      PLATFORM_NAMES[platform],
      release?.latest ?? 'not set',
      ago(release?.updatedAt ?? null),
    ];
  });
  const sections = [
    LIST_STATES[age.state],
    lists.length > 0 && table(listRows, ['List', 'Entries', 'Updated']),
    table(osRows, ['System', 'Latest', 'Updated']),
    `Devices: ${counts.map(([name, count]) => counted(count, name, name)).join(', ')}. ` +
      `${counted(needAttention, 'needs', 'need')} attention.`,
  ];
  return {
    json: {
      threatList: { ...age, lists },
      osFeed,
      devices: { ...Object.fromEntries(counts), needAttention },
    },
    text: () => sections.filter(Boolean).join('\n\n'),
  };
}
