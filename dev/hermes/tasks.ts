import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

import { createBackup } from '@/core/imports/backup';
import { decryptText, pbkdf2 } from '@/core/imports/decryption';
import { readExport } from '@/core/imports/read-export';
import { openSafe } from '@/core/kdbx/safe-file';
import type { KdbxDevice, Safe } from '@/core/kdbx/types';
import { withInnerLinks } from '@/core/links/inner-links';
import { inspectLink } from '@/core/links/inspection';
import { codeAt } from '@/core/otp/codes';
import { strengthOf } from '@/core/passwords/strength';
import { decodePicture } from '@/core/pictures/read-picture';
import { historyEntry } from '@/core/scan/history-entry';
import { readPayload } from '@/core/scan/payload';
import { encryptGcm } from '@/core/sealing/aes-gcm';

type Engine = Omit<KdbxDevice, 'clock'>;
type Task = (device: KdbxDevice, input: string, password: string) => Promise<unknown>;

export interface Job {
  task: keyof typeof tasks;
  /** A text, or a file in Base64. */
  input: string;
  password?: string;
}

export type Outcome = { result: unknown } | { error: string };

export const AWKWARD_TEXT = 'Tab\t, CR\r\n, <&"]]>, Ünïcödé, 日本語, 🔑';

/** The clock stands still, and Argon2 does so little work that an interpreter can do it. */
export function deviceOn({ codecs, cryptography }: Engine): KdbxDevice {
  return {
    clock: { now: () => Date.UTC(2030, 0), uptime: () => 0 },
    codecs,
    cryptography: {
      ...cryptography,
      argon2: (request) => cryptography.argon2({ ...request, memoryKiB: 32, passes: 3, lanes: 2 }),
    },
  };
}

/** Without the ids, which are random. */
const contentsOf = (safe: Safe): object[] =>
  safe.entries.map(({ uuid, groupUuid }) => ({
    ...safe.entry(uuid),
    uuid: null,
    groupUuid: safe.group(groupUuid)?.name,
    history: safe.history(uuid),
  }));

const tasks = {
  async scan(_device, text) {
    const payload = readPayload(text);
    return {
      payload,
      history: historyEntry(payload),
      code: payload.kind === 'otpauth' && codeAt(payload.token, 20_000_000_000),
      links:
        payload.kind === 'url' &&
        withInnerLinks(payload.link).map((link) => [link, inspectLink(link, ['mybank.example'])]),
    };
  },

  /** The input is the RGBA pixels of a square. */
  async picture(_device, pixels) {
    const data = fromBase64(pixels);
    const side = Math.sqrt(data.length / 4);
    const size = { width: side, height: side };
    return decodePicture({ ...size, pixels: async () => ({ ...size, data }) });
  },

  async safe(device, file, password) {
    const { safe, key } = await openSafe(device, fromBase64(file), { password });
    const added = safe.addEntries(safe.rootUuid, [{ title: 'Édited', password: AWKWARD_TEXT }]);
    const edited = added.uuids.reduce(
      (draft, uuid) => draft.updateEntry(uuid, { notes: AWKWARD_TEXT }),
      added.safe,
    );
    const saved = (await key.open(await key.encrypt(edited))).safe;
    return {
      saved: contentsOf(saved),
      merged: contentsOf((await safe.merge(saved)).merged),
      found: saved.search('édit').map(({ title }) => title),
    };
  },

  async accounts(device, bytes, password) {
    const file = await readExport(fromBase64(bytes));
    const contents = 'unlock' in file ? await file.unlock({ password }, device) : file.contents;
    // It rejects unless every account reads back unchanged.
    await createBackup(device, { accounts: contents.accounts, name: 'Backup', password: 'backup' });
    return contents;
  },

  async password(device, text) {
    const data = utf8fromString(text);
    const nonce = new Uint8Array(16).fill(7).subarray(4);
    const costs = { cost: 16, blockSize: 8, parallelism: 2, keyLength: 32 };
    const key = await device.cryptography.scrypt({ password: data, salt: nonce, ...costs });
    const sealed = await encryptGcm({ key, nonce, data, associatedData: nonce });
    return {
      strength: strengthOf(text),
      sha1: toHex(await pbkdf2(text, nonce, 'SHA-1', 3)),
      sha256: toHex(await pbkdf2(text, nonce, 'SHA-256', 3)),
      sealed: toBase64(sealed),
      opened: await decryptText({ key, nonce, data: sealed, associatedData: nonce }),
    };
  },
} satisfies Record<string, Task>;

export async function runJobs(engine: Engine, jobs: Job[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { task, input, password = '' } of jobs) {
    const outcome = await tasks[task](deviceOn(engine), input, password).then(
      (result) => ({ result: JSON.parse(JSON.stringify(result)) }),
      (error: Error) => ({ error: error.stack ?? error.message }),
    );
    outcomes.push(outcome);
  }
  return outcomes;
}
