import { AppState, type AppStateStatus } from 'react-native';

import type { AppPresence, Lifecycle } from '../lifecycle';

// iOS also reports "unknown" while it launches.
const toPresence = (state: AppStateStatus): AppPresence =>
  state === 'active' || state === 'background' ? state : 'inactive';

let openRequests = 0;

/** Wraps every call that may cover the app with a prompt, a picker or the share sheet. */
export async function withSystemUi<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  openRequests++;
  try {
    return await ask();
  } finally {
    openRequests--;
  }
}

export const lifecycle: Lifecycle = {
  presence: () => toPresence(AppState.currentState),
  systemUiOpen: () => openRequests > 0,
  subscribe(listener) {
    const watch = AppState.addEventListener('change', (state) => listener(toPresence(state)));
    return () => watch.remove();
  },
};
