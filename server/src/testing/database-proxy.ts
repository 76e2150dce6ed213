import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** Stands between the server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let state = 'up';

  const server = createServer((client) => {
    sockets.push(client.on('error', () => {}));
    if (state === 'down') client.destroy();
    if (state !== 'up') return;
    const database = connect(upstream).on('error', () => client.destroy());
    sockets.push(database);
    client.pipe(database).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);

  /** 'down' cuts every connection; 'frozen' keeps them open and passes nothing. */
  function set(next) {
    state = next;
    for (const socket of sockets) socket[next === 'frozen' ? 'unpipe' : 'destroy']();
  }
  function close() {
    set('down');
    server.close();
  }
  return { url: url.href, set, close };
}
