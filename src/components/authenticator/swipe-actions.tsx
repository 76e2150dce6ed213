import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';

interface SwipeButtonProps {
  label: string;
  icon: IconName;
  tone: 'accent' | 'danger';
  onPress: () => void;
}

function SwipeButton({ label, icon, tone, onPress }: SwipeButtonProps): ReactElement {
  const ground = tone === 'danger' ? 'bg-danger-soft' : 'bg-accent-soft';
  return (
    <Touchable
      grow
      onPress={onPress}
      className={`grow items-center justify-center gap-1 rounded-card ${ground}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SwipeActionsProps {
  /** Changes when the list recycles the row, which must then be closed. */
  rowId: string;
  onEdit: () => void;
  onDelete: () => void;
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeActions(props: SwipeActionsProps): ReactElement {
  const { rowId, onEdit, onDelete, children } = props;
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // Buttons behind a closed row would slow scrolling, and a screen reader would stop at each.
  const [uncovered, setUncovered] = useRecyclingState(false, [rowId]);
  useEffect(() => {
    if (!uncovered) return undefined;
    const row = swipeable.current;
    return () => row?.reset();
  }, [uncovered]);

  const closeThen = (action: () => void) => (): void => {
    swipeable.current?.close();
    action();
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setUncovered(true)}
      onSwipeableClose={() => setUncovered(false)}
      renderRightActions={() => (
        <View className="w-40 flex-row gap-2 pl-2">
          {uncovered && (
            <>
              <SwipeButton
                label={t('edit')}
                icon="pencil"
                tone="accent"
                onPress={closeThen(onEdit)}
              />
              <SwipeButton
                label={t('delete')}
                icon="trash"
                tone="danger"
                onPress={closeThen(onDelete)}
              />
            </>
          )}
        </View>
      )}
    >
      {children(uncovered)}
    </Swipeable>
  );
}
