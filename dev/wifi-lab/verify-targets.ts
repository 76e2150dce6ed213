import type { PinnedTarget, ProbeTarget, ProbeTargets } from '@/device/probes';

import { holdsPin, type LabRoute, visit, type Visit } from './visit';

const TIMEOUT_MS = 10_000;
/** A release stays on phones for months, and its pins have to outlast it. */
const MIN_DAYS_LEFT = 180;
const DAY_MS = 86_400_000;

export interface Verification {
  subject: string;
  ok: boolean;
  details: string[];
}
type Outcome = Omit<Verification, 'subject'>;

/** Confirms everything that the Wi-Fi check assumes about its hosts on an honest network. */
export function verifyTargets(
  targets: ProbeTargets,
  { route, now }: { route?: LabRoute; now: number },
): Promise<Verification[]> {
  async function verify(
    scheme: 'http' | 'https',
    { host, path }: ProbeTarget,
    judge: (reply: Visit) => Outcome,
  ): Promise<Verification> {
    const subject = `${scheme}://${host}${path}`;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const url = new URL(`${subject}?${now}`);
      const reply = await visit(url, { route, signal, followRedirects: scheme === 'https' });
      return { subject, ...judge(reply) };
    } catch (error) {
      return { subject, ok: false, details: [signal.aborted ? 'Timed out.' : String(error)] };
    }
  }

  return Promise.all([
    ...targets.pinned.map((target) => verify('https', target, (reply) => judgePins(target, reply))),
    verify('http', targets.plain, ({ status }) => ({
      ok: status === 204,
      details: [`Answers ${status}; the portal probe needs 204.`],
    })),
    verify('https', targets.plain, () => ({
      ok: true,
      details: ['Has the trusted certificate that the control needs.'],
    })),
    {
      subject: `pinsExpireOn ${targets.pinsExpireOn}`,
      ok: Date.parse(targets.pinsExpireOn) - now >= MIN_DAYS_LEFT * DAY_MS,
      details: [`Must be at least ${MIN_DAYS_LEFT} days away.`],
    },
  ]);
}

function judgePins({ host, pins }: PinnedTarget, { url, chain }: Visit): Outcome {
  if (new URL(url).origin !== `https://${host}`) return { ok: false, details: [`Ends on ${url}`] };
  return {
    ok: holdsPin(chain, pins),
    details: chain.map(
      ({ name, pin }) => `${pin}  ${name}${pins.includes(pin) ? ' (pinned)' : ''}`,
    ),
  };
}
