import { type AccountBook, addAccounts, type Arrival, type NewAccount } from './account-book';
import type { Token } from './token';

/** An account from an export or a backup, and how it stands to those that are here. */
export interface Candidate {
  account: NewAccount;
  /** `ahead` is an HOTP account that is here with a lower counter. `repeated` is twice in the file. */
  standing: 'new' | 'ahead' | 'present' | 'repeated';
}

/** Equal for two accounts that give the same codes, whatever they are called. */
function generatorOf({ type, secret, algorithm, digits, period }: Token): string {
  return `${type} ${secret} ${algorithm} ${digits} ${period}`;
}

function highestCounters(tokens: Token[]): Map<string, number> {
  const counters = new Map<string, number>();
  for (const token of tokens) {
    const generator = generatorOf(token);
    counters.set(generator, Math.max(token.counter, counters.get(generator) ?? 0));
  }
  return counters;
}

export function compareAccounts(book: AccountBook, incoming: NewAccount[]): Candidate[] {
  const here = highestCounters(book.accounts);
  const seen = new Set<string>();
  const highest = highestCounters(incoming);
  return incoming.map((read) => {
    const generator = generatorOf(read);
    const account = { ...read, counter: highest.get(generator) ?? read.counter };
    const identity = `${generator}\n${account.issuer}\n${account.label}`;
    if (seen.has(identity)) return { account, standing: 'repeated' };
    seen.add(identity);

    const counterHere = here.get(generator);
    if (counterHere === undefined) return { account, standing: 'new' };
    return { account, standing: account.counter > counterHere ? 'ahead' : 'present' };
  });
}

export function isDuplicate({ standing }: Candidate): boolean {
  return standing === 'present' || standing === 'repeated';
}

/** No counter moves back, since the service would refuse the codes that were used already. */
export function mergeAccounts(
  book: AccountBook,
  chosen: Candidate[],
  arrival: Arrival,
): AccountBook {
  const others = [...book.trash, ...chosen].map(({ account }) => account);
  const highest = highestCounters(
    [...book.accounts, ...others].filter(({ type }) => type === 'hotp'),
  );
  const caughtUp = <Kind extends Token>(token: Kind): Kind =>
    token.type === 'hotp'
      ? { ...token, counter: highest.get(generatorOf(token)) ?? token.counter }
      : token;

  const added = chosen
    .filter(({ standing }) => standing !== 'ahead')
    .map(({ account }) => caughtUp(account));
  return addAccounts({ ...book, accounts: book.accounts.map(caughtUp) }, added, arrival);
}
