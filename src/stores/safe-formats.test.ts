import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { biometricUnlockStore } from './biometric-unlock.store';
import stored from './fixtures/safe-settings.v1.json';
import { ownSitesStore } from './own-sites.store';
import { safeLabelsStore } from './safe-labels.store';
import { safeOn, titlesOn } from './testing/safe-phone';
import { phoneHolding } from './testing/stored-phone';

test('version 1 of the labels, the kept domains and biometric unlock opens', async () => {
  const { device, controls } = phoneHolding(stored);
  const file = readFileSync(join(__dirname, '../core/kdbx/fixtures/merlon.kdbx'));
  controls.writeFile('safe/safe.1.kdbx', file);
  await safeOn(device).loaded;

  const { current, setAside } = safeLabelsStore(device).getState();
  expect([current, ...Object.values(setAside)]).toMatchObject([
    { name: 'Personal' },
    { name: 'Earlier' },
  ]);
  expect(await ownSitesStore(device).getState().domains()).toContain('examplebank.com');

  const { enabled, readDigest } = biometricUnlockStore(device).getState();
  expect(enabled).toBe(true);
  expect(await titlesOn(device, { passwordDigest: await readDigest() })).toContain('Harbour Bank');
});
