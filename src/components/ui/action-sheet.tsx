import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  hint?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** False entries are left out, so an action can be written as `condition && {…}`. */
  actions: (SheetAction | false)[];
}

/** A menu, which closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <View className="gap-2">
        {actions
          .filter((action) => action !== false)
          .map(({ label, hint, icon, destructive, onPress }) => (
            <Row
              key={label}
              title={label}
              subtitle={hint}
              icon={icon}
              tone={destructive ? 'danger' : 'accent'}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
