import { installation } from '../testing/installation';

const site = installation();

test('serves the OS version that the administrator set, and none before', async () => {
  const server = await site.serve();
  const latest = (platform) => server.request(`/v1/os-latest?platform=${platform}`);
  expect((await latest('ios')).status).toBe(404);

  await site.admin('os', 'set', 'iOS', '17.5');
  await site.admin('os', 'set', 'ios', '17.5.1');
  expect(await latest('ios')).toEqual({ status: 200, body: { platform: 'ios', latest: '17.5.1' } });
  expect((await latest('android')).status).toBe(404);
  expect((await latest('windows')).status).toBe(400);
  await expect(site.admin('os', 'set', 'ios', '17,6')).rejects.toThrow(
    'must look like 16 or 17.5.1',
  );

  await site.sql("UPDATE os_versions SET updated_at = now() - interval '40 days 2 hours'");
  expect(await site.admin('status')).toMatch(/iOS +17\.5\.1 +40 days ago\nAndroid +not set +never/);
});

test('refuses what is not a web address, and bodies past the limit', async () => {
  const server = await site.serve();
  const status = async (body) => (await server.request('/v1/url-check', body)).status;
  for (const url of ['javascript:alert(1)', 'bad.test', 'https://', 'https://a\0b.test', 7]) {
    expect(await status({ url })).toBe(400);
  }
  expect(await status('{')).toBe(400);
  expect(await status({ url: `https://a.test/${'a/'.repeat(4900)}` })).toBe(200);
  expect(await status({ url: `https://a.test/${'a'.repeat(20_000)}` })).toBe(413);
});

test.each([
  ['each client behind a trusted proxy', '127.0.0.0/8', [200, 200, 429, 200]],
  ['the connection, whatever a client claims', '', [200, 200, 429, 429]],
])('limits the rate of %s', async (_whom, TRUSTED_PROXIES, expected) => {
  const server = await site.serve({ RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES });
  const statuses = [];
  for (const client of [1, 1, 1, 2]) {
    const headers = { 'x-forwarded-for': `203.0.113.${client}` };
    statuses.push(
      (await server.request('/v1/url-check', { url: 'http://a.test' }, headers)).status,
    );
  }
  expect(statuses).toEqual(expected);
});

test('forbids caching its answers, or showing one as a page', async () => {
  const { url } = await site.serve();
  const { headers } = await fetch(`${url}/v1/os-latest?platform=ios`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('lets a browser read answers only from an origin that was allowed', async () => {
  const allowed = async ({ url }, origin) =>
    (await fetch(`${url}/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  const [closed, open] = await Promise.all([
    site.serve(),
    site.serve({ ALLOWED_ORIGINS: 'https://a.test, http://localhost:8081/' }),
  ]);
  expect(await allowed(closed, 'http://localhost:8081')).toBeNull();
  expect(await allowed(open, 'http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed(open, 'https://other.test')).toBeNull();
});

test('describes its routes from the schemas, and has none for administrators', async () => {
  const { paths } = (await (await site.serve()).request('/openapi.json')).body;
  expect(Object.keys(paths)).toEqual([
    '/v1/url-check',
    '/v1/os-latest',
    '/v1/enroll',
    '/v1/report',
    '/health',
  ]);
  expect(paths['/v1/report'].post.requestBody.content['application/json'].schema.required).toEqual([
    'osVersion',
    'osState',
    'wifiResult',
    'safeState',
    'appVersion',
    'deviceId',
  ]);
});
