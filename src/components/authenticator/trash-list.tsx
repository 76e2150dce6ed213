import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, IconButton, ListScreen, MessageView, Row } from '@/components/ui';
import { daysLeftInTrash, TRASH_DAYS, type Trashed } from '@/core/otp/account-book';
import {
  useAccountActions,
  useAccountBook,
  useAccountName,
  useReportNotSaved,
} from '@/hooks/use-accounts';
import { useDevice } from '@/hooks/use-device';
import { useToast } from '@/hooks/use-toast';

interface Erasure {
  question: string;
  ids: string[];
}

interface TrashRowProps {
  trashed: Trashed;
  onErase: (erasure: Erasure) => void;
}

function TrashRow({ trashed, onErase }: TrashRowProps): ReactElement {
  const { t } = useTranslation('authenticator');
  const { clock } = useDevice();
  const { restore } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const toast = useToast();
  const { id } = trashed.account;
  const { title, subtitle, full: name } = useAccountName()(trashed.account);
  const count = Math.max(0, daysLeftInTrash(trashed, clock.now()));
  return (
    <Row
      title={title}
      subtitle={subtitle}
      lines={1}
      badge={{ label: t('trash.daysLeft', { count }) }}
      actions={
        <>
          <IconButton
            bare
            icon="arrow-undo-outline"
            tone="accent"
            label={t('trash.restore', { name })}
            onPress={() => restore(id).then(() => toast(t('trash.restored')), reportNotSaved)}
          />
          <IconButton
            bare
            icon="trash-outline"
            tone="danger"
            label={t('trash.erase', { name })}
            onPress={() => onErase({ question: t('trash.eraseOne', { name }), ids: [id] })}
          />
        </>
      }
    />
  );
}

export function TrashList(): ReactElement {
  const { t } = useTranslation('authenticator');
  const trash = useAccountBook((book) => book.trash);
  const { erase } = useAccountActions();
  const reportNotSaved = useReportNotSaved();
  const [erasure, setErasure] = useState<Erasure | null>(null);
  const everything = { question: t('trash.eraseAll'), ids: trash.map(({ account }) => account.id) };

  return (
    <>
      <ListScreen
        title={t('trash.title')}
        list={{
          data: trash,
          keyExtractor: ({ account }) => account.id,
          renderItem: ({ item }) => <TrashRow trashed={item} onErase={setErasure} />,
        }}
        empty={
          <MessageView
            icon="trash-outline"
            tone="muted"
            title={t('trash.emptyTitle')}
            message={t('trash.emptyMessage', { days: TRASH_DAYS })}
          />
        }
        footer={
          trash.length > 0 && (
            <Button
              label={t('trash.empty')}
              variant="outline"
              onPress={() => setErasure(everything)}
            />
          )
        }
      />
      {erasure && (
        <ConfirmSheet
          visible
          destructive
          title={erasure.question}
          message={t('trash.eraseMessage')}
          confirmLabel={t('trash.eraseConfirm')}
          onClose={() => setErasure(null)}
          onConfirm={() => {
            setErasure(null);
            erase(erasure.ids).catch(reportNotSaved);
          }}
        />
      )}
    </>
  );
}
