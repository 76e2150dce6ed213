import { createServer } from 'node:http';

import { z } from 'zod';

import { createClient } from './client';

const call = {
  path: '/v1/thing',
  bearer: 'sesame',
  body: {},
  reply: z.object({ ok: z.boolean() }),
};
let server;

async function clientOf(answer, onServerTime = () => {}) {
  server = createServer(answer);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return createClient(`http://127.0.0.1:${server.address().port}`, onServerTime);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('gives the reply and the server’s time', async () => {
  const onServerTime = jest.fn();
  const date = 'Tue, 14 Nov 2023 22:13:20 GMT';
  const client = await clientOf(
    (_, reply) => reply.writeHead(200, { date }).end('{"ok":true}'),
    onServerTime,
  );
  expect(await client(call)).toEqual({ ok: true });
  expect(onServerTime).toHaveBeenCalledWith(1_700_000_000_000);
});

test('asks the system not to keep the request', async () => {
  const asked = [];
  const client = await clientOf((request, reply) => {
    asked.push(request.headers['cache-control']);
    reply.end('{"ok":true}');
  });
  await client(call);
  expect(asked).toEqual(['no-store']);
});

test('follows no redirect', async () => {
  const paths = [];
  const client = await clientOf((request, reply) => {
    paths.push(request.url);
    reply.writeHead(307, { location: '/elsewhere' }).end();
  });
  await expect(client(call)).rejects.toMatchObject({ status: 307 });
  expect(paths).toEqual(['/v1/thing']);
});

test.each([
  [200, '<html>Sign in to the hotel’s Wi-Fi</html>'],
  [201, '{"ok":true}'],
  [503, '{"ok":true}'],
])('status %i with %s fails, without the token in the error', async (status, body) => {
  const client = await clientOf((_, reply) => reply.writeHead(status).end(body));
  const error = await client(call).catch((failure) => failure);
  expect(error.status).toBe(status);
  expect(JSON.stringify(error) + error.stack).not.toContain('sesame');
});

test('a reply that stops midway fails after eight seconds', async () => {
  let arrived;
  const arrival = new Promise((resolve) => (arrived = resolve));
  const client = await clientOf((_, reply) => reply.write('{"ok"', arrived));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  const failed = jest.fn();
  client(call).catch(failed);
  await arrival;
  await jest.advanceTimersByTimeAsync(7_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ status: null }));
});
