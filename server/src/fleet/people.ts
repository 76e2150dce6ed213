import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { lineOfText } from '@merlon/protocol/text';
import Papa from 'papaparse';
import { z } from 'zod';

import { OperatorError } from '../operator-error';
import { counted } from '../text';

const MAX_PEOPLE = 10_000;
/** How far down the headings may be, below a title and empty rows. */
const MAX_HEADING_ROW = 20;

export const personFieldSchema = lineOfText(200);
const personSchema = z.object({ name: personFieldSchema, email: personFieldSchema }).partial();
export type Person = z.infer<typeof personSchema>;

/** Matched against a heading in lower case, without spaces and punctuation. */
const HEADINGS = {
  name: /^((full|display|employee|staff)?name|person|employee|who)$/,
  first: /^(first|given|fore)name(required)?$/,
  last: /^(last|family|sur)name(required)?$/,
  email: /^(work|primary)?e?mail(address)?(required)?$/,
  login: /^userprincipalname$/,
};

function columnOf(row: string[], heading: RegExp): number {
  return row.findIndex((cell) => heading.test(cell.toLowerCase().replace(/[\s_[\]:*-]/g, '')));
}

function headingCount(row: string[]): number {
  return Object.values(HEADINGS).filter((heading) => columnOf(row, heading) >= 0).length;
}

interface Reading {
  rows: string[][];
  errors: Papa.ParseError[];
  headings: number;
  headingIndex: number;
}

function parseWith(text: string, delimiter: string): Reading {
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const counts = rows.slice(0, MAX_HEADING_ROW).map(headingCount);
  const headings = Math.max(0, ...counts);
  return { rows, errors, headings, headingIndex: counts.indexOf(headings) };
}

/** One person for each row below the headings. Any doubtful row refuses the whole file. */
export function readPeople(file: Uint8Array): Person[] {
  const text = legacyHookDecode(file).replace(/\r+\n|\r/g, '\n');
  if (/[\0\uFFFD]/.test(text)) {
    throw new OperatorError('The list of people is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  // A title line misleads a guess from the text, so take the separator that shows most headings.
  // The comma comes last: in a single column it belongs to the name.
  const { rows, errors, headings, headingIndex } = ['\t', '|', ';', ',']
    .map((delimiter) => parseWith(text, delimiter))
    .reduce((best, next) => (next.headings > best.headings ? next : best));
  if (headings === 0) {
    throw new OperatorError(
      'The list of people needs a row of headings with Name, First name and Last name, or Email.',
    );
  }
  if (errors[0]) throw new OperatorError(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);

  const headingRow = rows[headingIndex] ?? [];
  const people = rows.flatMap((row, index) =>
    index > headingIndex && row.join('').trim() && headingCount(row) < headings
      ? personIn(row, headingRow, index + 1)
      : [],
  );
  if (people.length === 0) throw new OperatorError('The list has nobody below its headings.');
  if (people.length > MAX_PEOPLE) {
    throw new OperatorError(`One sheet takes at most ${counted(MAX_PEOPLE, 'person', 'people')}.`);
  }
  return people;
}

function personIn(row: string[], headingRow: string[], rowNumber: number): Person {
  const refusal = (problem: string): Error => new OperatorError(`Row ${rowNumber}: ${problem}.`);
  if (row.slice(headingRow.length).join('').trim()) {
    throw refusal('there are more values than headings. Put quotes around a name with a comma');
  }

  const cell = (heading: RegExp): string =>
    (row[columnOf(headingRow, heading)] ?? '').normalize().replace(/\s+/g, ' ').trim();
  const [whole, first, last] = [cell(HEADINGS.name), cell(HEADINGS.first), cell(HEADINGS.last)];
  // Beside a column for one part, "Name" may hold the other part alone.
  const isWhole = whole && whole.includes(last || first);
  const name = isWhole ? whole : `${first || whole} ${last || whole}`.trim();
  const email = cell(HEADINGS.email) || cell(HEADINGS.login);
  if (!name && !email) throw refusal('there is neither a name nor an email address');

  const { data, error } = personSchema.safeParse({
    name: name || undefined,
    email: email || undefined,
  });
  if (data) return data;
  throw refusal(
    error.issues.map(({ path, message }) => `the ${path.join()} ${message}`).join('; '),
  );
}
