import type { Token } from './token';

export const TRASH_DAYS = 30;
const DAY_MS = 86_400_000;

export interface NewAccount extends Token {
  pinned: boolean;
}

export interface Account extends NewAccount {
  id: string;
  createdAt: number;
}

export interface Trashed {
  account: Account;
  deletedAt: number;
  /** Its place in the list, to which it returns. */
  position: number;
}

/** All that the authenticator stores. Every change makes a new book. */
export interface AccountBook {
  /** In the user's order. Pinning does not move an account, so unpinning puts it back. */
  accounts: Account[];
  /** Latest first. */
  trash: Trashed[];
  hideCodes: boolean;
  /** Counts the changes that call for a new backup. */
  revision: number;
  lastBackup: { at: number; revision: number } | null;
}

export const EMPTY_BOOK: AccountBook = {
  accounts: [],
  trash: [],
  hideCodes: false,
  revision: 0,
  lastBackup: null,
};

/** What accounts that are added together take from the phone. */
export interface Arrival {
  now: number;
  randomId: string;
}

function withAccounts(book: AccountBook, accounts: Account[]): AccountBook {
  return { ...book, accounts, revision: book.revision + 1 };
}

export function addAccounts(book: AccountBook, added: NewAccount[], arrival: Arrival): AccountBook {
  const accounts = added.map((account, index) => ({
    ...account,
    id: `${arrival.randomId}-${index}`,
    createdAt: arrival.now,
  }));
  return withAccounts(book, book.accounts.concat(accounts));
}

export function accountIn(book: AccountBook, id: string): Account {
  const account = book.accounts.find((candidate) => candidate.id === id);
  if (!account) throw new Error('The account is no longer there.');
  return account;
}

export function changeAccount(
  book: AccountBook,
  id: string,
  changes: Partial<NewAccount>,
): AccountBook {
  const changed = { ...accountIn(book, id), ...changes };
  return withAccounts(
    book,
    book.accounts.map((account) => (account.id === id ? changed : account)),
  );
}

/** Using a code calls for no backup: a restored counter catches up by asking for the next code. */
export function advanceCounter(book: AccountBook, id: string): AccountBook {
  const counter = accountIn(book, id).counter + 1;
  if (!Number.isSafeInteger(counter)) throw new Error('The counter cannot go any higher.');
  return { ...changeAccount(book, id, { counter }), revision: book.revision };
}

export type Move = 'top' | 'up' | 'down';

/** Pinned accounts move among the pinned, and the others among the others. */
export function moveAccount(book: AccountBook, id: string, move: Move): AccountBook {
  const account = accountIn(book, id);
  const peers = book.accounts.filter(({ pinned }) => pinned === account.pinned);
  const place = peers.indexOf(account);
  const displaced = peers[{ top: 0, up: place - 1, down: place + 1 }[move]];
  if (!displaced || displaced === account) return book;

  const accounts = book.accounts.filter((other) => other !== account);
  accounts.splice(book.accounts.indexOf(displaced), 0, account);
  return withAccounts(book, accounts);
}

export function trashAccount(book: AccountBook, id: string, now: number): AccountBook {
  const account = accountIn(book, id);
  const trashed = { account, deletedAt: now, position: book.accounts.indexOf(account) };
  const accounts = book.accounts.filter((other) => other !== account);
  return { ...withAccounts(book, accounts), trash: [trashed, ...book.trash] };
}

export function restoreAccount(book: AccountBook, id: string): AccountBook {
  const trashed = book.trash.find(({ account }) => account.id === id);
  if (!trashed) return book;
  const accounts = [...book.accounts];
  accounts.splice(trashed.position, 0, trashed.account);
  return eraseTrashed(withAccounts(book, accounts), (other) => other === trashed);
}

export function eraseTrashed(book: AccountBook, goes: (trashed: Trashed) => boolean): AccountBook {
  const trash = book.trash.filter((trashed) => !goes(trashed));
  return trash.length === book.trash.length ? book : { ...book, trash };
}

export function daysLeftInTrash({ deletedAt }: Trashed, now: number): number {
  return TRASH_DAYS - Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
}

export type BackupState = 'nothingToBackUp' | 'never' | 'outdated' | 'current';

export function backupState({ accounts, revision, lastBackup }: AccountBook): BackupState {
  if (accounts.length === 0) return 'nothingToBackUp';
  if (!lastBackup) return 'never';
  return lastBackup.revision === revision ? 'current' : 'outdated';
}
