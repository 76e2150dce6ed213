import { isExportCode, isSetupCode, parseSetupCode } from '@/core/otp/setup-uri';
import { readParameters } from '@/core/otp/uri-parameters';

import type { ExportFile } from '../export-file';
import { missingCodes } from '../google-batch';
import { collectRows, type Row, UNREADABLE_ROW } from '../rows';
import { type ExportCode, readExportCode } from './google';

/** Null when no line of the text is a setup code or an export code. */
export function readUriList(text: string): ExportFile | null {
  const lines = text.split(/\r\n?|\n|[,;\s](?=otpauth)/i).map(unquote);
  if (!lines.some((line) => isSetupCode(line) || isExportCode(line))) return null;

  const codes: ExportCode[] = [];
  const rows = lines.flatMap((line) => {
    if (!line || line.startsWith('#')) return null;
    if (!isExportCode(line)) return readLine(line);
    const code = readExportCode(line);
    if (code) codes.push(code);
    return code?.rows ?? UNREADABLE_ROW;
  });
  return {
    source: codes.length > 0 ? 'google' : 'uriList',
    contents: { ...collectRows(rows), missingCodes: missingCodes(codes) },
  };
}

function unquote(line: string): string {
  return line.trim().replace(/^"(.*)"$/, '$1');
}

function readLine(line: string): Row {
  // Ente keeps an account's state in a parameter, as JSON.
  const display = line.includes('codeDisplay=')
    ? (readParameters(line).values.get('codedisplay') ?? '')
    : '';
  return {
    reading: parseSetupCode(line),
    pinned: /"pinned":\s*true/.test(display),
    trashed: /"trashed":\s*true/.test(display),
  };
}
