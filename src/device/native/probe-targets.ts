import configured from '@/constants/probe-targets.json';

import type { PinnedTarget, ProbeTarget, ProbeTargets } from '../probes';

function pinnedTarget(target: ProbeTarget & { roots: Record<string, string> }): PinnedTarget {
  return { host: target.host, path: target.path, pins: Object.values(target.roots) };
}

export const builtInTargets: ProbeTargets = {
  pinned: [pinnedTarget(configured.first), pinnedTarget(configured.second)],
  plain: configured.plain,
  pinsExpireOn: configured.pinsExpireOn,
};
