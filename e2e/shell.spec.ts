import { expect, test } from './support/app';

test('each tab opens, and is the only one selected', async ({ app, page }) => {
  await app.open();
  for (const name of ['Scanner', 'Authenticator', 'Safe', 'More', 'Home']) {
    await app.tab(name);
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
  }
});

test('a link to no screen leads back Home', async ({ app, page }) => {
  await app.open('/no-such-screen');
  await expect(app.text('Nothing here')).toBeVisible();
  await app.checkScreen('not-found');
  await app.press('Go to Home');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});
