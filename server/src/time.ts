const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const relative = new Intl.RelativeTimeFormat('en');

/** "3 days ago", in the largest unit that has passed. */
export function ago(time: Date | null): string {
  if (!time) return 'never';
  const elapsed = Date.now() - time.getTime();
  if (elapsed >= DAY_MS) return relative.format(-Math.floor(elapsed / DAY_MS), 'day');
  if (elapsed >= HOUR_MS) return relative.format(-Math.floor(elapsed / HOUR_MS), 'hour');
  if (elapsed >= MINUTE_MS) return relative.format(-Math.floor(elapsed / MINUTE_MS), 'minute');
  return 'just now';
}

/** "2026-03-01 14:05 UTC": what is printed may be read in another time zone. */
export function timestamp(time: Date): string {
  return `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}
