import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Holds the visible toast. A new toast replaces it. */
export type ToastStore = StoreApi<{ toast: Toast | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}
