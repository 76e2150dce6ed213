import { searcher } from '@/core/search';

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

export const searchAccounts = searcher(({ issuer, label }: TokenName) => `${issuer} ${label}`);
