import { createStore, type StoreApi } from 'zustand';
import { createId } from '@/lib/createId';

export type ToastContent = {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
};

export type Toast = ToastContent & { id: string };

type ToastState = {
  toast?: Toast;
  showToast: (content: ToastContent) => void;
  dismissToast: () => void;
};

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>()(set => ({
    showToast: content => set({ toast: { ...content, id: createId() } }),
    dismissToast: () => set({ toast: undefined }),
  }));
}
