import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Sheet } from '@/components/ui';
import type { WifiCheck } from '@/core/wifi/record';
import { formatDateTime } from '@/hooks/use-dates';

import { Findings } from './findings';
import { RESULT_LOOKS } from './result-looks';

interface PastCheckRowProps {
  check: WifiCheck;
  onPress?: () => void;
}

export function PastCheckRow({ check, onPress }: PastCheckRowProps): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi' });
  return (
    <Row
      title={check.ssid ?? t(check.result === 'not_wifi' ? 'connection.notWifi' : 'unnamed')}
      subtitle={formatDateTime(check.ranAt)}
      badge={{ label: t(`results.${check.result}.label`), ...RESULT_LOOKS[check.result] }}
      onPress={onPress}
    />
  );
}

interface PastCheckSheetProps {
  check: WifiCheck;
  onClose: () => void;
}

export function PastCheckSheet({ check, onClose }: PastCheckSheetProps): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Sheet visible title={t('wifi.history.earlier')} onClose={onClose}>
      <PastCheckRow check={check} />
      <Findings {...check} />
    </Sheet>
  );
}
