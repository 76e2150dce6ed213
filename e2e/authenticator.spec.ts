import { account, RFC_SECRET } from '../src/core/otp/testing/samples';
import { expect, test } from './support/authenticator';

// With the clock stopped in 1970, a reply from the server would bring up the clock warning.
test.beforeEach(({ backend }) => backend.configure({ failure: 'drop' }));

test('acceptance 1: a fresh install offers to scan or to type', async ({ app }) => {
  await app.open();
  await app.tab('Authenticator');
  await expect(app.text('No accounts yet')).toBeVisible();
  await expect(app.button('Scan QR')).toBeVisible();
  await expect(app.button('Enter manually')).toBeVisible();
  await app.checkScreen('accounts-empty');
});

test('acceptance 2: typed secrets give the known codes at 59 s', async ({ app, authenticator }) => {
  await app.open('/authenticator');
  await app.phone.stopClockAt(59_000);
  for (const [issuer, secret, code] of [
    ['Demo', 'jbsw y3dp ehpk 3pxp', '996 554'],
    ['RFC', RFC_SECRET, '287 082'],
  ]) {
    await app.press('Add account');
    await app.press('Enter manually');
    await app.field('Issuer').fill(issuer);
    await app.field('Label').fill('ana');
    await app.field('Secret').fill(secret);
    await app.press('Save');
    await expect(authenticator.row(issuer)).toContainText(code);
  }
  await expect(authenticator.row('RFC')).toHaveAccessibleName('RFC (ana), 2 8 7 0 8 2');
  await expect(authenticator.row('RFC'), 'the upcoming code').toContainText('359 152');

  await authenticator.row('RFC').click();
  await expect.poll(() => app.phone.paste()).toEqual({ text: '287082', sensitive: true });
});

test('acceptance 3: HOTP gives the RFC codes and saves its counter', async ({
  app,
  page,
  authenticator,
}) => {
  await app.open('/accounts/new');
  await app.field('Issuer').fill('Bank');
  await app.field('Label').fill('ana');
  await app.field('Secret').fill(RFC_SECRET);
  await page.getByRole('radio', { name: 'HOTP' }).click();
  await app.press('Save');
  for (const code of ['755 224', '287 082']) {
    await app.press('Next code for Bank (ana)');
    await expect(authenticator.row('Bank')).toContainText(code);
  }

  await app.restartAt('/authenticator');
  await expect(authenticator.row('Bank')).toContainText('counter 2');
  await app.phone.set({ disk: 'full' });
  await app.press('Next code for Bank (ana)');
  await expect(app.text(/^Could not save/)).toBeVisible();
  await expect(authenticator.row('Bank')).toHaveAccessibleName('Bank (ana), code not shown');
});

test('the form explains mistakes, takes hex only when told, and warns of a duplicate', async ({
  app,
  page,
  authenticator,
}) => {
  await authenticator.openWith([account()]);
  await app.press('Add account');
  await app.checkScreen('accounts-add-menu');
  await app.press('Enter manually');
  await app.field('Issuer').fill('Example');
  await app.field('Secret').fill('JBSWY3DP');
  await app.field('Period (seconds)').fill('5');
  await app.press('Save');
  await expect(app.text('Enter a label, such as your user name.')).toBeVisible();
  await expect(app.text('Enter at least 16 characters (A–Z, 2–7).')).toBeVisible();
  await expect(app.text('Enter a whole number from 10 to 120.')).toBeVisible();
  await app.checkScreen('account-form');

  await app.press('Back');
  await app.press('Keep editing');
  await app.field('Label').fill('ana');
  await app.field('Period (seconds)').fill('30');
  await app.field('Secret').fill(Buffer.from('12345678901234567890').toString('hex'));
  await expect(app.text(/or turn on “This key is hex”/)).toBeVisible();
  await page.getByRole('switch', { name: 'This key is hex' }).click();
  await expect(app.text(/or turn on “This key is hex”/)).toBeHidden();
  await app.press('Save');
  await expect(app.text('You already have this account')).toBeVisible();
  await app.press('Save anyway');
  await expect(authenticator.row('Example')).toContainText(['287 082', '287 082']);
});

test('a stored secret needs the passcode, and an unusual account survives a rename', async ({
  app,
  authenticator,
}) => {
  const unusual = account({ secret: 'JBSWY3DP', digits: 7, period: 300 });
  await authenticator.openWith([unusual], { phone: { ownerConfirms: false } });
  const code = (await authenticator.row('Example').getAttribute('aria-label')).split(', ')[1];
  await authenticator.row('Example').click({ delay: 800 });
  await app.press('Edit');
  await app.press('Show secret');
  await expect.poll(async () => (await app.phone.state()).prompts).toHaveLength(1);
  await expect(app.field('Secret')).toHaveValue(/^•+$/);

  await app.phone.set({ ownerConfirms: true });
  await app.press('Show secret');
  await expect(app.field('Secret')).toHaveValue('JBSWY3DP');
  await app.checkScreen('account-edit');
  await app.field('Issuer').fill('Renamed');
  await app.press('Save');
  await expect(authenticator.row('Renamed')).toHaveAccessibleName(`Renamed (ana), ${code}`);
});

test('an account’s QR code needs a confirmation on a phone without a passcode', async ({
  app,
  page,
  authenticator,
}) => {
  await authenticator.openWith([account()], { phone: { passcodeSet: false } });
  await authenticator.row('Example').click({ delay: 800 });
  await app.press('Show as QR code');
  await app.checkScreen('account-transfer-warning');
  await app.press('Show QR code');
  await expect(app.text(/^This phone has no passcode/)).toBeVisible();
  await app.press('Continue');
  const picture = await page.getByRole('img', { name: /^Setup code/ }).screenshot();
  expect((await app.phone.state()).privacyKeys).not.toHaveLength(0);
  await app.checkScreen('account-transfer');

  await page.goto('/accounts/scan');
  await authenticator.pickFile('Import image', picture);
  await expect(app.field('Issuer')).toHaveValue('Example');
  await expect(app.field('Secret')).toHaveValue(RFC_SECRET);
});

test('a file without its key leads to recovery, never to an empty list', async ({
  app,
  page,
  authenticator,
}) => {
  await authenticator.openWith([account()]);
  await app.phone.loseKeychain();
  await page.goto('/authenticator');
  await expect(app.text('Your accounts cannot be decrypted')).toBeVisible();
  await app.checkScreen('accounts-recovery');
  await app.press('Restore a backup');
  await app.press('Set the file aside');
  await expect(app.text('A Merlon backup')).toBeVisible();
  expect(await app.phone.filePaths()).toContainEqual(expect.stringMatching(/^accounts\/aside-/));
});

test('a clock that is off the server’s is pointed out until it is set', async ({
  app,
  backend,
}) => {
  backend.configure({ failure: null, clockOffsetMs: 300_000 });
  await app.open();
  await app.tab('Authenticator');
  await expect(app.text('This phone’s clock is 5 minutes slow')).toBeVisible();
  await app.checkScreen('accounts-clock');
  await app.phone.setWallClock(Date.now() + 300_000);
  await expect(app.text(/^This phone’s clock/)).toBeHidden();
});

test('a link to an account that is not there says so', async ({ app }) => {
  await app.open('/accounts/nobody/edit');
  await expect(app.text('Account not found')).toBeVisible();
  await app.press('Show my accounts');
  await expect(app.text('No accounts yet')).toBeVisible();
});
