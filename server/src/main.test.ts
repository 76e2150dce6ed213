import { startDatabaseProxy } from './testing/database-proxy';
import { installation, PHISHING } from './testing/installation';
import { until } from './testing/programs';

const site = installation();

test('names every wrong setting at start, and quotes no value', async () => {
  const { code, stderr } = await site.startServer({
    DATABASE_URL: 'mysql://admin:hunter2@localhost/x',
    PORT: 'eighty',
    TRUSTED_PROXIES: 'true',
    ALLOWED_ORIGINS: '*',
    REPORT_RETENTION_DAYS: '0',
  }).ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL must .* PORT must .* TRUSTED_PROXIES must .* ALLOWED_ORIGINS must .* REPORT_RETENTION_DAYS must/,
  );
  expect(stderr).not.toContain('hunter2');
});

test('names a database password that is not percent-encoded, and quotes none of it', async () => {
  const DATABASE_URL = 'postgresql://admin:hunter#2@127.0.0.1/x';
  const { code, stderr } = await site.startServer({ DATABASE_URL }).ended;
  expect(code).toBe(1);
  expect(stderr).toContain('percent-encoded');
  expect(stderr).not.toContain('hunter');
});

test('says in one line that the database is out of reach', async () => {
  const proxy = await startDatabaseProxy(site.databaseUrl);
  proxy.set('down');
  const { code, stderr } = await site.startServer({ DATABASE_URL: proxy.url }).ended;
  proxy.close();
  expect(code).toBe(1);
  expect(stderr).toMatch(/^error: Cannot reach the database at DATABASE_URL: .+\n$/);
});

test.each(['down', 'frozen'])(
  'answers 503 while PostgreSQL is %s, then recovers',
  async (state) => {
    await site.admin('threats', 'add', 'bad.test', ...PHISHING);
    const phone = await site.invite();
    const proxy = await startDatabaseProxy(site.databaseUrl);
    try {
      const server = await site.serve({ DATABASE_URL: proxy.url });
      await server.enroll(phone);
      expect(await server.check('https://fine.test')).toMatchObject({ verdict: 'safe' });

      proxy.set(state);
      const answers = await Promise.all([
        server.request('/v1/url-check', { url: 'https://fine.test' }),
        server.request('/v1/os-latest?platform=ios'),
        server.request('/health'),
        server.enroll(phone),
        server.report(phone),
      ]);
      const unavailable = { status: 503, body: { message: 'The database is unavailable.' } };
      expect(answers).toEqual(Array(5).fill(unavailable));

      proxy.set('up');
      expect(await server.check('https://bad.test')).toMatchObject({ verdict: 'malicious' });
      expect((await server.report(phone)).status).toBe(200);
    } finally {
      proxy.close();
    }
  },
);

test('outlives PostgreSQL ending its idle connections, as a shutdown does', async () => {
  const server = await site.serve();
  await server.request('/health');
  await site.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                  WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()`);
  await until(async () => (await server.request('/health')).status === 200);
  expect(server.child.exitCode).toBeNull();
});

test('finishes the requests in hand before it stops', async () => {
  await site.admin('os', 'set', 'ios', '26.2');
  const server = await site.serve();
  await site.sql('BEGIN; LOCK os_versions');
  const answer = server.request('/v1/os-latest?platform=ios');
  const waiting = "SELECT FROM pg_locks WHERE relation = 'os_versions'::regclass AND NOT granted";
  await until(async () => (await site.sql(waiting)).length);

  server.child.kill('SIGTERM');
  await until(() => server.output.stdout.includes('Stopping'));
  await site.sql('COMMIT');
  expect((await answer).status).toBe(200);
  expect((await server.ended).code).toBe(0);
});

test('logs no URL, host, token or client address, whatever fails', async () => {
  const phone = await site.invite();
  const server = await site.serve({ TRUSTED_PROXIES: '127.0.0.1' });
  const from = { 'x-forwarded-for': '203.0.113.7' };
  const visit = async () => {
    await server.request('/v1/url-check', { url: 'https://private.test/private' }, from);
    await server.request('/v1/url-check', { url: 'https://private.test:private' }, from);
    await server.request('/v1/url-check', '{"url": private', from);
    await server.request('/private', undefined, from);
    await server.enroll(phone);
    await server.report(phone);
  };
  await visit();
  await site.sql('DROP TABLE threats, devices CASCADE');
  await visit();

  server.child.kill('SIGTERM');
  const { stdout, stderr } = await server.ended;
  expect(stdout).toContain('The database is unavailable.');
  for (const secret of ['private', '203.0.113.7', phone.token, phone.deviceId]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
