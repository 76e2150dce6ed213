import Table from 'cli-table3';
import { DatabaseError } from 'pg';

import { OperatorError } from '../operator-error';
import { visible } from '../text';

export type Cell = string | number | null | undefined;

/** Text from phones and lists reaches the terminal only through here or `visible`. */
export function table(rows: Cell[][], head: string[] = []): string {
  const drawn = new Table({ head, style: { head: [], border: [], compact: true } });
  for (const row of rows) drawn.push(row.map((cell) => visible(String(cell ?? ''))));
  return drawn.toString();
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
