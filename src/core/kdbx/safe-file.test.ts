import { createHash, randomBytes } from 'node:crypto';

import { BinaryStream, Consts, Credentials, KdbxUuid, VarDictionary } from 'kdbxweb';

import { nodeDevice } from '../../../dev/node-device';
import { generateSafe } from '../../../dev/safes/generate';
import { SAMPLE_PASSWORD, setKdfValue } from '../../../dev/safes/pack';
import { readEnvelope } from './container/envelope';
import { MAX_FILE_BYTES } from './limits';
import { createSafe, findFileFault, openSafe } from './safe-file';
import { entryTitled, failsWith, fixture, open, reopened } from './testing/safes';
import { decrypted } from './testing/standard-parser';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

test.each(['merlon.kdbx', 'kdbx3.kdbx', 'chacha20-argon2id.kdbx'])(
  'opens %s, and saves it with the same cipher',
  async (name) => {
    const { safe, key, upgraded } = await open(fixture(name));
    const saved = await key.encrypt(safe);
    expect(upgraded).toBe(name === 'kdbx3.kdbx');
    for (const each of [safe, (await open(saved)).safe]) {
      const entry = entryTitled(each, 'Harbour Bank');
      expect(entry).toMatchObject({
        username: 'zoë',
        password: 'second secret',
        notes: 'two\nlines',
      });
      expect(each.group(entry.groupUuid).name).toBe('Banking');
      expect(each.history(entry.uuid).at(-1).password).toBe('first secret');
    }
    const cipher = async (file) => (await readEnvelope(file)).header.dataCipherUuid.id;
    expect(await cipher(saved)).toBe(await cipher(fixture(name)));
  },
);

test('saves KDBX 3.1 as KDBX 4, with its times and attachments', async () => {
  const { safe, key } = await open(fixture('kdbx3.kdbx'));
  const { uuid, createdAt } = entryTitled(safe, 'Harbour Bank');
  expect(createdAt).toBeGreaterThan(Date.UTC(2020, 0));
  for (const each of [safe, safe.updateEntry(uuid, { notes: 'edited' })]) {
    const file = await key.encrypt(each);
    const { xml, header } = await decrypted(file);
    expect(header.versionMajor).toBe(4);
    expect(xml).not.toMatch(/\d{4}-\d\d-\d\dT|HeaderHash|<Binaries/);
    const entry = (await open(file)).safe.entry(uuid);
    expect(entry.createdAt).toBe(createdAt);
    expect(Buffer.from(entry.attachments[0].read()).toString()).toBe('1111-2222\n');
  }
});

test('a new safe uses AES-256 and Argon2d at 64 MiB, 3 passes and 2 lanes', async () => {
  const argon2 = jest.fn(async ({ password, salt }) => sha256(Buffer.concat([password, salt])));
  const device = { ...nodeDevice, cryptography: { ...nodeDevice.cryptography, argon2 } };
  const { safe, key } = await createSafe(device, 'Mine & <yours>', SAMPLE_PASSWORD);
  const { header } = await readEnvelope(await key.encrypt(safe));
  expect(header.dataCipherUuid.id).toBe(Consts.CipherId.Aes);
  expect(argon2.mock.calls[0][0]).toMatchObject({
    variant: 'argon2d',
    memoryKiB: 65_536,
    passes: 3,
    lanes: 2,
  });
  expect((await reopened(key, safe)).name).toBe('Mine & <yours>');
});

test('reports its steps in order, and how far AES-KDF has come', async () => {
  const file = await generateSafe(50, { adjustHeader: (header) => setKdfValue(header, 'R', 4e6) });
  const reports = [];
  await openSafe(nodeDevice, file, { password: SAMPLE_PASSWORD }, (report) => reports.push(report));
  expect([...new Set(reports.map(({ step }) => step))]).toEqual([
    'derivingKey',
    'decrypting',
    'reading',
  ]);
  expect(reports).toContainEqual({ step: 'derivingKey', fraction: 0.5 });
  expect(reports.at(-1)).toEqual({ step: 'reading', fraction: 1 });
});

