import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MessageView } from '@/components/ui';
import { useDevice } from '@/hooks/use-device';

const ICONS = { camera: 'camera', contacts: 'people' } as const;

interface PermissionDeniedProps {
  subject: keyof typeof ICONS;
  /** Given while the system is still willing to ask. */
  onAsk?: () => void;
}

export function PermissionDenied({ subject, onAsk }: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { system } = useDevice();
  return (
    <MessageView
      icon={ICONS[subject]}
      title={t(`permission.${subject}.title`)}
      message={t(`permission.${subject}.message`)}
    >
      {onAsk && <Button label={t('permission.ask')} onPress={() => onAsk()} />}
      <Button
        label={t('common:openSettings')}
        variant={onAsk ? 'ghost' : 'primary'}
        onPress={() => void system.openAppSettings()}
      />
    </MessageView>
  );
}
