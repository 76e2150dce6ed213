import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardSheetProps {
  visible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...props}
    />
  );
}

/**
 * Asks before the screen is left, by any means, while it holds unsaved text. After a save, leave
 * from an effect, once `unsaved` has rendered as false.
 */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <DiscardSheet
      visible={leaving !== null}
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
