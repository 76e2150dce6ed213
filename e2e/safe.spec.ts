import { generateSafe } from '../dev/safes/generate';
import { expect, test } from './support/safe';

test('acceptance 8: create, add an entry, lock, a wrong password, the right one', async ({
  app,
  safe,
  page,
}) => {
  await app.open('/safe');
  await expect(app.text('No safe yet')).toBeVisible();
  await app.checkScreen('safe-none');

  await app.press('Create a safe');
  await safe.fill({ 'Master password': 'seven77', 'Repeat master password': 'other' });
  await app.press('Create safe');
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /at least 8/, /do not match/]);
  await expect(app.text('Weak')).toBeVisible();
  await app.checkScreen('safe-create');
  await safe.submitNewSafe('Personal');
  await app.checkScreen('safe-empty');

  await safe.addEntry({ Title: 'Mail', Username: 'sam@example.com', Password: 'hunter2' });
  await app.press('Lock safe');
  await safe.unlock('not the password');
  await expect(app.text('Wrong master password')).toBeVisible();
  expect(await safe.everythingDrawn()).not.toContain('sam@example.com');
  await app.checkScreen('safe-locked');
  await safe.unlock();
  await expect(safe.row('Mail')).toBeVisible();

  await app.restartAt('/safe');
  await safe.unlock();
  await app.press('Copy password of Mail');
  await expect.poll(app.phone.paste).toEqual({ text: 'hunter2', sensitive: true });
  expect((await app.phone.state()).privacyKeys).toHaveLength(1);
});

