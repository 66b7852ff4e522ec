import { createContext, use } from 'react';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
  /** Adds an Undo action. If it throws or rejects, an error toast follows. */
  onUndo?: () => unknown;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);
/** Keeps toasts `height` points above the bottom edge, until the returned function is called. */
export const ToastClearanceContext = createContext<((height: number) => () => void) | null>(null);
export const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(
  null,
);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast() {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastHost.');
  return showToast;
}

/** Returns `confirm`, which resolves to false when the dialog is cancelled or dismissed. */
export function useConfirm() {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmHost.');
  return confirm;
}
