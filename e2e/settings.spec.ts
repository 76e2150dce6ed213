import { expect, test } from './support/app';

test('More leads to each of its screens', async ({ app, page }) => {
  await app.open('/more');
  await expect(app.text('Scan History')).toBeVisible();
  await app.checkScreen('more');
  for (const [name, path] of Object.entries({
    'Scan History': '/history',
    'Wi-Fi Check': '/wifi',
    'OS Update': '/os-update',
    'Managed Mode': '/managed',
    Settings: '/settings',
    About: '/about',
  })) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
});

test('settings outlast a restart, and one that cannot be saved says so', async ({ app, page }) => {
  await app.open('/settings');
  await app.press('Increase safe auto-lock');
  await app.press('Decrease clipboard clearing');
  await expect(app.text('After 45 seconds')).toBeVisible();
  await page.reload();
  await expect(app.text('After 10 minutes')).toBeVisible();
  await expect(app.text('After 45 seconds')).toBeVisible();
  await app.checkScreen('settings');

  await app.phone.set({ keychainFails: true });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('status')).toContainText('could not be saved');
  await expect(page.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('what the system does not allow stays off, with the reason', async ({ app, page }) => {
  await app.open('/settings', { phone: { passcodeSet: false, allowsPermissions: false } });
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  await expect(app.text(/^This phone has no passcode/)).toBeVisible();
  await page.getByRole('switch', { name: 'Update alerts' }).click();
  await expect(app.text(/^Notifications are turned off/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Update alerts' })).not.toBeChecked();
  await app.checkScreen('settings-refused');
});

test('About names every host that the app contacts', async ({ app, backend }) => {
  await app.open('/about');
  await expect(app.text(new RegExp(`^Sent to ${new URL(backend.url).host}`))).toBeVisible();
  await expect(app.text(/first\.wifi-lab.*second\.wifi-lab.*plain\.wifi-lab/)).toBeVisible();
  await app.checkScreen('about');
});

test('the introduction shows once', async ({ app, page }) => {
  await app.open('/', { firstRun: true });
  await expect(app.text('Scan before you trust')).toBeVisible();
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('img', { name: 'Step 2 of 3' })).toBeVisible();
  await app.checkScreen('introduction');
  await app.press('Next');
  await app.press('Get started');
  await expect(app.text('This device')).toBeVisible();
  await page.reload();
  await expect(app.text('This device')).toBeVisible();
});

test('skipping the introduction leads on to the link that opened the app', async ({ app }) => {
  await app.open('/wifi', { firstRun: true });
  await app.press('Skip');
  await expect(app.button('Run')).toBeVisible();
});
