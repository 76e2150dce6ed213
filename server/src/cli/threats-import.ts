import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Client } from 'pg';

import { OperatorError } from '../operator-error';
import { counted, visible } from '../text';
import { MANUAL_LIST, type Rating } from '../threats/entry';
import { importList } from '../threats/import-list';
import { readListFile, type RejectedLine } from '../threats/list-file';
import { note } from './output';
import { startProgress } from './progress';
import type { Outcome } from './run';

const MAX_QUOTED_LENGTH = 120;
/** Every rejected line is named on standard error; JSON holds the first of them. */
const MAX_REJECTED_IN_JSON = 1000;

export interface RatingOptions extends Rating {
  allowBroad?: boolean;
}

interface ImportOptions extends RatingOptions {
  list?: string;
  replace?: boolean;
}

export async function importFile(
  db: Client,
  path: string,
  options: ImportOptions,
): Promise<Outcome> {
  const { list = basename(path), replace = false, allowBroad = false, ...rating } = options;
  if (list === '-' || list === MANUAL_LIST.name) {
    throw new OperatorError(`An imported list cannot be called "${list}". Name it with --list.`);
  }

  const file = path === '-' ? process.stdin : (await open(path)).createReadStream();
  const progress = startProgress();
  const read = { lines: 0, rejected: 0, rejectedLines: [] as RejectedLine[] };
  const targets = readListFile(file, {
    rating,
    allowBroad,
    onProgress(lines) {
      read.lines = lines;
      progress.show(`Importing: ${counted(lines, 'line')} read`);
    },
    onRejected({ line, text: whole, reason }) {
      const text = whole.trim().slice(0, MAX_QUOTED_LENGTH);
      if (++read.rejected <= MAX_REJECTED_IN_JSON) read.rejectedLines.push({ line, text, reason });
      progress.clear();
      note(`Rejected line ${line}: ${text}: ${reason}`);
    },
  });
  const counts = await importList(db, targets, { list, rating, replace }).finally(progress.clear);

  // A failed download is often an empty file or an error page, which must not replace a list.
  if (counts.accepted === 0 || (replace && read.rejected > counts.accepted)) {
    const problem = counts.accepted ? 'Most lines were rejected' : 'The file has no usable entry';
    throw new OperatorError(`${problem}, so nothing was changed.`);
  }

  const { added, changed, removed, accepted } = counts;
  const unchanged = accepted - added - changed;
  const summary = Object.entries({ added, changed, removed, unchanged, rejected: read.rejected })
    .map(([what, count]) => counted(count, what, what))
    .join(', ');
  return {
    json: { list, added, changed, removed, unchanged, ...read },
    text: () => `Read ${counted(read.lines, 'line')} into ${visible(list)}: ${summary}.`,
  };
}