describe('faults', () => {
  test.each(['kdbx3.kdbx', 'chacha20-argon2id.kdbx'])(
    'tells a wrong password from damage in %s',
    async (name) => {
      const file = fixture(name);
      const flipped = file.map((byte, index) => (index === file.length - 200 ? ~byte : byte));
      await expect(open(file, { password: 'wrong' })).rejects.toEqual(
        failsWith('wrongCredentials'),
      );
      await expect(open(file.subarray(0, -48))).rejects.toEqual(failsWith('damaged'));
      await expect(open(flipped)).rejects.toEqual(failsWith('damaged'));
    },
  );

  test('finds a cut at any length without the password', async () => {
    const file = fixture('merlon.kdbx');
    expect(await findFileFault(file)).toBeNull();
    for (let length = 0; length < file.length; length++) {
      expect(await findFileFault(file.subarray(0, length))).toBe(
        length < 4 ? 'notKdbx' : 'damaged',
      );
    }
  });

  test('calls a changed byte anywhere in the header damage', async () => {
    const file = fixture('merlon.kdbx');
    const { headerBytes } = await readEnvelope(file);
    for (let at = 12; at < headerBytes.byteLength + 32; at++) {
      const flipped = file.map((byte, index) => (index === at ? ~byte : byte));
      expect([at, await findFileFault(flipped)]).toEqual([at, 'damaged']);
    }
  });

  async function withHeader(change) {
    const { header, headerHmac, payload } = await readEnvelope(fixture('merlon.kdbx'));
    change(header);
    const stream = new BinaryStream();
    header.write(stream);
    const start = Buffer.from(stream.getWrittenBytes());
    return Buffer.concat([start, sha256(start), Buffer.from(headerHmac), payload]);
  }
  const withKdf = (name, value, id = Consts.KdfId.Argon2d) =>
    withHeader((header) => {
      header.setKdf(id);
      setKdfValue(header, name, value);
    });

  test.each([
    ['notKdbx', () => Buffer.from('title,username,password')],
    ['keePass1', () => Buffer.from('03d9a29a65fb4bb503000000', 'hex')],
    ['twofish', () => fixture('twofish.kdbx')],
    [
      'unsupportedCipher',
      () => withHeader((header) => (header.dataCipherUuid = KdbxUuid.random())),
    ],
    ['unsupportedVersion', () => withHeader((header) => (header.versionMajor = 5))],
    [
      'unsupportedKdf',
      () =>
        withHeader(({ kdfParameters }) =>
          kdfParameters.set('$UUID', VarDictionary.ValueType.Bytes, new ArrayBuffer(16)),
        ),
    ],
    ['oldArgon2', () => withKdf('V', 0x10)],
    ['kdfTooCostly', () => withKdf('M', 2 ** 31)],
    ['kdfTooCostly', () => withKdf('I', 2 ** 40)],
    ['kdfTooCostly', () => withKdf('R', 2 ** 40, Consts.KdfId.Aes)],
    ['tooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ])('refuses with %s before deriving a key', async (code, make) => {
    const file = await make();
    const onProgress = jest.fn();
    expect(await findFileFault(file)).toBe(code);
    await expect(openSafe(nodeDevice, file, { password: '' }, onProgress)).rejects.toEqual(
      failsWith(code),
    );
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('key files', () => {
  const secret = randomBytes(32);
  const xmlKey = (version) =>
    Credentials.createKeyFileWithHash(Uint8Array.from(secret).buffer, version);
  const svg = Buffer.from('<svg><path d="M0 0"/></svg>');
  const photo = randomBytes(100_000);

  test.each([
    ['32 bytes', () => secret, secret],
    ['hex', () => Buffer.from(secret.toString('hex')), secret],
    ['XML 1.0', () => xmlKey(1), secret],
    ['XML 2.0', () => xmlKey(2), secret],
    ['other XML', () => svg, sha256(svg)],
    ['any other file', () => photo, sha256(photo)],
  ])('reads %s, and leaves its bytes for another try', async (_, make, meaning) => {
    const file = await generateSafe(1, { keyFile: meaning });
    const keyFile = await make();
    await expect(open(file)).rejects.toEqual(failsWith('wrongCredentials'));
    await expect(open(file, { keyFile, password: 'typo' })).rejects.toEqual(
      failsWith('wrongCredentials'),
    );
    expect((await open(file, { keyFile })).key.usesKeyFile).toBe(true);
  });

  test.each([null, ''])('an empty field opens a safe whose password is %p', async (password) => {
    const file = await generateSafe(1, { password, keyFile: secret });
    const { safe, key } = await open(file, { password: '', keyFile: secret });
    expect(await key.matchesPassword('')).toBe(true);
    expect(key.passwordDigest() === '').toBe(password === null);
    expect((await reopened(key, safe)).entries).toHaveLength(1);
  });

  test('names a key file whose checksum fails', async () => {
    const keyFile = Buffer.from(`${Buffer.from(await xmlKey(2))}`.replace(/Hash="\w+/, 'Hash="0'));
    await expect(open(fixture('merlon.kdbx'), { keyFile })).rejects.toEqual(
      failsWith('invalidKeyFile'),
    );
  });
});
