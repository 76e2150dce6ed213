import type { Pacer } from '@/core/kdbx/pacer';
import type { EntrySummary, Safe } from '@/core/kdbx/types';
import { isExpired, refersToPassword } from '@/core/safe/entries';

export interface PasswordHealth {
  weak: EntrySummary[];
  /** Each list shares one password. The longest comes first. */
  reused: EntrySummary[][];
  expired: EntrySummary[];
  /** From 0 to 1. Only `weak` still grows while it is below 1. */
  progress: number;
}

interface HealthCheck {
  now: number;
  /** Keeps the screen alive. Cancelling it rejects the check. */
  pacer: Pacer;
  /** Whether each password is weak. Kept between checks, so that one edit costs one estimate. */
  verdicts: Map<string, boolean>;
  report: (health: PasswordHealth) => void;
}

const REPORT_EVERY = 200;

/** Reports what is reused and expired at once, and then the weak passwords as it finds them. */
export async function checkPasswords(safe: Safe, check: HealthCheck): Promise<void> {
  const { now, pacer, verdicts, report } = check;
  const live = safe.entries.filter(({ inRecycleBin }) => !inRecycleBin);
  const users = new Map<string, EntrySummary[]>();
  await pacer.each(live, (entry) => {
    const password = safe.entry(entry.uuid)?.password;
    // A reference is one account in two places, and is judged where its password stands.
    if (!password || refersToPassword(safe, password)) return;
    const sharing = users.get(password);
    if (sharing) sharing.push(entry);
    else users.set(password, [entry]);
  });

  const weak: EntrySummary[][] = [];
  const expired = live.filter((entry) => isExpired(entry, now));
  const reused = [...users.values()]
    .filter((sharing) => sharing.length > 1)
    .sort((a, b) => b.length - a.length);
  const tell = (progress: number): void => report({ weak: weak.flat(), reused, expired, progress });
  if (verdicts.size === 0) tell(0);

  const { strengthOf } = await import('./strength');
  for (const [judged, [password, sharing]] of [...users].entries()) {
    if (!verdicts.has(password)) {
      await pacer.pauseIfDue();
      verdicts.set(password, !['good', 'strong'].includes(strengthOf(password)));
      if (verdicts.size % REPORT_EVERY === 0) tell(judged / users.size);
    }
    if (verdicts.get(password)) weak.push(sharing);
  }
  tell(1);
}
