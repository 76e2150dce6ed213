import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveCodeRow } from '@/components/authenticator/live-code-row';
import { Notice } from '@/components/ui';
import type { EntryVersion, Safe } from '@/core/kdbx/types';
import { otpOf } from '@/core/safe/entries';

export function EntryCode(props: { safe: Safe; version: EntryVersion }): ReactElement | null {
  const { safe, version } = props;
  const { t } = useTranslation('safe');
  const reading = useMemo(() => otpOf(safe, version), [safe, version]);
  if (!reading) return null;
  if (!reading.ok) return <Notice tone="caution" message={t('entry.otpInvalid')} />;
  if (reading.token.type === 'hotp') return <Notice tone="info" message={t('entry.otpCounter')} />;
  return <LiveCodeRow token={reading.token} />;
}
