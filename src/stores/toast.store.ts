import { createStore } from 'zustand';

import { perDevice } from './per-device';

interface Toast {
  message: string;
  tone: 'good' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
}

interface ToastActions {
  show: (message: string, options?: Partial<Omit<Toast, 'message'>>) => void;
  dismiss: () => void;
}

export type ShowToast = ToastActions['show'];

export const toastStore = perDevice(() =>
  createStore<ToastState & ToastActions>()((set) => ({
    toast: null,
    show: (message, options) => set({ toast: { message, tone: 'good', ...options } }),
    dismiss: () => set({ toast: null }),
  })),
);
