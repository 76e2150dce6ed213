import { installation, PHISHING } from '../testing/installation';
import { until } from '../testing/programs';

const site = installation();

const load = (content, ...args) =>
  site.json('threats', 'import', site.write('feed.txt', content), ...PHISHING, ...args);
const hosts = async () =>
  (await site.sql('SELECT host FROM threats ORDER BY 1')).map(({ host }) => host);

test('names each rejected line, and keeps out suffixes and whole shared hosts', async () => {
  const lines = [
    ...['# feed', 'A.test', 'a.test', 'no good', 'co.uk', 'github.io', 'https://sites.google.com/'],
    ...['google.com', 'sites.google.com/view/made-up', 'made-up.github.io'],
  ];
  const file = site.write('feed.txt', lines.join('\r\n'));
  const { stdout, stderr } = await site.startAdmin('threats', 'import', file, ...PHISHING).ended;

  expect(stdout).toBe(
    'Read 10 lines into feed.txt: 3 added, 0 changed, 0 removed, 1 unchanged, 5 rejected.\n',
  );
  expect(stderr.match(/^Rejected.*/gm)).toEqual([
    expect.stringContaining('line 4: no good: more than one value'),
    expect.stringContaining('line 5: co.uk: a public suffix'),
    expect.stringContaining('line 6: github.io: a public suffix'),
    expect.stringContaining('line 7: https://sites.google.com/: a whole shared host'),
    expect.stringContaining('line 8: google.com: a whole shared host'),
  ]);
  await expect(site.admin('threats', 'add', 'zip', ...PHISHING)).rejects.toThrow('--allow-broad');
  await site.admin('threats', 'add', 'zip', ...PHISHING, '--allow-broad');
  expect(await site.json('threats', 'explain', 'invoice.zip')).toMatchObject({
    verdict: 'malicious',
  });
});

test('adds to a list or replaces it, and leaves the other lists alone', async () => {
  await load('a.test\nb.test');
  await load('a.test', '--list', 'other');
  expect(await load('c.test')).toMatchObject({ added: 1, removed: 0 });

  const replaced = await load('c.test\nd.test', '--replace', '--category', 'malware');
  expect(replaced).toMatchObject({ added: 1, changed: 1, removed: 2 });
  expect(await hosts()).toEqual(['a.test', 'c.test', 'd.test']);
  expect(await site.admin('status')).toMatch(/feed\.txt +2 +just now\nother +1/);

  await expect(site.admin('threats', 'remove')).rejects.toThrow('Name a host');
  await expect(site.admin('threats', 'remove', 'www.a.test')).rejects.toThrow('No such entry');
  expect(await site.json('threats', 'remove', '--list', 'feed.txt')).toEqual({ removed: 2 });
  expect(await hosts()).toEqual(['a.test']);
});

test('a failed download neither replaces a list nor makes it look fresh', async () => {
  await load('a.test');
  const before = await site.json('status');
  await expect(load('', '--replace')).rejects.toThrow('no usable entry');
  await expect(load('<html>\ncdn.test\n</html>', '--replace')).rejects.toThrow('Most lines');
  await expect(load('x'.repeat(2e6), '--replace')).rejects.toThrow('one host or URL on each line');
  await expect(site.admin('threats', 'import', 'gone.txt', ...PHISHING)).rejects.toThrow(
    /^error: .*gone.txt'\n$/,
  );
  expect(await site.json('status')).toEqual(before);
  expect(await hosts()).toEqual(['a.test']);
});

test.each([
  ['reading its file', 'COPY staged%', (stdin, text) => stdin.write(text)],
  ['about to commit', '%ANALYZE threats', (stdin, text) => stdin.end(text)],
])(
  'checks go on while an import is %s, and killing it changes nothing',
  async (_when, step, feed) => {
    await load('old.test');
    const before = await site.json('status');
    const server = await site.serve();
    const verdicts = () =>
      Promise.all(
        ['old', 'new-1'].map(async (name) => (await server.check(`http://${name}.test`)).verdict),
      );

    // This lock lets the import write every row, and holds it at its last step.
    await site.sql('BEGIN; LOCK threats IN SHARE UPDATE EXCLUSIVE MODE');
    const importing = site.startAdmin(
      'threats',
      'import',
      '-',
      '--list',
      'feed.txt',
      '--replace',
      ...PHISHING,
    );
    feed(importing.child.stdin, Array.from({ length: 2000 }, (_, n) => `new-${n}.test\n`).join(''));
    await until(async () => {
      await site.sql('SELECT pg_stat_clear_snapshot()');
      const running = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE '${step}'`;
      return (await site.sql(running)).length;
    });
    expect(await verdicts()).toEqual(['malicious', 'safe']);

    importing.child.kill('SIGKILL');
    await importing.ended;
    await site.sql('COMMIT');
    await site.sql('BEGIN; LOCK threat_lists; COMMIT');
    expect(await hosts()).toEqual(['old.test']);
    expect(await site.json('status')).toEqual(before);

    await load('new-1.test', '--replace');
    expect(await verdicts()).toEqual(['safe', 'malicious']);
  },
);

test.each([',', ';', '|'])(
  'a table with %s between its columns replaces no list',
  async (separator) => {
    await load('a.test');
    const table = 'url,threat\nhttp://b.test/login,phishing\nhttp://c.test/?id=1,malware';
    await expect(load(table.replaceAll(',', separator), '--replace')).rejects.toThrow(
      'several columns',
    );
    expect(await hosts()).toEqual(['a.test']);
  },
);

test('a wildcard path covers its host, and an allowed fragment does not clear it', async () => {
  await load('a.test/*');
  const allowed = ['--verdict', 'safe', '--category', 'business'];
  await expect(site.admin('threats', 'add', 'https://a.test/#/page', ...allowed)).rejects.toThrow(
    'wider',
  );
  expect((await site.json('threats', 'explain', 'a.test/login')).verdict).toBe('malicious');
});

test('an entry added by hand does not make an old import look fresh', async () => {
  await load('a.test');
  await site.sql("UPDATE threat_lists SET updated_at = now() - interval '200 days'");
  await site.admin('threats', 'add', 'b.test', ...PHISHING);
  expect((await site.json('status')).threatList.state).toBe('stale');
});
