import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Preferences } from '@/device/preferences';

interface SavedValueFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  initial: Value;
}

export interface SavedValue<Value> {
  /** The initial value when nothing usable is stored. Rejects when the storage cannot be read. */
  read(): Promise<Value>;
  /** Changes run one at a time, each on the last one's result. Resolves once it is stored. */
  update(change: (current: Value) => Value): Promise<Value>;
}

/** One versioned JSON value in the preferences, which must hold no secret. */
export function savedValue<Value>(
  preferences: Preferences,
  { key, version, schema, initial }: SavedValueFormat<Value>,
): SavedValue<Value> {
  const envelope = z.object({ version: z.literal(version), value: schema });
  const turn = new Mutex();
  let known: { value: Value } | undefined;

  function parse(text: string | null): Value {
    try {
      return text === null ? initial : (envelope.parse(JSON.parse(text)).value as Value);
    } catch {
      return initial;
    }
  }

  async function current(): Promise<Value> {
    known ??= { value: parse(await preferences.getItem(key)) };
    return known.value;
  }

  return {
    read: () => turn.runExclusive(current),
    update: (change) =>
      turn.runExclusive(async () => {
        const value = change(await current());
        await preferences.setItem(key, JSON.stringify({ version, value }));
        known = { value };
        return value;
      }),
  };
}
