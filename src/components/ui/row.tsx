import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/use-palette';

import { Badge, type BadgeProps } from './badge';
import { CARD_SURFACE } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { IconTile, Monogram } from './tile';
import { Touchable } from './touchable';

const LAYOUT = 'flex-row items-center gap-3 px-4 py-3.5';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows the title's first letter in place of an icon. */
  monogram?: boolean;
  badge?: BadgeProps;
  /** Cuts each text after this many lines, for users' text of any length. */
  lines?: number;
}

function RowContent(props: RowContentProps): ReactElement {
  const { title, subtitle, icon, tone, monogram, badge, lines } = props;
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {monogram && <Monogram name={title} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="strong" numberOfLines={lines}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="muted" numberOfLines={lines}>
              {subtitle}
            </Text>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** Buttons of their own at the row's end, in place of the chevron. */
  actions?: ReactNode;
}

export function Row({ onPress, actions, ...content }: RowProps): ReactElement {
  if (onPress && !actions) {
    return (
      <Touchable onPress={onPress} pressedScale={0.98} className={`${CARD_SURFACE} ${LAYOUT}`}>
        <RowContent {...content} />
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
    );
  }
  // A screen reader cannot reach a button inside another, so the actions stand beside the row's.
  return (
    <View className={`${CARD_SURFACE} flex-row items-center`}>
      {onPress ? (
        <Touchable grow onPress={onPress} pressedScale={0.98} className={LAYOUT}>
          <RowContent {...content} />
        </Touchable>
      ) : (
        <View className={`flex-1 ${LAYOUT}`}>
          <RowContent {...content} />
        </View>
      )}
      {actions && <View className="flex-row items-center pr-2">{actions}</View>}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      pressedScale={0.98}
      className={`${CARD_SURFACE} ${LAYOUT} ${disabled ? 'opacity-60' : ''}`}
    >
      <RowContent {...content} />
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-line'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-ink' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
