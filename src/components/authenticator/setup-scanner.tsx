import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from '@/components/scanner/code-scanner';
import { Button, Card, FieldError, Text } from '@/components/ui';
import { isExportCode, isSetupCode, parseSetupCode } from '@/core/otp/setup-uri';
import type { TokenFault } from '@/core/otp/token';
import { useDeviceStore } from '@/hooks/use-device';
import { incomingCodeStore } from '@/stores/incoming-code.store';

export function SetupScanner(): ReactElement {
  const { t } = useTranslation('authenticator');
  const hand = useDeviceStore(incomingCodeStore, (state) => state.hand);
  const [problem, setProblem] = useState<TokenFault | 'otherKind' | null>(null);

  function handOver(texts: string[], route: Href): void {
    hand(texts.join('\n'));
    router.replace(route);
  }

  function onCodes(texts: string[]): void {
    const exportCodes = texts.filter(isExportCode);
    const setupCodes = texts.filter(isSetupCode);
    if (exportCodes.length > 0) return handOver(exportCodes, '/accounts/import/google');
    if (setupCodes.length > 1) return handOver(setupCodes, '/accounts/import');
    if (!setupCodes[0]) return setProblem('otherKind');
    const reading = parseSetupCode(setupCodes[0]);
    return reading.ok ? handOver(setupCodes, '/accounts/new') : setProblem(reading.fault);
  }

  return (
    <CodeScanner title={t('scan.title')} hint={t('scan.hint')} onCodes={onCodes}>
      {problem && (
        <Card className="gap-2">
          {problem === 'otherKind' ? (
            <FieldError message={t('scan.notSetupCode')} />
          ) : (
            <>
              <Text variant="strong">{t('scan.invalid')}</Text>
              <FieldError message={t(`faults.${problem}`)} />
            </>
          )}
          <Button
            label={t('add.manual')}
            variant="quiet"
            onPress={() => router.replace('/accounts/new')}
          />
        </Card>
      )}
    </CodeScanner>
  );
}
