import { expect, test } from './support/app';

async function openWithLock(app, page, phone = {}) {
  await app.open('/settings', { phone });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
}

async function leaveAndReturn(app) {
  await app.phone.set({ presence: 'background', ownerConfirms: false });
  await app.phone.set({ presence: 'active' });
}

async function unlock(app) {
  await app.phone.set({ ownerConfirms: true });
  await app.press('Unlock Merlon');
}

async function expectOnlyTheLock(page) {
  await expect(page.getByRole('button')).toHaveText(['Unlock Merlon']);
  const readable = (await page.locator('#root').innerText()).match(/\w.*/g);
  expect(readable).toEqual(['Merlon is locked', expect.stringMatching(/^Use/), 'Unlock Merlon']);
}

for (const platform of ['ios', 'android']) {
  test(`on ${platform} the lock covers a deep link, and asks once`, async ({ app, page }) => {
    await openWithLock(app, page, { platform });
    await app.phone.set({ ownerConfirms: false });
    await page.goto('/about');
    await expectOnlyTheLock(page);
    await app.checkScreen('app-lock');
    const { prompts, privacyKeys } = await app.phone.state();
    expect(prompts.filter((reason) => reason === 'Unlock Merlon')).toHaveLength(1);
    expect(privacyKeys).toContain('app-lock');
    await unlock(app);
    await expect(app.text('What stays on this phone')).toBeVisible();
  });
}

test('the lock covers an open sheet', async ({ app, page }) => {
  await openWithLock(app, page);
  await app.press('Back');
  await page.getByRole('button', { name: 'things to do' }).click();
  await leaveAndReturn(app);
  await expectOnlyTheLock(page);
  await unlock(app);
  await expect(page.getByRole('dialog', { name: 'Things to do' })).toBeVisible();
});

test('removing the passcode lets the user in, with a notice', async ({ app, page }) => {
  await openWithLock(app, page);
  await app.phone.set({ passcodeSet: false });
  await leaveAndReturn(app);
  await expect(app.text('App lock is now off')).toBeVisible();
  await app.checkScreen('app-lock-off');
  await app.press('Continue');
  await expect(page.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('a half-filled form takes no keys under the lock, and is there after it', async ({
  app,
  page,
}) => {
  await openWithLock(app, page);
  await page.goto('/accounts/new');
  await app.field('Label').fill('sam@example.com');
  await leaveAndReturn(app);
  await expectOnlyTheLock(page);
  await page.keyboard.type('stray');
  await unlock(app);
  await expect(app.field('Label')).toHaveValue('sam@example.com');
});
