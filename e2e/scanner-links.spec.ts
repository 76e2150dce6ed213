import { expect, test } from './support/app';
import { scan } from './support/scan';

test('check 4: a malicious link cannot be opened, and makes one record', async ({
  app,
  backend,
  page,
}) => {
  backend.configure({
    verdicts: { 'paypal.com.bad.test': { verdict: 'malicious', category: 'phishing' } },
  });
  const link = 'https://paypal.com.bad.test/verify?id=4471';
  await scan(app, link);
  await expect(app.text('Malicious')).toBeVisible();
  await expect(app.text('Phishing')).toBeVisible();
  await expect(app.text('bad.test')).toBeVisible();
  await expect(app.text('It puts paypal.com in front, but belongs to bad.test.')).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
  await app.checkScreen('scan-malicious');
  await app.press('Copy');
  await expect.poll(app.phone.paste).toEqual({ text: link, sensitive: false });

  // The code is still in front of the camera.
  await app.press('Back');
  await expect(app.button('Scan this code again')).toBeVisible();
  await app.checkScreen('scanner-code-in-view');
  await app.tab('More');
  await page.getByRole('button', { name: /Scan History/i }).click();
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
  await expect(app.text('Malicious · just now')).toBeVisible();
});

test('check 5: offline a link is unknown, until it can be checked', async ({ app, page }) => {
  await page.route('**/v1/url-check', (route) => route.abort('internetdisconnected'));
  await scan(app, 'HTTPS://Example.ORG./menu#drinks', { phone: { networkKind: 'none' } });
  await expect(app.text('Unknown')).toBeVisible();
  await expect(app.text('Could not verify')).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
  await expect(app.button('Copy')).toBeEnabled();
  await app.checkScreen('scan-unverified');

  await page.unroute('**/v1/url-check');
  await app.phone.set({ networkKind: 'wifi' });
  await app.press('Check again');
  await expect(app.text('No known threats')).toBeVisible();
  await app.checkScreen('scan-safe');
  await app.press('Open');
  expect((await app.phone.state()).openedLinks).toEqual(['https://example.org/menu#drinks']);
});

test('a server that stays silent is given up on', async ({ app, backend }) => {
  backend.configure({ failure: 'hang' });
  await scan(app, 'https://example.com/');
  await expect(app.text('Checking')).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
  await app.checkScreen('scan-checking');
  await expect(app.text('Could not verify')).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
});

test('a link inside a link decides when it is worse', async ({ app }) => {
  await scan(app, `https://example.com/${'long'.repeat(20)}?to=https%3A%2F%2Fcasino.test%2F`);
  await expect(app.text('Inappropriate')).toBeVisible();
  await expect(app.text(/^This link passes you on to casino.test/)).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
  await app.checkScreen('scan-inappropriate');
});

test('a warning makes an unlisted link unknown, also when it is reopened', async ({
  app,
  page,
}) => {
  await scan(app, 'https://support:hunter2@p\u0430ypal.test/');
  await expect(app.text('Be careful')).toBeVisible();
  await expect(app.text('Look-alike address')).toBeVisible();

  await page.goto('/history');
  await app.text('xn--pypal-4ve.test').click();
  await expect(app.text('Be careful')).toBeVisible();
  await expect(app.text('Misleading @ sign')).toBeVisible();
  await expect(app.button('Open')).toBeDisabled();
  await app.checkScreen('scan-doubted');
});

test('the real server answers from its threat list', async ({ app, server }) => {
  await server.admin(
    'threats',
    'add',
    'fake-parking.test',
    '--verdict=malicious',
    '--category',
    'scam',
  );
  await scan(app, 'https://pay.fake-parking.test/bay/12', { serverUrl: server.url });
  await expect(app.text('Malicious')).toBeVisible();
  await expect(app.text('Scam')).toBeVisible();
});
