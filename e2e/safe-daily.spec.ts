import { readFileSync } from 'node:fs';

import { nodeDevice } from '../dev/node-device';
import { generateSafe } from '../dev/safes/generate';
import { SAMPLE_PASSWORD } from '../dev/safes/pack';
import { openSafe } from '../src/core/kdbx/safe-file';
import { expect, test } from './support/safe';

test('an entry shows its tags, expiry, live code and attachment', async ({ app, safe, page }) => {
  await safe.import(await generateSafe(1));
  await safe.openEntry('Harbour Bank 0');
  for (const text of ['shared', 'work', 'Expired Dec 31, 2020', 'codes.txt', '35 bytes']) {
    await expect(app.text(text)).toBeVisible();
  }
  expect(await safe.everythingDrawn()).not.toMatch(/summer2020|JBSWY3DPEHPK3PXP/);
  await app.checkScreen('safe-entry');

  await app.press('Share codes.txt');
  const shared = await app.sharedFile(() => app.press('Share'));
  expect(readFileSync(shared.path, 'utf8')).toContain('1111-2222');

  await app.phone.stopClockAt(59_000);
  await safe.unlock();
  await page.getByText('996 554').click();
  await expect.poll(app.phone.paste).toEqual({ text: '996554', sensitive: true });
  await app.press('Open URL');
  await expect
    .poll(app.phone.state)
    .toMatchObject({ openedLinks: ['https://login.site-0.example/account'], sharedCopies: 0 });
});

test('custom fields, tags and expiry are edited, and references resolved', async ({
  app,
  safe,
  page,
}) => {
  const title = `Card ${'Donaudampfschifffahrt'.repeat(4)}`;
  await safe.import(await generateSafe(1));
  await safe.add('New entry');
  await app.press('Add a field');
  await app.press('Add a field');
  await safe.fill({
    Title: title,
    Username: '{REF:U@T:Harbour Bank 0}',
    Password: '{REF:P@T:Harbour Bank 0}',
    Tags: `cards; ${'long'.repeat(20)}`,
    'Expiry date': '2099-3-4',
    'Field 1 name': 'Codes',
    'Field 1 value': '4711\n0815',
    'Field 2 name': 'Codes',
    'Field 2 value': 'Quay street',
  });
  await page.getByRole('checkbox', { name: 'Field 1 protected' }).click();
  await app.press('Save');
  await expect(app.text('Another field has this name.')).toBeVisible();
  await app.checkScreen('safe-edit-fields');
  await app.field('Field 2 name').fill('Branch');
  await app.field('Title').focus();
  await app.checkScreen('safe-edit');
  await app.press('Save');

  await expect(safe.row(title)).toContainText('user0@example.com');
  await safe.row(title).click();
  for (const text of ['user0@example.com', 'cards', 'Expires Mar 4, 2099', 'Quay street']) {
    await expect(app.text(text)).toBeVisible();
  }
  await expect(app.text('4711 0815')).toBeHidden();
  await app.press('Show codes');
  await expect(app.text('4711 0815')).toBeVisible();
  await app.checkScreen('safe-entry-long');
  await app.press('Copy password');
  await expect.poll(app.phone.paste).toMatchObject({ text: 'summer2020' });
});

test('an earlier version is looked at and restored', async ({ app, safe }) => {
  await safe.import(await generateSafe(1));
  await safe.openEntry('Harbour Bank 0');
  await app.press('Edit entry');
  await app.field('Password').fill('a mistake');
  await app.press('Save entry');
  await safe.row('Earlier versions').click();
  await app.checkScreen('safe-versions');
  await safe.row('Other password').click();
  await app.checkScreen('safe-version');
  await app.press('Restore this version');
  await expect(safe.row('Earlier versions')).toContainText('2 versions');
  await app.press('Show password');
  await expect(app.text('summer2020')).toBeVisible();
});

test('a deleted entry waits in the recycle bin until it is emptied', async ({ app, safe }) => {
  await safe.import(await generateSafe(0));
  for (const title of ['Wanted', 'Unwanted']) {
    await safe.addEntry({ Title: title });
    await safe.row(title).click();
    await safe.row('Delete entry').click();
    await app.press('Delete');
  }
  await safe.row('Recycle bin').click();
  await app.checkScreen('safe-bin');
  await safe.row('Wanted').click();
  await app.press('Restore');
  await app.press('Back');
  await app.press('Empty recycle bin');
  await app.press('Delete for good');
  await app.press('Back');
  await expect(safe.row('Recycle bin')).toContainText('0 entries');
  await expect(safe.row('Wanted')).toBeVisible();
});

