import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CARD_SURFACE, Icon, Monogram, Text, Touchable } from '@/components/ui';
import { groupCode } from '@/core/otp/codes';
import type { Token } from '@/core/otp/token';
import { useAccountName } from '@/hooks/use-accounts';

import { codeLayout } from './code-layout';

const MASK = '•';

export interface CodeRowProps {
  token: Token;
  pinned?: boolean;
  hidden?: boolean;
  /** Set during a swipe, whose end would otherwise count as a tap and copy the code. */
  disabled?: boolean;
  onReveal?: () => void;
  /** Reached by a long press, and by a screen reader's actions. */
  onOptions?: () => void;
}

interface CodeCardProps extends Pick<CodeRowProps, 'token' | 'pinned' | 'disabled' | 'onOptions'> {
  /** Masked when left out. */
  code?: string;
  /** Small text beside the code. */
  aside?: string;
  onPress: () => void;
  /** The ring or the button at the card's end. */
  children: ReactNode;
}

export function CodeCard(props: CodeCardProps): ReactElement {
  const { token, pinned, disabled, code, aside, onPress, onOptions, children } = props;
  const { t } = useTranslation('authenticator');
  const { title, subtitle, full } = useAccountName()(token);
  const { showsMonogram, codeStyle } = codeLayout(useWindowDimensions(), token.digits);
  // With spaces between them, a screen reader says the digits one by one.
  const spoken = code ? [...code].join(' ') : t('row.codeHidden');

  return (
    <View className={`${CARD_SURFACE} flex-row items-center pr-3`}>
      <Touchable
        grow
        aria-label={t(pinned ? 'row.pinnedLabel' : 'row.label', { name: full, code: spoken })}
        accessibilityHint={t('row.hint')}
        accessibilityActions={onOptions && [{ name: 'options', label: t('row.options') }]}
        onAccessibilityAction={onOptions}
        disabled={disabled}
        onLongPress={onOptions}
        onPress={onPress}
        pressedScale={0.98}
        className="flex-row items-center gap-3 py-3 pl-4 pr-1"
      >
        {showsMonogram && <Monogram name={title} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            {pinned && <Icon name="star" size={13} tone="accent" />}
            <Text variant="strong" numberOfLines={1} className="shrink">
              {title}
              {!!subtitle && <Text variant="small" tone="muted">{`  ${subtitle}`}</Text>}
            </Text>
          </View>
          <View className="flex-row items-baseline gap-2">
            <Text variant="code" allowFontScaling={false} style={codeStyle}>
              {groupCode(code ?? MASK.repeat(token.digits))}
            </Text>
            {!!aside && (
              <Text
                variant="caption"
                tone="muted"
                allowFontScaling={false}
                numberOfLines={1}
                className="shrink"
              >
                {aside}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
