import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCopy } from '@/hooks/use-copy';

export function CopyButton({ text, isSecret }: { text: string; isSecret: boolean }): ReactElement {
  const { t } = useTranslation();
  const { copySecret, copyText } = useCopy();
  const copy = isSecret ? copySecret : copyText;
  return (
    <Button
      label={t('copy')}
      icon="copy-outline"
      variant="outline"
      onPress={() => void copy(text)}
    />
  );
}
