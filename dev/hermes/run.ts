/** Gives the core the same jobs on Node, where the tests hold it right, and on Hermes. */
import { inspect, isDeepStrictEqual } from 'node:util';

import { createMemoryPhone } from '../stand-ins/memory-phone';
import { buildScript, runOnHermes } from './hermes';
import { sampleJobs } from './samples';
import { deviceOn, runJobs } from './tasks';

async function main(): Promise<void> {
  const { device } = createMemoryPhone();
  const jobs = await sampleJobs(deviceOn(device));
  const onNode = await runJobs(device, jobs);
  const onHermes = runOnHermes(buildScript(), jobs);

  const faults = onNode
    .map((node, index) => ({ job: jobs[index], node, hermes: onHermes[index] }))
    .filter(({ node, hermes }) => 'error' in node || !isDeepStrictEqual(node, hermes));
  for (const fault of faults) console.error(inspect(fault, { depth: null, maxStringLength: 800 }));
  console.log(`${jobs.length - faults.length} of ${jobs.length} jobs agree on Node and Hermes.`);
  process.exitCode = faults.length === 0 ? 0 : 1;
}

void main();
