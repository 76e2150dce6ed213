import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Sheet } from '@/components/ui';
import type { Reading } from '@/stores/scan.store';

import { KIND_LOOKS } from './looks';

interface CodeChoiceSheetProps {
  choices: Reading[];
  onChoose: (reading: Reading) => void;
  onClose: () => void;
}

export function CodeChoiceSheet({
  choices,
  onChoose,
  onClose,
}: CodeChoiceSheetProps): ReactElement {
  const { t } = useTranslation('scanner');
  const count = choices.length;
  return (
    <Sheet visible={count > 0} title={t('picture.several', { count })} onClose={onClose}>
      {choices.map((reading, index) => {
        const { kind, title, raw } = reading.entry;
        return (
          <Row
            key={index}
            {...KIND_LOOKS[kind]}
            title={title || t(`kinds.${kind}`)}
            subtitle={kind === 'url' ? raw : title && t(`kinds.${kind}`)}
            lines={2}
            onPress={() => {
              onClose();
              onChoose(reading);
            }}
          />
        );
      })}
    </Sheet>
  );
}
