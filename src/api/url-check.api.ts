import { type UrlCheckReply, urlCheckReplySchema } from '@merlon/protocol/url-check';

import type { Client } from './client';

export const urlCheckApi = {
  check: (client: Client, url: string): Promise<UrlCheckReply> =>
    client({ path: '/v1/url-check', body: { url }, reply: urlCheckReplySchema }),
};
