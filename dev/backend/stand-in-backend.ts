import cors from '@fastify/cors';
import Fastify from 'fastify';
import { z } from 'zod';

import { addStandInRoutes } from './routes';
import {
  type BackendSettings,
  backendSettingsSchema,
  type BackendState,
  defaultBackendSettings,
} from './settings';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface StandInBackend extends BackendState {
  url: string;
  /** Each setting that is given replaces the one in force. */
  configure(changes: Partial<BackendSettings>): void;
  /** Returns to the default settings and forgets every request. */
  reset(): void;
  close(): Promise<void>;
}

function initialState(): Omit<BackendState, 'enrollmentCode'> {
  const settings = defaultBackendSettings;
  return { settings, urlChecks: [], osChecks: [], enrollments: [], reports: [] };
}

/** Answers like the server, from settings in place of a database. Port 0 picks a free one. */
export async function startStandInBackend({ port = 0 } = {}): Promise<StandInBackend> {
  const enrollmentCode = { server: '', token: 'stand-in-enrollment-token', org: 'Example Ltd' };
  const state: BackendState = { ...initialState(), enrollmentCode };
  const configure = (changes: unknown): BackendState =>
    Object.assign(state, {
      settings: { ...state.settings, ...backendSettingsSchema.partial().parse(changes) },
    });
  const reset = (): BackendState => Object.assign(state, initialState());

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['date'],
  });
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.code(400).send({ error: z.prettifyError(error) });
  });
  addStandInRoutes(app, state);
  app.get('/control', async () => state);
  app.patch('/control', async (request) => configure(request.body));
  app.delete('/control', async () => reset());

  const url = await app.listen({ host: '127.0.0.1', port });
  enrollmentCode.server = url;
  return Object.assign(state, { url, configure, reset, close: () => app.close() });
}
