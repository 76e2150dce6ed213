import { osLatestReplySchema, type Platform } from '@merlon/protocol/os-latest';
import { z } from 'zod';

import type { Client } from './client';

export const osApi = {
  async latest(client: Client, platform: Platform): Promise<string> {
    const reply = osLatestReplySchema.extend({ platform: z.literal(platform) });
    return (await client({ path: '/v1/os-latest', query: { platform }, reply })).latest;
  },
};
