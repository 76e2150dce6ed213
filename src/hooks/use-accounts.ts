import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account, AccountBook } from '@/core/otp/account-book';
import type { TokenName } from '@/core/otp/token';
import { type AccountsActions, accountsStore } from '@/stores/accounts.store';

import { useDevice, useDeviceStore } from './use-device';
import { useToast } from './use-toast';

export function useAccountBook<Slice>(select: (book: AccountBook) => Slice): Slice {
  return useDeviceStore(accountsStore, ({ book }) => select(book));
}

export function useAccountActions(): AccountsActions {
  return accountsStore(useDevice()).getState();
}

export function returnToAccounts(): void {
  router.dismissTo('/authenticator');
}

/** The account that the route's `id` names. */
export function useRoutedAccount(): Account | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAccountBook(({ accounts }) => accounts.find((account) => account.id === id));
}

/** For the `catch` of a change that has no form on which to show its failure. */
export function useReportNotSaved(): () => void {
  const { t } = useTranslation('authenticator');
  const toast = useToast();
  return useCallback(() => toast(t('notSaved'), { tone: 'danger' }), [t, toast]);
}

interface ShownName {
  title: string;
  subtitle: string;
  full: string;
}

/** Imported accounts may lack an issuer, a label or both. */
export function useAccountName(): (name: TokenName) => ShownName {
  const { t } = useTranslation('authenticator');
  return ({ issuer, label }) => {
    const title = issuer || label || t('unnamed');
    const subtitle = issuer && label;
    return { title, subtitle, full: subtitle ? t('fullName', { issuer, label }) : title };
  };
}
