import type { PlainReply, Probes, ProbeTarget } from '@/device/probes';

/** Well-formed pins that no key has. iOS wants two. */
const WRONG_PINS = [`${'A'.repeat(43)}=`, `${'/'.repeat(42)}8=`];
const TIMEOUT_MS = 10_000;
/** How long a failed request waits for its pin event, which iOS may send afterwards. */
const PIN_EVENT_WAIT_MS = 400;

export type HostOutcome = 'verified' | 'pinMismatch' | 'diverted' | 'refused' | 'timedOut';

export interface Observations {
  plain: 'passed' | 'portal' | 'unanswered';
  hosts: { host: string; outcome: HostOutcome }[];
  /** A host that was pinned with wrong keys on purpose raised its pin event. */
  pinningProved: boolean;
}

export const PROBE_STEPS = ['portal', 'certificates', 'control'] as const;
export type ProbeStep = (typeof PROBE_STEPS)[number];

export interface ObserveOptions {
  /** Unique to this check, so that no HTTP cache can answer in the network's place. */
  nonce: string;
  onStepDone: (step: ProbeStep) => void;
  timeoutMs?: number;
}

type Attempt<Answer> = { answer: Answer } | 'refused' | 'timedOut';

/** Uses a timer of its own, because Android reports a time-out like any other failure. */
function attempt<Answer>(
  request: (signal: AbortSignal) => Promise<Answer>,
  timeoutMs: number,
): Promise<Attempt<Answer>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Attempt<Answer>>((resolve) => {
    timer = setTimeout(() => resolve('timedOut'), timeoutMs);
    request(controller.signal).then(
      (answer) => resolve({ answer }),
      () => resolve('refused'),
    );
  }).finally(() => {
    clearTimeout(timer);
    controller.abort();
  });
}

function readPlain(reply: Attempt<PlainReply>): Observations['plain'] {
  if (typeof reply === 'string') return 'unanswered';
  const { status, contentLength } = reply.answer;
  if (status === 204) return 'passed';
  const sendsElsewhere = (status >= 300 && status < 400) || status === 511;
  return sendsElsewhere || contentLength !== '0' ? 'portal' : 'unanswered';
}

/** Makes the check's requests side by side. Rejects, with none made, when pinning cannot start. */
export async function observe(probes: Probes, options: ObserveOptions): Promise<Observations> {
  const { nonce, onStepDone, timeoutMs = TIMEOUT_MS } = options;
  const { pinned, plain } = probes.targets;
  const urlOf = (scheme: string, { host, path }: ProbeTarget): string =>
    `${scheme}://${host}${path}?${nonce}`;

  async function tryHost(target: ProbeTarget): Promise<HostOutcome> {
    let unsubscribe: (() => void) | undefined;
    const pinEvent = new Promise<void>((resolve) => {
      unsubscribe = probes.onPinMismatch((host) => host === target.host && resolve());
    });
    try {
      const url = urlOf('https', target);
      const reply = await attempt((signal) => probes.requestPinned(url, signal), timeoutMs);
      if (typeof reply !== 'string') {
        return `${reply.answer}/`.startsWith(`https://${target.host}/`) ? 'verified' : 'diverted';
      }
      const event = await attempt(() => pinEvent, PIN_EVENT_WAIT_MS);
      return event === 'timedOut' ? reply : 'pinMismatch';
    } finally {
      unsubscribe?.();
    }
  }

  // One failure can be a dropped packet, which must not read as an attack.
  async function probeHost(target: ProbeTarget): Promise<Observations['hosts'][number]> {
    const first = await tryHost(target);
    return { host: target.host, outcome: first === 'refused' ? await tryHost(target) : first };
  }

  const step = <Result>(name: ProbeStep, work: Promise<Result>): Promise<Result> =>
    work.finally(() => onStepDone(name));
  const askPlain = (signal: AbortSignal): Promise<PlainReply> =>
    probes.requestPlain(urlOf('http', plain), signal);

  await probes.setPins([...pinned, { ...plain, pins: WRONG_PINS }]);
  const [plainReply, hosts, control] = await Promise.all([
    step('portal', attempt(askPlain, timeoutMs)),
    step('certificates', Promise.all(pinned.map(probeHost))),
    step('control', probeHost(plain)),
  ]);
  return { plain: readPlain(plainReply), hosts, pinningProved: control.outcome === 'pinMismatch' };
}
