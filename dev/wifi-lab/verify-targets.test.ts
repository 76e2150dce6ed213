import { once } from 'node:events';
import tls from 'node:tls';

import { labTargets, wifiScenarios } from './scenarios';
import { startLabServers } from './servers';
import { verifyTargets } from './verify-targets';

let servers;
beforeAll(async () => void (servers = await startLabServers()));
afterAll(() => servers.close());

async function failures(scenario, now = Date.now()) {
  const route = servers.routeThrough(wifiScenarios[scenario]);
  const results = await verifyTargets(labTargets, { route, now });
  return results.filter(({ ok }) => !ok).map(({ subject, details }) => `${subject} ${details}`);
}

test('an honest network passes', async () => {
  expect(await failures('healthy')).toEqual([]);
});

test.each([
  ['wrongPin', /first\.wifi-lab\.test.*= {2}Other trusted root$/],
  ['selfSigned', /first\.wifi-lab\.test.*self-signed/],
  ['oldTls', /first\.wifi-lab\.test.*protocol/],
  ['toPlainHttp', /Ends on http:\/\/second\.wifi-lab\.test/],
  ['portalRedirect', /Answers 302/],
  ['oneHostBlocked', /second\.wifi-lab\.test/],
])('%s fails and says why', async (scenario, reason) => {
  expect(await failures(scenario)).toContainEqual(expect.stringMatching(reason));
});

test('pins that expire soon fail', async () => {
  const monthBefore = Date.parse(labTargets.pinsExpireOn) - 30 * 86_400_000;
  expect(await failures('healthy', monthBefore)).toEqual([expect.stringMatching(/^pinsExpireOn/)]);
});

test('the TLS 1.0 server is refused for its version alone', async () => {
  const url = new URL(`https://${labTargets.pinned[0].host}`);
  const route = servers.routeThrough(wifiScenarios.oldTls);
  const socket = tls.connect(route.portFor(url), '127.0.0.1', {
    servername: url.hostname,
    ca: route.roots,
    minVersion: 'TLSv1',
    ciphers: 'DEFAULT@SECLEVEL=0',
  });
  await once(socket, 'secureConnect');
  expect(socket.getProtocol()).toBe('TLSv1');
  socket.destroy();
});
