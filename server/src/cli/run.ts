import { type Command, InvalidArgumentError } from 'commander';
import type { Client } from 'pg';
import type { z } from 'zod';

import { type Config, readConfig } from '../config';
import { withTransaction } from '../database/connection';
import { visible } from '../text';

export interface Outcome {
  json: unknown;
  text(): string;
}

/** A command is one transaction, and its outcome is printed only once that has committed. */
export async function run(
  command: Command,
  work: (db: Client, config: Config) => Promise<Outcome>,
): Promise<void> {
  const config = readConfig();
  const { json, text } = await withTransaction(config.DATABASE_URL, (db) => work(db, config));
  console.log(command.optsWithGlobals().json ? visible(JSON.stringify(json)) : text());
}

/** Lets a schema check an option or argument. Its messages continue the word "It". */
export function parsedBy<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const { success, data, error } = schema.safeParse(text.trim());
    if (!success) throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`);
    return data;
  };
}
