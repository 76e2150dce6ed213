import { randomBytes } from 'node:crypto';

import { Consts, VarDictionary } from 'kdbxweb';

import { nodeDevice } from '../../../dev/node-device';
import { generateSafe } from '../../../dev/safes/generate';
import { SAMPLE_PASSWORD, setKdfValue } from '../../../dev/safes/pack';
import { openSafe } from './safe-file';
import { failsWith, open, openGenerated, reopened } from './testing/safes';
import { decrypted } from './testing/standard-parser';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function openCountingDerivations() {
  const file = await generateSafe(3, {
    adjustHeader: (header) => header.setKdf(Consts.KdfId.Argon2d),
  });
  const argon2 = jest.fn(nodeDevice.cryptography.argon2);
  const device = { ...nodeDevice, cryptography: { ...nodeDevice.cryptography, argon2 } };
  const opened = await openSafe(device, file, { password: SAMPLE_PASSWORD });
  return { ...opened, argon2: argon2.mockClear() };
}

test('overlapping saves share no seed, salt, IV or mask, and keep the other settings', async () => {
  const original = await generateSafe(3, {
    adjustHeader(header) {
      header.compression = Consts.CompressionAlgorithm.None;
      header.publicCustomData = new VarDictionary();
      header.publicCustomData.set('colour', VarDictionary.ValueType.String, 'teal');
    },
  });
  const { safe, key } = await open(original);
  await key.prepare(safe);
  const files = [original, ...(await Promise.all([key.encrypt(safe), key.encrypt(safe)]))];
  const seeds = new Set();
  for (const { header } of await Promise.all(files.map(decrypted))) {
    const { masterSeed, encryptionIV, protectedStreamKey, kdfParameters } = header;
    for (const seed of [masterSeed, encryptionIV, protectedStreamKey, kdfParameters.get('S')]) {
      seeds.add(Buffer.from(seed).toString('hex'));
    }
    expect(header.compression).toBe(Consts.CompressionAlgorithm.None);
    expect(header.publicCustomData.get('colour')).toBe('teal');
  }
  expect(seeds.size).toBe(12);
});

test('a prepared save derives no key', async () => {
  const { safe, key, argon2 } = await openCountingDerivations();
  await Promise.all([key.prepare(safe), key.prepare(safe)]);
  expect(argon2).toHaveBeenCalledTimes(1);
  const file = await key.encrypt(safe);
  expect(argon2).toHaveBeenCalledTimes(1);
  expect((await open(file)).safe.entries).toHaveLength(3);
});

test('a failed derivation spoils neither the edit nor the next save', async () => {
  const { safe, key, argon2 } = await openCountingDerivations();
  const { uuid } = safe.entries[0];
  const edited = safe.updateEntry(uuid, { password: 'new' });
  argon2.mockRejectedValueOnce(new Error('no memory')).mockRejectedValueOnce(new Error('again'));
  await key.prepare(edited);
  await expect(key.encrypt(edited)).rejects.toThrow('again');
  expect((await reopened(key, edited)).entry(uuid).password).toBe('new');
});

test('preparing waits for timers, but a save finishes while they are stopped', async () => {
  const file = await generateSafe(3, { adjustHeader: (header) => setKdfValue(header, 'R', 3e5) });
  const { safe, key } = await open(file);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'performance'] });
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  void key.prepare(safe);
  expect(jest.getTimerCount()).toBeGreaterThan(0);
  expect((await key.encrypt(safe)).length).toBeGreaterThan(0);
});

test('a save that has begun outlives the lock, and a later one is refused', async () => {
  const { safe, key } = await openGenerated(3);
  const saving = key.encrypt(safe);
  key.forget();
  await key.prepare(safe);
  await expect(key.encrypt(safe)).rejects.toEqual(failsWith('locked'));
  expect((await open(await saving)).safe.entries).toHaveLength(3);
});

test('a new password replaces the old one and its digest, and keeps the key file', async () => {
  const keyFile = randomBytes(32);
  const original = await generateSafe(1, { keyFile });
  const { safe, key } = await open(original, { keyFile });
  const oldDigest = key.passwordDigest();
  const next = await key.withPassword('battery staple');
  key.forget();
  const file = await next.encrypt(safe.markPasswordChanged());

  const opens = (credentials) => open(file, credentials).then(Boolean, () => false);
  expect(await opens({ keyFile, password: 'battery staple' })).toBe(true);
  expect(await opens({ keyFile, passwordDigest: next.passwordDigest() })).toBe(true);
  expect(await opens({ passwordDigest: next.passwordDigest() })).toBe(false);
  expect(await opens({ keyFile, password: SAMPLE_PASSWORD })).toBe(false);
  expect(await opens({ keyFile, passwordDigest: oldDigest })).toBe(false);
  expect(await next.matchesPassword('battery staple')).toBe(true);
  expect(await next.matchesPassword(SAMPLE_PASSWORD)).toBe(false);
});

test('forgetting the key of another copy leaves this one working', async () => {
  const { safe, key } = await openGenerated(1);
  (await key.open(await generateSafe(2))).key.forget();
  expect((await open(await key.encrypt(safe))).safe.entries).toHaveLength(1);
});
