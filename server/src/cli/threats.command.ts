import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { lineOfText } from '@merlon/protocol/text';
import { type Command, Option } from 'commander';
import type { Client } from 'pg';

import type { Config } from '../config';
import { OperatorError } from '../operator-error';
import { counted } from '../text';
import { createUrlChecker } from '../threats/check';
import { categorySchema, decidingEntry, LISTED_VERDICTS } from '../threats/entry';
import { readTarget } from '../threats/list-line';
import { addEntry, removeEntries } from '../threats/lists';
import { findMatches } from '../threats/look-up';
import { type Target, targetOf, targetText } from '../threats/target';
import { whyTooBroad } from '../threats/too-broad';
import { table } from './output';
import { type Outcome, parsedBy, run } from './run';
import { importFile, type RatingOptions } from './threats-import';

export function addThreatsCommands(program: Command): void {
  const threats = program.command('threats').description('the list that links are checked against');

  withRatingOptions(threats.command('import'))
    .description('import a list of hosts, URLs or hosts-file lines')
    .argument('<file>', 'the list, or - for standard input')
    .option(
      '--list <name>',
      "what to call it (default: the file's name)",
      parsedBy(lineOfText(200)),
    )
    .option('--replace', 'remove what an earlier import of that name held and this one lacks')
    .action((file, options) => run(program, (db) => importFile(db, file, options)));

  withRatingOptions(threats.command('add'))
    .description('list one host with its subdomains, or one URL with what lies below it')
    .argument('<host-or-url>')
    .action((written, options) => run(program, (db) => add(db, typedTarget(written), options)));

  threats
    .command('remove')
    .description('remove an entry from every list, or with --list alone a whole list')
    .argument('[host-or-url]')
    .option('--list <name>', 'only from this list')
    .action((written, { list }) => run(program, (db) => remove(db, written, list)));

  threats
    .command('explain')
    .description('show the answer for a URL, and the entries behind it')
    .argument('<url>')
    .action((written) => run(program, (db, config) => explain(db, config, written)));
}

function withRatingOptions(command: Command): Command {
  const verdict = new Option('--verdict <verdict>', 'safe allows what a wider entry blocks');
  return command
    .addOption(verdict.choices(LISTED_VERDICTS).makeOptionMandatory())
    .requiredOption(
      '--category <name>',
      'shown in the app, as "phishing"',
      parsedBy(categorySchema),
    )
    .option('--allow-broad', 'accept a public suffix or a whole shared host');
}

function typedTarget(written: string): Target {
  const target = readTarget(written.trim());
  if ('reason' in target) throw new OperatorError(`${written}: ${target.reason}.`);
  return target;
}

async function add(db: Client, target: Target, options: RatingOptions): Promise<Outcome> {
  const { allowBroad, ...rating } = options;
  const entry = targetText(target);
  const tooBroad = !allowBroad && whyTooBroad(target, rating);
  if (tooBroad) throw new OperatorError(`${entry} is ${tooBroad}. Add --allow-broad to list it.`);

  await addEntry(db, target, rating);
  return {
    json: { entry, ...rating },
    text: () => `Listed ${entry} as ${rating.verdict} (${rating.category}).`,
  };
}

async function remove(db: Client, written?: string, list?: string): Promise<Outcome> {
  const selection =
    written === undefined ? list && { list } : { target: typedTarget(written), list };
  if (!selection) throw new OperatorError('Name a host, a URL or a --list to remove.');

  const removed = await removeEntries(db, selection);
  if (removed === 0) {
    throw new OperatorError(
      'No such entry. "threats explain URL" shows what covers an address, and "status" the lists.',
    );
  }
  return { json: { removed }, text: () => `Removed ${counted(removed, 'entry', 'entries')}.` };
}

async function explain(db: Client, config: Config, written: string): Promise<Outcome> {
  const url = canonicalUrl(/^\s*\w+:\/\//.test(written) ? written : `https://${written}`);
  if (!url) throw new OperatorError(`${written} is not an http or https URL.`);

  const answer = await createUrlChecker(db, config.THREAT_LIST_MAX_AGE_DAYS)(url);
  const entries = await findMatches(db, targetOf(url));
  const deciding = decidingEntry(entries);
  const matches = entries.map((match) => {
    const { verdict, category, list } = match;
    return { entry: targetText(match), verdict, category, list, decides: match === deciding };
  });

  const grounds = (): string => {
    if (answer.verdict === 'unknown') return 'No entry matches, and the list is empty or too old.';
    if (!deciding) return 'No entry matches.';
    const rows = matches.map((m) => [
      m.entry,
      m.verdict,
      m.category,
      m.list,
      m.decides ? 'yes' : '',
    ]);
    return table(rows, ['Entry', 'Verdict', 'Category', 'List', 'Decides']);
  };
  return {
    json: { ...answer, matches },
    text: () => `${url.requestUrl} is ${answer.verdict} (${answer.category}).\n${grounds()}`,
  };
}
