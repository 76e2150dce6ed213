import { createStore } from 'zustand';

import { perDevice } from './per-device';

interface IncomingCodeState {
  /** A scanned setup or export code on its way to the screen that will use it. */
  text: string | null;
}

interface IncomingCodeActions {
  hand: (text: string) => void;
  forget: () => void;
}

/** Carries a scanned secret between screens in memory, because a route parameter would expose it. */
export const incomingCodeStore = perDevice(() =>
  createStore<IncomingCodeState & IncomingCodeActions>()((set) => ({
    text: null,
    hand: (text) => set({ text }),
    forget: () => set({ text: null }),
  })),
);
