import { readFile } from 'node:fs/promises';

import { Command } from 'commander';

import { importFault } from '@/core/imports/export-file';
import { readExport } from '@/core/imports/read-export';

import { createMemoryPhone } from '../stand-ins/memory-phone';

async function describeExport(bytes: Uint8Array, password?: string): Promise<object> {
  const file = await readExport(bytes);
  if ('unlock' in file && password === undefined) return { error: 'passwordNeeded' };
  const { accounts, ...rest } =
    'unlock' in file
      ? await file.unlock({ password: password ?? '' }, createMemoryPhone().device)
      : file.contents;
  return {
    source: file.source,
    accounts: accounts.map(({ secret, ...account }) => ({ ...account, secretBase32: secret })),
    ...rest,
  };
}

export const accountsCommand = new Command('accounts')
  .description("print the accounts in an authenticator's export or a KeePass file")
  .option('--password <password>', 'the password of an encrypted file')
  .argument('<file>')
  .action(async (path: string, { password }: { password?: string }) => {
    const line = await describeExport(await readFile(path), password).catch((error: unknown) => ({
      error: importFault(error),
    }));
    console.log(JSON.stringify(line));
  });
