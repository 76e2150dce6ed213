import { type ReactElement, useMemo } from 'react';

import { codeAt, codeFor, groupCode, secondsLeft, timeStep, unixSeconds } from '@/core/otp/codes';
import { useCopy } from '@/hooks/use-copy';
import { useDevice } from '@/hooks/use-device';
import { useTick } from '@/hooks/use-tick';

import { CodeCard, type CodeRowProps } from './code-card';
import { CountdownRing } from './countdown-ring';

const UPCOMING_SECONDS = 5;

/** A time-based code that keeps itself current. It needs nothing but its token. */
export function LiveCodeRow({ token, hidden, onReveal, ...card }: CodeRowProps): ReactElement {
  const { clock } = useDevice();
  const { copySecret } = useCopy();
  // Only the ring renders every second.
  const step = useTick((seconds) => timeStep(token.period, seconds));
  const isEnding = useTick((seconds) => secondsLeft(token.period, seconds) <= UPCOMING_SECONDS);
  const code = useMemo(() => (hidden ? undefined : codeFor(token, step)), [hidden, step, token]);

  return (
    <CodeCard
      {...card}
      token={token}
      code={code}
      aside={code && isEnding ? groupCode(codeFor(token, step + 1)) : undefined}
      onPress={() => {
        onReveal?.();
        void copySecret(codeAt(token, unixSeconds(clock.now())));
      }}
    >
      <CountdownRing period={token.period} />
    </CodeCard>
  );
}
