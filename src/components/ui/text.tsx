import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-2xl',
  heading: 'font-semibold text-xl',
  subheading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  small: 'font-regular text-sm',
  tag: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
  code: 'font-semibold text-3xl',
  mono: 'text-base',
};

const VARIANT_STYLES: Partial<Record<keyof typeof VARIANTS, NativeTextProps['style']>> = {
  code: { fontVariant: ['tabular-nums'], letterSpacing: 1 },
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
};

const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  info: 'text-info',
  page: 'text-page',
  ink: 'text-ink',
  white: 'text-white',
};

export type TextTone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = 'text',
  className = '',
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`min-w-0 ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={[VARIANT_STYLES[variant], style]}
      {...rest}
    />
  );
}
