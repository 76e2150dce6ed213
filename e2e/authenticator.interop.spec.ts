import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { googleCodes } from '../src/core/imports/testing/google-codes';
import { manyAccounts, secretOf } from '../src/core/otp/testing/samples';
import { expect, test } from './support/authenticator';

const PASSWORD = 'a long backup password';
const run = (command, options, input) =>
  execFileSync(command, options, { input, encoding: 'utf8' }).trim();
const spoken = (code) => new RegExp(`, ${[...code].join(' ')}$`);

/** KeePassXC reads the real clock, so a run that spans two periods is repeated. */
function keePassCode(file, title) {
  const time = Date.now();
  const code = run('keepassxc-cli', ['show', '--quiet', '--totp', file, title], PASSWORD);
  const isSamePeriod = Math.floor(time / 30_000) === Math.floor(Date.now() / 30_000);
  return isSamePeriod ? { code, time } : keePassCode(file, title);
}

test('a scanned setup code gives oathtool’s code after a reload', async ({
  app,
  authenticator,
}) => {
  const secret = secretOf('scanned');
  await app.open('/scanner');
  await app.showToCamera(`otpauth://totp/Firewall:ana?secret=${secret}&algorithm=SHA256&period=60`);
  await app.press('Add to Authenticator');
  await app.showToCamera(null);
  await expect(app.field('Issuer')).toHaveValue('Firewall');
  await app.press('Save');
  await expect(authenticator.row('Firewall')).toBeVisible();

  await app.restartAt('/authenticator');
  await expect(async () => {
    const code = run('oathtool', ['--totp=sha256', '--time-step-size=60', '--base32', secret]);
    await expect(authenticator.row('Firewall')).toHaveAccessibleName(spoken(code), {
      timeout: 2000,
    });
  }).toPass();
});

test('80 accounts move in, are backed up, and come back on a wiped phone', async ({
  app,
  page,
  authenticator,
}) => {
  test.slow();
  const accounts = manyAccounts(80);
  await app.open('/accounts/import');
  await authenticator.choose('Google Authenticator');
  for (const [read, code] of googleCodes(accounts).reverse().entries()) {
    if (read > 0) await expect(app.text(`${read} of 8 read`)).toBeVisible();
    await app.showToCamera(code);
  }
  await app.press('Import 80 accounts');
  await app.press('Back up accounts');
  const backup = await authenticator.backUp(PASSWORD);

  const { origin } = new URL(page.url());
  await page.goto('/metadata.json');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/authenticator');
  await expect(app.text('No accounts yet')).toBeVisible();
  await app.press('Import or restore');
  await authenticator.pickFile('A Merlon backup', readFileSync(backup));
  await app.field('Password of the file').fill(PASSWORD);
  await app.press('Open');
  await app.press('Import 80 accounts');
  await app.press('Show my accounts');

  for (const { type, issuer, label, counter } of accounts) {
    await page.getByRole('searchbox').fill(label);
    if (type === 'hotp') {
      await expect(authenticator.row(issuer)).toContainText(`counter ${counter}`);
    } else {
      const { code, time } = keePassCode(backup, issuer);
      await app.phone.stopClockAt(time);
      await expect(authenticator.row(issuer)).toHaveAccessibleName(spoken(code));
    }
  }
});
