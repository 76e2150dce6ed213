import { brand } from '@merlon/protocol/brand';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { BrandFill } from './brand';
import { Icon, type IconName } from './icon';
import { Text, type TextTone } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { surface: 'bg-brand', tone: 'ink' },
  outline: { surface: 'border border-accent', tone: 'accent' },
  quiet: { surface: 'bg-well', tone: 'text' },
  ghost: { surface: '', tone: 'accent' },
  danger: { surface: 'bg-danger', tone: 'page' },
  /** On a notice's coloured ground. */
  inset: { surface: 'bg-page', tone: 'text' },
  /** Over the camera's picture. */
  overlay: { surface: 'bg-white/20', tone: 'white' },
} as const;
const DISABLED = { surface: 'bg-well opacity-60', tone: 'muted' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className = '',
  ...rest
}: ButtonProps): ReactElement {
  const { surface, tone } = disabled ? DISABLED : VARIANTS[variant];
  const { text } = usePalette();
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-button flex-row items-center justify-center gap-2 overflow-hidden rounded-card px-4 py-2 ${surface} ${className}`}
      {...rest}
    >
      {variant === 'primary' && !disabled && <BrandFill />}
      {busy && <ActivityIndicator aria-hidden color={tone === 'ink' ? brand.ink : text} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'className'> {
  icon: IconName;
  label: string;
  tone?: TextTone;
  /** Without the round ground, for use inside a field or a row. */
  bare?: boolean;
}

export function IconButton({ icon, label, tone, bare, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`h-touch w-touch items-center justify-center rounded-full ${bare ? '' : 'bg-well'} ${rest.disabled ? 'opacity-40' : ''}`}
      pressedScale={0.9}
      {...rest}
    >
      <Icon name={icon} size={22} tone={tone ?? (bare ? 'muted' : 'text')} />
    </Touchable>
  );
}
