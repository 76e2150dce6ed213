import { osLatestQuerySchema, osLatestReplySchema } from '@merlon/protocol/os-latest';

import { readOsFeed } from '../os-feed';
import { commonProblems, problemSchema } from './errors';
import type { Routes } from './routes';

const NOT_SET = 'No version has been set for this platform.';

export const osLatestRoutes: Routes = async (app, { db }) => {
  const schema = {
    summary: 'The latest version of an operating system',
    querystring: osLatestQuerySchema,
    response: { 200: osLatestReplySchema, 404: problemSchema.describe(NOT_SET), ...commonProblems },
  };

  app.get('/v1/os-latest', { schema }, async ({ query }, reply) => {
    const release = (await readOsFeed(db)).find(({ platform }) => platform === query.platform);
    return release ?? reply.code(404).send({ message: NOT_SET });
  });
};
