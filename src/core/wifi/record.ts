import { wifiResultSchema } from '@merlon/protocol/managed';
import { z } from 'zod';

import type { Connection } from '@/device/network';

const findingSchema = z.object({
  code: z.enum([
    'offline',
    'cellular',
    'otherNetwork',
    'vpn',
    'networkChanged',
    'captivePortal',
    'noPortal',
    'pinsExpired',
    'pinMismatch',
    'diverted',
    'handshakeFailed',
    'refused',
    'timedOut',
    'verified',
    'pinningProved',
    'pinningUnproved',
  ]),
  host: z.string().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

export const wifiCheckSchema = z.object({
  id: z.string(),
  ranAt: z.number(),
  ssid: z.string().nullable(),
  /** The phone's address on that network, which tells networks apart when they show no name. */
  address: z.string().nullable(),
  result: wifiResultSchema,
  findings: z.array(findingSchema),
});
export type WifiCheck = z.infer<typeof wifiCheckSchema>;
export type WifiVerdict = Pick<WifiCheck, 'result' | 'findings'>;

type NetworkMarks = Pick<Connection, 'ssid' | 'address'>;

/** A mark that the system withheld on either occasion tells nothing. */
export function looksLikeSameNetwork(one: NetworkMarks, other: NetworkMarks): boolean {
  return (['ssid', 'address'] as const).every(
    (mark) => one[mark] === null || other[mark] === null || one[mark] === other[mark],
  );
}

/** Whether the check ran on the connection that the phone has now. */
export function ranOn(check: WifiCheck, connection: Connection): boolean {
  if (check.result === 'not_wifi') return connection.kind !== 'wifi';
  return connection.kind === 'wifi' && looksLikeSameNetwork(check, connection);
}

/**
 * The check to show beside this connection, from a list with the newest first. A verdict never
 * carries over to another network; a failure may, as it vouches for none.
 */
export function checkToShow(checks: WifiCheck[], connection: Connection): WifiCheck | undefined {
  const [last] = checks;
  return last?.result === 'failed' ? last : checks.find((check) => ranOn(check, connection));
}

export function reachedVerdict({ result }: WifiCheck): boolean {
  return result === 'safe' || result === 'suspicious';
}

/** The newest check's result, except that a failure lifts no warning about its network. */
export function standingResult(checks: WifiCheck[]): WifiCheck['result'] | null {
  const [last] = checks;
  if (last?.result !== 'failed') return last?.result ?? null;
  const verdict = checks.find(
    (check) => reachedVerdict(check) && looksLikeSameNetwork(check, last),
  );
  return verdict?.result === 'suspicious' ? 'suspicious' : 'failed';
}
