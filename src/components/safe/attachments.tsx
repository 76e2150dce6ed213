import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, Row, Section } from '@/components/ui';
import type { Attachment } from '@/core/kdbx/types';
import { useSafeActions } from '@/hooks/use-safe-actions';

function sizeText(t: TFunction<'safe'>, count: number): string {
  if (count < 1e3) return t('attachments.bytes', { count });
  if (count < 1e6) return t('attachments.kilobytes', { size: count / 1e3 });
  return t('attachments.megabytes', { size: count / 1e6 });
}

export function Attachments({ attachments }: { attachments: Attachment[] }): ReactElement {
  const { t } = useTranslation('safe');
  const { shareAttachment } = useSafeActions();
  const [chosen, choose] = useState<Attachment | null>(null);
  return (
    <Section title={t('attachments.title')}>
      {attachments.map((attachment, index) => (
        <Row
          key={index}
          icon="document-outline"
          tone="info"
          title={attachment.name}
          subtitle={sizeText(t, attachment.size)}
          lines={2}
          actions={
            <IconButton
              bare
              icon="share-outline"
              label={t('attachments.share', { name: attachment.name })}
              onPress={() => choose(attachment)}
            />
          }
        />
      ))}
      <ConfirmSheet
        visible={chosen !== null}
        title={t('attachments.question')}
        message={t('attachments.warning')}
        confirmLabel={t('attachments.confirm')}
        onClose={() => choose(null)}
        onConfirm={() => {
          choose(null);
          if (chosen) void shareAttachment(chosen);
        }}
      />
    </Section>
  );
}
