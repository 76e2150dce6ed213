import { execFileSync } from 'node:child_process';

import { SAMPLE_PASSWORD } from './pack';

/** Runs `keepassxc-cli` on safes that have the sample password, and throws if it fails. */
export function keepassxc(command: string, ...parameters: string[]): string {
  return execFileSync('keepassxc-cli', [command, ...parameters], {
    input: `${SAMPLE_PASSWORD}\n`.repeat(2),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
