import { samplePictures, twoCodes } from '../dev/sample-pictures';
import { expect, test } from './support/app';

const sample = (name) => samplePictures[name][1].toBuffer();

const pick = (app, button, bytes) =>
  app.pickFile(() => app.press(button), 'picture.png', bytes, 'image/png');

test('without the camera, a picture with two codes offers a choice', async ({ app }) => {
  await app.open('/scanner', { phone: { cameraPermission: 'blocked' } });
  await expect(app.text('Camera access is off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await app.checkScreen('scanner-denied');

  await pick(app, 'Import image', await sample('two codes'));
  await expect(app.text('This image has 2 codes')).toBeVisible();
  await app.checkScreen('scanner-choice');
  await app.text('Harbour').click();
  await expect(app.button('Copy password')).toBeVisible();
  expect((await app.phone.state()).pictureCopies).toBe(0);
});

test('a picture with two enrollment codes offers neither', async ({ app, backend }) => {
  const [mine, theirs] = ['a', 'b'].map((letter) =>
    JSON.stringify({ ...backend.enrollmentCode, token: letter.repeat(32) }),
  );
  await app.open('/scanner');
  await pick(app, 'Import image', await twoCodes(mine, theirs).toBuffer());
  await expect(app.text(/^This picture holds several codes/)).toBeVisible();
  await expect(app.button('Agree and enroll')).toHaveCount(0);
  await app.checkScreen('managed-several-codes');
});

test('a damaged picture and one without a code each say so', async ({ app }) => {
  await app.open('/scanner');
  await pick(app, 'Import image', Buffer.from('not a picture'));
  await expect(app.text('Could not open that image')).toBeVisible();
  await pick(app, 'Choose another image', await sample('no code'));
  await expect(app.text('No QR code found')).toBeVisible();
  await app.checkScreen('scanner-no-code');
  await pick(app, 'Choose another image', await sample('12 MP photo'));
  await expect(app.button('Open')).toBeEnabled();
  expect((await app.phone.state()).pictureCopies).toBe(0);
});
