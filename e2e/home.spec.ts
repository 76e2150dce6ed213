import { expect, test } from './support/app';

const DAY_MS = 86_400_000;
const UP_TO_DATE = { osVersion: '26.2', locationPermission: 'granted' };
const card = (page, name) => page.getByRole('button', { name });

test('a newer version in the feed shows as "Update available"', async ({ app, page, backend }) => {
  backend.configure({ latestOs: { ios: '26.2', android: '16' } });
  await app.open('/', { phone: { osVersion: '26.1', locationPermission: 'granted' } });
  await expect(card(page, /^System/)).toContainText('Update available');
  await app.press('Check again');
  await expect(card(page, /^Wi-Fi/)).toContainText(/Harbour Cafe · just now.*Safe/);
  await expect(card(page, /^1 thing to do/)).toContainText('iOS 26.2 is available. You have 26.1.');
  await app.checkScreen('home');

  await card(page, /Update your phone/).click();
  await expect(app.text('iOS 26.2')).toBeVisible();
  await app.checkScreen('os-update');
  await app.press('Open system settings');
  expect((await app.phone.state()).openedSettings).toEqual(['update']);
});

test('all is well only once everything has been checked', async ({ app, backend }) => {
  await app.open('/', { phone: UP_TO_DATE });
  await expect(app.text('Check this Wi-Fi')).toBeVisible();
  await expect(app.text('Up to date')).toBeVisible();
  await app.press('Check again');
  await expect(app.text('All is well')).toBeVisible();
  expect(backend.osChecks).toHaveLength(2);
  await app.checkScreen('home-well');

  await app.phone.set({ ssid: 'Airport' });
  await expect(app.text('Check this Wi-Fi')).toBeVisible();
});

test('the most urgent thing leads, and opens the whole list', async ({ app, page }) => {
  await app.open('/', { phone: { wifiScenario: 'wrongPin', passcodeSet: false } });
  await expect(card(page, /^3 things to do/)).toContainText('Set a passcode');
  await app.press('Check again');
  await card(page, /Do not trust this Wi-Fi/).click();
  await app.checkScreen('home-to-do');
  await card(page.getByRole('dialog'), /^Update your phone/).click();
  await expect(page).toHaveURL('/os-update');
});

test('each card opens its screen', async ({ app, page }) => {
  await app.open('/');
  for (const [name, path] of [
    [/^System/, '/os-update'],
    [/^Wi-Fi/, '/wifi'],
    [/^Managed mode/, '/managed'],
  ]) {
    await card(page, name).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
  for (const [name, path] of [
    ['0 Accounts', '/authenticator'],
    ['No safe Password safe', '/safe'],
  ]) {
    await card(page, name).click();
    await expect(page).toHaveURL(path);
    await app.tab('Home');
  }
});

test('offline, the last known status stands and is judged again', async ({ app, backend }) => {
  backend.configure({ failure: 'drop' });
  await app.open('/os-update', { phone: { platform: 'android', osVersion: '15' } });
  await expect(app.text('Could not get the latest version')).toBeVisible();
  await expect(app.text('Unknown')).toBeVisible();
  await app.checkScreen('os-unknown');

  backend.configure({ failure: null });
  await app.press('Check now');
  await expect(app.text('Update available')).toBeVisible();

  backend.configure({ failure: 'drop' });
  await app.press('Check now');
  await expect(app.text(/^This is the last known status/)).toBeVisible();
  await expect(app.text('Update available')).toBeVisible();

  await app.phone.set({ presence: 'background', osVersion: '16' });
  await app.phone.set({ presence: 'active' });
  await expect(app.text('Up to date')).toBeVisible();
});

test('the background task notifies once of each new version', async ({ app, page, backend }) => {
  await app.open('/os-update', { phone: UP_TO_DATE });
  await expect(app.text('Up to date')).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  backend.configure({ latestOs: { ios: '26.3', android: '16' } });
  await app.phone.set({ presence: 'background' });
  await app.phone.sleep(DAY_MS);
  await app.phone.runBackgroundTask();
  await app.phone.runBackgroundTask();
  expect((await app.phone.state()).notifications).toEqual([
    { title: 'Update your phone', body: 'iOS 26.3 is available. You have 26.2.' },
  ]);
});

test('the version that an administrator sets reaches Home', async ({ app, page, server }) => {
  await app.open('/', { serverUrl: server.url, phone: UP_TO_DATE });
  await expect(card(page, /^System/)).toContainText('Unknown');
  await server.admin('os', 'set', 'ios', '26.2.1');
  await app.press('Check again');
  await expect(card(page, /^System/)).toContainText('Update available');
});

test('Home counts accounts, and asks for a backup and for recovery', async ({ app, page }) => {
  await app.open('/accounts/new', { phone: UP_TO_DATE });
  await app.field('Label').fill('sam@example.com');
  await app.field('Secret').fill('JBSWY3DPEHPK3PXP');
  await app.press('Save');
  await app.tab('Home');
  await expect(app.button('1 Account')).toBeVisible();
  await expect(card(page, /things to do/)).toContainText('Back up your accounts');

  await app.phone.loseKeychain();
  await app.restartAt('/');
  await expect(card(page, /things to do/)).toContainText('Recover your accounts');
  await expect(app.button('– Accounts')).toBeVisible();
});

test('Home shows the enrollment, and a report that was refused', async ({ app, page, backend }) => {
  await app.showToCamera(JSON.stringify({ ...backend.enrollmentCode, org: 'Example Ltd' }));
  await app.open('/managed/enroll', { phone: UP_TO_DATE });
  await app.press('Agree and enroll');
  await expect.poll(() => backend.reports.length).toBe(1);

  backend.configure({ reportFailure: 401 });
  await page.goto('/');
  await expect(card(page, /^Managed mode/)).toContainText(/Example Ltd.*Report failed/);
  await expect(app.text('Contact your IT department')).toBeVisible();
  await app.checkScreen('home-managed');
});
