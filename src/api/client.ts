import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';

const TIMEOUT_MS = 8_000;

interface Call<Reply> {
  /** A management server's address. Merlon's own backend when left out. */
  server?: string;
  path: string;
  query?: Record<string, string>;
  /** Makes the call a POST. */
  body?: object;
  bearer?: string;
  reply: z.ZodType<Reply>;
}

/** Resolves only with a 200 reply of the right shape. Anything else is a `CallFailed`. */
export type Client = <Reply>(call: Call<Reply>) => Promise<Reply>;

/** Takes the place of axios's errors, which carry the request with its token or link. */
export class CallFailed extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly body?: unknown,
  ) {
    super(status === null ? 'The server did not answer.' : `Unusable reply, status ${status}.`);
  }
}

export function createClient(baseURL: string, onServerTime: (time: number) => void): Client {
  const http = axios.create({
    baseURL,
    // A phone's XMLHttpRequest follows every redirect; its fetch can be told not to.
    adapter: 'fetch',
    fetchOptions: { redirect: 'manual' },
    // iOS would otherwise keep each request, with its link or token, in a cache on the disk.
    headers: { 'Cache-Control': 'no-store' },
    validateStatus: null,
  });

  function exchange({ server, path, query, body, bearer }: Call<unknown>): Promise<AxiosResponse> {
    const cancel = new AbortController();
    return new Promise((resolve, reject) => {
      // Our own timer, since on Android a reply that stops midway outlasts an abort.
      const timer = setTimeout(() => {
        reject(new CallFailed(null));
        cancel.abort();
      }, TIMEOUT_MS);
      http
        .request({
          baseURL: server,
          url: path,
          method: body ? 'POST' : 'GET',
          params: query,
          data: body,
          headers: bearer ? { Authorization: `Bearer ${bearer}` } : {},
          signal: cancel.signal,
        })
        .then(resolve, () => reject(new CallFailed(null)))
        .finally(() => clearTimeout(timer));
    });
  }

  return async (call) => {
    const { status, data, headers } = await exchange(call);
    const serverTime = Date.parse(String(headers.date));
    if (serverTime) onServerTime(serverTime);
    const reply = call.reply.safeParse(data);
    if (status !== 200 || !reply.success) throw new CallFailed(status, data);
    return reply.data;
  };
}
