import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** The caller closes the sheet, so that it can stay open to show a failure. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="muted" className="pb-2">
        {message}
      </Text>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="quiet" onPress={sheet.onClose} />
    </Sheet>
  );
}
