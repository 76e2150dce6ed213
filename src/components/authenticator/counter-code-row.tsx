import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAccountName } from '@/hooks/use-accounts';
import { useCopy } from '@/hooks/use-copy';
import { useToast } from '@/hooks/use-toast';

import { CodeCard, type CodeRowProps } from './code-card';

interface CounterCodeRowProps extends CodeRowProps {
  /** Left out until the user asks for one, since each code can be used once. */
  code?: string;
  onNext: () => void;
}

export function CounterCodeRow(props: CounterCodeRowProps): ReactElement {
  const { token, code, hidden, onReveal, onNext, ...card } = props;
  const { t } = useTranslation('authenticator');
  const name = useAccountName()(token).full;
  const { copySecret } = useCopy();
  const toast = useToast();

  function copy(): void {
    if (!code) return toast(t('row.askForCode'), { tone: 'info' });
    onReveal?.();
    void copySecret(code);
  }

  return (
    <CodeCard
      {...card}
      token={token}
      code={hidden ? undefined : code}
      aside={t('row.counter', { counter: token.counter })}
      onPress={copy}
    >
      <IconButton icon="refresh" tone="accent" label={t('row.next', { name })} onPress={onNext} />
    </CodeCard>
  );
}
