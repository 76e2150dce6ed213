import { openSafe } from '@/core/kdbx/safe-file';

import { generateSafe } from '../../dev/safes/generate';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import {
  adding,
  everythingStored,
  filesThatOpen,
  PASSWORD,
  phoneWithLockedSafe,
  phoneWithOpenSafe,
  safeOn,
  titlesOf,
  titlesOn,
} from './testing/safe-phone';

const NEW_PASSWORD = { password: 'battery staple' };
const truncate = ({ controls }, path) =>
  controls.writeFile(path, controls.readFile(path).subarray(0, -50));

test('a new safe survives a restart, and nothing decrypted reaches the disk', async () => {
  const phone = createMemoryPhone();
  await safeOn(phone.device).loaded;
  expect(safeOn(phone.device).status).toBe('none');
  await safeOn(phone.device).create('Personal', PASSWORD.password);
  await safeOn(phone.device).edit(adding({ title: 'planted-title', password: 'planted-secret' }));
  expect(everythingStored(phone)).not.toMatch(/planted|correct horse/);

  phone.controls.preferences.clear();
  const device = phone.powerCut();
  await safeOn(device).loaded;
  expect(safeOn(device).status).toBe('locked');
  expect(await titlesOn(device)).toEqual(['planted-title']);
});

test('a folder that cannot be read is not shown as having no safe', async () => {
  const { safe, controls } = await phoneWithLockedSafe({ disk: 'unreadable' });
  expect(safe().status).toBe('unreadable');
  controls.set({ disk: 'healthy' });
  await safe().lookAgain();
  expect(safe().status).toBe('locked');
});

describe('unlocking', () => {
  test('a wrong password is refused, also when an older generation would take it', async () => {
    const { safe, controls } = await phoneWithLockedSafe();
    controls.writeFile('safe/safe.2.kdbx', await generateSafe(1, NEW_PASSWORD));
    await expect(safe().unlock(PASSWORD)).rejects.toThrow('wrongCredentials');
    expect(safe()).toMatchObject({ status: 'locked', safe: null });
  });

  test('a damaged newest file gives the one before, and the user is told', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    await phone.safe().edit(adding({ title: 'First' }));
    await phone.safe().edit(adding({ title: 'Second' }));
    truncate(phone, 'safe/safe.3.kdbx');
    const device = phone.relaunch();
    expect(await titlesOn(device)).toEqual(['First']);
    expect(safeOn(device).notices).toEqual(['fellBack']);
  });

  test('a changed bit anywhere in the newest file’s start gives the one before', async () => {
    const file = await generateSafe(0);
    for (let at = 0; at < 320; at += 4) {
      const { controls, safe } = await phoneWithLockedSafe({ file });
      controls.writeFile('safe/safe.2.kdbx', file.with(at, file[at] ^ 2));
      await safe().unlock(PASSWORD);
      expect(safe().notices).toEqual(['fellBack']);
    }
  });

  test('a safe that is damaged for good can still be exported', async () => {
    const phone = await phoneWithLockedSafe();
    truncate(phone, 'safe/safe.1.kdbx');
    await expect(phone.safe().unlock(PASSWORD)).rejects.toThrow('damaged');
    await phone.safe().exportFile();
    expect(phone.controls.sharedFiles).toEqual([
      { name: 'Merlon.kdbx', bytes: phone.controls.readFile('safe/safe.1.kdbx') },
    ]);
  });

  test('a key file is needed each time and never stored', async () => {
    const keyFile = Buffer.from('planted key file');
    const phone = await phoneWithLockedSafe({ file: await generateSafe(0, { keyFile }) });
    await phone.safe().unlock({ ...PASSWORD, keyFile });
    await phone.safe().edit(adding({ title: 'Mail' }));
    expect(everythingStored(phone)).not.toContain('planted');
    await expect(titlesOn(phone.relaunch())).rejects.toThrow('wrongCredentials');
    expect(await titlesOn(phone.relaunch(), { ...PASSWORD, keyFile })).toEqual(['Mail']);
  });
});

