import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceStore } from '@/hooks/use-device';
import { toastStore } from '@/stores/toast.store';
import { sizes } from '@/theme/tokens';

import { IconButton } from './button';
import { InSheetHost } from './sheet-host';
import { Text } from './text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Panel({ title, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const drop = useSharedValue(96);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => drop.set(withTiming(0, { duration: 160 })), [drop]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);

  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0 overflow-hidden">
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + sizes.edge }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <Animated.View style={[styles.panel, slide]}>
          <View className="shrink rounded-t-sheet border border-b-0 border-line bg-page">
            <View className="flex-row items-center gap-2 px-edge pb-3 pt-4">
              <Text role="heading" variant="heading" numberOfLines={3} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bounces={false}>
              <View className="gap-3 px-edge" style={{ paddingBottom: bottom + sizes.edge }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  const shown = useIsFocused() && visible;
  const dismissToast = useDeviceStore(toastStore, (state) => state.dismiss);
  useLayoutEffect(() => {
    if (!shown) return;
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    dismissToast();
  }, [dismissToast, shown]);
  if (!shown) return null;
  return (
    <InSheetHost>
      <Panel {...panel} />
    </InSheetHost>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: sizes.readable },
});
