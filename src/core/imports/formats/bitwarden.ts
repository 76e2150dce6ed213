import Papa from 'papaparse';
import { z } from 'zod';

import { parseKeyOrSetupCode } from '@/core/otp/setup-uri';

import { type ExportFile, ImportError } from '../export-file';
import { collectRows, optionalText, readItems, type Row, UNREADABLE_ROW } from '../rows';

const CODE_COLUMN = /(?:^|[,;\t|])[" ]*login[_ ]totp[" ]*(?:[,;\t|]|$)/im;

const fileSchema = z.object({ encrypted: z.boolean().nullish(), items: z.unknown().optional() });
const itemSchema = z.object({
  name: optionalText,
  favorite: z.boolean().nullish(),
  deletedDate: optionalText,
  login: z.object({ username: optionalText, totp: optionalText }).nullish(),
});

function toRow({ name, favorite, deletedDate, login }: z.infer<typeof itemSchema>): Row | null {
  if (!login?.totp?.trim()) return null;
  return {
    reading: parseKeyOrSetupCode(login.totp, { issuer: name, label: login.username }),
    pinned: favorite,
    trashed: Boolean(deletedDate),
  };
}

export function readBitwarden(json: unknown): ExportFile {
  const { encrypted, items } = fileSchema.parse(json);
  if (encrypted) throw new ImportError('encryptedBitwarden');
  return { source: 'bitwarden', contents: readItems(items, itemSchema, toRow) };
}

export function isBitwardenCsv(text: string): boolean {
  return CODE_COLUMN.test(text);
}

export function readBitwardenCsv(text: string): ExportFile {
  // A spreadsheet may have put a title above the header, and changed the separator.
  const lines = text.split(/\r\n?|\n/);
  const table = lines.slice(lines.findIndex((line) => CODE_COLUMN.test(line)));
  const { data, errors } = Papa.parse<Record<string, string | undefined>>(table.join('\n'), {
    header: true,
    delimiter: /[,;\t|]/.exec(table[0] ?? '')?.[0] ?? ',',
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase().replaceAll(' ', '_'),
  });
  // An unclosed quote swallows the rows after it.
  if (errors.some(({ type }) => type === 'Quotes')) throw new ImportError('damaged');

  const rows = data.map(({ name, favorite = '', login_username: username, login_totp: totp }) =>
    totp === undefined
      ? UNREADABLE_ROW
      : toRow({ name, favorite: /^(?:1|true)$/i.test(favorite.trim()), login: { username, totp } }),
  );
  return { source: 'bitwarden', contents: collectRows(rows) };
}