test('the generator fills in a password of the chosen length and classes', async ({
  app,
  safe,
  page,
}) => {
  await safe.import(await generateSafe(0));
  await safe.add('New entry');
  await app.press('Generate a password');
  await app.field('Length').fill('65');
  await expect(app.text('Enter a length from 8 to 64.')).toBeVisible();
  await expect(app.button('Use this password')).toBeDisabled();
  await app.field('Length').fill('63');
  await app.press('Increase length');
  for (const name of ['Upper case', 'Symbols']) await page.getByRole('checkbox', { name }).click();
  await app.checkScreen('safe-generator');
  await app.press('Use this password');
  await expect(app.field('Password')).toHaveValue(/^[a-z\d]{64}$/);
  await expect(app.text('Strong')).toBeVisible();

  await app.press('Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await app.press('Back');
  await app.press('Keep editing');
  await expect(app.field('Password')).toHaveValue(/.{64}/);
  await app.press('Back');
  await app.press('Discard');
  await expect(app.text('No entries yet')).toBeVisible();
});

test('groups are created, renamed, moved and deleted, and entries moved', async ({ app, safe }) => {
  await safe.import(await generateSafe(2));
  await safe.addEntry({ Title: 'Router', Username: 'admin', Password: 'hunter2' });
  await safe.add('New group');
  await app.field('Group name').fill('Hom');
  await app.press('Close');
  await app.press('Keep editing');
  await app.checkScreen('safe-group-name');
  await app.press('Save');
  await expect(safe.row('Hom')).toBeVisible();
  await app.checkScreen('safe-list');

  await safe.row('Router').click();
  await safe.row('Move to another group').click();
  await safe.choose('Hom');
  await expect(app.text('Generated › Hom')).toBeVisible();
  await app.press('Back');
  await safe.row('Hom').click();
  await safe.menu('Rename group');
  await app.field('Group name').fill('Home');
  await app.press('Save');
  await safe.menu('Move group');
  await safe.choose('Group 1');
  await app.press('Back');
  await expect(safe.row('Group 1')).toContainText('3 entries');

  await safe.row('Group 1').click();
  await safe.row('Home').click();
  await safe.menu('Delete group');
  await app.checkScreen('safe-delete');
  await app.press('Delete');
  await expect(safe.row('Home')).toBeHidden();
  await app.press('Undo');
  await expect(safe.row('Home')).toContainText('1 entry');
});

test('a large safe is searched, and an entry moved from its form', async ({ app, safe, page }) => {
  await safe.import(await generateSafe(1500));
  await app.press('More actions');
  await app.checkScreen('safe-menu');
  await app.press('Close');
  const search = page.getByRole('searchbox', { name: 'Search 1,500 entries' });
  await search.fill('summer2020');
  await expect(app.text('No matches')).toBeVisible();
  await search.fill('CAFE 1402');
  await safe.row('Café Lumen 1402').click();
  await app.press('Edit entry');
  await safe.row('Group').click();
  await app.checkScreen('safe-choose-group');
  await page.getByRole('searchbox').fill('group 12');
  await safe.choose('Group 12');
  await app.press('Save');
  await expect(app.button('Edit entry')).toBeVisible();
  await expect(app.text('Generated › Group 12')).toBeVisible();
});

test('the search takes keys faster than it draws rows', async ({ safe, page }) => {
  await safe.import(await generateSafe(1500));
  await page.getByRole('searchbox').fill('cafe 1402');
  for (let pause = 0; pause < 450; pause += 30) {
    await page.waitForTimeout(pause);
    for (const key of ['Backspace', 'Backspace', '0', '2']) await page.keyboard.press(key);
  }
  await expect(safe.row('Café Lumen 1402')).toBeVisible();
});

test('auto-lock clears every open screen, and gives a half-typed entry back', async ({
  app,
  safe,
}) => {
  await safe.import(await generateSafe(1));
  await safe.openEntry('Harbour Bank 0');
  await app.press('Show password');
  await expect(app.text('summer2020')).toBeVisible();
  await safe.leaveFor(4);
  await expect(app.button('Show password')).toBeVisible();

  await app.press('Edit entry');
  await app.field('Password').fill('half-typed secret');
  for (const round of [1, 2]) {
    await safe.leaveFor(5);
    await expect(safe.heading('Locked')).toBeVisible();
    expect(await safe.everythingDrawn()).not.toMatch(/Harbour|user0|summer2020|half-typed/);
    if (round === 1) await app.checkScreen('safe-locked-draft');
    await safe.unlock();
    await expect(app.field('Password')).toHaveValue('half-typed secret');
  }
  await app.press('Save');
  await expect(app.button('Edit entry')).toBeVisible();
  await app.press('Show password');
  await expect(app.text('half-typed secret')).toBeVisible();
});

test('a failed save says so and keeps the edit, also across a lock', async ({ app, safe }) => {
  await safe.import(await generateSafe(0));
  await app.phone.set({ disk: 'full' });
  await safe.addEntry({ Title: 'Kept' });
  await expect(app.text('Your changes are not saved')).toBeVisible();
  await app.checkScreen('safe-unsaved');
  await app.press('Lock safe');
  await app.phone.set({ disk: 'healthy' });
  await app.press('Try again');
  await expect(app.text('Saved')).toBeVisible();
  await app.restartAt('/safe');
  await safe.unlock();
  await expect(safe.row('Kept')).toBeVisible();
});

test('storage that cannot be read does not look like having no safe', async ({ app }) => {
  await app.open('/safe', { phone: { disk: 'unreadable' } });
  await expect(app.text('The safe cannot be reached')).toBeVisible();
  await app.checkScreen('safe-unreadable');
  await app.phone.set({ disk: 'healthy' });
  await app.press('Try again');
  await expect(app.text('No safe yet')).toBeVisible();
});

test('a deep link asks for the master password, and survives an unknown id', async ({
  app,
  safe,
  page,
}) => {
  await safe.import(await generateSafe(0));
  for (const route of ['entry', 'group?id=x', 'versions?id=x', 'version?index=x', 'edit?id=x']) {
    await page.goto(`/safe/${route}`);
    await safe.unlock();
    await expect(app.text('No longer here')).toBeVisible();
  }
  await app.checkScreen('safe-gone');
  await app.press('Go to the safe');
  await expect(app.text('No entries yet')).toBeVisible();
});
