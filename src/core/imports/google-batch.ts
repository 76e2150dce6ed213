import { isExportCode } from '@/core/otp/setup-uri';

import type { ExportContents } from './export-file';
import { type ExportCode, readExportCode } from './formats/google';
import { collectRows } from './rows';

/** The codes of one Google Authenticator export that have been scanned so far. */
export interface Batch {
  codes: ExportCode[];
  missing: number[];
  /** Why the latest scan brought nothing. */
  problem: 'notExportCode' | 'damagedCode' | 'otherExport' | null;
}

/** Takes one code from the camera, or all those in a picture. One that was read before is ignored. */
export function addToBatch(before: ExportCode[], texts: string[]): Batch {
  const codes = [...before];
  const exportTexts = texts.filter(isExportCode);
  let problem: Batch['problem'] = exportTexts.length === 0 ? 'notExportCode' : null;
  for (const code of exportTexts.map(readExportCode)) {
    if (!code) problem = 'damagedCode';
    else if (codes.some(({ batch }) => batch !== code.batch)) problem = 'otherExport';
    else if (!codes.some(({ number }) => number === code.number)) codes.push(code);
  }
  codes.sort((a, b) => a.number - b.number);
  return { codes, missing: missingCodes(codes), problem };
}

export function batchContents({ codes, missing }: Batch): ExportContents {
  return { ...collectRows(codes.flatMap(({ rows }) => rows)), missingCodes: missing };
}

/** The numbers of the codes that are lacking from the exports that these belong to. */
export function missingCodes(codes: ExportCode[]): number[] {
  const read = new Set(codes.map(({ batch, number }) => `${batch} ${number}`));
  const totals = new Map(codes.map(({ batch, total }) => [batch, total]));
  const missing = new Set<number>();
  for (const [batch, total] of totals) {
    for (let number = 1; number <= total; number++) {
      if (!missing.has(number) && !read.has(`${batch} ${number}`)) missing.add(number);
    }
  }
  return [...missing].sort((a, b) => a - b);
}
