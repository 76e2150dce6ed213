import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeChoiceSheet } from '@/components/scanner/code-choice-sheet';
import { CodeScanner } from '@/components/scanner/code-scanner';
import { useScanner } from '@/hooks/use-scanner';

export default function ScannerRoute(): ReactElement {
  const { t } = useTranslation('scanner');
  const { onCodes, choices, choose, dismissChoices } = useScanner();
  return (
    <>
      <CodeScanner
        title={t('title')}
        hint={t('hint')}
        paused={choices.length > 0}
        onCodes={onCodes}
      />
      <CodeChoiceSheet choices={choices} onChoose={choose} onClose={dismissChoices} />
    </>
  );
}
