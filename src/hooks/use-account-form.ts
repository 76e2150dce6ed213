import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { type AccountFields, accountFormSchema, toAccountFields } from '@/core/otp/account-form';
import { findDuplicate } from '@/core/otp/account-list';
import type { Token } from '@/core/otp/token';

import { returnToAccounts, useAccountActions, useAccountBook } from './use-accounts';

export type AccountControl = Control<AccountFields, unknown, Token>;

interface AccountForm {
  control: AccountControl;
  submit: () => void;
  status: 'idle' | 'pending' | 'error' | 'success';
  unsaved: boolean;
  /** Set while the user is being asked whether to save a duplicate. */
  duplicate: { save: () => void; cancel: () => void } | null;
}

/** Edits the stored account with `storedId`, or else adds one that was scanned or is typed. */
export function useAccountForm(original?: Token, storedId?: string): AccountForm {
  const accounts = useAccountBook((book) => book.accounts);
  const { add, change } = useAccountActions();
  const [duplicate, setDuplicate] = useState<Token | null>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toAccountFields(original),
    resolver: zodResolver(accountFormSchema(original)),
  });
  const { mutate: save, status } = useMutation({
    mutationFn: (token: Token) => (storedId ? change(storedId, token) : add(token)),
    onMutate: () => setDuplicate(null),
  });

  useEffect(() => {
    if (status === 'success') returnToAccounts();
  }, [status]);

  function saveUnlessDuplicate(token: Token): void {
    if (status === 'pending' || status === 'success') return;
    if (findDuplicate(accounts, token, storedId)) setDuplicate(token);
    else save(token);
  }

  // A service shows its setup code once, so a scanned account is as precious as a typed one.
  const isScanned = original !== undefined && !storedId;
  return {
    control,
    status,
    unsaved: status !== 'success' && (formState.isDirty || isScanned),
    submit: () => void handleSubmit(saveUnlessDuplicate)(),
    duplicate: duplicate && { save: () => save(duplicate), cancel: () => setDuplicate(null) },
  };
}
