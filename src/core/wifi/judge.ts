import type { Connection } from '@/device/network';

import type { Finding, WifiVerdict } from './record';
import type { HostOutcome, Observations } from './observe';

export function verdictOf(result: WifiVerdict['result'], code: Finding['code']): WifiVerdict {
  return { result, findings: [{ code }] };
}

/** Why this connection cannot be tested, or null when it can. */
export function judgeConnection({ kind, vpn }: Connection): WifiVerdict | null {
  if (kind === 'none') return verdictOf('not_wifi', 'offline');
  if (kind === 'cellular') return verdictOf('not_wifi', 'cellular');
  // A VPN can hide what kind of network carries it.
  if (vpn) return verdictOf('failed', 'vpn');
  return kind === 'wifi' ? null : verdictOf('not_wifi', 'otherNetwork');
}

/** The first rule that matches wins. */
export function judgeObservations(seen: Observations, pinsExpired: boolean): WifiVerdict {
  const hostsThat = (...outcomes: HostOutcome[]): Finding[] =>
    seen.hosts
      .filter(({ outcome }) => outcomes.includes(outcome))
      .map(({ host, outcome }) => ({ code: outcome, host }));
  const bothHosts = (outcome: HostOutcome): boolean =>
    seen.hosts.every((host) => host.outcome === outcome);

  if (seen.plain === 'portal') return verdictOf('suspicious', 'captivePortal');
  if (pinsExpired && hostsThat('pinMismatch').length > 0) return verdictOf('failed', 'pinsExpired');

  const intercepted = hostsThat('pinMismatch', 'diverted');
  if (intercepted.length > 0) return { result: 'suspicious', findings: intercepted };

  if (bothHosts('refused') && seen.plain === 'passed') {
    const findings = seen.hosts.map(({ host }): Finding => ({ code: 'handshakeFailed', host }));
    return { result: 'suspicious', findings };
  }

  if (bothHosts('verified') && seen.pinningProved) {
    const findings = hostsThat('verified');
    if (seen.plain === 'passed') findings.push({ code: 'noPortal' });
    return { result: 'safe', findings: [...findings, { code: 'pinningProved' }] };
  }

  const unreached = hostsThat('refused', 'timedOut');
  return unreached.length > 0
    ? { result: 'failed', findings: unreached }
    : verdictOf('failed', 'pinningUnproved');
}
