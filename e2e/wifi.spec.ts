import { expect, test } from './support/app';

const NAMED = { locationPermission: 'granted' };
const result = (page, name) => page.getByRole('heading', { name, exact: true });

test('mismatched pins are suspicious, and the finding names the host', async ({ app, page }) => {
  await app.open('/wifi', { phone: { ...NAMED, wifiScenario: 'wrongPin', ssid: 'W'.repeat(32) } });
  await app.press('Run');
  await expect(result(page, 'Suspicious')).toBeVisible();
  await expect(app.text(/first\.wifi-lab\.test and second\.wifi-lab\.test/)).toBeVisible();
  await app.checkScreen('wifi-suspicious');
  await app.press('Back');
  await expect(app.text('Do not trust this Wi-Fi')).toBeVisible();
  await app.checkScreen('home-suspicious');
});

test('"Safe" says what it covers, and does not follow to another network', async ({
  app,
  page,
}) => {
  await app.open('/wifi', { phone: NAMED });
  await app.press('Run');
  await expect(result(page, 'Safe')).toBeVisible();
  await expect(app.text(/A VPN or a fall-back to mobile data cannot always be seen/)).toBeVisible();
  await app.checkScreen('wifi-safe');

  await app.phone.set({ presence: 'background', ssid: 'Airport' });
  await app.phone.set({ presence: 'active' });
  await expect(result(page, 'Not checked yet')).toBeVisible();
});

test('two silent hosts fail the check, which shows its progress', async ({ app, page }) => {
  await app.open('/wifi', { phone: { ...NAMED, wifiScenario: 'bothHostsSilent' } });
  await app.press('Run');
  await expect(app.text('Looking for a sign-in page: done')).toBeVisible();
  await app.checkScreen('wifi-running');
  await expect(result(page, 'Failed')).toBeVisible();
  await expect(app.text(/gave no answer in 10 seconds/)).toBeVisible();
});

test('location is asked for only to show the name, after the reason', async ({ app, page }) => {
  await app.open('/wifi');
  await expect(result(page, 'Not checked yet')).toBeVisible();
  await app.checkScreen('wifi-new');
  await app.press('Run');
  await expect(result(page, 'Safe')).toBeVisible();
  await page.getByRole('button', { name: 'Show name' }).click();
  await expect(page.getByRole('dialog')).toContainText('never where you are');
  expect((await app.phone.state()).locationPermission).toBe('undetermined');
  await app.checkScreen('wifi-name');
  await app.press('Continue');
  await expect(app.text('Harbour Cafe')).toBeVisible();
});

test('a blocked location permission leads to the settings', async ({ app, page }) => {
  await app.open('/wifi', { phone: { locationPermission: 'blocked' } });
  await page.getByRole('button', { name: 'Show name' }).click();
  await app.press('Open settings');
  expect((await app.phone.state()).openedSettings).toEqual(['app']);
});

test('the history outlasts a restart, keeps findings and can be cleared', async ({ app, page }) => {
  await app.open('/wifi', { phone: NAMED });
  await app.phone.set({ vpn: true });
  await app.press('Run');
  await expect(result(page, 'Failed')).toBeVisible();
  await app.phone.set({ vpn: false, networkKind: 'cellular' });
  await app.press('Run');
  await expect(result(page, 'Not on Wi-Fi')).toBeVisible();
  await app.checkScreen('wifi-cellular');

  await page.reload();
  await page.getByRole('button', { name: /^Harbour Cafe.*Failed/ }).click();
  await expect(page.getByRole('dialog')).toContainText('A VPN is on');
  await app.checkScreen('wifi-earlier');
  await app.press('Close');
  await app.press('Clear history');
  await app.press('Clear all');
  await expect(app.text('History')).toBeHidden();
});
