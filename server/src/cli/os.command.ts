import { type Platform, platformSchema } from '@merlon/protocol/os-latest';
import type { Command } from 'commander';
import { z } from 'zod';

import { PLATFORM_NAMES, setLatestOs } from '../os-feed';
import { parsedBy, run } from './run';

const typedPlatform = z
  .string()
  .toLowerCase()
  .pipe(z.enum(platformSchema.options, 'must be ios or android'));
const typedVersion = z.string().regex(/^\d{1,4}(\.\d{1,4}){0,3}$/, 'must look like 16 or 17.5.1');

export function addOsCommands(program: Command): void {
  program
    .command('os')
    .description('the latest OS versions, which phones compare their own with')
    .command('set')
    .description('set the latest version of a platform')
    .argument('<platform>', 'ios or android', parsedBy(typedPlatform))
    .argument('<version>', 'such as 16 or 17.5.1', parsedBy(typedVersion))
    .action((platform: Platform, latest: string) =>
      run(program, async (db) => {
        await setLatestOs(db, { platform, latest });
        return {
          json: { platform, latest },
          text: () => `The latest ${PLATFORM_NAMES[platform]} version is now ${latest}.`,
        };
      }),
    );
}
