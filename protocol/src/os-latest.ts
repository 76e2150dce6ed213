import { z } from 'zod';

import { lineOfText } from './text';

export const platformSchema = z.enum(['ios', 'android']);
export type Platform = z.infer<typeof platformSchema>;

export const versionSchema = lineOfText(64);

export const osLatestQuerySchema = z.object({ platform: platformSchema });

export const osLatestReplySchema = z.object({ platform: platformSchema, latest: versionSchema });
export type OsLatestReply = z.infer<typeof osLatestReplySchema>;
