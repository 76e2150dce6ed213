import { readFile } from 'node:fs/promises';

import { fromBase32 } from '@exodus/bytes/base32.js';
import { toHex } from '@exodus/bytes/hex.js';
import { Command } from 'commander';

import { codeAt } from '@/core/otp/codes';
import { historyEntry } from '@/core/scan/history-entry';
import { type Payload, readPayload } from '@/core/scan/payload';

export const payloadCommand = new Command('payload')
  .description('show how the scanner reads a text, and what History would keep of it')
  .argument('<files...>', 'each holds one scanned text')
  .option('--at <unix-seconds>', "the time for a setup code's one-time code", Number)
  .action(async (files: string[], { at = Date.now() / 1000 }: { at?: number }) => {
    for (const file of files) {
      const payload = readPayload(await readFile(file, 'utf8'));
      const history = historyEntry(payload).raw;
      console.log(JSON.stringify({ kind: payload.kind, ...fieldsOf(payload, at), history }));
    }
  });

function fieldsOf(payload: Payload, unixSeconds: number): object {
  switch (payload.kind) {
    case 'url':
      return payload.link;
    case 'contact':
      return payload.contact;
    case 'wifi':
      return payload.network;
    case 'otpauth': {
      const { secret, ...fields } = payload.token;
      const code = codeAt(payload.token, unixSeconds);
      return { ...fields, secretHex: toHex(fromBase32(secret)), code };
    }
    default:
      return payload;
  }
}
