import { readFileSync } from 'node:fs';

import { encryptedAegis } from '../src/core/imports/testing/encrypted-exports';
import { googleCodes } from '../src/core/imports/testing/google-codes';
import { account, manyAccounts, MIXED_ACCOUNTS } from '../src/core/otp/testing/samples';
import { expect, test } from './support/authenticator';

test.beforeEach(({ backend }) => backend.configure({ failure: 'drop' }));

test('Google’s codes are read in any order, and the missing ones are named', async ({
  app,
  authenticator,
}) => {
  const codes = googleCodes(manyAccounts(80));
  await app.open('/accounts/scan');
  for (const [read, number] of [7, 1, 4, 8, 3].entries()) {
    await app.showToCamera(codes[number - 1]);
    await expect(app.text(`${read + 1} of 8 read`)).toBeVisible();
  }
  await expect(app.text('Still missing: codes 2, 5, 6')).toBeVisible();
  await app.showToCamera(googleCodes(manyAccounts(80), 99)[1]);
  await expect(app.text(/belongs to another export/)).toBeVisible();
  await app.checkScreen('import-google');

  await app.press('Skip rest');
  await expect(app.text(/^Export codes 2, 5, 6 were not read/)).toBeVisible();
  await app.press('Import 50 accounts');
  await expect(app.text(/^The export is not encrypted/)).toBeVisible();
  await app.checkScreen('import-done');
  await app.press('Show my accounts');
  await expect(authenticator.row('Service 0')).toBeVisible();
});

test('an encrypted file is previewed, and success waits for the write', async ({
  app,
  page,
  authenticator,
}) => {
  const rows = [...MIXED_ACCOUNTS, account({ type: 'yandex', issuer: 'Yandex' })];
  await authenticator.openWith(MIXED_ACCOUNTS.slice(0, 1));
  await authenticator.manage('Import or restore');
  await authenticator.pickFile('Another app', '{"encrypted": true, "data": "2.a|b|c"}');
  await expect(app.text(/Export again with the file format “.json”/)).toBeVisible();
  await app.checkScreen('import-sources');

  await authenticator.pickFile('Another app', JSON.stringify(encryptedAegis(rows, 'sesame')));
  await app.field('Password of the file').fill('simsim');
  await app.press('Open');
  await expect(app.text('Wrong password')).toBeVisible();
  await app.field('Password of the file').fill('sesame');
  await app.press('Open');
  await expect(page.getByRole('checkbox', { name: /^Büro.*Already here/ })).not.toBeChecked();
  await expect(app.text('Yandex (ana)')).toBeVisible();
  await expect(app.text('Merlon makes only TOTP, HOTP and Steam codes.')).toBeVisible();
  await app.checkScreen('import-review');

  await page.getByRole('checkbox', { name: /^Mail/ }).click();
  await app.phone.set({ disk: 'full' });
  await app.press('Import 2 accounts');
  await expect(app.text(/^Could not save/)).toBeVisible();
  await app.phone.set({ disk: 'healthy' });
  await app.press('Import 2 accounts');
  await expect(app.text('2 accounts imported')).toBeVisible();
  await app.press('Show my accounts');
  await expect.poll(authenticator.issuers).toEqual(['Büro', 'Bank', 'Steam']);
});

test('a backup counts once the user has saved it, and never moves a counter back', async ({
  app,
  page,
  authenticator,
}) => {
  await authenticator.openWith(MIXED_ACCOUNTS);
  await authenticator.manage('Back up accounts Not backed up yet');
  await app.checkScreen('backup-form');
  const file = readFileSync(await authenticator.backUp('a long backup password'));
  expect((await app.phone.state()).prompts).toEqual(['Back up your accounts']);
  await expect(app.text(/found all 4 accounts/)).toBeVisible();
  await app.checkScreen('backup-ready');
  await app.press('I have saved it');

  await app.press('Next code for Bank (ana)');
  await app.press('Manage accounts');
  await expect(app.text('Backed up')).toBeVisible();
  await authenticator.choose('Import or restore');
  await authenticator.pickFile('A Merlon backup', file);
  await app.field('Password of the file').fill('a long backup password');
  await app.checkScreen('import-unlock');
  await app.press('Open');
  await expect(page.getByRole('checkbox', { name: /Already here/ })).toHaveCount(4);
  await app.press('Select all');
  await app.press('Import 4 accounts');
  await app.press('Show my accounts');
  await page.getByRole('searchbox').fill('bank');
  await expect(authenticator.row('Bank')).toContainText(['counter 13', 'counter 13']);
  await app.press('Manage accounts');
  await expect(app.text('Changed since the last backup')).toBeVisible();
});
