import jsQR from 'jsqr';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { ACME, installation } from '../testing/installation';

const site = installation();

async function scan(svg) {
  const picture = sharp(Buffer.from(svg)).resize(500, 500).flatten({ background: 'white' });
  const pixels = await picture.ensureAlpha().raw().toBuffer();
  return JSON.parse(jsQR(new Uint8ClampedArray(pixels), 500, 500).data);
}

/** Draws the half blocks as a terminal does: light on dark. */
function terminalPicture(text) {
  const halves = { '█': [0, 2], '▀': [0, 1], '▄': [1, 1], ' ': [0, 0] };
  const blocks = text
    .match(/^[█▀▄ ]+$/gm)
    .flatMap((line, row) =>
      [...line].map((block, x) => `M${x} ${2 * row + halves[block][0]}h1v${halves[block][1]}h-1z`),
    );
  return `<svg viewBox="0 0 62.5 62.5"><rect width="63" height="63"/><path fill="white" d="${blocks.join('')}"/></svg>`;
}

test('the code in the terminal scans, and enrolls a phone', async () => {
  const code = await scan(
    terminalPicture(await site.admin('enroll', ...ACME, '--org', 'Müller & Söhne')),
  );
  expect(code).toEqual({
    server: 'https://merlon.acme.test',
    token: expect.any(String),
    org: 'Müller & Söhne',
  });
  expect((await (await site.serve()).enroll({ ...code, deviceId: 'a' })).status).toBe(200);
});

test("each code on a sheet enrolls its own person's phone", async () => {
  const csv = site.write('people.csv', 'Name;Email\nFirst;first@acme.test\n<i>Second</i>;');
  await site.admin('enroll', ...ACME, '--csv', csv);
  const sheet = site.read('enrollment-codes.html');
  const slips = sheet.split('<article').slice(1);
  expect(slips).toEqual([
    expect.stringContaining('first@acme.test'),
    expect.stringContaining('&#60;i&#62;Second'),
  ]);

  const code = await scan(/<svg.*?<\/svg>/s.exec(slips[1])[0]);
  await (await site.serve()).enroll({ ...code, deviceId: 'a' });
  expect(await site.json('devices', 'list')).toMatchObject([
    { name: 'First', status: 'invited' },
    { name: '<i>Second</i>', status: 'enrolled' },
  ]);

  expect(statSync(join(site.folder, 'enrollment-codes.html')).mode & 0o077).toBe(0);
  await expect(site.admin('enroll', ...ACME, '--csv', csv)).rejects.toThrow(
    'only copy of its codes',
  );
  expect(site.read('enrollment-codes.html')).toBe(sheet);
});

test('makes no code when the command is refused or its sheet cannot be written', async () => {
  for (const [args, complaint] of [
    [['--server', 'http://merlon.acme.test'], 'must start with https://'],
    [['--server', 'https://me:pw@merlon.acme.test'], 'no user name'],
    [['--name', 'A\u001b[2J'], /^[^\u001b]*control characters[^\u001b]*$/],
    [['--valid-days', 'soon'], 'must be a whole number from 1 to 365'],
    [['--csv', site.write('people.csv', 'Name,Team\nA,x\n,y')], 'Row 3'],
    [['--out', 'no-such-folder/sheet.html'], 'no such file'],
  ]) {
    await expect(site.admin('enroll', ...ACME, ...args)).rejects.toThrow(complaint);
  }
  expect(await site.json('devices', 'list')).toEqual([]);
});
