import { DatabaseError } from 'pg';
import stringWidth from 'string-width';

import { OperatorError } from '../operator-error';
import { visible } from '../text';

type Cell = string | number | null | undefined;

/** Text from phones and lists reaches the terminal only through here or `visible`. */
export function table(rows: Cell[][], head?: string[]): string {
  const lines = (head ? [head.map((title) => title.toUpperCase()), ...rows] : rows).map((row) =>
    row.map((cell) => {
      const text = visible(String(cell ?? '-'));
      return { text, width: stringWidth(text) };
    }),
  );
  const widths: number[] = [];
  for (const line of lines) {
    line.forEach(({ width }, column) => (widths[column] = Math.max(widths[column] ?? 0, width)));
  }
  return lines
    .map((line) =>
      line.map(({ text, width }, column) => text + ' '.repeat(widths[column]! - width)),
    )
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}

/** For the person at the terminal; standard output stays fit for a pipe. */
export function note(text: string): void {
  console.error(visible(text));
}

export function reportFailure(error: Error): void {
  const isExpected =
    error instanceof OperatorError || error instanceof DatabaseError || 'syscall' in error;
  if (isExpected) note(`error: ${error.message}`);
  else console.error(error.stack);
  process.exitCode = 1;
}
