import { startStandInBackend } from './stand-in-backend';

let backend;
beforeAll(async () => (backend = await startStandInBackend()));
afterEach(() => void backend.reset());
afterAll(() => backend.close());

const send = (path, body, { method = 'POST', headers, signal } = {}) =>
  fetch(backend.url + path, {
    method,
    signal,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
const check = (options) => send('/v1/url-check', { url: 'https://BAD.test/x' }, options);

test('gives a fixed verdict per host, which a browser on loopback may read', async () => {
  const response = await check({ headers: { origin: 'http://localhost:8081' } });
  expect(await response.json()).toMatchObject({ host: 'bad.test', verdict: 'malicious' });
  expect(response.headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
  expect(response.headers.get('access-control-expose-headers')).toBe('date');
});

test('fails as it is told, in process or over HTTP', async () => {
  await send('/control', { failure: 503 }, { method: 'PATCH' });
  expect((await check()).status).toBe(503);
  backend.configure({ failure: 'drop' });
  await expect(check()).rejects.toThrow('fetch failed');
  backend.configure({ failure: 'hang' });
  await expect(check({ signal: AbortSignal.timeout(100) })).rejects.toThrow('timeout');
  expect((await send('/control', { failur: 503 }, { method: 'PATCH' })).status).toBe(400);
});

test('records a report as it was sent, also one that it refuses', async () => {
  backend.configure({ reportFailure: 403, allowUnenroll: false });
  const response = await send(
    '/v1/report',
    { extra: 1 },
    { headers: { authorization: 'Bearer t' } },
  );
  expect(await response.json()).toEqual({ ok: false, error: 'revoked', allowUnenroll: false });
  expect(backend.reports).toEqual([{ body: { extra: 1 }, authorization: 'Bearer t' }]);
});
