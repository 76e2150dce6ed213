import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { Button, MessageView, Screen } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { appLockStore } from '@/stores/app-lock.store';

/** Neither a field that takes focus nor Android's back button may work the hidden screens. */
function useKeysHeldBack(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const keyboard = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => keyboard.remove();
  }, []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => backButton.remove();
  }, []);
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation('health', { keyPrefix: 'appLock' });
  const lock = useDeviceStore(appLockStore, (state) => state);
  const { promptDue, unlock } = lock;
  const reason = t('reasons.unlock');
  const removed = lock.status === 'passcodeRemoved';
  const state = removed ? 'passcodeRemoved' : 'locked';

  useKeysHeldBack();
  useEffect(() => {
    if (promptDue) void unlock(reason);
  }, [promptDue, reason, unlock]);

  return (
    <View className="absolute inset-0">
      <Screen
        footer={
          <Button
            label={t(`${state}.action`)}
            onPress={removed ? lock.acceptPasscodeRemoval : () => unlock(reason)}
          />
        }
      >
        <MessageView
          icon={removed ? 'lock-open' : 'lock-closed'}
          tone={removed ? 'caution' : 'accent'}
          title={t(`${state}.title`)}
          message={t(`${state}.message`)}
        />
      </Screen>
    </View>
  );
}
