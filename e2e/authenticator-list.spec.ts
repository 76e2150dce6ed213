import { account, manyAccounts, MIXED_ACCOUNTS, RFC_SECRET } from '../src/core/otp/testing/samples';
import { expect, test } from './support/authenticator';

const LONG = account({
  issuer: 'The Amalgamated Building Society of the Northern Counties',
  label: 'first.middle.and.last.name@subsidiary.example.com',
  digits: 10,
  period: 300,
});

// With the clock stopped in 1970, a reply from the server would bring up the clock warning.
test.beforeEach(({ backend }) => backend.configure({ failure: 'drop' }));

test('accounts are searched, pinned and reordered', async ({ app, page, authenticator }) => {
  await authenticator.openWith([...MIXED_ACCOUNTS, LONG], { seconds: 297 });
  await authenticator.row('Steam').click({ delay: 800 });
  await app.checkScreen('account-options');
  await app.press('Pin');
  await app.checkScreen('accounts');

  await page.getByRole('searchbox').fill('ZOE buro');
  await expect.poll(authenticator.issuers).toEqual(['Büro']);
  await page.getByRole('searchbox').fill('nobody');
  await expect(app.text('No matching accounts')).toBeVisible();

  await app.press('Manage accounts');
  await app.checkScreen('accounts-manage');
  await authenticator.choose('Edit list');
  await expect(app.button('Move Steam (ana) down')).toBeDisabled();
  await app.press('Move Mail (ana) up');
  await expect(app.button('Move Mail (ana) up')).toBeDisabled();
  await app.checkScreen('accounts-arrange');
  await page.goto('/authenticator');
  await expect.poll(authenticator.issuers).toEqual(['Steam', 'Mail', 'Büro', 'Bank', LONG.issuer]);
});

test('a new account comes into view at the end of a long list', async ({
  app,
  page,
  authenticator,
}) => {
  await authenticator.openWith(manyAccounts(80));
  await page.getByRole('searchbox').fill('nobody');
  await app.press('Add account');
  await app.press('Scan QR');
  await app.showToCamera('otpauth://totp/New:ana?secret=0000');
  await expect(app.text('Invalid setup code')).toBeVisible();
  await app.checkScreen('account-scan-invalid');
  await app.showToCamera(`otpauth://totp/New:ana?secret=${RFC_SECRET}`);
  await app.press('Save');
  await expect(authenticator.row('New')).toBeInViewport();
});

test('a swipe deletes after a question, and both undo and the trash bring it back', async ({
  app,
  page,
  authenticator,
}) => {
  async function swipeAndDelete(check) {
    await authenticator.row('Mail').hover();
    const { x, y, width } = await authenticator.row('Mail').boundingBox();
    await page.mouse.move(x + width - 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 20, { steps: 4 });
    await page.mouse.up();
    await expect(app.button('Edit')).toBeVisible();
    await app.press('Delete');
    await expect(app.text('Delete Mail (ana)?')).toBeVisible();
    if (check) await app.checkScreen(check);
    await app.press('Delete');
    await expect(authenticator.row('Mail')).toBeHidden();
  }
  const everyone = MIXED_ACCOUNTS.map(({ issuer }) => issuer);

  await authenticator.openWith(MIXED_ACCOUNTS);
  await swipeAndDelete('account-delete');
  expect((await app.phone.paste()).text, 'a swipe copies nothing').toBe('');
  await app.press('Undo');
  await expect.poll(authenticator.issuers).toEqual(everyone);

  await swipeAndDelete();
  await authenticator.manage('Trash');
  await expect(app.text('30 days left')).toBeVisible();
  await app.checkScreen('accounts-trash');
  await app.press('Restore Mail (ana)');
  await app.press('Back');
  await expect.poll(authenticator.issuers).toEqual(everyone);

  await swipeAndDelete();
  await authenticator.manage('Trash');
  await app.press('Delete Mail (ana) for good');
  await app.press('Delete for good');
  await expect(app.text('The trash is empty')).toBeVisible();
  await app.checkScreen('accounts-trash-empty');
});

test('hidden codes show one at a time, until the app is left', async ({ app, authenticator }) => {
  await authenticator.openWith([account(), ...MIXED_ACCOUNTS], { seconds: 59 });
  await authenticator.manage('Hide codes');
  await expect(authenticator.row('Example')).not.toContainText(/\d/);
  await authenticator.row('Example').click();
  await expect(authenticator.row('Example')).toContainText('287 082');
  await expect(authenticator.row('Mail')).not.toContainText(/\d/);
  await app.checkScreen('accounts-hidden');

  await app.phone.set({ presence: 'background' });
  await app.phone.set({ presence: 'active' });
  await expect(authenticator.row('Example')).toHaveAccessibleName(/code not shown$/);
});
