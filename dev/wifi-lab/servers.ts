import { once } from 'node:events';
import http, { type RequestListener } from 'node:http';
import https from 'node:https';
import net, { type AddressInfo } from 'node:net';

import { issueAuthority, issueServer } from './certificates';
import { type LabNetwork, type LabServer, labTargets } from './scenarios';
import type { LabRoute } from './visit';

export interface LabServers {
  routeThrough(network: LabNetwork): LabRoute;
  close(): Promise<void>;
}

const noContent: RequestListener = (_request, response) => response.writeHead(204).end();
const signInPage: RequestListener = (_request, response) => response.end('<h1>Sign in</h1>');
const toSignInPage: RequestListener = (_request, response) =>
  response.writeHead(302, { location: 'http://portal.wifi-lab.test/' }).end();
const toPlainHttp: RequestListener = (request, response) =>
  response.writeHead(302, { location: `http://${request.headers.host}/` }).end();

function serverFor(url: URL, { secure, secondHost, plain }: LabNetwork): LabServer {
  if (url.protocol === 'http:') return plain ?? 'noContent';
  return secondHost && url.hostname === labTargets.pinned[1].host ? secondHost : secure;
}

/** Starts one loopback server for each way in which a network can answer. */
export async function startLabServers(): Promise<LabServers> {
  const hosts = [...labTargets.pinned, labTargets.plain].map(({ host }) => host);
  const pinnedRoot = await issueAuthority('Pinned root');
  const otherRoot = await issueAuthority('Other trusted root');
  const intermediate = await issueAuthority('Intermediate', pinnedRoot);
  const genuine = await issueServer('Genuine host', hosts, intermediate);
  const interceptor = await issueServer('Interceptor', hosts, otherRoot);
  const selfSigned = await issueServer('Self-signed', hosts);

  const servers: Record<LabServer, net.Server> = {
    genuine: https.createServer(genuine.pem, noContent),
    interceptor: https.createServer(interceptor.pem, noContent),
    selfSigned: https.createServer(selfSigned.pem, noContent),
    oldTls: https.createServer(
      { ...genuine.pem, minVersion: 'TLSv1', maxVersion: 'TLSv1', ciphers: 'DEFAULT@SECLEVEL=0' },
      noContent,
    ),
    toPlainHttp: https.createServer(genuine.pem, toPlainHttp),
    noContent: http.createServer(noContent),
    portalRedirect: http.createServer(toSignInPage),
    portalPage: http.createServer(signInPage),
    silent: net.createServer((socket) => socket.on('error', () => socket.destroy()).resume()),
    blocked: net.createServer((socket) => socket.resetAndDestroy()),
  };
  const all = Object.values(servers);
  await Promise.all(all.map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));

  return {
    routeThrough: (network) => ({
      roots: [pinnedRoot.pem.cert, otherRoot.pem.cert],
      portFor: (url) => (servers[serverFor(url, network)].address() as AddressInfo).port,
    }),
    async close() {
      await Promise.all(all.map((server) => once(server.close(), 'close')));
    },
  };
}
