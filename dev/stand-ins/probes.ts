import type { Probes } from '@/device/probes';

import type { RelayReply, RelayRequest } from '../wifi-lab/lab';
import { labTargets, type WifiScenario } from '../wifi-lab/scenarios';

/** iOS sends the pin event apart from the failure, and it can be the later of the two. */
const PIN_EVENT_DELAY_MS = 20;

interface ProbesOptions {
  /** The address that `startWifiLab` gave. Without one, every request fails. */
  labUrl?: string;
  scenario: () => WifiScenario;
}

export function createProbes({ labUrl, scenario }: ProbesOptions): Probes {
  const listeners = new Set<(host: string) => void>();
  let pins: RelayRequest['pins'] = {};

  async function relay(
    request: Omit<RelayRequest, 'scenario'>,
    signal: AbortSignal,
  ): Promise<RelayReply & { answered: true }> {
    if (!labUrl) throw new Error('Network Error');
    const response = await fetch(`${labUrl}/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...request, scenario: scenario() }),
      signal,
    });
    const reply = (await response.json()) as RelayReply;
    if (reply.answered) return reply;

    const host = reply.mismatchedHost;
    if (host) setTimeout(() => listeners.forEach((listener) => listener(host)), PIN_EVENT_DELAY_MS);
    throw new Error('Network Error');
  }

  return {
    targets: labTargets,
    async setPins(hosts) {
      if (hosts.some((target) => new Set(target.pins).size < 2)) {
        throw new Error('A host needs two distinct pins.');
      }
      pins = Object.fromEntries(hosts.map((target) => [target.host, target.pins]));
    },
    onPinMismatch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async requestPinned(url, signal) {
      return (await relay({ url, followRedirects: true, pins }, signal)).url;
    },
    async requestPlain(url, signal) {
      const reply = await relay({ url, followRedirects: false, pins: {} }, signal);
      return { status: reply.status, contentLength: reply.contentLength };
    },
  };
}
