import { Pool } from 'pg';

import type { Database } from './database';

// Together they stay under the 8 seconds that the app waits.
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 4000;

/** Keeps only the cause's code: PostgreSQL's messages can quote the values of a query. */
export class DatabaseUnavailable extends Error {
  constructor(readonly code = 'NO_ANSWER') {
    super('The database is unavailable.');
  }
}

export function openPool(connectionString: string): Database & { close(): Promise<void> } {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
  });
  // The pool drops an idle connection that PostgreSQL closed. Unheard, the event ends the process.
  pool.on('error', () => {});

  return {
    query: (query, values) =>
      pool.query(query, values).catch(({ code }: NodeJS.ErrnoException) => {
        throw new DatabaseUnavailable(code);
      }),
    close: () => pool.end(),
  };
}
