import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearHistory } from '@/components/history/clear-history';
import { HistoryRow } from '@/components/history/history-row';
import { NoScans } from '@/components/history/no-scans';
import { ListScreen, SearchField, Text } from '@/components/ui';
import { MAX_RECORDS } from '@/core/scan/history';
import { useTimeAgo } from '@/hooks/use-dates';
import { useHistory } from '@/hooks/use-history';

export default function HistoryRoute(): ReactElement {
  const { t } = useTranslation('scanner');
  const [query, setQuery] = useState('');
  const { total, matches, reopen, remove, clear } = useHistory(query);
  const ago = useTimeAgo();
  return (
    <ListScreen
      title={t('history.title')}
      actions={total > 0 && <ClearHistory count={total} onClear={clear} />}
      pinned={
        total > 0 && <SearchField label={t('history.search')} value={query} onChange={setQuery} />
      }
      empty={<NoScans />}
      list={{
        data: matches,
        keyExtractor: (record) => record.id,
        renderItem: ({ item }) => (
          <HistoryRow record={item} time={ago(item.scannedAt)} onOpen={reopen} onDelete={remove} />
        ),
        ListFooterComponent: (
          <Text variant="caption" tone="muted" className="pt-4 text-center">
            {t('history.cap', { count: MAX_RECORDS })}
          </Text>
        ),
      }}
    />
  );
}
