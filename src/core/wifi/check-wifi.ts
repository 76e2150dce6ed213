import type { Device } from '@/device/device';
import type { Connection } from '@/device/network';

import { judgeConnection, judgeObservations, verdictOf } from './judge';
import { observe, type ObserveOptions } from './observe';
import { looksLikeSameNetwork, type WifiVerdict } from './record';

/** Tests the connection that the phone was on a moment ago for signs of interception. */
export async function checkWifi(
  { network, probes, clock }: Pick<Device, 'network' | 'probes' | 'clock'>,
  before: Connection,
  options: ObserveOptions,
): Promise<WifiVerdict> {
  const untestable = judgeConnection(before);
  if (untestable) return untestable;

  const seen = await observe(probes, options).catch(() => null);
  if (!seen) return verdictOf('failed', 'pinningUnproved');

  const after = await network.connection();
  if (judgeConnection(after) || !looksLikeSameNetwork(before, after)) {
    return verdictOf('failed', 'networkChanged');
  }
  return judgeObservations(seen, clock.now() >= Date.parse(probes.targets.pinsExpireOn));
}
