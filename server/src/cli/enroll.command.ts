import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { enrollmentCodeSchema, orgSchema } from '@merlon/protocol/managed';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { styleText } from 'node:util';
import { encodeQR } from 'qr';

import { wholeNumber } from '../config';
import type { Database } from '../database/database';
import { type EnrollmentTerms, issueCode, type IssuedCode } from '../fleet/enrollments';
import { type Person, personFieldSchema, readPeople } from '../fleet/people';
import { OperatorError } from '../operator-error';
import { enrollmentSheet } from '../pages/enrollment-sheet';
import { counted, visible } from '../text';
import { timestamp } from '../time';
import { table } from './output';
import { type Outcome, parsedBy, run } from './run';

const DEFAULT_SHEET = 'enrollment-codes.html';
const MAX_CSV_MB = 10;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

interface EnrollOptions extends EnrollmentTerms, Person {
  csv?: string;
  out?: string;
}

export function addEnrollCommand(program: Command): void {
  const csv = new Option('--csv <file>', 'people with a Name or Email column; one code for each');
  program
    .command('enroll')
    .description('make enrollment codes: one in the terminal, or a printable sheet')
    .requiredOption('--org <name>', 'the organisation, as the phone shows it', parsedBy(orgSchema))
    .requiredOption('--server <url>', 'the HTTPS address that phones report to', serverAddress)
    .option('--name <who>', 'whose phone it is', parsedBy(personFieldSchema))
    .option('--email <address>', 'how to reach them', parsedBy(personFieldSchema))
    .option('--allow-unenroll', 'let them leave managed mode on their own', false)
    .option('--valid-days <days>', 'when an unused code expires', parsedBy(wholeNumber(1, 365)), 14)
    .addOption(csv.conflicts(['name', 'email']))
    .option('--out <file>', `the HTML sheet to write (with --csv, default: ${DEFAULT_SHEET})`)
    .action((options: EnrollOptions) =>
      run(program, (db) => (options.csv || options.out ? writeSheet : showCode)(db, options)),
    );
}

function serverAddress(text: string): string {
  const url = canonicalUrl(text);
  if (!url || !(url.href.startsWith('https:') || LOOPBACK_HOSTS.includes(url.host))) {
    throw new InvalidArgumentError('It must start with https://, since phones refuse any other.');
  }
  if (url.hadCredentials || /[?#]/.test(url.href)) {
    throw new InvalidArgumentError('It must hold no user name, query or fragment.');
  }
  return parsedBy(enrollmentCodeSchema.shape.server)(url.href.replace(/\/$/, ''));
}

async function showCode(db: Database, options: EnrollOptions): Promise<Outcome> {
  const { id, name, email, expiresAt, code } = await issueCode(db, options, options);
  const facts = table([
    ['Device', id],
    ['For', name ?? email],
    ['Organisation', code.org],
    ['Expires', timestamp(expiresAt)],
  ]);
  // The blocks stand for light modules, so a light terminal needs the colours spelled out.
  const picture = encodeQR(JSON.stringify(code), 'ascii', { border: 4 }).replace(/.+/g, (line) =>
    process.stdout.isTTY ? styleText(['whiteBright', 'bgBlack'], line) : line,
  );
  return {
    json: code,
    text: () => `${picture}\n${facts}\n\nScan it with Merlon. It enrolls one phone.`,
  };
}

async function writeSheet(db: Database, options: EnrollOptions): Promise<Outcome> {
  const { csv, out = DEFAULT_SHEET } = options;
  if (existsSync(out)) {
    throw new OperatorError(`${out} exists, and may be the only copy of its codes. Use --out.`);
  }
  if (csv && (await stat(csv)).size > MAX_CSV_MB * 1e6) {
    throw new OperatorError(`The list of people may be at most ${MAX_CSV_MB} MB.`);
  }

  const issued: IssuedCode[] = [];
  for (const person of csv ? readPeople(await readFile(csv)) : [options]) {
    issued.push(await issueCode(db, options, person));
  }
  await writeFile(out, enrollmentSheet(options, issued), { flag: 'wx', mode: 0o600 });
  return {
    json: { sheet: out, devices: issued },
    text: () =>
      `Wrote ${counted(issued.length, 'code')} to ${visible(out)}. Print it, then delete it.`,
  };
}
