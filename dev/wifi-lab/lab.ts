import cors from '@fastify/cors';
import Fastify from 'fastify';

import type { PlainReply } from '@/device/probes';

import { type WifiScenario, wifiScenarios } from './scenarios';
import { startLabServers } from './servers';
import { PinMismatch, visit } from './visit';

/** Each request names its scenario, so tests that run side by side can share one lab. */
export interface RelayRequest {
  scenario: WifiScenario;
  url: string;
  followRedirects: boolean;
  pins: Record<string, readonly string[]>;
}

/** All that a phone's libraries tell: a failure has no reason, except for a pin mismatch. */
export type RelayReply =
  | ({ answered: true; url: string } & PlainReply)
  | { answered: false; mismatchedHost: string | null };

export interface WifiLab {
  url: string;
  close(): Promise<void>;
}

/**
 * Starts the lab's servers and a relay in front of them. A browser cannot pin a certificate, so
 * the stand-in has the relay make its requests. They reach the lab's servers and nothing else.
 */
export async function startWifiLab({ port = 0 }: { port?: number } = {}): Promise<WifiLab> {
  const servers = await startLabServers();
  const relay = Fastify({ forceCloseConnections: true });
  relay.addHook('onClose', servers.close);
  await relay.register(cors);

  relay.post<{ Body: RelayRequest }>('/request', async ({ body }, reply): Promise<RelayReply> => {
    const network = wifiScenarios[body.scenario];
    const caller = new AbortController();
    reply.raw.on('close', () => caller.abort());
    try {
      const { url, status, contentLength } = await visit(new URL(body.url), {
        signal: caller.signal,
        followRedirects: body.followRedirects,
        pins: network.ignoresPins ? {} : body.pins,
        route: servers.routeThrough(network),
      });
      return { answered: true, url, status, contentLength };
    } catch (error) {
      return { answered: false, mismatchedHost: error instanceof PinMismatch ? error.host : null };
    }
  });

  try {
    return { url: await relay.listen({ host: '127.0.0.1', port }), close: () => relay.close() };
  } catch (error) {
    await relay.close();
    throw error;
  }
}
