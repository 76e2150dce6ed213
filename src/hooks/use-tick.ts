import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { unixSeconds } from '@/core/otp/codes';
import { ticker } from '@/stores/ticker';

import { useDevice } from './use-device';

const subscribeToNothing = () => (): void => undefined;

/** Follows the clock while the screen is in front, and renders only when the result changes. */
export function useTick<Value extends number | boolean>(select: (seconds: number) => Value): Value {
  const device = useDevice();
  const subscribe = useIsFocused() ? ticker(device).subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(unixSeconds(device.clock.now())));
}
