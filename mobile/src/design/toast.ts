import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createEmitter } from '../createEmitter';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  message: string;
  actions?: readonly ToastAction[];
}

let currentToast: Toast | null = null;
const toastChanges = createEmitter();

function setToast(toast: Toast | null): void {
  currentToast = toast;
  toastChanges.emit();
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
  return useSyncExternalStore(toastChanges.subscribe, () => currentToast);
}

/** Reports a failure that no screen anticipates. */
export function showUnexpectedError(error: unknown): void {
  console.error(error);
  showToast({ message: 'That didn’t work. Please try again.' });
}
