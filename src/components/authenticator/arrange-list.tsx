import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListScreen, Row, Text } from '@/components/ui';
import type { Account } from '@/core/otp/account-book';
import { pinnedFirst } from '@/core/otp/account-list';
import {
  useAccountActions,
  useAccountBook,
  useAccountName,
  useReportNotSaved,
} from '@/hooks/use-accounts';

import { type AccountSheet, AccountSheets } from './account-sheets';
import { NoAccounts } from './no-accounts';

const STEPS = [
  { move: 'up', icon: 'arrow-up', offset: -1 },
  { move: 'down', icon: 'arrow-down', offset: 1 },
] as const;

export function ArrangeList(): ReactElement {
  const { t } = useTranslation('authenticator');
  const accounts = useAccountBook((book) => book.accounts);
  const ordered = useMemo(() => pinnedFirst(accounts), [accounts]);
  const actions = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const nameOf = useAccountName();
  const [sheet, setSheet] = useState<AccountSheet | null>(null);

  function renderItem({ item: account, index }: { item: Account; index: number }): ReactElement {
    const { title, subtitle, full } = nameOf(account);
    return (
      <Row
        title={title}
        subtitle={subtitle}
        lines={1}
        badge={
          account.pinned ? { label: t('arrange.pinned'), icon: 'star', tone: 'accent' } : undefined
        }
        onPress={() => setSheet({ kind: 'options', account })}
        actions={STEPS.map(({ move, icon, offset }) => (
          <IconButton
            key={move}
            bare
            icon={icon}
            label={t(`arrange.${move}`, { name: full })}
            disabled={ordered[index + offset]?.pinned !== account.pinned}
            onPress={() => actions.move(account.id, move).catch(reportNotSaved)}
          />
        ))}
      />
    );
  }

  return (
    <>
      <ListScreen
        title={t('arrange.title')}
        list={{
          data: ordered,
          keyExtractor: ({ id }) => id,
          renderItem,
          ListHeaderComponent: (
            <Text variant="small" tone="muted" className="pb-3">
              {t('arrange.hint')}
            </Text>
          ),
        }}
        empty={<NoAccounts />}
      />
      {sheet && <AccountSheets {...sheet} onChange={setSheet} />}
    </>
  );
}
