import { type Command, Option } from 'commander';
import { writeFile } from 'node:fs/promises';

import { wholeNumber } from '../config';
import type { Database } from '../database/database';
import {
  DEFAULT_SILENT_DAYS,
  deleteDevices,
  DEVICE_STATUSES,
  readDevices,
  revokeDevices,
  setPolicy,
} from '../fleet/devices';
import { OperatorError } from '../operator-error';
import { readOsFeed } from '../os-feed';
import { fleetReport } from '../pages/fleet-report';
import { counted, visible } from '../text';
import { listDevices, showDevice } from './device-views';
import { type Outcome, parsedBy, run } from './run';

const deviceId = parsedBy(wholeNumber(1, 2 ** 31 - 1));
const deviceIds = (text: string, earlier: number[] = []): number[] => [
  ...new Set(earlier).add(deviceId(text)),
];

export function addDevicesCommands(program: Command): void {
  const devices = program.command('devices').description('enrolled phones, and unused codes');

  withSelection(devices.command('list'))
    .description('list devices; each filter narrows the list further')
    .option('--outdated', 'behind the latest OS version')
    .option('--silent', 'without a report for --silent-days')
    .option('--suspicious-wifi', 'whose last Wi-Fi check was suspicious')
    .option('--without-passcode', 'that have no passcode')
    .option('--attention', 'with any of those four')
    .addOption(new Option('--status <status>', 'with this status').choices(DEVICE_STATUSES))
    .option('--search <text>', 'with this in the name or email address')
    .option('--csv', 'print CSV for a spreadsheet')
    .action((options) => run(program, (db) => listDevices(db, options)));

  devices
    .command('show')
    .description('show one device and its latest reports')
    .argument('<id>', 'as "devices list" shows it', deviceId)
    .option('--reports <count>', 'how many reports', parsedBy(wholeNumber(0, 10_000)), 10)
    .action((id, { reports }) => run(program, (db) => showDevice(db, id, reports)));

  withSelection(devices.command('report'))
    .description('write an HTML report with charts and the phones that need attention')
    .option('--out <file>', 'the file to write', 'fleet-report.html')
    .action((options) => run(program, (db) => writeReport(db, options)));

  devices
    .command('policy')
    .description('say whether people may unenroll; a phone learns it with its next report')
    .argument('[ids...]', 'the devices', deviceIds)
    .option('--all', 'every device')
    .option('--allow-unenroll', 'they may')
    .option('--no-allow-unenroll', 'they may not')
    .action((ids, options) => run(program, (db) => changePolicy(db, ids, options)));

  devices
    .command('revoke')
    .description('refuse these phones and codes from now on; the phones may then unenroll')
    .argument('<ids...>', 'the devices', deviceIds)
    .action((ids) =>
      run(program, async (db) => {
        await revokeDevices(db, ids);
        const json = await readDevices(db, { ids });
        return { json, text: () => `Revoked ${counted(ids.length, 'device')}.` };
      }),
    );

  devices
    .command('delete')
    .description('erase revoked phones and unused codes, with their names and reports')
    .argument('<ids...>', 'the devices', deviceIds)
    .action((ids) =>
      run(program, async (db) => {
        await deleteDevices(db, ids);
        return { json: { deleted: ids }, text: () => `Deleted ${counted(ids.length, 'device')}.` };
      }),
    );
}

function withSelection(command: Command): Command {
  const days = parsedBy(wholeNumber(1, 3650));
  return command
    .option('--org <name>', 'only this organisation')
    .option('--silent-days <days>', 'when a phone counts as silent', days, DEFAULT_SILENT_DAYS);
}

async function changePolicy(
  db: Database,
  named: number[],
  { all = false, allowUnenroll }: { all?: boolean; allowUnenroll?: boolean },
): Promise<Outcome> {
  if (all === named.length > 0) throw new OperatorError('Give either device ids or --all.');
  if (allowUnenroll === undefined) {
    throw new OperatorError('Give --allow-unenroll or --no-allow-unenroll.');
  }
  const ids = (await readDevices(db, all ? {} : { ids: named })).map(({ id }) => id);
  await setPolicy(db, ids, allowUnenroll);
  return {
    json: { ids, allowUnenroll },
    text: () => `${counted(ids.length, 'device')} ${allowUnenroll ? 'may' : 'may not'} unenroll.`,
  };
}

async function writeReport(
  db: Database,
  { out, org, silentDays }: { out: string; org?: string; silentDays: number },
): Promise<Outcome> {
  const devices = await readDevices(db, { org, silentDays });
  await writeFile(out, fleetReport(devices, await readOsFeed(db), silentDays));
  return { json: { report: out }, text: () => `Wrote the fleet report to ${visible(out)}.` };
}
