import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { Icon, type IconName } from './icon';
import { RevealButton } from './reveal-button';
import { Text } from './text';

export interface FieldProps extends Omit<TextInputProps, 'secureTextEntry' | 'placeholder'> {
  label: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  secret?: boolean;
  mayReveal?: () => Promise<boolean>;
  /** Further buttons at the field's end. */
  actions?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input whose label floats above it once it has focus or text. */
export function Field({
  label,
  icon,
  error,
  hint,
  secret = false,
  mayReveal,
  actions,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const floated = focused || !!input.value;
  const border = focused ? 'border-brand' : 'border-line';

  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-center rounded-input border bg-card pl-4 pr-1.5 ${error ? 'border-danger' : border}`}
      >
        {icon && (
          <View className="pr-3">
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <View className="flex-1">
          <View
            aria-hidden
            className={`pointer-events-none absolute inset-x-0 ${floated ? 'top-2' : 'top-4'}`}
          >
            <Text
              variant={floated ? 'caption' : 'body'}
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
          <TextInput
            aria-label={label}
            // A keyboard that corrects or completes would learn, or change, what is typed here.
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            importantForAutofill="no"
            secureTextEntry={secret && !revealed}
            // Any other iOS keyboard turns a revealed secret's quotes and dashes into curly ones.
            keyboardType={revealed && Platform.OS === 'ios' ? 'ascii-capable' : undefined}
            cursorColor={palette.accent}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            className={`px-0 pb-2 pt-[26px] font-regular text-[16px] text-text web:outline-none ${input.multiline ? 'min-h-28' : 'min-h-input'}`}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
        </View>
        {secret && (
          <RevealButton
            name={label}
            revealed={revealed}
            onChange={setRevealed}
            mayReveal={mayReveal}
          />
        )}
        {actions}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <Text variant="small" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="small" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
