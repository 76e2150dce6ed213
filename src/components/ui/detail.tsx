import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { RevealButton } from './reveal-button';
import { Text } from './text';

// One length for every secret, so that the mask gives nothing away.
const MASK = '••••••••••';

interface DetailProps {
  label: string;
  value: string;
  secret?: boolean;
  onCopy?: () => void;
  actions?: ReactNode;
}

/** A label over its value, for use inside a `Card`. */
export function Detail({ label, value, secret, onCopy, actions }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <View className="flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        {secret && !revealed ? (
          <Text role="img" aria-label={t('hidden')}>
            {MASK}
          </Text>
        ) : (
          <Text variant={secret ? 'mono' : 'body'}>{value}</Text>
        )}
      </View>
      {secret && <RevealButton name={label} revealed={revealed} onChange={setRevealed} />}
      {onCopy && (
        <IconButton
          bare
          icon="copy-outline"
          label={t('copyNamed', { name: label })}
          onPress={onCopy}
        />
      )}
      {actions}
    </View>
  );
}
