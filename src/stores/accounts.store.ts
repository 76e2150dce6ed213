import { toHex } from '@exodus/bytes/hex.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import {
  type AccountBook,
  accountIn,
  addAccounts,
  advanceCounter,
  type Arrival,
  type BackupState,
  backupState,
  changeAccount,
  daysLeftInTrash,
  EMPTY_BOOK,
  eraseTrashed,
  type Move,
  moveAccount,
  type NewAccount,
  restoreAccount,
  trashAccount,
  type Trashed,
} from '@/core/otp/account-book';
import { codeFor } from '@/core/otp/codes';
import { type Candidate, mergeAccounts } from '@/core/otp/merge-accounts';
import type { Token } from '@/core/otp/token';
import { SealedFile, type SealFault } from '@/core/sealing/sealed-file';

import { perDevice } from './per-device';

const FORMAT = {
  folder: 'accounts',
  name: 'accounts',
  extension: 'sealed',
  keyName: 'accounts-key',
  version: 1,
};

interface AccountsState {
  /** `unavailable` is temporary, as on a locked iPhone. */
  status: 'loading' | 'ready' | 'unavailable' | SealFault;
  /** Always what the disk holds: a change shows only once it is saved. */
  book: AccountBook;
  /** The latest save was damaged, and the one before it is in use. */
  fellBack: boolean;
  /** How many accounts were added one by one since launch. Each goes to the end of the list. */
  additions: number;
}

/** Each change rejects, and changes nothing, when it cannot be saved. */
export interface AccountsActions {
  /** Never rejects. Resolves with whether the accounts are open. */
  load: () => Promise<boolean>;
  /** Sets aside a file that cannot be opened, and starts with no accounts. */
  startOver: () => Promise<void>;
  dismissFallBack: () => void;
  add: (token: Token) => Promise<void>;
  merge: (chosen: Candidate[]) => Promise<void>;
  change: (id: string, changes: Partial<NewAccount>) => Promise<void>;
  move: (id: string, move: Move) => Promise<void>;
  /** The code at the stored counter, once the counter after it is saved. */
  nextCode: (id: string) => Promise<string>;
  trash: (id: string) => Promise<void>;
  restore: (id: string) => Promise<void>;
  erase: (ids: string[]) => Promise<void>;
  setHideCodes: (hideCodes: boolean) => Promise<void>;
  recordBackup: (revision: number) => Promise<void>;
}

export const accountsStore = perDevice((device) => {
  const file = new SealedFile<AccountBook>(device, FORMAT);
  const turn = new Mutex();

  function arrival(): Arrival {
    return { now: device.clock.now(), randomId: toHex(device.cryptography.randomBytes(8)) };
  }

  async function open(): Promise<void> {
    if (store.getState().status === 'ready') return;
    const opened = await file.open().catch(() => ({ state: 'unavailable' as const }));
    if (opened.state === 'open') {
      store.setState({ status: 'ready', book: opened.value, fellBack: opened.fellBack });
    } else {
      store.setState({ status: opened.state === 'absent' ? 'ready' : opened.state });
    }
  }

  function save(edit: (book: AccountBook) => AccountBook, dropOlder = false): Promise<void> {
    return turn.runExclusive(async () => {
      const { status, book: before } = store.getState();
      if (status !== 'ready') throw new Error('The accounts are not open.');
      const book = edit(before);
      if (book === before) return;
      await file.save(book, { dropOlder });
      store.setState({ book });
    });
  }

  function erase(goes: (trashed: Trashed) => boolean): Promise<void> {
    return save((book) => eraseTrashed(book, goes), true);
  }

  const store = createStore<AccountsState & AccountsActions>()((set, get) => ({
    status: 'loading',
    book: EMPTY_BOOK,
    fellBack: false,
    additions: 0,
    load: async () => {
      await turn.runExclusive(open);
      // What cannot be erased now stays in the trash until the next time.
      await erase((item) => daysLeftInTrash(item, device.clock.now()) <= 0).catch(() => undefined);
      return get().status === 'ready';
    },
    startOver: () =>
      turn.runExclusive(async () => {
        if (!selectNeedsRecovery(get())) return;
        await file.setAside();
        await open();
      }),
    dismissFallBack: () => set({ fellBack: false }),
    add: async (token) => {
      await save((book) => addAccounts(book, [{ ...token, pinned: false }], arrival()));
      set(({ additions }) => ({ additions: additions + 1 }));
    },
    merge: (chosen) => save((book) => mergeAccounts(book, chosen, arrival())),
    change: (id, changes) => save((book) => changeAccount(book, id, changes)),
    move: (id, move) => save((book) => moveAccount(book, id, move)),
    nextCode: async (id) => {
      let code = '';
      await save((book) => {
        const account = accountIn(book, id);
        code = codeFor(account, account.counter);
        return advanceCounter(book, id);
      });
      return code;
    },
    trash: (id) => save((book) => trashAccount(book, id, device.clock.now())),
    restore: (id) => save((book) => restoreAccount(book, id)),
    erase: (ids) => erase(({ account }) => ids.includes(account.id)),
    setHideCodes: (hideCodes) => save((book) => ({ ...book, hideCodes })),
    recordBackup: (revision) =>
      save((book) => ({ ...book, lastBackup: { at: device.clock.now(), revision } })),
  }));

  const { load } = store.getState();
  void load();
  device.lifecycle.subscribe((presence) => {
    if (presence === 'active') void load();
  });
  return store;
});

export function selectNeedsRecovery({ status }: AccountsState): boolean {
  return status === 'keyLost' || status === 'damaged' || status === 'newerFormat';
}

/** Null while the accounts cannot be read, which is not the same as having none. */
export function selectAccountCount({ status, book }: AccountsState): number | null {
  return status === 'ready' ? book.accounts.length : null;
}

export function selectBackupState({ book }: AccountsState): BackupState {
  return backupState(book);
}
