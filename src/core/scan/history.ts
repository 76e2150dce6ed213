import { verdictSchema } from '@merlon/protocol/url-check';
import { z } from 'zod';

import { linkWarningSchema } from '../links/warning';

export const MAX_RECORDS = 500;
/** Android cannot read back a stored value over about 2 MB, and a character takes up to 6 bytes. */
const MAX_CHARACTERS = 250_000;

export const scanRecordSchema = z.object({
  id: z.string(),
  scannedAt: z.number(),
  kind: z.enum(['url', 'contact', 'wifi', 'otpauth', 'invalid', 'migration', 'enrollment', 'text']),
  title: z.string(),
  /** The scanned text without its secrets. Of a code that is all secret, only the name. */
  raw: z.string(),
  secretRemoved: z.boolean(),
  verdict: verdictSchema.nullable(),
  category: z.string().nullable(),
  warnings: z.array(linkWarningSchema),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

/** Inserts a record, and drops the oldest ones that no longer fit. */
export function withRecord(records: ScanRecord[], record: ScanRecord, at = 0): ScanRecord[] {
  const all = [...records.slice(0, at), record, ...records.slice(at)];
  let characters = 0;
  return all.slice(0, MAX_RECORDS).filter(({ title, raw }) => {
    characters += title.length + raw.length;
    return characters <= MAX_CHARACTERS;
  });
}
