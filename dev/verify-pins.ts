import { Option, program } from 'commander';

import { builtInTargets } from '@/device/native/probe-targets';

import { labTargets, type WifiScenario, wifiScenarios } from './wifi-lab/scenarios';
import { startLabServers } from './wifi-lab/servers';
import { type Verification, verifyTargets } from './wifi-lab/verify-targets';

async function verifyLab(scenario: WifiScenario, now: number): Promise<Verification[]> {
  const servers = await startLabServers();
  const route = servers.routeThrough(wifiScenarios[scenario]);
  return verifyTargets(labTargets, { route, now }).finally(servers.close);
}

void program
  .name('verify-pins')
  .description('Checks src/constants/probe-targets.json against its hosts. Use a trusted network.')
  .addOption(
    new Option('--lab <scenario>', 'check the loopback lab instead').choices(
      Object.keys(wifiScenarios),
    ),
  )
  .action(async ({ lab }: { lab?: WifiScenario }) => {
    const now = Date.now();
    const results = await (lab ? verifyLab(lab, now) : verifyTargets(builtInTargets, { now }));
    for (const { subject, ok, details } of results) {
      console.log([`${ok ? 'ok  ' : 'FAIL'}  ${subject}`, ...details].join('\n      '));
    }
    if (!results.every(({ ok }) => ok)) process.exitCode = 1;
  })
  .parseAsync();
