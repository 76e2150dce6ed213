import fc from 'fast-check';

import { judgeOsVersion } from './os-version';

test.each([
  ['17.5', '17.5.1', 'update'],
  ['17', '17.0.0', 'current'],
  ['17.0.0', '17', 'current'],
  ['17.5.1 (a)', '17.5.1', 'current'],
  ['17.9', '17.10', 'update'],
  ['9', '14', 'update'],
  ['12L', '12', 'current'],
  ['18.0', '17.5.1', 'current'],
  ['Baklava', '16', 'unknown'],
  ['17', 'soon', 'unknown'],
  ['17', null, 'unknown'],
])('%s against %s is %s', (installed, latest, state) => {
  expect(judgeOsVersion(installed, latest)).toBe(state);
});

test('of two versions, at most one is behind the other', () => {
  const version = fc.array(fc.nat(20), { minLength: 1, maxLength: 4 }).map((n) => n.join('.'));
  fc.assert(
    fc.property(version, version, (a, b) => {
      expect([judgeOsVersion(a, b), judgeOsVersion(b, a)]).toContain('current');
    }),
    { seed: 1 },
  );
});
