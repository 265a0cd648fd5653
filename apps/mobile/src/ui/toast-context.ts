import { createContext, use } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): unknown };
  durationMs?: number;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast needs a ToastHost above it');
});

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}
