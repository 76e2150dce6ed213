import { readFileSync } from 'node:fs';

import { mergeTests } from '@playwright/test';
import { Secret } from 'otpauth';

import { encryptedAegis } from '../src/core/imports/testing/encrypted-exports';
import { googleCodes } from '../src/core/imports/testing/google-codes';
import { account } from '../src/core/otp/testing/samples';
import { test as withAuthenticator } from './support/authenticator';
import { expect, test as withSafe } from './support/safe';
import { recordTraces, reveals } from './support/traces';

const test = mergeTests(withAuthenticator, withSafe);

test('the search finds a secret in each encoding, wherever it starts', () => {
  for (const before of ['', 'a', 'ab', 'abc', 'abcd']) {
    const { hex, base32, bytes } = Secret.fromUTF8(`${before}planted-secret, and more`);
    for (const text of [hex, base32, Buffer.from(bytes).toString('base64')]) {
      expect([reveals(text, 'planted-secret'), reveals(text, 'another-secret')]).toEqual([
        true,
        false,
      ]);
    }
  }
});

test('no secret reaches storage, a log, a route or a request', async ({
  app,
  page,
  server,
  authenticator,
  safe,
}) => {
  test.slow();
  const secrets = new Map();
  const exported = [];
  const plant = (name, value = `${name.replaceAll(' ', '-')}-7391`) => {
    secrets.set(name, value);
    return value;
  };
  const plantKey = (name) => plant(`${name} as typed`, Secret.fromUTF8(plant(name)).base32);

  async function scan(text, button) {
    await app.tab('Scanner');
    await app.showToCamera(text);
    await expect(safe.heading('Scan result')).toBeVisible();
    await app.showToCamera(null);
    if (button) await app.press(button);
  }

  await server.admin('threats', 'add', 'bad.test', '--verdict', 'malicious', '--category', 'test');
  const traces = await recordTraces(page, server);
  await app.open('/safe', { serverUrl: server.url });

  await test.step('the safe', async () => {
    await app.press('Create a safe');
    await safe.submitNewSafe('Personal', plant('master password'));
    await safe.add('New entry');
    await app.press('Add a field');
    await safe.fill({
      Title: plant('entry title'),
      Username: plant('entry username'),
      Password: plant('entry password'),
      URL: `https://${plant('entry site')}.com`,
      Notes: plant('entry notes'),
      'Field 1 name': 'otp',
      'Field 1 value': plantKey('entry key'),
    });
    await app.press('Save');
    await safe.openEntry(secrets.get('entry title'));
    await app.press('Show password');
    await app.press('Copy password');
    await app.press('Back');
    await safe.menu('Safe settings');
    for (const name of ['Biometric unlock', 'Also warn while locked']) {
      await page.getByRole('switch', { name }).click();
      await expect(page.getByRole('switch', { name })).toBeChecked();
    }
    await app.press('Back');
    await safe.menu('Change master password');
    await safe.fill({
      'Current master password': secrets.get('master password'),
      'New master password': plant('second password'),
      'Repeat new master password': secrets.get('second password'),
    });
    await app.press('Change password');
    exported.push((await app.sharedFile(() => safe.menu('Export'))).path);
    await app.press('Lock safe');
  });

  await test.step('the scanner', async () => {
    await scan(`https://${secrets.get('entry site').replace('i', 'l')}.com`);
    await expect(app.text(/where you have an account/)).toBeVisible();
    await app.press('Back');
    for (const [text, button] of [
      [`WIFI:T:WPA;S:Harbour;P:${plant('wifi password')};;`, 'Copy password'],
      [`WIFI:T:WPA;P:${plant('nameless network')};;`, 'Copy'],
      [`https://${plant('link user')}:${plant('link password')}@example.com/`, 'Copy'],
      [`otpauth://totp/ana?digits=99&secret=${plantKey('unusable key')}`],
      [`{"server":"https://mdm.example","token":"${plant('cut enrollment')}"`],
    ]) {
      await scan(text, button);
      await app.press('Back');
    }
  });

  await test.step('the authenticator', async () => {
    await scan(
      `otpauth://totp/Scanned:ana?secret=${plantKey('scanned key')}`,
      'Add to Authenticator',
    );
    await app.press('Save');
    await authenticator.row('Scanned').click({ delay: 800 });
    await app.press('Show as QR code');
    await app.press('Show QR code');
    await app.press('Back');

    await app.press('Add account');
    await authenticator.choose('Enter manually');
    await safe.fill({ Issuer: 'Typed', Label: 'ana', Secret: plantKey('typed key') });
    await app.press('Save');

    await scan(googleCodes([account({ secret: plantKey('google key') })])[0], 'Import accounts');
    await app.press('Import 1 account');
    await app.press('Show my accounts');

    const file = encryptedAegis(
      [account({ secret: plantKey('file key') })],
      plant('file password'),
    );
    await authenticator.manage('Import or restore');
    await authenticator.pickFile('Another app', JSON.stringify(file));
    await app.field('Password of the file').fill(secrets.get('file password'));
    await app.press('Open');
    await app.press('Import 1 account');
    await app.press('Back up accounts');
    exported.push(await authenticator.backUp(plant('backup password')));
  });

  await test.step('managed mode', async () => {
    const code = await server.admin('enroll', '--org', 'Example', '--server', server.url, '--json');
    plant('enrollment token', JSON.parse(code).token);
    await page.goto('/');
    await scan(code.trim(), 'Review enrollment');
    await app.press('Agree and enroll');
    await app.press('Enroll anyway');
    await expect(app.text('Report ok')).toBeVisible();
  });

  const places = [
    ...(await traces()),
    ['exports', exported.map((path) => readFileSync(path, 'latin1')).join()],
  ];
  expect(Object.fromEntries(places)).toMatchObject({
    preferences: expect.stringContaining('S:Harbour'),
    files: expect.stringMatching(/safe\/safe\..*accounts\/accounts\./s),
    routes: expect.stringContaining('/safe/entry'),
    database: expect.stringContaining('17.5.1'),
  });
  const found = [...secrets].flatMap(([name, secret]) =>
    places.filter(([, text]) => reveals(text, secret)).map(([place]) => `${name}: ${place}`),
  );
  expect(found.sort()).toEqual([
    'enrollment token: keychain',
    'enrollment token: requests',
    'entry password: expiring clipboard',
    'nameless network: expiring clipboard',
    'wifi password: expiring clipboard',
  ]);
});
