import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Field, FieldError, IconButton, Text } from '@/components/ui';
import {
  CHARACTER_CLASSES,
  type CharacterClass,
  GENERATED_LENGTH,
  generatePassword,
  isGeneratedLength,
} from '@/core/passwords/generator';
import { useDevice } from '@/hooks/use-device';

import { Chip } from './chip';

const STEPS = [
  { by: -1, icon: 'remove-circle-outline', label: 'common:decrease' },
  { by: 1, icon: 'add-circle-outline', label: 'common:increase' },
] as const;

interface Draw {
  typedLength: string;
  classes: CharacterClass[];
  password: string | null;
}

/** Part of the form rather than a sheet, since it shows a secret. */
export function GeneratorCard({ onUse }: { onUse: (password: string) => void }): ReactElement {
  const { t } = useTranslation(['safe', 'common']);
  const { cryptography } = useDevice();
  const draw = (typedLength: string, classes: CharacterClass[]): Draw => ({
    typedLength,
    classes,
    password: generatePassword({ length: Number(typedLength), classes }, cryptography.randomBytes),
  });
  const [{ typedLength, classes, password }, show] = useState(() => draw('20', CHARACTER_CLASSES));
  const length = Number(typedLength);
  const toggled = (name: CharacterClass): CharacterClass[] =>
    classes.includes(name) ? classes.filter((other) => other !== name) : [...classes, name];

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text testID="generated-password" variant="mono" className="flex-1">
          {password}
        </Text>
        <IconButton
          icon="refresh"
          label={t('generator.again')}
          disabled={!password}
          onPress={() => show(draw(typedLength, classes))}
        />
      </View>
      <Field
        label={t('generator.length')}
        value={typedLength}
        onChangeText={(typed) => show(draw(typed, classes))}
        inputMode="numeric"
        selectTextOnFocus
        error={isGeneratedLength(length) ? undefined : t('generator.lengthFault', GENERATED_LENGTH)}
        actions={STEPS.map(({ by, icon, label }) => (
          <IconButton
            key={by}
            bare
            tone="accent"
            icon={icon}
            label={t(label, { name: t('generator.length') })}
            disabled={!isGeneratedLength(length + by)}
            onPress={() => show(draw(String(length + by), classes))}
          />
        ))}
      />
      <View role="group" aria-label={t('generator.classes')} className="flex-row flex-wrap gap-2">
        {CHARACTER_CLASSES.map((name) => (
          <Chip
            key={name}
            label={t(`generator.${name}`)}
            checked={classes.includes(name)}
            onPress={() => show(draw(typedLength, toggled(name)))}
          />
        ))}
      </View>
      {classes.length === 0 && <FieldError message={t('generator.noClass')} />}
      <Button
        variant="outline"
        label={t('generator.use')}
        disabled={!password}
        onPress={() => password && onUse(password)}
      />
    </Card>
  );
}
