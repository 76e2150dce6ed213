import { createSafe, openSafe } from '@/core/kdbx/safe-file';

import { generateSafe } from '../../dev/safes/generate';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { safeImportStore } from './safe-import.store';
import { safeLabelsStore } from './safe-labels.store';
import { setAsideSafesStore } from './set-aside-safes.store';
import {
  adding,
  PASSWORD,
  phoneWithLockedSafe,
  phoneWithOpenSafe,
  safeOn,
  titlesOf,
  titlesOn,
} from './testing/safe-phone';

const OTHER = { password: 'another password' };

function until(store, isReady) {
  return new Promise((resolve) => {
    const look = () => isReady(store.getState()) && resolve(store.getState);
    store.subscribe(look);
    look();
  });
}

async function pick({ device, controls }, bytes, name = 'Desktop.kdbx') {
  controls.pickNextFile(name, bytes);
  await safeImportStore(device).getState().pick();
  return until(safeImportStore(device), ({ step }) => step.kind !== 'reading');
}

async function editedCopy({ device, controls }, change) {
  const { safe, key } = await openSafe(device, controls.readFile('safe/safe.1.kdbx'), PASSWORD);
  return key.encrypt(change(safe));
}

test('a first safe is kept once it has opened, byte for byte', async () => {
  const phone = createMemoryPhone();
  const file = await generateSafe(2);
  const importing = await pick(phone, file);
  await expect(importing().unlock(OTHER)).rejects.toThrow('wrongCredentials');
  expect(phone.controls.filePaths()).toEqual([]);
  await importing().unlock(PASSWORD);
  expect(safeOn(phone.device)).toMatchObject({ status: 'unlocked', notices: ['imported'] });
  await safeOn(phone.device).exportFile();
  expect(phone.controls.sharedFiles).toEqual([
    { name: 'Desktop.kdbx', bytes: new Uint8Array(file) },
  ]);
});

test.each([
  ['notKdbx', async () => Buffer.from('Title,Password\n')],
  ['damaged', async () => (await generateSafe(2)).subarray(0, 400)],
  ['keePass1', async () => Buffer.from('03d9a29a65fb4bb5'.padEnd(256, '0'), 'hex')],
])('a file is refused as %s before any password is asked for', async (failure, file) => {
  const importing = await pick(await phoneWithLockedSafe(), await file());
  expect(importing().step).toEqual({ kind: 'refused', failure });
});

describe('replacing', () => {
  async function atTheChoice() {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    await phone.safe().edit(adding({ title: 'Mine' }));
    const importing = await pick(phone, await generateSafe(1, OTHER));
    await importing().unlock(OTHER);
    return { ...phone, importing };
  }

  test('nothing changes before the user agrees', async () => {
    const { importing, relaunch } = await atTheChoice();
    expect(importing().step.kind).toBe('choice');
    const { key } = importing().step.opened;
    importing().cancel();
    expect(() => key.passwordDigest()).toThrow('locked');
    expect(await titlesOn(relaunch())).toEqual(['Mine']);
  });

  test('a file that waits for the choice locks as the safe does', async () => {
    const { importing, controls } = await atTheChoice();
    controls.sleep(5 * 60_000);
    await expect(importing().replace()).rejects.toThrow('locked');
    expect(importing().step).toEqual({ kind: 'password', file: expect.anything() });
  });

  test('a full disk leaves the present safe open and the choice standing', async () => {
    const { importing, controls, safe } = await atTheChoice();
    controls.set({ disk: 'full' });
    await expect(importing().replace()).rejects.toThrow();
    expect([titlesOf(safe().safe), importing().step.kind]).toEqual([['Mine'], 'choice']);
  });

  test('a late edit of the old safe is never written over the new one', async () => {
    const { importing, safe, relaunch } = await atTheChoice();
    await Promise.all([importing().replace(), safe().edit(adding({ title: 'Late' }))]);
    expect(await titlesOn(relaunch(), OTHER)).toEqual(['Harbour Bank 0']);
  });

  test('the old safe is set aside and can be brought back', async () => {
    const { importing, device, safe } = await atTheChoice();
    await importing().replace();
    await safe().edit(adding({ title: 'New' }));
    const setAside = await until(setAsideSafesStore(device), ({ times }) => times);

    await setAside().bringBack(setAside().times[0]);
    expect(safe().status).toBe('locked');
    expect(await titlesOn(device)).toEqual(['Mine']);
    const [time] = setAside().times;
    expect(safeLabelsStore(device).getState().setAside[time].name).toBe('Desktop');

    await setAside().bringBack(time);
    expect(await titlesOn(device, OTHER)).toEqual(['Harbour Bank 0', 'New']);
  });

  test('only the phone’s owner deletes a set-aside safe', async () => {
    const { importing, device, controls } = await atTheChoice();
    await importing().replace();
    const setAside = await until(setAsideSafesStore(device), ({ times }) => times);
    for (const ownerConfirms of [false, true]) {
      controls.set({ ownerConfirms });
      await setAside().remove(setAside().times[0]);
      expect(setAside().times).toHaveLength(ownerConfirms ? 0 : 1);
    }
  });
});

describe('merging', () => {
  test('another copy opens without its password, and keeps the edits of both', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    const desktop = await editedCopy(phone, adding({ title: 'Desktop' }));
    await phone.safe().edit(adding({ title: 'Phone' }));
    const importing = await pick(phone, desktop);
    expect(importing().step.merge.added).toMatchObject([{ title: 'Desktop' }]);

    await phone.safe().edit(adding({ title: 'While deciding' }));
    expect(await importing().merge()).toBe(true);
    const { merged, base } = (await pick(phone, desktop))().step.merge;
    expect(merged).toBe(base);
    expect(await titlesOn(phone.relaunch())).toEqual(['Desktop', 'Phone', 'While deciding']);
  });

  test('is not offered for a different safe with the same password', async () => {
    const phone = await phoneWithOpenSafe();
    const { safe, key } = await createSafe(phone.device, 'Work', PASSWORD.password);
    const importing = await pick(phone, await key.encrypt(safe));
    expect(importing().step).toMatchObject({ kind: 'choice', merge: null });
  });
});
