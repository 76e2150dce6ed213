import { type AccountBook, addAccounts, type Arrival, type NewAccount } from './account-book';
import type { Token } from './token';

/** An account from an export or a backup, and how it stands to those that are here. */
export interface Candidate {
  account: NewAccount;
  /** `ahead` is an HOTP account that is here with a lower counter. `repeated` is twice in the file. */
  standing: 'new' | 'ahead' | 'present' | 'repeated';
  /** The account here that it stands for. */
  twinId?: string;
}

function generatorOf({ type, secret, algorithm, digits, period }: Token): string {
  return `${type} ${secret} ${algorithm} ${digits} ${period}`;
}

function identityOf(token: Token): string {
  return `${generatorOf(token)}\n${token.issuer}\n${token.label}`;
}

/** Accounts that give the same codes are one, unless a list tells them apart by name. */
function matcherFor(...lists: Token[][]): (token: Token) => string {
  const shared = new Set<string>();
  for (const list of lists) {
    const last = new Map(list.map((token) => [generatorOf(token), identityOf(token)]));
    for (const token of list) {
      if (last.get(generatorOf(token)) !== identityOf(token)) shared.add(generatorOf(token));
    }
  }
  return (token) => (shared.has(generatorOf(token)) ? identityOf(token) : generatorOf(token));
}

/** No counter moves back, since the service would refuse the codes that were used already. */
export function compareAccounts(book: AccountBook, incoming: NewAccount[]): Candidate[] {
  const keyOf = matcherFor(book.accounts, incoming);
  const here = new Map(book.accounts.map((account) => [keyOf(account), account]));
  const highest = new Map<string, number>();
  for (const token of [
    ...book.accounts,
    ...book.trash.map(({ account }) => account),
    ...incoming,
  ]) {
    highest.set(keyOf(token), Math.max(token.counter, highest.get(keyOf(token)) ?? 0));
  }

  const seen = new Set<string>();
  return incoming.map((read) => {
    const key = keyOf(read);
    const account = { ...read, counter: highest.get(key) ?? read.counter };
    if (seen.has(key)) return { account, standing: 'repeated' };
    seen.add(key);

    const twin = here.get(key);
    if (!twin) return { account, standing: 'new' };
    return {
      account,
      standing: account.counter > twin.counter ? 'ahead' : 'present',
      twinId: twin.id,
    };
  });
}

export function isDuplicate({ standing }: Candidate): boolean {
  return standing === 'present' || standing === 'repeated';
}

export function mergeAccounts(
  book: AccountBook,
  chosen: Candidate[],
  arrival: Arrival,
): AccountBook {
  const counters = new Map(chosen.map(({ twinId, account }) => [twinId, account.counter]));
  const accounts = book.accounts.map((account) => ({
    ...account,
    counter: Math.max(account.counter, counters.get(account.id) ?? 0),
  }));
  const added = chosen.filter(({ standing }) => standing !== 'ahead').map(({ account }) => account);
  return addAccounts({ ...book, accounts }, added, arrival);
}
