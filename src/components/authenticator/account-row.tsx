import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Account } from '@/core/otp/account-book';

import type { AccountSheet } from './account-sheets';
import type { CodeRowProps } from './code-card';
import { CounterCodeRow } from './counter-code-row';
import { LiveCodeRow } from './live-code-row';
import { SwipeActions } from './swipe-actions';

interface AccountRowProps {
  account: Account;
  hidden: boolean;
  counterCode?: string;
  onReveal: (id: string) => void;
  onNextCode: (id: string) => void;
  onSheet: (sheet: AccountSheet) => void;
}

export const AccountRow = memo(function AccountRow(props: AccountRowProps): ReactElement {
  const { account, hidden, counterCode, onReveal, onNextCode, onSheet } = props;
  const { id, pinned } = account;
  const row: CodeRowProps = {
    token: account,
    pinned,
    hidden,
    onReveal: () => onReveal(id),
    onOptions: () => onSheet({ kind: 'options', account }),
  };
  return (
    <SwipeActions
      rowId={id}
      onEdit={() => router.push(`/accounts/${id}/edit`)}
      onDelete={() => onSheet({ kind: 'delete', account })}
    >
      {(isSwiped) =>
        account.type === 'hotp' ? (
          <CounterCodeRow
            {...row}
            disabled={isSwiped}
            code={counterCode}
            onNext={() => onNextCode(id)}
          />
        ) : (
          <LiveCodeRow {...row} disabled={isSwiped} />
        )
      }
    </SwipeActions>
  );
});
