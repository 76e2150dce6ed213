import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { type Tone, usePalette } from '@/theme/use-palette';

import { Badge } from './badge';
import { CARD_SURFACE } from './card';
import { Icon, type IconName } from './icon';
import { SOFT_GROUNDS } from './soft-grounds';
import { Text } from './text';

interface StatusProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** A spinner in place of the icon. */
  busy?: boolean;
  badge?: string;
  children?: ReactNode;
}

function StatusBody(props: StatusProps & { verdict?: boolean }): ReactElement {
  const { icon, tone = 'accent', title, message, busy, badge, verdict, children } = props;
  const palette = usePalette();
  return (
    <>
      <View className={`h-20 w-20 items-center justify-center rounded-full ${SOFT_GROUNDS[tone]}`}>
        {busy ? (
          <ActivityIndicator aria-hidden size="large" color={palette[tone]} />
        ) : (
          <Icon name={icon} size={38} tone={tone} />
        )}
      </View>
      <Text
        role="heading"
        variant={verdict ? 'title' : 'heading'}
        tone={verdict ? tone : 'text'}
        className="w-full text-center"
      >
        {title}
      </Text>
      {!!badge && <Badge label={badge} tone={tone} />}
      {!!message && (
        <Text variant="small" tone="muted" className="w-full text-center">
          {message}
        </Text>
      )}
      {children && <View className="w-full gap-3 pt-3">{children}</View>}
    </>
  );
}

/** The outcome that a screen is about: an icon, a word and a colour. */
export function StatusCard(props: StatusProps): ReactElement {
  return (
    <View aria-live="polite" className={`${CARD_SURFACE} items-center gap-3 px-5 py-7`}>
      <StatusBody verdict {...props} />
    </View>
  );
}

/** Fills a screen that is empty or has failed, and says what to do next. */
export function MessageView(props: StatusProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <StatusBody {...props} />
    </View>
  );
}

export function BusyView({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <View className="grow items-center justify-center gap-4 py-8">
      <ActivityIndicator aria-label={message ?? t('loading')} size="large" color={accent} />
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
