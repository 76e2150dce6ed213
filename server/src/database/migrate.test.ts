import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { installation } from '../testing/installation';

const site = installation();
const read = (file) => readFileSync(join(__dirname, file), 'utf8');

test('a database of the first release migrates, and keeps its lists and phones', async () => {
  await site.sql(read('migrations/0001_initial.sql'));
  await site.sql(`CREATE TABLE migrations (id serial PRIMARY KEY, name text, run_on timestamp);
                  INSERT INTO migrations VALUES (DEFAULT, '0001_initial', now())`);
  await site.sql(read('fixtures/version-1.sql'));

  const server = await site.serve();
  expect(await site.json('devices', 'list')).toMatchObject([
    { name: 'Front desk', osVersion: '26.1' },
  ]);
  expect(await server.check('https://www.bad.test')).toMatchObject({ category: 'phishing' });
  expect(await server.check('https://files.test/café?x=a b&id=7')).toMatchObject({
    category: 'malware',
  });
  expect((await server.request('/v1/os-latest?platform=ios')).body.latest).toBe('26.2');
  expect((await server.report({ token: 'fixture-token', deviceId: 'fixture-device' })).status).toBe(
    200,
  );
});
