import type { Account } from './account-book';
import type { Token, TokenName } from './token';

export function pinnedFirst(accounts: Account[]): Account[] {
  return [...accounts.filter(({ pinned }) => pinned), ...accounts.filter(({ pinned }) => !pinned)];
}

export function findDuplicate(
  accounts: Account[],
  token: Token,
  ownId?: string,
): Account | undefined {
  return accounts.find(
    ({ id, issuer, label, secret }) =>
      secret === token.secret && issuer === token.issuer && label === token.label && id !== ownId,
  );
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const foldedNames = new WeakMap<TokenName, string>();

/** The accounts whose names hold every word of the query, whatever the case and the accents. */
export function searchAccounts(accounts: Account[], query: string): Account[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return accounts;
  return accounts.filter((account) => {
    const name = foldedNames.get(account) ?? fold(`${account.issuer} ${account.label}`);
    foldedNames.set(account, name);
    return words.every((word) => name.includes(word));
  });
}
