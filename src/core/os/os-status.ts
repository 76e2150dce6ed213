import { judgeOsVersion, type OsState } from '@merlon/protocol/os-version';

const DAY_MS = 24 * 60 * 60 * 1000;

/** What the version feed last said, and when. Both are null until it has answered once. */
export interface FeedAnswer {
  latest: string | null;
  checkedAt: number | null;
}

export interface OsStatus extends FeedAnswer {
  installed: string;
  state: OsState;
}

/** Only the feed's answer is ever kept, so an installed update is noticed even offline. */
export function osStatusOf(installed: string, { latest, checkedAt }: FeedAnswer): OsStatus {
  return { installed, latest, checkedAt, state: judgeOsVersion(installed, latest) };
}

/** A time in the future means that the clock was set back, and proves nothing. */
export function isOsCheckDue({ checkedAt }: FeedAnswer, now: number): boolean {
  return checkedAt === null || now < checkedAt || now - checkedAt >= DAY_MS;
}
