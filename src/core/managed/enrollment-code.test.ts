import fc from 'fast-check';

import { readEnrollmentCode } from './enrollment-code';

const RELEASE = { allowLoopbackHttp: false };
const codeFor = (server) => JSON.stringify({ server, token: 'abc', org: 'Example Ltd' });

test.each([
  ['https://MDM.Example.com./', 'https://mdm.example.com'],
  ['https://example.com:8443/merlon/', 'https://example.com:8443/merlon'],
  ['https://\u0430pple.test', 'https://xn--pple-43d.test'],
])('%s is shown and called as %s', (server, canonical) => {
  expect(readEnrollmentCode(`\uFEFF${codeFor(server)}\r\n`, RELEASE).server).toBe(canonical);
});

test.each([
  ['http://example.com', 'insecure'],
  ['http://127.0.0.1:8080', 'insecure'],
  ['https://example.com@bad.test', 'invalid'],
  ['https://example.com/?a=1', 'invalid'],
  ['ftp://example.com', 'invalid'],
])('a release refuses %s as %s', (server, problem) => {
  expect(readEnrollmentCode(codeFor(server), RELEASE)).toBe(problem);
});

test('the dev entry allows plain HTTP on loopback alone', () => {
  const read = (server) => readEnrollmentCode(codeFor(server), { allowLoopbackHttp: true });
  expect(read('http://127.0.0.1:8080').server).toBe('http://127.0.0.1:8080');
  expect(read('http://127.0.0.1.bad.test')).toBe('insecure');
});

test('any text gives a problem or an HTTPS server', () => {
  const texts = fc.oneof(fc.string(), fc.json(), fc.oneof(fc.webUrl(), fc.string()).map(codeFor));
  fc.assert(
    fc.property(texts, (text) => {
      const code = readEnrollmentCode(text, RELEASE);
      expect(code.server ?? code).toMatch(/^(https:\/\/|invalid$|insecure$)/);
    }),
    { seed: 6 },
  );
});
