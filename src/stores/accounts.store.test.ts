import { compareAccounts } from '@/core/otp/merge-accounts';
import { manyAccounts, MIXED_ACCOUNTS, RFC_SECRET, token } from '@/core/otp/testing/samples';

import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { accountsStore, selectBackupState } from './accounts.store';
import stored from './fixtures/accounts.v1.json';
import { phoneHolding } from './testing/stored-phone';

const DAY_MS = 86_400_000;

const on = (device) => accountsStore(device).getState();
async function opened(device) {
  await on(device).load();
  return on(device);
}
const labelsOn = async (device) => (await opened(device)).book.accounts.map(({ label }) => label);

async function phoneWith(...tokens) {
  const phone = createMemoryPhone();
  for (const each of tokens) await (await opened(phone.device)).add(each);
  return { ...phone, ids: (await opened(phone.device)).book.accounts.map(({ id }) => id) };
}

test('version 1 opens whole', async () => {
  const { device, controls } = phoneHolding(stored);
  controls.stopClockAt(Date.UTC(2027, 0, 8));
  const state = await opened(device);
  const [office, mail, bank, steam] = MIXED_ACCOUNTS;
  expect(state.book).toMatchObject({
    accounts: [office, { ...mail, pinned: true }, bank],
    trash: [{ account: steam }],
    hideCodes: true,
  });
  expect(selectBackupState(state)).toBe('current');
});

test('neither a secret nor a name is stored in the clear', async () => {
  const { controls } = await phoneWith(token({ issuer: 'Harbour' }));
  const files = controls.filePaths().map((path) => Buffer.from(controls.readFile(path)));
  expect([...files, ...controls.preferences].join()).not.toMatch(
    new RegExp(`${RFC_SECRET}|1234567890|Harbour`),
  );
});

describe.each([
  ['a crash', (phone) => phone.relaunch()],
  ['a power cut', (phone) => phone.powerCut()],
  ['a power cut that keeps new names', (phone) => phone.powerCut({ keepNames: true })],
])('%s at any step of a save', (_name, restart) => {
  test.each([[[]], [['one']], [['one', 'two', 'three']]])('loses none of %j', async (before) => {
    for (let steps = 0, crashed = true; crashed; steps++) {
      const phone = await phoneWith(...before.map((label) => token({ label })));
      phone.controls.crashAfterFileSteps(steps);
      const [{ status }] = await Promise.allSettled([
        on(phone.device).add(token({ label: 'new' })),
      ]);
      crashed = phone.controls.hasCrashed();

      const next = restart(phone);
      const after = [...before, 'new'];
      expect(status === 'fulfilled' ? [after] : [before, after]).toContainEqual(
        await labelsOn(next),
      );
      expect(on(next).status).toBe('ready');
    }
  });
});

test.each(['full', 'shortWrites'])('with the disk %s, a change is refused', async (disk) => {
  const { device, controls, relaunch } = await phoneWith(token({ label: 'one' }));
  controls.set({ disk });
  await expect(on(device).add(token({ label: 'two' }))).rejects.toThrow();
  expect(await labelsOn(device)).toEqual(['one']);
  expect(await labelsOn(relaunch())).toEqual(['one']);
});

test('overlapping first saves share one key and keep both accounts', async () => {
  const { device, relaunch } = await phoneWith();
  await Promise.all(['one', 'two'].map((label) => on(device).add(token({ label }))));
  expect(await labelsOn(relaunch())).toEqual(['one', 'two']);
});

test('a file without its key is kept, and gets no new key until the user starts over', async () => {
  const { controls, relaunch } = await phoneWith(token());
  const [file] = controls.filePaths().map(controls.readFile);
  controls.loseKeychain();
  const device = relaunch();
  expect((await opened(device)).status).toBe('keyLost');
  await expect(on(device).add(token())).rejects.toThrow();
  expect(controls.state().keychain).toEqual({});

  await on(device).startOver();
  await on(device).add(token({ label: 'fresh' }));
  expect(await labelsOn(relaunch())).toEqual(['fresh']);
  expect(controls.filePaths().map(controls.readFile)).toContainEqual(file);
});

test.each([{ keychainFails: true }, { disk: 'unreadable' }])('%j is temporary', async (fault) => {
  const { controls, relaunch } = await phoneWith(token({ label: 'one' }));
  controls.set(fault);
  const device = relaunch();
  expect((await opened(device)).status).toBe('unavailable');
  await on(device).startOver();
  controls.set({ keychainFails: false, disk: 'healthy' });
  expect(await labelsOn(device)).toEqual(['one']);
});

test('a damaged newest file gives the one before, and says so', async () => {
  const { controls, relaunch } = await phoneWith(token({ label: 'one' }), token({ label: 'two' }));
  controls.writeFile(controls.filePaths().at(-1), Uint8Array.of(1, 2, 3));
  const device = relaunch();
  expect(await labelsOn(device)).toEqual(['one']);
  expect(on(device).fellBack).toBe(true);
});

test('an HOTP code is given once, and only when its counter is saved', async () => {
  const { device, controls, relaunch, ids } = await phoneWith(token({ type: 'hotp' }));
  const next = () => on(device).nextCode(ids[0]);
  expect(await Promise.all([next(), next()])).toEqual(['755224', '287082']);
  controls.set({ disk: 'full' });
  await expect(next()).rejects.toThrow();
  expect((await opened(relaunch())).book.accounts[0].counter).toBe(2);
});

test('the trash gives an account back in its place for 30 days', async () => {
  const { device, controls, ids } = await phoneWith(...[...'abc'].map((label) => token({ label })));
  await on(device).trash(ids[2]);
  await on(device).trash(ids[0]);
  controls.sleep(29.9 * DAY_MS);
  await (await opened(device)).restore(ids[0]);
  expect(await labelsOn(device)).toEqual(['a', 'b']);
  controls.sleep(0.2 * DAY_MS);
  expect((await opened(device)).book.trash).toEqual([]);
});

test('an import is one write, and outdates the backup', async () => {
  const { device } = await phoneWith(token());
  await on(device).recordBackup(on(device).book.revision);
  const write = jest.spyOn(device.files, 'write');
  await on(device).merge(compareAccounts(on(device).book, manyAccounts(500)));
  expect(write).toHaveBeenCalledTimes(1);
  expect(on(device).book.accounts).toHaveLength(501);
  expect(selectBackupState(on(device))).toBe('outdated');
});
