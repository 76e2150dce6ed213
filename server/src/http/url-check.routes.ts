import { canonicalUrl } from '@merlon/protocol/canonical-url';
import { urlCheckReplySchema, urlCheckRequestSchema } from '@merlon/protocol/url-check';

import { createUrlChecker } from '../threats/check';
import { commonProblems } from './errors';
import type { Routes } from './routes';

export const urlCheckRoutes: Routes = async (app, { db, config }) => {
  const check = createUrlChecker(db, config.THREAT_LIST_MAX_AGE_DAYS);
  const schema = {
    summary: 'Judge a URL by the threat list',
    body: urlCheckRequestSchema,
    response: { 200: urlCheckReplySchema, ...commonProblems },
  };

  app.post('/v1/url-check', { schema }, async (request, reply) => {
    const url = canonicalUrl(request.body.url);
    return url ? check(url) : reply.code(400).send({ message: 'Not an http or https URL.' });
  });
};
