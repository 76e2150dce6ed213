import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';

import type { Account } from '@/core/otp/account-book';
import { pinnedFirst, searchAccounts } from '@/core/otp/account-list';
import { accountsStore } from '@/stores/accounts.store';

import { useAccountBook } from './use-accounts';
import { useDeviceStore } from './use-device';

interface AccountSearch {
  query: string;
  setQuery: (query: string) => void;
  found: Account[];
  hasAccounts: boolean;
  listRef: RefObject<FlashListRef<Account> | null>;
}

/** The list's rows. A service asks for a new account's code at once, so it is brought into view. */
export function useAccountSearch(): AccountSearch {
  const accounts = useAccountBook((book) => book.accounts);
  const additions = useDeviceStore(accountsStore, (state) => state.additions);
  const listRef = useRef<FlashListRef<Account>>(null);
  const [search, setSearch] = useState({ query: '', additions });
  const query = search.additions === additions ? search.query : '';

  const additionsShown = useRef(0);
  useFocusEffect(
    useCallback(() => {
      if (additionsShown.current !== additions) listRef.current?.scrollToEnd({ animated: false });
      additionsShown.current = additions;
    }, [additions]),
  );

  const ordered = useMemo(() => pinnedFirst(accounts), [accounts]);
  return {
    query,
    setQuery: (typed) => {
      setSearch({ query: typed, additions });
      listRef.current?.scrollToTop({ animated: false });
    },
    found: useMemo(() => searchAccounts(ordered, query), [ordered, query]),
    hasAccounts: accounts.length > 0,
    listRef,
  };
}
