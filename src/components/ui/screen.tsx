import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

import { Header, type HeaderProps } from './header';
import { COLUMN, useBottomInset } from './insets';

interface ScreenProps extends Partial<HeaderProps> {
  /** Stays under the header while the rest scrolls, as a search field does. */
  pinned?: ReactNode;
  /** The main buttons, at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Frame({ title, actions, onBack, pinned, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={`${COLUMN} gap-3 pb-3 pt-4`}>
        {title !== undefined && <Header title={title} actions={actions} onBack={onBack} />}
        {pinned}
      </View>
      {children}
    </View>
  );
}

function ScrollingBody({ footer, children }: ScreenProps): ReactElement {
  const paddingBottom = useBottomInset() + sizes.edge;
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      // Room for the error under the focused field.
      bottomOffset={sizes.input}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={`${COLUMN} grow gap-3`} style={{ paddingBottom }}>
        {children}
        {footer && <View className="mt-auto gap-3 pt-3">{footer}</View>}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** A page that scrolls and keeps the focused field above the keyboard. */
export function Screen({ footer, children, ...frame }: ScreenProps): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollingBody footer={footer}>{children}</ScrollingBody>
    </Frame>
  );
}

interface ListScreenProps<Item> extends Omit<ScreenProps, 'children'> {
  list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };
  /** Shown in place of a list that has no items. */
  empty?: ReactNode;
}

function RowGap(): ReactElement {
  return <View className="h-2" />;
}

/** A page around one virtualised list. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { list, empty, footer, ...frame } = props;
  const paddingBottom = useBottomInset() + sizes.edge;
  return (
    <Frame {...frame}>
      {empty && !list.data?.length ? (
        <ScrollingBody footer={footer}>{empty}</ScrollingBody>
      ) : (
        <View className="w-full max-w-readable flex-1 self-center">
          <FlashList
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ItemSeparatorComponent={RowGap}
            // Otherwise a row that is added at the top, or found by a search, starts out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: sizes.edge,
              paddingBottom: footer ? 0 : paddingBottom,
            }}
            {...list}
          />
          {footer && (
            <View className="gap-3 px-edge pt-3" style={{ paddingBottom }}>
              {footer}
            </View>
          )}
        </View>
      )}
    </Frame>
  );
}
