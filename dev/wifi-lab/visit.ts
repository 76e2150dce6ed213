import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { DetailedPeerCertificate, TLSSocket } from 'node:tls';

const MAX_REDIRECTS = 5;

/** Sends every connection to a loopback port, whatever its host, and says which roots to trust. */
export interface LabRoute {
  roots: string[];
  portFor(url: URL): number;
}

export interface VisitOptions {
  signal: AbortSignal;
  followRedirects: boolean;
  pins?: Record<string, readonly string[]>;
  /** Without one, the request goes to the host itself and Node's own roots are trusted. */
  route?: LabRoute;
}

export interface ChainLink {
  name: string;
  pin: string;
}

export interface Visit {
  url: string;
  status: number;
  contentLength: string | null;
  /** Empty over plain HTTP. */
  chain: ChainLink[];
}

export class PinMismatch extends Error {
  readonly host: string;

  constructor(host: string) {
    super(`The chain of ${host} holds none of its pins.`);
    this.host = host;
  }
}

export function holdsPin(chain: ChainLink[], pins: readonly string[]): boolean {
  return chain.some(({ pin }) => pins.includes(pin));
}

function chainFrom(certificate: DetailedPeerCertificate): ChainLink[] {
  const key = new X509Certificate(certificate.raw).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const pin = createHash('sha256').update(key).digest('base64');
  const issuer = certificate.issuerCertificate as DetailedPeerCertificate | undefined;
  const rest = issuer && issuer !== certificate ? chainFrom(issuer) : [];
  return [{ name: String(certificate.subject.CN), pin }, ...rest];
}

/** Requests a URL by a phone's rules: TLS 1.2 or later, a trusted chain, and only then the pins. */
export async function visit(url: URL, options: VisitOptions, redirects = 0): Promise<Visit> {
  const { signal, route } = options;
  const secure = url.protocol === 'https:';
  const request = (secure ? https : http).get(url, {
    signal,
    agent: false,
    minVersion: 'TLSv1.2',
    servername: url.hostname,
    headers: { host: url.host },
    ...(route && { hostname: '127.0.0.1', port: route.portFor(url), ca: route.roots }),
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const chain = secure ? chainFrom((response.socket as TLSSocket).getPeerCertificate(true)) : [];
  response.destroy();

  const pins = options.pins?.[url.hostname];
  if (secure && pins && !holdsPin(chain, pins)) throw new PinMismatch(url.hostname);

  const { location, 'content-length': contentLength = null } = response.headers;
  if (!options.followRedirects || !location) {
    return { url: url.href, status: response.statusCode ?? 0, contentLength, chain };
  }
  if (redirects === MAX_REDIRECTS) throw new Error('Too many redirects.');
  return visit(new URL(location, url), options, redirects + 1);
}
