import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { anyToken, SEEDED } from '@/core/otp/testing/arbitraries';
import { MIXED_ACCOUNTS } from '@/core/otp/testing/samples';

import { nodeDevice } from '../../../dev/node-device';
import { createBackup } from './backup';
import { readExport } from './read-export';

test('a backup gives back any accounts with their order, pins and counters', async () => {
  const accounts = fc
    .sample(anyToken, SEEDED)
    .map((each, at) => ({ ...each, pinned: at % 7 === 0 }));
  const password = 'a backup password';
  const file = await readExport(
    await createBackup(nodeDevice, { accounts, name: 'Codes', password }),
  );

  await expect(file.unlock({ password: 'wrong' }, nodeDevice)).rejects.toThrow('wrongPassword');
  expect(await file.unlock({ password }, nodeDevice)).toMatchObject({ accounts, skipped: [] });
});

test('a backup of version 1 restores', async () => {
  const file = await readExport(readFileSync(join(__dirname, 'fixtures/backup.v1.kdbx')));
  const { accounts } = await file.unlock({ password: 'correct horse' }, nodeDevice);
  expect(accounts).toEqual(MIXED_ACCOUNTS.map((each, at) => ({ ...each, pinned: at === 1 })));
});
