import { keepassxc } from '../dev/safes/keepassxc';
import { expect, test } from './support/safe';

test('acceptance 9: an exported entry reads the same in KeePassXC', async ({ app, safe }) => {
  const typed = {
    Title: 'Café <mail> & "more"',
    Username: 'sam\t@example.com',
    Password: ' p\u0001ä]]>ss\t🔑&amp; ',
    URL: 'https://mail.example.com/?a=1&b=2',
    Notes: 'First line\n\tsecond ]]> <!-- 図書館 👩‍👩‍👧 -->',
  };
  await safe.create();
  await safe.addEntry(typed);
  await safe.addEntry({ Title: 'Pasted', Notes: 'bell\u0007 escape\u001b \uffff' });
  const { name, path } = await app.sharedFile(() => safe.menu('Export'));
  expect(name).toBe('Personal.kdbx');

  const attributes = ['Title', 'UserName', 'Password', 'URL', 'Notes'].flatMap((field) => [
    '-a',
    field,
  ]);
  expect(keepassxc('show', '-s', ...attributes, path, typed.Title)).toBe(
    `${Object.values(typed).join('\n')}\n`,
  );
  expect(keepassxc('ls', path)).toContain('Pasted');
  expect(keepassxc('db-info', path)).toMatch(/Cipher: AES 256-bit\s+KDF: Argon2d/);
});
