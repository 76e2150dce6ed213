import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** A titled group of rows. Without children it is a heading for a list. */
export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </View>
  );
}
