import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, Section, StatusCard } from '@/components/ui';
import { checkToShow } from '@/core/wifi/record';
import { useConnection } from '@/hooks/use-connection';
import { useTimeAgo } from '@/hooks/use-dates';
import { useDeviceStore } from '@/hooks/use-device';
import { wifiStore } from '@/stores/wifi.store';

import { CheckProgress } from './check-progress';
import { Findings } from './findings';
import { NetworkRow } from './network-row';
import { RESULT_LOOKS } from './result-looks';

/** Everything above the history: the network, and the running or last check of it. */
export function CurrentCheck(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'wifi' });
  const ago = useTimeAgo();
  const [connection, readAgain] = useConnection();
  const { checks, stepsDone, problem } = useDeviceStore(wifiStore, (state) => state);
  const check = connection && checkToShow(checks, connection);

  return (
    <View className="gap-3 pb-2">
      {connection && <NetworkRow connection={connection} onPermissionAnswered={readAgain} />}
      {problem && <Notice tone="danger" message={t(`problems.${problem}`)} />}
      {stepsDone && <CheckProgress stepsDone={stepsDone} />}
      {!stepsDone && !check && (
        <StatusCard icon="wifi" title={t('notChecked.label')} message={t('notChecked.message')} />
      )}
      {!stepsDone && check && (
        <>
          <StatusCard
            {...RESULT_LOOKS[check.result]}
            title={t(`results.${check.result}.label`)}
            badge={t('checkedAt', { time: ago(check.ranAt) })}
            message={t(`results.${check.result}.message`)}
          />
          <Findings {...check} />
        </>
      )}
      {checks.length > 0 && <Section title={t('history.title')} />}
    </View>
  );
}
