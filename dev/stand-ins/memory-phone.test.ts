import { createMemoryPhone } from './memory-phone';

const bytes = Uint8Array.of(1, 2, 3, 4);
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

test('a crash leaves half a write, and the dead app can clean nothing up', async () => {
  const { device, controls, relaunch } = createMemoryPhone();
  controls.crashAfterFileSteps(1);
  await device.files.write('safe/a', bytes);
  await expect(device.files.write('safe/b', bytes)).rejects.toThrow('killed');
  await expect(device.files.remove('safe/b')).rejects.toThrow('killed');
  expect(await relaunch().files.read('safe/b')).toEqual(Uint8Array.of(1, 2));
});

test.each([
  { synced: [], keepNames: false, left: [] },
  { synced: [], keepNames: true, left: [new Uint8Array()] },
  { synced: ['safe'], keepNames: false, left: [new Uint8Array()] },
  { synced: ['safe/a'], keepNames: false, left: [] },
  { synced: ['safe/a', 'safe'], keepNames: false, left: [bytes] },
])('a power cut keeps only what was synced: %j', async ({ synced, keepNames, left }) => {
  const { device, controls, powerCut } = createMemoryPhone();
  await device.files.write('safe/a', bytes);
  for (const path of synced) await device.files.sync(path);
  powerCut({ keepNames });
  expect(controls.filePaths().map(controls.readFile)).toEqual(left);
});

test('a secret expires by uptime, whatever the wall clock says', async () => {
  const { device, controls } = createMemoryPhone();
  await device.clipboard.copySecret('hunter2', 60);
  controls.setWallClock(0);
  expect(controls.paste()).toEqual({ text: 'hunter2', sensitive: true });
  controls.sleep(60_000);
  expect(controls.paste().text).toBe('');
});

test.each([
  ['ios', 'inactive'],
  ['android', 'background'],
])('on %s a prompt is answered while the app is still %s', async (platform, presence) => {
  const { device } = createMemoryPhone({ platform });
  expect(await device.screenLock.confirmOwner('Unlock')).toBe('confirmed');
  expect(device.lifecycle.presence()).toBe(presence);
  await nextTurn();
  expect(device.lifecycle.presence()).toBe('active');
});

test('a new finger loses only the biometric items, and a reinstall keeps the rest', async () => {
  const { device, controls, reinstall } = createMemoryPhone();
  const plain = { name: 'plain', access: 'whenUnlocked' };
  const guarded = { name: 'guarded', access: 'biometric', prompt: 'Unlock' };
  await device.keychain.set(plain, 'a');
  await device.keychain.set(guarded, 'b');
  controls.changeBiometrics();
  const { keychain } = reinstall();
  expect([await keychain.get(plain), await keychain.get(guarded)]).toEqual(['a', null]);
});

test('gunzip refuses output past its limit', async () => {
  const { codecs } = createMemoryPhone().device;
  const packed = await codecs.gzip(bytes);
  expect(await codecs.gunzip(packed, 4)).toEqual(bytes);
  await expect(codecs.gunzip(packed, 3)).rejects.toThrow();
});
