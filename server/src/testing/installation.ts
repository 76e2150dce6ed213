import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

import { dropDatabase, ensureDatabase } from '../../../dev/database';
import { listeningUrl, runNode } from './programs';

export const PHISHING = ['--verdict', 'malicious', '--category', 'phishing'];
export const ALLOWED = ['--verdict', 'safe', '--category', 'business'];
export const ACME = ['--org', 'Acme', '--server', 'https://merlon.acme.test'];

export const HEALTH = {
  osVersion: '17.5.1',
  osState: 'current',
  wifiResult: 'safe',
  safeState: 'locked',
  appVersion: '1.0.0',
};

function clientFor(url) {
  async function request(path, body, headers) {
    const response = await fetch(url + path, {
      ...(body && { method: 'POST', body: typeof body === 'string' ? body : JSON.stringify(body) }),
      headers: { 'content-type': 'application/json', ...headers },
    });
    return { status: response.status, body: await response.json() };
  }
  return {
    url,
    request,
    check: async (link) => (await request('/v1/url-check', { url: link })).body,
    enroll: ({ token, deviceId }) => request('/v1/enroll', { token, deviceId }),
    report: ({ token, deviceId }, health) =>
      request(
        '/v1/report',
        { deviceId, ...HEALTH, ...health },
        { authorization: `Bearer ${token}` },
      ),
  };
}

/** The built server and console, with an empty database and folder for each test of a file. */
export function installation() {
  const name = `merlon_test_${randomUUID().slice(0, 8)}`;
  const programs = [];

  function start(file, args, variables) {
    const path = join(process.env.MERLON_SERVER_BUILD, file);
    programs.push(
      runNode([path, ...args], site.folder, { DATABASE_URL: site.databaseUrl, ...variables }),
    );
    return programs.at(-1);
  }

  const site = {
    startAdmin: (...args) => start('admin.js', args),
    startServer: (variables) => start('server.js', [], { PORT: '0', ...variables }),
    async serve(variables) {
      const program = site.startServer(variables);
      return { ...program, ...clientFor(await listeningUrl(program)) };
    },
    /** What a command prints. Rejects with its complaint if it fails. */
    async admin(...args) {
      const { code, stdout, stderr } = await site.startAdmin(...args).ended;
      if (code !== 0) throw new Error(stderr);
      return stdout;
    },
    json: async (...args) => JSON.parse(await site.admin(...args, '--json')),
    /** A phone that has a code and has not used it yet. */
    async invite(...args) {
      return { ...(await site.json('enroll', ...ACME, ...args)), deviceId: randomUUID() };
    },
    sql: async (text) => (await site.db.query(text)).rows,
    read: (file) => readFileSync(join(site.folder, file), 'utf8'),
    write(file, content) {
      writeFileSync(join(site.folder, file), content);
      return file;
    },
  };

  beforeAll(async () => {
    site.databaseUrl = await ensureDatabase(name);
  });
  beforeEach(async () => {
    site.folder = mkdtempSync(join(tmpdir(), 'merlon-test-'));
    site.db = new Client(site.databaseUrl);
    await site.db.connect();
    const tables = await site.sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    for (const { tablename } of tables) await site.sql(`DROP TABLE ${tablename} CASCADE`);
  });
  afterEach(async () => {
    for (const { child, ended } of programs.splice(0)) {
      child.kill('SIGKILL');
      await ended;
    }
    await site.db.end();
    rmSync(site.folder, { recursive: true });
  });
  afterAll(() => dropDatabase(name));
  return site;
}
