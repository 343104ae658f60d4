import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  message: string;
  actions?: readonly ToastAction[];
}

let currentToast: Toast | null = null;
const listeners = new Set<() => void>();

function setToast(toast: Toast | null): void {
  currentToast = toast;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  setToast(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  setToast(null);
}

export function useCurrentToast(): Toast | null {
  return useSyncExternalStore(subscribe, () => currentToast);
}

/** Reports a failure that no screen anticipates. */
export function showUnexpectedError(error: unknown): void {
  console.error(error);
  showToast({ message: 'That didn’t work. Please try again.' });
}
