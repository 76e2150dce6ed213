import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDenied } from '@/components/scanner/permission-denied';
import { Button, Card, Detail, Notice } from '@/components/ui';
import { useAddContact } from '@/hooks/use-add-contact';
import { useCopy } from '@/hooks/use-copy';

import { type ResultProps, ResultScreen } from './result-screen';

export function ContactResult({ scan, contact }: ResultProps<'contact'>): ReactElement {
  const { t } = useTranslation('scanner');
  const { copyText } = useCopy();
  const { add, state } = useAddContact(contact);
  const isRefused = state === 'denied' || state === 'blocked';
  const details = [
    { label: t('contact.name'), value: contact.name },
    { label: t('contact.organisation'), value: contact.organisation },
    ...contact.phones.map((value) => ({ label: t('contact.phone'), value })),
    ...contact.emails.map((value) => ({ label: t('contact.email'), value })),
  ].filter(({ value }) => value);

  const refusal = (
    <Card className="py-0">
      <PermissionDenied subject="contacts" onAsk={state === 'denied' ? add : undefined} />
    </Card>
  );
  const footer = (
    <>
      {state === 'failed' && <Notice tone="danger" message={t('contact.addFailed')} />}
      {state === 'added' ? (
        <Notice tone="good" message={t('contact.added')} />
      ) : (
        <Button
          label={t('contact.add')}
          icon="person-add"
          busy={state === 'adding'}
          onPress={add}
        />
      )}
    </>
  );

  return (
    <ResultScreen
      scan={scan}
      message={t('contact.check')}
      {...(isRefused ? { status: refusal } : { footer })}
    >
      <Card className="gap-3">
        {details.map(({ label, value }) => (
          <Detail
            key={label + value}
            label={label}
            value={value}
            onCopy={() => void copyText(value)}
          />
        ))}
      </Card>
    </ResultScreen>
  );
}
