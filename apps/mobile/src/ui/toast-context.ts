import { createContext, use } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): unknown };
  durationMs?: number;
  /** Ends it early, as when its action can no longer work. */
  until?: AbortSignal;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast needs a ToastHost above it');
});

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}
