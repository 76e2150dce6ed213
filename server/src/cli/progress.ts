import { clearLine, cursorTo } from 'node:readline';

const { stderr } = process;

/** One line that is redrawn on a terminal, and a line every few seconds in a log. */
export function startProgress(): { show(text: string): void; clear(): void } {
  let loggedAt = Date.now();

  function clear(): void {
    if (!stderr.isTTY) return;
    cursorTo(stderr, 0);
    clearLine(stderr, 0);
  }

  function show(text: string): void {
    if (stderr.isTTY) {
      cursorTo(stderr, 0);
      stderr.write(text);
    } else if (Date.now() - loggedAt >= 2000) {
      loggedAt = Date.now();
      console.error(text);
    }
  }

  return { show, clear };
}
