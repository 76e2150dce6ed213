import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './use-device';

/** For covering a secret again, so that whoever picks the phone up next does not find it shown. */
export function useOnBackground(listener: () => void): void {
  const { lifecycle } = useDevice();
  const onBackground = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.subscribe((presence) => {
        if (presence === 'background') onBackground();
      }),
    [lifecycle],
  );
}
