import fc from 'fast-check';
import Papa from 'papaparse';

import { readPeople } from './people';

const read = (text, encoding) => readPeople(new Uint8Array(Buffer.from(text, encoding)));
const ZOE = { name: 'Zoë Example', email: 'zoe@acme.test' };

test.each([
  'name,email\nZoë Example,zoe@acme.test',
  '\uFEFF E-Mail ;Team;FULL NAME\r\n zoe@acme.test ;Sales, East;Zoë  Example\r\n;;\r\n',
  'Staff, by team; May\n\nName\tEmail address\n\nZoë Example\tzoe@acme.test\n',
  'sep=;\nFirst name;Last name;Email\rZoë;Example;zoe@acme.test',
  'Name,Surname,Email\nZoë,Example,zoe@acme.test\nName,Surname,Email',
  'Name,First name,Email\nExample,Zoë,zoe@acme.test',
  'Name,UserPrincipalName,mail\nZoë Example,zoe@corp.local,zoe@acme.test',
  'displayName,givenName,surname,mail\n"Zoë\nExample",Zoë,Example,zoe@acme.test,,',
])('reads %j', (text) => {
  expect(read(text)).toEqual([ZOE]);
});

test('reads UTF-16, and asks for UTF-8 in place of guessing a code page', () => {
  expect(read('\uFEFFName\tEmail\r\nZoë Example\tzoe@acme.test', 'utf16le')).toEqual([ZOE]);
  expect(() => read('Name\nZoë', 'latin1')).toThrow('Save it as "CSV UTF-8"');
});

test.each([
  'Name\nExample, Zoë',
  'Name\n"Example, Zoë"',
  'Name,\n"Example, Zoë",',
  'Team;Name\nSales;Example, Zoë',
])('keeps the comma in a name: %j', (text) => {
  expect(read(text)).toEqual([{ name: 'Example, Zoë' }]);
});

test.each([
  ['Zoë Example,zoe@acme.test', 'needs a row of headings'],
  ['Name,Email\n', 'nobody below'],
  ['Name,Email\nExample, Zoë,zoe@acme.test', 'Row 2: there are more values than headings'],
  ['Name,Team\nA,Sales\n,Sales', 'Row 3: there is neither a name nor an email'],
  ['Name,Email\nA,a@acme.test\n"B,b@acme.test\nC,c@acme.test', 'Row 3: Quoted field unterminated'],
  ['Name\nA\u001b[2J', 'Row 2: the name must not hold control characters'],
  [`Name\n${'A\n'.repeat(10_001)}`, 'at most 10,000 people'],
])('refuses file %#, naming the cause', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test('names survive any separator', () => {
  const name = fc.stringMatching(/^X[a-zé,;|"'<=]{0,12}$/);
  const separator = fc.constantFrom(',', ';', '\t', '|');
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), separator, (names, delimiter) => {
      const people = names.map((name) => ({ name, email: 'x@acme.test' }));
      expect(read(Papa.unparse(people, { delimiter }))).toEqual(people);
    }),
    { seed: 1 },
  );
});
