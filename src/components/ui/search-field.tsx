import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { IconButton } from './button';
import { Icon } from './icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-input border border-line bg-card pl-4 pr-1">
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-text web:outline-none"
      />
      {!!value && (
        <IconButton
          bare
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
