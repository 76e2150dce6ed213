import { readFileSync } from 'node:fs';

import { generateSafe } from '../dev/safes/generate';
import { SAMPLE_PASSWORD, setKdfValue } from '../dev/safes/pack';
import { expect, test } from './support/safe';

const fixture = (name) => readFileSync(`src/core/kdbx/fixtures/${name}.kdbx`);

test('files that cannot be opened are refused by cause, and KDBX 3.1 is announced once', async ({
  app,
  safe,
  page,
}) => {
  await app.open('/safe/import');
  const pick = (bytes) =>
    app.pickFile(
      () => page.getByRole('button', { name: /^Choose/ }).click(),
      'Desktop.kdbx',
      bytes,
    );
  for (const [bytes, cause] of [
    [(await generateSafe(3)).subarray(0, 500), /cut short/],
    [Buffer.from('03d9a29a65fb4bb5'.padEnd(256, '0'), 'hex'), /KeePass 1/],
    [fixture('twofish'), /Twofish/],
  ]) {
    await pick(bytes);
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(app.text('Unsupported or damaged file')).toBeVisible();
  }
  await app.checkScreen('safe-import-refused');

  await pick(fixture('kdbx3'));
  await safe.unlock();
  await expect(page.getByText('saves it as KDBX 4')).toBeVisible();
  await app.checkScreen('safe-imported');
  await app.press('Lock safe');
  await safe.unlock();
  await expect(app.button('Lock safe')).toBeVisible();
  await expect(page.getByText('saves it as KDBX 4')).toBeHidden();
});

test('a key file is picked at each unlock, which shows its progress', async ({
  app,
  safe,
  page,
}) => {
  const keyFile = Buffer.from('a picture of the harbour');
  const adjustHeader = (header) => setKdfValue(header, 'R', 20e6);
  const file = await generateSafe(1, { password: 'short', keyFile, adjustHeader });
  await app.open('/safe');
  await app.pickFile(() => app.press('Import a .kdbx file'), 'Desktop.kdbx', file);
  await app.pickFile(() => app.press('Use a key file'), 'harbour.jpg', keyFile);
  await app.checkScreen('safe-import-password');
  await safe.unlock('short');
  await app.press('Lock safe');

  const progress = page.waitForFunction(() => document.querySelector('[aria-label^=Deriving]'));
  await safe.unlock('short');
  await progress;
  await expect(app.text('Wrong master password')).toBeVisible();
  await app.pickFile(() => app.press('Choose this safe’s key file'), 'harbour.jpg', keyFile);
  await expect(app.text('harbour.jpg')).toBeVisible();
  await app.press('Unlock');
  await expect(safe.row('Group 1')).toBeVisible();
});

test('the master password is changed', async ({ app, safe }) => {
  await safe.import(await generateSafe(1));
  await safe.menu('Change master password');
  await safe.fill({
    'Current master password': 'a guess',
    'New master password': 'battery staple',
    'Repeat new master password': 'battery staple',
  });
  await app.press('Change password');
  await expect(app.text('Wrong master password')).toBeVisible();
  await app.checkScreen('safe-change-password');
  await app.field('Current master password').fill(SAMPLE_PASSWORD);
  await app.press('Change password');
  await app.press('Lock safe');
  await safe.unlock();
  await expect(app.text('Wrong master password')).toBeVisible();
  await safe.unlock('battery staple');
  await expect(safe.row('Group 1')).toBeVisible();
});

test('with the password forgotten, a safe is exported, set aside and brought back', async ({
  app,
  safe,
}) => {
  const file = await generateSafe(1);
  await safe.import(file);
  await app.press('Lock safe');
  await app.press('Can’t unlock it?');
  await app.checkScreen('safe-locked-options');
  const exported = await app.sharedFile(() => safe.choose('Export'));
  expect([exported.name, readFileSync(exported.path)]).toEqual(['Desktop.kdbx', Buffer.from(file)]);

  await app.press('Can’t unlock it?');
  await safe.choose('Start again');
  await safe.submitNewSafe('Second try', 'battery staple');
  await safe.menu('Safe settings');
  await safe.row('Set-aside safes').click();
  await safe.row('Desktop').click();
  await app.checkScreen('safe-set-aside');
  await safe.choose('Bring back');

  await app.press('Can’t unlock it?');
  await safe.choose('Set-aside safes');
  await safe.row('Second try').click();
  await safe.choose('Delete');
  await app.press('Delete for good');
  await expect(app.text('Nothing is set aside')).toBeVisible();
  await app.press('Back');
  await safe.unlock();
  await expect(safe.row('Group 1')).toBeVisible();
});

test('an import replaces the safe only once the user has agreed', async ({ app, safe }) => {
  const file = await generateSafe(3);
  await safe.create();
  await app.pickFile(() => safe.menu('Import or merge'), 'Desktop.kdbx', file);
  await expect(app.text('Replace your safe?')).toBeVisible();
  await app.checkScreen('safe-replace');
  await app.press('Cancel');
  await expect(safe.heading('Personal')).toBeVisible();
  await app.pickFile(() => safe.menu('Import or merge'), 'Desktop.kdbx', file);
  await app.press('Replace my safe');
  await expect(safe.heading('Generated')).toBeVisible();
});
