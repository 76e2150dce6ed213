import { readFile, writeFile } from 'node:fs/promises';

import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { SafeError } from '@/core/kdbx/errors';
import { openSafe } from '@/core/kdbx/safe-file';
import type { EntryContent } from '@/core/kdbx/types';

import { nodeDevice } from '../node-device';

interface Options {
  password?: string;
  keyFile?: string;
  addEntry?: Partial<EntryContent>;
  out?: string;
}

const entryKeys = z.enum(['title', 'username', 'password', 'url', 'notes']);

function parseEntry(json: string): Partial<EntryContent> {
  try {
    return z.partialRecord(entryKeys, z.string()).parse(JSON.parse(json));
  } catch {
    throw new InvalidArgumentError(`Give a JSON object of texts: ${entryKeys.options.join(', ')}.`);
  }
}

async function inspect(file: string, options: Options): Promise<object> {
  const { password = null, keyFile, addEntry, out } = options;
  try {
    const credentials = { password, keyFile: keyFile ? await readFile(keyFile) : null };
    const { safe, key } = await openSafe(nodeDevice, await readFile(file), credentials);
    const edited = safe.addEntries(safe.rootUuid, addEntry ? [addEntry] : []).safe;
    if (out) await writeFile(out, await key.encrypt(edited));
    return { entries: safe.entries.length };
  } catch (error) {
    if (error instanceof SafeError) return { error: error.code };
    throw error;
  }
}

export const safeCommand = new Command('safe')
  .description('open a KeePass file and count its entries')
  .argument('<file>')
  .option('--password <password>', 'the master password; without this option the safe has none')
  .option('--key-file <file>', 'the key file')
  .option('--add-entry <json>', 'an entry to add to the root group', parseEntry)
  .option('--out <file>', 'where to save the safe')
  .action(async (file: string, options: Options, command: Command) => {
    if (options.addEntry && !options.out) command.error('error: --add-entry needs --out');
    console.log(JSON.stringify(await inspect(file, options)));
  });
