import { Secret } from 'otpauth';
import { Client } from 'pg';

const base32 = (bytes) => new Secret({ buffer: Uint8Array.from(bytes).buffer }).base32;

/** What an encoding makes of the bytes wherever they start in a longer message. */
function atEveryOffset(bytes, encode, bitsPerDigit) {
  return [0, 1, 2, 3, 4].map((offset) =>
    encode(Buffer.concat([Buffer.alloc(offset), bytes])).slice(
      Math.ceil((offset * 8) / bitsPerDigit),
      Math.floor(((offset + bytes.length) * 8) / bitsPerDigit),
    ),
  );
}

/** Whether the text holds the secret in plain, hex, Base32 or Base64, in any letter case. */
export function reveals(text, secret) {
  const bytes = Buffer.from(secret);
  const forms = [
    secret,
    bytes.toString('hex'),
    ...atEveryOffset(bytes, base32, 5),
    ...atEveryOffset(bytes, (shifted) => shifted.toString('base64'), 6),
    ...atEveryOffset(bytes, (shifted) => shifted.toString('base64url'), 6),
  ];
  const searched = text.toLowerCase();
  return forms.some((form) => searched.includes(form.toLowerCase()));
}

/** Runs in the page. It sees each write, so a secret that is stored and removed again counts too. */
function reportWrites() {
  function tap(prototype, method, report) {
    const original = prototype[method];
    prototype[method] = function (...values) {
      report(...values);
      return original.apply(this, values);
    };
  }
  tap(Storage.prototype, 'setItem', (key, value) => {
    if (key !== 'merlon-phone') return window.trace('preferences', `${key} ${value}`);
    const { keychain, clip, ...system } = JSON.parse(value);
    window.trace('keychain', JSON.stringify(keychain));
    window.trace('prompts and notifications', JSON.stringify(system));
    window.trace(clip.expiresAt === null ? 'lasting clipboard' : 'expiring clipboard', clip.text);
  });
  tap(IDBObjectStore.prototype, 'put', (bytes, path) =>
    window.trace('files', `${path} ${new TextDecoder().decode(bytes)}`),
  );
  for (const method of ['pushState', 'replaceState']) {
    tap(History.prototype, method, (...route) => window.trace('routes', JSON.stringify(route)));
  }
}

async function databaseText(connectionString) {
  const client = new Client({ connectionString });
  await client.connect();
  const { rows } = await client.query(`SELECT schema_to_xml('public', true, false, '') AS xml`);
  await client.end();
  return rows[0].xml;
}

/** Starts recording, and returns a function that gives all that each place has held so far. */
export async function recordTraces(page, server) {
  const traces = {};
  const trace = (place, text) => (traces[place] ??= new Set()).add(text);
  await page.exposeFunction('trace', (place, text) => void trace(place, text));
  await page.addInitScript(reportWrites);
  page.on('console', (message) => trace('app log', message.text()));
  page.on('request', (request) =>
    trace('requests', JSON.stringify([request.url(), request.headers(), request.postData()])),
  );

  return async () => {
    trace('server log', server.log.join(''));
    trace('database', await databaseText(server.databaseUrl));
    return Object.entries(traces).map(([place, texts]) => [place, [...texts].join('\n')]);
  };
}
