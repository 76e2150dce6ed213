import { aegis } from '../../src/core/imports/testing/plain-exports';
import { expect, test as base } from './app';

export { expect };

export const test = base.extend({
  async authenticator({ app, page }, provide) {
    const row = (issuer) => page.getByRole('button', { name: new RegExp(`^${issuer} \\(.*\\),`) });
    const choose = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

    async function pickFile(source, contents) {
      const chooser = page.waitForEvent('filechooser');
      await choose(source);
      const file = { name: 'export', mimeType: 'application/octet-stream' };
      await (await chooser).setFiles({ ...file, buffer: Buffer.from(contents) });
    }

    await provide({
      row,
      /** Presses a menu item or a row by the start of its text. */
      choose,
      pickFile,
      async manage(action) {
        await app.press('Manage accounts');
        await choose(action);
      },
      /** The issuers of the rows on the screen, top first. The list reuses its elements in any order. */
      issuers: () =>
        page
          .getByRole('button', { name: /\), / })
          .evaluateAll((rows) =>
            rows
              .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
              .map(({ ariaLabel }) => ariaLabel.split(' (')[0]),
          ),
      /** Opens the list on a phone that has imported these accounts, with its clock stopped. */
      async openWith(accounts, { seconds = 39, phone } = {}) {
        await app.open('/accounts/import', { phone });
        await app.phone.stopClockAt(seconds * 1000);
        await pickFile('Another app', JSON.stringify(aegis(accounts)));
        await choose('Import \\d');
        await app.press('Show my accounts');
      },
      /** From the backup form to the saved file, whose path it returns. */
      async backUp(password) {
        await app.field('Backup password').fill(password);
        await app.field('Repeat the password').fill(password);
        await app.press('Create backup');
        const download = page.waitForEvent('download');
        await app.press('Save or share');
        return (await download).path();
      },
    });
  },
});
