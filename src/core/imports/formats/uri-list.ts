import { isExportCode, isSetupCode, parseSetupCode } from '@/core/otp/setup-uri';
import { readParameters } from '@/core/otp/uri-parameters';

import type { ExportFile } from '../export-file';
import { missingCodes } from '../google-batch';
import { collectRows, type Row, UNREADABLE_ROW } from '../rows';
import { type ExportCode, readExportCode } from './google';

/** A link in quotes, one in a cell up to the next like separator, or else one up to a tab or the next. */
const LINK =
  /"(otpauth[^"]*)"|([,;|]) *(otpauth(?:(?!\2)[^\t])*)|otpauth(?:(?![,;\s]+otpauth)[^\t])*/gi;
/** Other lines are titles and headings. */
const MAY_HOLD_KEY = /:\/\/|secret=|(?:[a-z2-7]{4}[ -]){3}|[a-z2-7]{16}/i;

/** Null when no line of the text is a setup code or an export code. */
export function readUriList(text: string): ExportFile | null {
  const lines = text.split(/\r\n?|\n/).flatMap(linksIn);
  if (!lines.some((line) => isSetupCode(line) || isExportCode(line))) return null;

  const codes: ExportCode[] = [];
  const rows = lines.flatMap((line) => {
    if (!MAY_HOLD_KEY.test(line)) return null;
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

/** A line without a link stays as it is, so that it can be named as unreadable. */
function linksIn(written: string): string[] {
  const line = written.trim().replace(/^#.*/, '');
  const links = [...line.matchAll(LINK)].map(([bare, quoted, , cell]) => quoted ?? cell ?? bare);
  return links.length > 0 ? links : [line.replace(/^"(.*)"$/, '$1')];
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
