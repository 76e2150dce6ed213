import { z } from 'zod';

import { refuseToken, type TokenReading } from '@/core/otp/token';

import type { ExportContents } from './export-file';

export const optionalText = z.string().nullish();
export const optionalNumber = z.union([z.number(), z.string()]).nullish();

/** An unknown number gets a name that no token has, so that it never reads as the default. */
export function nameOfNumber(names: Record<number, string>, number: number): string {
  return names[number] ?? 'unknown';
}

export interface Row {
  reading: TokenReading;
  pinned?: boolean | null;
  trashed?: boolean | null;
  /** The place that the user gave it, where that is not the order of the file. */
  position?: number | null;
}

export const UNREADABLE_ROW: Row = { reading: refuseToken('malformed') };

/** One bad item costs only itself. */
export function readItems<Item>(
  items: unknown,
  schema: z.ZodType<Item>,
  toRow: (item: Item) => Row | null,
): ExportContents {
  const rows = z
    .array(z.unknown())
    .parse(items)
    .map((item) => {
      const parsed = schema.safeParse(item);
      return parsed.success ? toRow(parsed.data) : UNREADABLE_ROW;
    });
  return collectRows(rows);
}

/** Null stands for a row that was never an account, such as a blank line or a plain login. */
export function collectRows(rows: (Row | null)[]): ExportContents {
  const contents: ExportContents = { accounts: [], skipped: [], missingCodes: [] };
  const place = ({ position }: Row): number => position ?? Number.MAX_SAFE_INTEGER;
  const numbered = rows
    .flatMap((row, index) => (row ? { ...row, number: index + 1 } : []))
    .sort((a, b) => place(a) - place(b) || a.number - b.number);

  for (const { reading, pinned, trashed, number } of numbered) {
    if (reading.ok && !trashed) {
      contents.accounts.push({ ...reading.token, pinned: pinned ?? false });
    } else {
      const { issuer, label } = reading.ok ? reading.token : reading.name;
      const reason = reading.ok ? 'trashed' : reading.fault;
      contents.skipped.push({ row: number, issuer, label, reason });
    }
  }
  return contents;
}
