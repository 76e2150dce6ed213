import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** Only databases with this prefix are ever created or dropped. */
type DatabaseName = `merlon_${string}`;

/** DATABASE_URL says only which PostgreSQL to use: nothing is stored in the database it names. */
function maintenanceUrl(): URL {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER, PGDATABASE } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);

  const port = PGPORT || '5432';
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = PGHOST || socketFolder || 'localhost';
  const user = PGUSER || userInfo().username;
  const address = `${encodeURIComponent(user)}@${encodeURIComponent(host)}:${port}`;
  return new URL(`postgresql://${address}/${PGDATABASE || 'postgres'}`);
}

async function administer(work: (client: Client) => Promise<unknown>): Promise<void> {
  let client: Client | undefined;
  try {
    client = new Client({
      connectionString: maintenanceUrl().href,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    await work(client);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}): start it and run ` +
        '`sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL to ' +
        'postgresql://USER:PASSWORD@HOST/postgres for a role that may create databases.',
    );
  } finally {
    await client?.end();
  }
}

/** Creates the database on the developer's PostgreSQL unless it exists, and returns its address. */
export async function ensureDatabase(name: DatabaseName): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING UTF8`,
    );
  });
  const url = maintenanceUrl();
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: DatabaseName): Promise<void> {
  if (maintenanceUrl().pathname === `/${name}`) {
    throw new Error(`${name} is the database that DATABASE_URL names, so it is not dropped.`);
  }
  await administer((client) => client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`));
}
