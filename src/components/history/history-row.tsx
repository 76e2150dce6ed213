import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_LOOKS, VERDICT_LOOKS } from '@/components/scanner/looks';
import { IconButton, Row } from '@/components/ui';
import type { ScanRecord } from '@/core/scan/history';

interface HistoryRowProps {
  record: ScanRecord;
  time: string;
  onOpen: (record: ScanRecord) => void;
  onDelete: (record: ScanRecord) => void;
}

export function HistoryRow({ record, time, onOpen, onDelete }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('scanner');
  const { kind, verdict, warnings } = record;
  const title = record.title || t(`kinds.${kind}`);
  const look = verdict ? VERDICT_LOOKS[verdict] : KIND_LOOKS[kind];
  const what = verdict ? t(`verdicts.${verdict}`) : t(`kinds.${kind}`);
  return (
    <Row
      {...look}
      title={title}
      subtitle={record.title ? t('history.when', { what, time }) : time}
      badge={warnings[0] && { label: t(`warnings.${warnings[0].reason}.title`), tone: 'caution' }}
      lines={2}
      onPress={() => onOpen(record)}
      actions={
        <IconButton
          bare
          icon="trash-outline"
          label={t('history.delete', { name: title })}
          onPress={() => onDelete(record)}
        />
      }
    />
  );
}
