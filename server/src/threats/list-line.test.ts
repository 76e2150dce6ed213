import fc from 'fast-check';

import { readListFile } from './list-file';
import { readListLine, readTarget } from './list-line';
import { targetText } from './target';

const read = (line) => readListLine(line).map((found) => found.reason ?? targetText(found));

test.each([
  ['  BAD.Test.\t', ['bad.test']],
  ['bücher.test # a shop', ['xn--bcher-kva.test']],
  ['0.0.0.0 a.test\tb.test  # two', ['a.test', 'b.test']],
  ['127.0.0.1 a.test#seen in May', ['a.test']],
  ['https://user:pw@bad.test:8443/#top', ['bad.test']],
  ['bad.test:8080/A//%62/?z=1&a=2', ['bad.test/A/b?a=2&z=1']],
  ['https://bad.test/a,b;c', ['bad.test/a,b;c']],
  ['*.bad.test', ['bad.test']],
  ['||bad.test^', ['bad.test']],
  ['hxxps[:]//bad[.]test/x', ['bad.test/x']],
  ['"https://bad.test/x";;', ['bad.test/x']],
  ['192.0.2.1', ['192.0.2.1']],
  ['2001:db8::1', ['[2001:db8::1]']],
])('reads %j', (line, targets) => {
  expect(read(line)).toEqual(targets);
});

test.each([
  ...['', ' ', ';;', '# bad.test', '; bad.test', '! bad.test', '// bad.test', '"# a, b",'],
  ...['[Adblock Plus 2.0]', '127.0.0.1 localhost', '::1 ip6-localhost ip6-loopback'],
  ...['fe80::1%lo0 localhost', '0.0.0.0 0.0.0.0'],
])('passes over %j', (line) => {
  expect(read(line)).toEqual([]);
});

test.each([
  ['ftp://bad.test', 'not a host'],
  ['bad.test,phishing', 'not a host'],
  ['bad..test', 'not a host'],
  ['@@||good.test^', 'not a host'],
  ['good.test##.advert', 'not a host'],
  ['||good.test^$third-party', 'not a host'],
  ['thief@mail.test', 'not a host'],
  ['12345', 'not a host'],
  ['192.0.2.0/24', 'IP ranges'],
  ['"https://bad.test/x","phishing"', 'more than one value'],
  ['Blocked sites for May', 'more than one value'],
  [`bad.test/${'a'.repeat(2001)}`, 'too long'],
])('rejects line %#', (line, reason) => {
  expect(read(line)).toEqual([expect.stringContaining(reason)]);
});

test('any target is fit for COPY, and reads back as itself', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '/',
      '?',
      '&',
      '=',
      '%',
      '%5c',
      '%09',
      '%00',
      '%2F',
      '%25',
      '\\',
      '+',
      '.',
      'é',
    ),
    fc.string({ unit: 'binary-ascii', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const target = readTarget(`bad.test/${pieces.join('')}`);
      expect(targetText(target)).toMatch(/^[!-[\]-~]+$/);
      expect(readTarget(targetText(target))).toEqual({ ...target, hadFragment: undefined });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a file reads the same in any encoding and line ending, wherever its chunks end', async () => {
  const lines = ['\uFEFFa.test', '', 'no good', 'bücher.test'];
  const forms = [fc.constantFrom('utf8', 'utf16le'), fc.constantFrom('\n', '\r\n', '\r')];
  await fc.assert(
    fc.asyncProperty(...forms, fc.integer({ min: 3, max: 60 }), async (encoding, ending, cut) => {
      const bytes = new Uint8Array(Buffer.from(lines.join(ending), encoding));
      const [hosts, rejected] = [[], []];
      for await (const targets of readListFile([bytes.slice(0, cut), bytes.slice(cut)], {
        rating: { verdict: 'malicious' },
        onRejected: ({ line }) => rejected.push(line),
        onProgress() {},
      })) {
        hosts.push(...targets.map(targetText));
      }
      expect([hosts, rejected]).toEqual([['a.test', 'xn--bcher-kva.test'], [3]]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
