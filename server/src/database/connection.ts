import { Client } from 'pg';

import { OperatorError } from '../operator-error';
import { migrate } from './migrate';

/** Runs `work` on a connection of its own, with the schema up to date and no time limit. */
export async function withConnection<Result>(
  connectionString: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection also fails the next query, which is where it is reported.
  client.on('error', () => {});
  try {
    await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${message || code}`);
    });
    await migrate(client);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** All of `work` or none of it: a connection that ends before COMMIT is rolled back. */
export function withTransaction<Result>(
  connectionString: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  return withConnection(connectionString, async (client) => {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  });
}
