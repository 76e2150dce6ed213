import { ALLOWED, installation, PHISHING } from '../testing/installation';

const site = installation();
const GAMBLING = ['--verdict', 'inappropriate', '--category', 'Gambling'];

const load = (name, rating, lines) =>
  site.admin('threats', 'import', site.write(name, lines.join('\n')), ...rating);

/** Asks for all at once, so that they share a query. */
async function expectVerdicts(expected) {
  const server = await site.serve();
  const answers = await Promise.all(
    Object.keys(expected).map(async (url) => [url, (await server.check(`https://${url}`)).verdict]),
  );
  expect(Object.fromEntries(answers)).toEqual(expected);
  return server;
}

test('a host entry covers its subdomains in any spelling, and nothing else', async () => {
  await load('a', PHISHING, ['bad.test', 'bücher.test', '192.0.2.1', '2001:db8::1']);
  const server = await expectVerdicts({
    'bad.test': 'malicious',
    'a.b.BAD.test.:8443/x?y#z': 'malicious',
    'good.test@ｂａｄ.test': 'malicious',
    'xn--bcher-kva.test': 'malicious',
    '3221225985': 'malicious',
    '[::ffff:192.0.2.1]': 'malicious',
    '[2001:DB8:0::1]': 'malicious',
    'notbad.test': 'safe',
    'bad.test.example.com': 'safe',
    'example.com/bad.test': 'safe',
    '192.0.2.10': 'safe',
  });
  expect(await server.check('https://Example.com/x')).toEqual({
    host: 'example.com',
    verdict: 'safe',
    category: 'unlisted',
    ttlSeconds: 3600,
  });
});

test('a path entry matches whole segments, and its query if it has one', async () => {
  await load('a', PHISHING, [
    'files.test/a/login',
    'files.test/café/',
    'files.test/get?id=7&x=a%20b',
    'root.test/?p=1',
  ]);
  const server = await expectVerdicts({
    'files.test/a/login': 'malicious',
    'www.files.test/a/login/step2?x': 'malicious',
    'files.test//a/b/../%6cogin/': 'malicious',
    'files.test/caf%c3%a9': 'malicious',
    'files.test/get?x=a+b&utm=1&id=%37': 'malicious',
    'root.test?p=1': 'malicious',
    'files.test/a/login2': 'safe',
    'files.test/a': 'safe',
    'files.test/get?id=70&x=a+b': 'safe',
    'files.test/get': 'safe',
    'root.test': 'safe',
  });
  for (const url of ['https://files.test/a/login', 'https://cdn.files.test/']) {
    expect(await server.check(url)).toMatchObject({ ttlSeconds: 0 });
  }
});

test('the most specific entry wins, and the worse of two that cannot be ranked', async () => {
  await load('allow', ALLOWED, [
    ...['ok.bad.test', 'bad.test/about', 'bad.test/go?to=home', 'both.test'],
    ...['www.shop.test', 'blog.test/docs'],
  ]);
  await load('block', PHISHING, [
    ...['bad.test', 'evil.ok.bad.test', 'both.test', 'mistake.test'],
    ...['shop.test/pay', 'evil.blog.test'],
  ]);
  await load('adult', GAMBLING, ['both.test', 'casino.bad.test']);
  await site.admin('threats', 'add', 'mistake.test', ...ALLOWED);
  await expectVerdicts({
    'www.ok.bad.test': 'safe',
    'evil.ok.bad.test': 'malicious',
    'casino.bad.test': 'inappropriate',
    'bad.test/about/team': 'safe',
    'bad.test/about/..%2Flogin': 'malicious',
    'bad.test/go?to=home': 'safe',
    'bad.test/go?to=home&to=login': 'malicious',
    'both.test': 'malicious',
    'mistake.test': 'safe',
    'www.shop.test/pay': 'malicious',
    'evil.blog.test/docs': 'malicious',
  });

  const { matches } = await site.json('threats', 'explain', 'casino.bad.test/x');
  expect(matches).toEqual([
    {
      entry: 'bad.test',
      verdict: 'malicious',
      category: 'phishing',
      list: 'block',
      decides: false,
    },
    {
      entry: 'casino.bad.test',
      verdict: 'inappropriate',
      category: 'gambling',
      list: 'adult',
      decides: true,
    },
  ]);
});

test('an empty or old list vouches for nothing, and the log and health route say so', async () => {
  const server = await site.serve();
  async function expectList(state, verdict, ttlSeconds) {
    expect(await server.check('https://fine.test')).toMatchObject({ verdict, ttlSeconds });
    expect((await server.request('/health')).body.threatList.state).toBe(state);
    expect((await site.json('status')).threatList.state).toBe(state);
  }
  expect(server.output.stdout).toContain('The threat list is empty');
  await site.admin('threats', 'add', 'ours.test', ...ALLOWED);
  await expectList('empty', 'unknown', 0);

  await site.admin('threats', 'add', 'bad.test', ...PHISHING);
  await expectList('fresh', 'safe', 3600);

  await site.sql("UPDATE threat_lists SET updated_at = now() - interval '31 days'");
  await site.admin('threats', 'add', 'also-ours.test', ...ALLOWED);
  await expectList('stale', 'unknown', 0);
  expect(await server.check('https://bad.test')).toMatchObject({ verdict: 'malicious' });
  const patient = await site.serve({ THREAT_LIST_MAX_AGE_DAYS: '60' });
  expect(await patient.check('https://fine.test')).toMatchObject({ verdict: 'safe' });

  await site.admin('threats', 'remove', 'https://BAD.test/');
  await expectList('empty', 'unknown', 0);
});
