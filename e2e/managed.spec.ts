import { expect, test } from './support/app';

test('a code scanned in Managed Mode enrolls the phone, and the first report is ok', async ({
  app,
  backend,
}) => {
  await app.open('/managed');
  await expect(app.text('Not enrolled')).toBeVisible();
  await app.checkScreen('managed-none');
  await app.showToCamera(JSON.stringify(backend.enrollmentCode));
  await app.press('Enroll by QR');

  await expect(app.text(new URL(backend.url).host)).toBeVisible();
  await expect(app.text('Never checked')).toBeVisible();
  await app.checkScreen('managed-consent');
  expect(backend.enrollments).toEqual([]);
  await app.press('Agree and enroll');

  await expect(app.text('Enrolled')).toBeVisible();
  await expect(app.text('Report ok')).toBeVisible();
  expect(backend.reports).toHaveLength(1);
  await app.checkScreen('managed-enrolled');

  await app.restartAt('/managed');
  await expect.poll(() => backend.reports.length).toBe(2);
  await app.press('Unenroll');
  await app.checkScreen('managed-unenroll');
  await app.press('Unenroll');
  await expect(app.text('Not enrolled')).toBeVisible();
});

test('a binding enrollment asks twice, and shows pending and failed reports', async ({
  app,
  backend,
}) => {
  backend.configure({ allowUnenroll: false, reportFailure: 'drop' });
  const org = 'Interdepartementale'.repeat(4) + ' Holding';
  await app.showToCamera(JSON.stringify({ ...backend.enrollmentCode, org }));
  await app.open('/managed/enroll');
  await app.press('Agree and enroll');
  await expect(app.text('You cannot unenroll by yourself')).toBeVisible();
  await app.checkScreen('managed-binding');
  expect(backend.reports).toEqual([]);
  await app.press('Enroll anyway');

  await expect(app.text('Report pending')).toBeVisible();
  backend.configure({ reportFailure: 403 });
  await app.press('Report now');
  await expect(app.text('Report failed')).toBeVisible();
  await expect(app.button('Unenroll')).toHaveCount(0);
  await app.checkScreen('managed-failed');
});

test('a server without HTTPS is refused', async ({ app, backend, page }) => {
  await app.showToCamera(JSON.stringify({ ...backend.enrollmentCode, server: 'http://mdm.test' }));
  await app.open('/managed/enroll');
  await expect(page.getByText('without HTTPS')).toBeVisible();
  await app.checkScreen('managed-rejected');
});

test('the console’s code, scanned from the Scanner tab, puts the phone in its list', async ({
  app,
  server,
}) => {
  const who = ['--org', 'Example Ltd', '--name', 'Front desk'];
  const code = await server.admin('enroll', ...who, '--server', server.url, '--json');
  await server.admin('os', 'set', 'android', '16');
  await app.showToCamera(code.trim());
  await app.open('/scanner', {
    serverUrl: server.url,
    phone: { platform: 'android', osVersion: '14' },
  });
  await app.press('Review enrollment');
  await app.press('Agree and enroll');
  await app.press('Enroll anyway');
  await expect(app.text('Report ok')).toBeVisible();

  expect(JSON.parse(await server.admin('devices', 'list', '--json'))).toMatchObject([
    { name: 'Front desk', osVersion: '14', osState: 'update', safeState: 'none' },
  ]);
  expect(server.log.join('')).not.toContain(JSON.parse(code).token);
});
