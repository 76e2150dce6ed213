import { useEffect, useState } from 'react';

import { incomingCodeStore } from '@/stores/incoming-code.store';

import { useDevice } from './use-device';

/** Takes over the scanned text that was handed to this screen, so that it goes when the screen does. */
export function useIncomingCode(): string | null {
  const store = incomingCodeStore(useDevice());
  const [text] = useState(() => store.getState().text);
  useEffect(() => store.getState().forget(), [store]);
  return text;
}
