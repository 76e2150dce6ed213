import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, TONE_ICONS, Touchable } from '@/components/ui';
import { useDeviceStore } from '@/hooks/use-device';
import { toastStore } from '@/stores/toast.store';
import { sizes } from '@/theme/tokens';

const GLANCE_MS = 3_000;
const READ_MS = 8_000;

export function ToastHost(): ReactElement | null {
  const { toast, dismiss } = useDeviceStore(toastStore, (state) => state);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + sizes.tabRise + 12;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.tone === 'good' && !toast.action ? GLANCE_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [dismiss, toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-0 items-center px-edge"
      style={{ bottom }}
    >
      <View
        role="status"
        className="min-h-touch max-w-full flex-row items-center gap-2 rounded-sheet bg-text px-4"
      >
        <Icon name={TONE_ICONS[tone]} tone="page" />
        <Text variant="label" tone="page" numberOfLines={4} className="shrink py-2">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-touch min-w-touch justify-center pl-2"
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          >
            <Text variant="label" tone="page" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
