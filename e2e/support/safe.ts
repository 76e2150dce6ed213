import { SAMPLE_PASSWORD } from '../../dev/safes/pack';
import { test as base, expect } from './app';

export { expect };

export const test = base.extend({
  async safe({ app, page }, provide) {
    const sheet = page.getByRole('dialog');
    const rowIn = (scope, title) =>
      scope.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

    const safe = {
      row: (title) => rowIn(page, title),
      choose: (title) => rowIn(sheet, title).first().click(),
      heading: (name) => page.getByRole('heading', { name, exact: true }),
      async fill(values) {
        for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
      },
      async menu(title) {
        await app.press('More actions');
        await safe.choose(title);
      },
      async add(title) {
        await app.press('Add');
        await safe.choose(title);
      },
      async submitNewSafe(name, password = SAMPLE_PASSWORD) {
        await safe.fill({
          Name: name,
          'Master password': password,
          'Repeat master password': password,
        });
        await app.press('Create safe');
        await expect(safe.heading(name)).toBeVisible();
      },
      async create(name = 'Personal') {
        await app.open('/safe');
        await app.press('Create a safe');
        await safe.submitNewSafe(name);
      },
      async import(bytes) {
        await app.open('/safe');
        await app.pickFile(() => app.press('Import a .kdbx file'), 'Desktop.kdbx', bytes);
        await safe.unlock();
        await app.press('Got it');
      },
      async addEntry(values) {
        await safe.add('New entry');
        await safe.fill(values);
        await app.press('Save');
        await expect(app.button('Add')).toBeVisible();
      },
      async openEntry(title) {
        await page.getByRole('searchbox').fill(title);
        await safe.row(title).click();
      },
      async unlock(password = SAMPLE_PASSWORD) {
        await app.field('Master password').fill(password);
        await app.press('Unlock');
      },
      async leaveFor(minutes) {
        await app.phone.set({ presence: 'background' });
        await app.phone.sleep(minutes * 60_000);
        await app.phone.set({ presence: 'active' });
      },
      /** Every text and input value in the page, those of screens underneath included. */
      everythingDrawn: () =>
        page.evaluate(() =>
          [
            document.body.innerHTML,
            ...[...document.querySelectorAll('input, textarea')].map(({ value }) => value),
          ].join(),
        ),
    };
    await provide(safe);
  },
});
