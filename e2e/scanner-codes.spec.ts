import { expect, test } from './support/app';
import { scan } from './support/scan';

const PASSWORD = 'tide-pool-555';
const WIFI = `WIFI:T:WPA;S:Harbour Café;P:${PASSWORD};;`;
const CARD =
  'BEGIN:VCARD\nVERSION:3.0\nN:Quill;Ada\nORG:Example Works\nTEL:+12025550101\nEMAIL:ada@example.com\nEND:VCARD';

const browserClipboard = (page) => () => page.evaluate(() => navigator.clipboard.readText());

test('check 6: a scanned contact reaches the address book', async ({ app }) => {
  await scan(app, CARD, { phone: { contactsPermission: 'granted' } });
  await expect(app.text('Ada Quill')).toBeVisible();
  await app.checkScreen('scan-contact');
  await app.press('Add to contacts');
  await expect(app.text('Added to contacts')).toBeVisible();
  expect((await app.phone.state()).contacts).toMatchObject([
    {
      givenName: 'Ada',
      familyName: 'Quill',
      organisation: 'Example Works',
      phones: ['+12025550101'],
      emails: ['ada@example.com'],
    },
  ]);
});

test('refused contacts access is explained, and can be granted in Settings', async ({ app }) => {
  await scan(app, CARD, { phone: { contactsPermission: 'blocked' } });
  await app.press('Add to contacts');
  await expect(app.text('Contacts access is off')).toBeVisible();
  await app.checkScreen('scan-contact-denied');
  await app.press('Open settings');
  await app.phone.set({ presence: 'background', contactsPermission: 'granted' });
  await app.phone.set({ presence: 'active' });
  await app.press('Add to contacts');
  await expect(app.text('Added to contacts')).toBeVisible();
});

test('check 7: a copied Wi-Fi password is gone after 60 s', async ({ app, page }) => {
  await page.clock.install();
  await scan(app, WIFI);
  await expect(app.text('Harbour Café')).toBeVisible();
  await expect(app.text(PASSWORD)).toBeHidden();
  await app.checkScreen('scan-wifi');
  await app.press('Show password');
  await expect(app.text(PASSWORD)).toBeVisible();

  await app.press('Copy password');
  await expect(app.text('Copied. Clears in 60 s')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect.poll(browserClipboard(page)).toBe(PASSWORD);
  await page.clock.fastForward(30_000);
  await expect.poll(browserClipboard(page)).toBe('');
});

test('check 7 holds in the background, where no timer runs', async ({ app, page }) => {
  await page.clock.install();
  await scan(app, WIFI);
  await expect(app.button('Copy password')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 10_000);
  await app.press('Copy password');
  await expect.poll(browserClipboard(page)).toBe(PASSWORD);

  await app.phone.set({ presence: 'background' });
  await app.phone.sleep(59_000);
  expect(await app.phone.paste()).toEqual({ text: PASSWORD, sensitive: true });
  await app.phone.sleep(1_000);
  await expect.poll(browserClipboard(page)).toBe('');
});

test('a setup code goes to Account Edit, filled in', async ({ app, page }) => {
  await scan(app, 'otpauth://totp/Code%20host:sam@example.com?secret=JBSWY3DPEHPK3PXP');
  await expect(app.text('sam@example.com')).toBeVisible();
  await app.checkScreen('scan-setup');
  await app.press('Add to Authenticator');
  await expect(app.field('Issuer')).toHaveValue('Code host');
  await expect(page).toHaveURL('/accounts/new');
});

test('an enrollment code goes on to be reviewed', async ({ app, backend, page }) => {
  await scan(app, JSON.stringify(backend.enrollmentCode));
  await app.press('Review enrollment');
  await expect(page).toHaveURL('/managed/enroll');
  expect(backend.enrollments).toEqual([]);
});

test('History lists, finds, reopens and deletes scans, and keeps no secret', async ({
  app,
  page,
}) => {
  await scan(app, 'otpauth://totp/sam?secret=0189not-base32');
  await expect(app.text('Invalid setup code')).toBeVisible();
  await app.checkScreen('scan-invalid');
  await app.showToCamera(`Locker ${'W'.repeat(90)}\nThird floor`);
  await app.press('Back');
  await expect(app.text(/Third floor/)).toBeVisible();
  await app.checkScreen('scan-text');
  for (const [text, shown] of [
    [WIFI, 'Harbour Café'],
    ['https://example.com/menu', 'Business'],
    ['https://bit.ly/example555', 'Be careful'],
  ]) {
    await app.showToCamera(text);
    await app.press('Back');
    await expect(app.text(shown)).toBeVisible();
  }

  await page.goto('/history');
  const rows = page.getByRole('button', { name: /^Delete/ });
  await expect(rows).toHaveCount(5);
  await app.checkScreen('history');

  await page.getByRole('searchbox').fill('cafe');
  await expect(rows).toHaveCount(1);
  await app.text('Harbour Café').click();
  await expect(app.text('The secret is gone')).toBeVisible();
  await expect(app.button('Copy password')).toBeHidden();
  await app.checkScreen('scan-secret-gone');
  await app.press('Back');
  await page.getByRole('searchbox').fill(PASSWORD);
  await expect(app.text('No scan matches')).toBeVisible();
  await app.press('Clear search');

  await app.press('Delete example.com');
  await expect(rows).toHaveCount(4);
  await app.press('Undo');
  await expect(rows).toHaveCount(5);
  await app.press('Clear all');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await expect(app.text('No scans yet')).toBeVisible();
  await app.checkScreen('history-empty');
  await page.reload();
  await expect(app.text('No scans yet')).toBeVisible();
});

test('Scan Result without a scan leads to the scanner', async ({ app }) => {
  await app.open('/scan-result');
  await app.press('Scan a QR code');
  await expect(app.text('Links are checked before they open')).toBeVisible();
  await app.checkScreen('scanner');
});
