import { createMemoryPhone } from '../../../dev/stand-ins/memory-phone';
import { DurableFile } from './durable-file';

const fileOn = (device) =>
  new DurableFile(device, { folder: 'box', name: 'box', extension: 'bin' });
const pack = (text) => Buffer.from(`[${text}]`);
const isDamage = (error) => error.message === 'damaged';

async function unpack(bytes) {
  const [, text] = /^\[(.*)\]$/.exec(Buffer.from(bytes).toString()) ?? [];
  if (text === undefined) throw new Error('damaged');
  return text;
}

const valueOf = async (file) => (await file.load(unpack, isDamage))?.value ?? null;
const setAsideValues = async (file) =>
  Promise.all((await file.listSetAside()).map((time) => valueOf(file.setAsideAt(time))));

async function phoneWith(...texts) {
  const phone = createMemoryPhone();
  const file = fileOn(phone.device);
  for (const text of texts) await file.save(pack(text));
  const contents = () =>
    phone.controls.filePaths().map((path) => Buffer.from(phone.controls.readFile(path)).toString());
  return { ...phone, file, contents };
}

const restarts = {
  'the app is killed': (phone) => phone.relaunch(),
  'the power fails': (phone) => phone.powerCut(),
  'the power fails with names written ahead of bytes': (phone) =>
    phone.powerCut({ keepNames: true }),
};

describe.each(Object.entries(restarts))('when %s', (_name, restart) => {
  async function atEveryStep(arrange, act, check) {
    for (let steps = 0, crashed = true; crashed; steps++) {
      const phone = await arrange();
      phone.controls.crashAfterFileSteps(steps);
      const [{ status }] = await Promise.allSettled([act(phone.file)]);
      crashed = phone.controls.hasCrashed();
      if (!crashed) expect([status, steps > 4]).toEqual(['fulfilled', true]);
      await check(fileOn(restart(phone)), status === 'fulfilled', phone);
    }
  }

  test('a save leaves the old value or the new one, and the new one once it has resolved', () =>
    atEveryStep(
      () => phoneWith('first', 'old'),
      (file) => file.save(pack('new')),
      async (file, resolved, { controls }) => {
        const { value, fellBack } = await file.load(unpack, isDamage);
        expect(resolved ? ['new'] : ['old', 'new']).toContain(value);
        expect(fellBack).toBe(false);
        await file.save(pack('next'));
        expect(await valueOf(file)).toBe('next');
        expect(controls.filePaths()).toHaveLength(2);
      },
    ));

  test('the first save leaves nothing or the whole value', () =>
    atEveryStep(
      () => phoneWith(),
      (file) => file.save(pack('new')),
      async (file, resolved) =>
        expect(resolved ? ['new'] : [null, 'new']).toContain(await valueOf(file)),
    ));

  test('no older generation outlives the opening of the one that drops them', () =>
    atEveryStep(
      () => phoneWith('old', 'old'),
      (file) => file.saveAndDropOlder(pack('new')),
      async (file, resolved, { contents }) => {
        const value = await valueOf(file);
        expect(resolved ? ['new'] : ['old', 'new']).toContain(value);
        expect(new Set(contents())).toEqual(new Set([`[${value}]`]));
      },
    ));

  test('a replaced file is still current or can be found set aside', () =>
    atEveryStep(
      () => phoneWith('first', 'old'),
      (file) => file.replace(pack('new')),
      async (file, resolved) => {
        const value = await valueOf(file);
        expect(resolved ? ['new'] : ['old', null, 'new']).toContain(value);
        expect([value, ...(await setAsideValues(file))]).toContain('old');
      },
    ));

  test('bringing a file back loses neither of the two', () =>
    atEveryStep(
      async () => {
        const phone = await phoneWith('a1', 'a2');
        await phone.file.replace(pack('b1'));
        await phone.file.save(pack('b2'));
        return phone;
      },
      async (file) => file.bringBack((await file.listSetAside())[0]),
      async (file, resolved) => {
        const value = await valueOf(file);
        expect(resolved ? ['a2'] : ['a2', null, 'b2']).toContain(value);
        expect([value, ...(await setAsideValues(file))]).toEqual(
          expect.arrayContaining(['a2', 'b2']),
        );
      },
    ));
});