test('a copy from the desktop is merged after a preview, and only once', async ({ app, safe }) => {
  const file = await generateSafe(2);
  const { safe: copy, key } = await openSafe(nodeDevice, file, { password: SAMPLE_PASSWORD });
  const [bank, mail] = copy.entries;
  const edited = copy.updateEntry(bank.uuid, { username: 'from the desktop' }).remove(mail.uuid);
  const desktop = await key.encrypt(
    edited.addEntries(copy.rootUuid, [{ title: 'Tax office' }]).safe,
  );

  await safe.import(file);
  await safe.addEntry({ Title: 'From the phone' });
  await app.pickFile(() => safe.menu('Import or merge'), 'Desktop.kdbx', desktop);
  for (const heading of ['Added', 'Changed', 'Deleted'])
    await expect(safe.heading(heading)).toBeVisible();
  await app.checkScreen('safe-merge');
  await app.press('Merge');
  for (const title of ['Tax office', 'From the phone', 'Recycle bin'])
    await expect(safe.row(title)).toBeVisible();

  await app.pickFile(() => safe.menu('Import or merge'), 'Desktop.kdbx', desktop);
  await expect(app.text('Nothing to merge')).toBeVisible();
  await app.press('Done');
  await safe.openEntry('Harbour Bank 0');
  await expect(app.text('from the desktop')).toBeVisible();
});

test('biometric unlock works until the fingerprints change', async ({ app, safe, page }) => {
  await safe.import(await generateSafe(1));
  await safe.menu('Safe settings');
  await page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked();
  await app.checkScreen('safe-settings');
  await page.goto('/safe');
  await app.press('Use face or fingerprint');
  await app.press('Lock safe');

  await app.phone.changeBiometrics();
  await app.press('Use face or fingerprint');
  await expect(page.getByText('Biometric unlock has stopped working')).toBeVisible();
  await app.checkScreen('safe-biometric-lost');
  await safe.unlock();
  await expect(safe.row('Group 1')).toBeVisible();
});

test('password health lists what is wrong, and follows a fix', async ({ app, safe, page }) => {
  await safe.import(await generateSafe(100));
  await safe.menu('Password health');
  const counts = page.getByRole('radio');
  await expect(counts).toHaveText([/3Weak/, /3Reused/, /2Expired/]);
  await counts.nth(1).click();
  await expect(safe.heading('One password in 3 entries')).toBeVisible();
  await app.checkScreen('safe-health');

  await safe.row('Harbour Bank 0').click();
  await app.press('Edit entry');
  await app.press('Generate a password');
  await app.press('Use this password');
  await app.press('In 12 months');
  await app.press('Save');
  await expect(app.button('Edit entry')).toBeVisible();
  await app.press('Back');
  await expect(counts).toHaveText([/2Weak/, /2Reused/, /1Expired/]);
});

test('the scanner knows the safe’s sites while it is open, or by a setting', async ({
  app,
  safe,
  page,
}) => {
  async function scanImitation({ warns }) {
    await app.tab('Scanner');
    await expect(app.button('Torch').or(page.getByRole('switch'))).toBeVisible();
    await app.phone.scan('https://examp1ebank.com/login');
    await expect(app.button('Open')).toBeEnabled({ enabled: !warns });
    const warning = page.getByText('This is not examplebank.com, where you have an account');
    await expect(warning).toBeVisible({ visible: warns });
    await app.press('Back');
    await app.tab('Safe');
  }

  await safe.import(await generateSafe(0));
  await app.phone.set({ cameraPermission: 'granted' });
  await safe.addEntry({ Title: 'Bank', URL: 'examplebank.com' });
  await scanImitation({ warns: true });
  await app.press('Lock safe');
  await scanImitation({ warns: false });

  await safe.unlock();
  await safe.menu('Safe settings');
  await page.getByRole('switch', { name: 'Also warn while locked' }).click();
  await expect(page.getByRole('switch', { name: 'Also warn while locked' })).toBeChecked();
  await page.goto('/safe');
  await scanImitation({ warns: true });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('examplebank');
});
