import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, MessageView, SearchField } from '@/components/ui';
import { useAccountSearch } from '@/hooks/use-account-search';
import { useShownCodes } from '@/hooks/use-shown-codes';

import { AccountRow } from './account-row';
import { type AccountSheet, AccountSheets } from './account-sheets';
import { ListMenus } from './list-menus';
import { ListNotices } from './list-notices';
import { NoAccounts } from './no-accounts';

export function AccountList(): ReactElement {
  const { t } = useTranslation('authenticator');
  const { query, setQuery, found, hasAccounts, listRef } = useAccountSearch();
  const { isHidden, reveal, counterCodes, showNextCode } = useShownCodes();
  const [sheet, setSheet] = useState<AccountSheet | null>(null);

  return (
    <>
      <ListScreen
        title={t('title')}
        actions={<ListMenus />}
        pinned={
          hasAccounts && <SearchField label={t('search.label')} value={query} onChange={setQuery} />
        }
        list={{
          ref: listRef,
          data: found,
          keyExtractor: ({ id }) => id,
          getItemType: ({ type }) => (type === 'hotp' ? 'counter' : 'time'),
          ListHeaderComponent: ListNotices,
          renderItem: ({ item }) => (
            <AccountRow
              account={item}
              hidden={isHidden(item.id)}
              counterCode={counterCodes[item.id]}
              onReveal={reveal}
              onNextCode={showNextCode}
              onSheet={setSheet}
            />
          ),
        }}
        empty={
          <>
            <ListNotices />
            {hasAccounts ? (
              <MessageView
                icon="search"
                tone="muted"
                title={t('search.noMatch')}
                message={t('search.noMatchHint')}
              />
            ) : (
              <NoAccounts />
            )}
          </>
        }
      />
      {sheet && <AccountSheets {...sheet} onChange={setSheet} />}
    </>
  );
}