describe.each(['full', 'shortWrites'])('with the disk %s', (disk) => {
  test.each(['save', 'saveAndDropOlder', 'replace'])(
    '%s fails and changes nothing',
    async (act) => {
      const { file, controls, contents } = await phoneWith('first', 'old');
      controls.set({ disk });
      await expect(file[act](pack('new'))).rejects.toThrow();
      expect(controls.filePaths()).toEqual(['box/box.1.bin', 'box/box.2.bin']);
      expect(contents()).toEqual(['[first]', '[old]']);
    },
  );
});

test('overlapping saves land in order, and two generations stay', async () => {
  const { file, controls } = await phoneWith();
  await Promise.all(Array.from({ length: 11 }, (_, n) => file.save(pack(n + 1))));
  expect(await valueOf(file)).toBe('11');
  expect(controls.filePaths()).toEqual(['box/box.10.bin', 'box/box.11.bin']);
});

test('damage falls back one generation, says so once and sets the damaged file aside', async () => {
  const { file, controls } = await phoneWith('old', 'new');
  controls.writeFile('box/box.2.bin', Buffer.from('[ne'));
  expect(await file.load(unpack, isDamage)).toEqual({ value: 'old', fellBack: true });
  expect(await file.load(unpack, isDamage)).toEqual({ value: 'old', fellBack: false });
  const [time] = await file.listSetAside();
  expect(Buffer.from(await file.setAsideAt(time).readNewest()).toString()).toBe('[ne');
});

test('a wrong password never reaches an older generation', async () => {
  const { file } = await phoneWith('old', 'new');
  const open = jest.fn().mockRejectedValue(new Error('wrong password'));
  await expect(file.load(open, isDamage)).rejects.toThrow('wrong password');
  expect(open).toHaveBeenCalledTimes(1);
});

test('when every generation is damaged, all of them stay', async () => {
  const { file, controls } = await phoneWith('old', 'new');
  for (const path of controls.filePaths()) controls.writeFile(path, Buffer.from('?'));
  await expect(file.load(unpack, isDamage)).rejects.toThrow('damaged');
  expect(controls.filePaths()).toEqual(['box/box.1.bin', 'box/box.2.bin']);
});

test('an unreadable folder is not taken for an empty one', async () => {
  const { file, controls } = await phoneWith('old');
  controls.set({ disk: 'unreadable' });
  await expect(file.exists()).rejects.toThrow();
});

test('files set aside at one instant stay apart, and one can be removed', async () => {
  const { file, controls } = await phoneWith('a');
  controls.stopClockAt(1000);
  await file.replace(pack('b'));
  await file.setAside();
  expect([await file.exists(), await setAsideValues(file)]).toEqual([false, ['b', 'a']]);
  await file.setAsideAt(1000).remove();
  expect(await setAsideValues(file)).toEqual(['b']);
});

test('files with other names are left alone', async () => {
  const { file, controls } = await phoneWith();
  controls.writeFile('box/.DS_Store', pack('other'));
  expect(await file.exists()).toBe(false);
  await file.saveAndDropOlder(pack('new'));
  expect(controls.filePaths()).toContain('box/.DS_Store');
});

test('a replacement that cannot be put in place leaves the present file there', async () => {
  const { device, file } = await phoneWith('one');
  const { move } = device.files;
  device.files.move = (from, to) =>
    from.endsWith('.tmp') ? Promise.reject(new Error('Input/output error')) : move(from, to);
  await expect(file.replace(pack('two'))).rejects.toThrow();
  expect([await valueOf(file), await setAsideValues(file)]).toEqual(['one', []]);
});