describe('saving', () => {
  test('a crash at any step loses nothing that was reported saved', async () => {
    for (let steps = 0, crashed = true; crashed; steps++) {
      const phone = await phoneWithOpenSafe({ entries: 0 });
      await phone.safe().edit(adding({ title: 'A' }));
      phone.controls.crashAfterFileSteps(steps);
      const saved = await phone.safe().edit(adding({ title: 'B' }));
      crashed = phone.controls.hasCrashed();
      expect(await titlesOn(phone.powerCut())).toEqual(saved ? ['A', 'B'] : ['A']);
    }
  });

  test('overlapping saves and a lock during them lose nothing', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    const saves = ['A', 'B', 'C'].map((title) => phone.safe().edit(adding({ title })));
    phone.safe().lock();
    expect(phone.safe()).toMatchObject({ status: 'locked', safe: null, session: null });
    expect(await Promise.all(saves)).toEqual([true, true, true]);
    expect(await titlesOn(phone.powerCut())).toEqual(['A', 'B', 'C']);
  });

  test.each(['full', 'shortWrites'])('with the disk %s, the edit outlasts a lock', async (disk) => {
    const { safe, controls, device, powerCut } = await phoneWithOpenSafe({ entries: 0 });
    controls.set({ disk });
    expect(await safe().edit(adding({ title: 'Kept' }))).toBe(false);
    safe().lock();
    expect(await titlesOn(device)).toEqual(['Kept']);
    expect(safe().unsaved).toBe(true);

    controls.set({ disk: 'healthy' });
    expect(await safe().save()).toBe(true);
    expect(safe().unsaved).toBe(false);
    expect(await titlesOn(powerCut())).toEqual(['Kept']);
  });

  test.each(['a retry', 'an unlock'])(
    'an edit that cannot be encrypted waits for %s',
    async (way) => {
      const { device, safe, relaunch } = await phoneWithOpenSafe({ entries: 0 });
      const gzip = jest.spyOn(device.codecs, 'gzip').mockRejectedValue(new Error('No memory'));
      expect(await safe().edit(adding({ title: 'Kept' }))).toBe(false);
      safe().lock();
      expect(await safe().save()).toBe(false);
      await expect(safe().unlock({ password: 'a guess' })).rejects.toThrow('wrongCredentials');

      gzip.mockRestore();
      if (way === 'an unlock') await safe().unlock(PASSWORD);
      expect(await safe().save()).toBe(true);
      expect(await titlesOn(relaunch())).toEqual(['Kept']);
    },
  );

  test('an export holds an edit that the disk refused', async () => {
    const { safe, controls, device } = await phoneWithOpenSafe({ entries: 0 });
    controls.set({ disk: 'shortWrites' });
    await safe().edit(adding({ title: 'Kept' }));
    await safe().exportFile();
    const exported = await openSafe(device, controls.sharedFiles[0].bytes, PASSWORD);
    expect(titlesOf(exported.safe)).toEqual(['Kept']);
  });

  test('unlocking and locking without an edit writes nothing', async () => {
    const { safe, controls } = await phoneWithOpenSafe();
    safe().lock();
    await safe().save();
    expect(controls.filePaths()).toEqual(['safe/safe.1.kdbx']);
  });
});

test('a lock wipes the key, refuses edits and removes a shared attachment', async () => {
  const { safe, controls } = await phoneWithOpenSafe({ entries: 1 });
  const { key, safe: contents } = safe().session;
  await safe().shareAttachment(contents.entry(contents.entries[0].uuid).attachments[0]);
  expect(controls.state().sharedCopies).toBe(1);
  safe().lock();
  await safe().save();
  expect(() => key.passwordDigest()).toThrow('locked');
  await expect(safe().edit(adding({ title: 'Late' }))).rejects.toThrow('locked');
  expect(controls.state().sharedCopies).toBe(0);
});

describe('changing the master password', () => {
  const change = ({ safe }) => safe().changePassword(PASSWORD.password, NEW_PASSWORD.password);

  test('needs the current one', async () => {
    const phone = await phoneWithOpenSafe();
    expect(await phone.safe().changePassword('a guess', NEW_PASSWORD.password)).toBe(false);
    expect(await filesThatOpen(phone, NEW_PASSWORD)).toEqual([]);
  });

  test('leaves no copy that opens with the old one, set aside or exported', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    phone.controls.writeFile('safe/aside-5.1.kdbx', await generateSafe(2));
    phone.controls.writeFile('safe/aside-6.1.kdbx', await generateSafe(2, { password: 'other' }));
    await phone.safe().edit(adding({ title: 'A' }));
    await phone.safe().exportFile();
    await change(phone);
    expect(phone.controls.state().sharedCopies).toBe(0);
    expect(await titlesOn(phone.powerCut(), NEW_PASSWORD)).toEqual(['A']);
    expect(await filesThatOpen(phone, PASSWORD)).toEqual([]);
    expect(await filesThatOpen(phone, NEW_PASSWORD)).toContain('safe/aside-5.3.kdbx');
    expect(await filesThatOpen(phone, { password: 'other' })).toEqual(['safe/aside-6.1.kdbx']);
  });

  test('cut short at any step, leaves the safe under one password alone', async () => {
    for (let steps = 0, crashed = true; crashed; steps++) {
      const phone = await phoneWithOpenSafe({ entries: 1 });
      phone.controls.crashAfterFileSteps(steps);
      const changed = await change(phone).catch(() => false);
      crashed = phone.controls.hasCrashed();
      const [valid, other] = changed ? [NEW_PASSWORD, PASSWORD] : [PASSWORD, NEW_PASSWORD];
      expect(await titlesOn(phone.powerCut(), valid)).toHaveLength(1);
      expect(await filesThatOpen(phone, other)).toEqual([]);
    }
  });

  test('on a full disk, keeps the old one for later saves', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    phone.controls.set({ disk: 'full' });
    await expect(change(phone)).rejects.toThrow();
    phone.controls.set({ disk: 'healthy' });
    await phone.safe().edit(adding({ title: 'A' }));
    expect(await titlesOn(phone.relaunch())).toEqual(['A']);
  });

  test('takes along an edit and survives a lock that come while it writes', async () => {
    const phone = await phoneWithOpenSafe({ entries: 0 });
    const { write } = phone.device.files;
    jest.spyOn(phone.device.files, 'write').mockImplementationOnce((...written) => {
      void phone.safe().edit(adding({ title: 'Meanwhile' }));
      phone.safe().lock();
      return write(...written);
    });
    await change(phone);
    expect(phone.safe()).toMatchObject({ status: 'locked', safe: null });
    expect(await titlesOn(phone.relaunch(), NEW_PASSWORD)).toEqual(['Meanwhile']);
  });
});
