import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_LOOKS } from '@/components/scanner/looks';
import { Notice, Screen, StatusCard } from '@/components/ui';
import type { Payload } from '@/core/scan/payload';
import { useDeviceStore } from '@/hooks/use-device';
import { type OpenScan, scanStore } from '@/stores/scan.store';

export type ResultProps<Kind> = Extract<Payload, { kind: Kind }> & { scan: OpenScan };

interface ResultScreenProps {
  scan: OpenScan;
  /** A sentence under the name of the code's kind. */
  message?: string;
  /** Takes the place of the card that names the kind. */
  status?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame that every kind of result shares. */
export function ResultScreen(props: ResultScreenProps): ReactElement {
  const { scan, message, status, footer, children } = props;
  const { id, kind, secretRemoved } = scan.record;
  const { t } = useTranslation('scanner');
  const isUnsaved = useDeviceStore(scanStore, (state) => state.unsavedId === id);
  return (
    <Screen title={t('result.title')} footer={footer}>
      {status ?? <StatusCard {...KIND_LOOKS[kind]} title={t(`kinds.${kind}`)} message={message} />}
      {children}
      {scan.isFromHistory && secretRemoved && (
        <Notice
          tone="info"
          title={t('secretGone.title')}
          message={t(kind === 'wifi' ? 'secretGone.wifi' : 'secretGone.other')}
        />
      )}
      {isUnsaved && <Notice tone="caution" message={t('result.notSaved')} />}
    </Screen>
  );
}
