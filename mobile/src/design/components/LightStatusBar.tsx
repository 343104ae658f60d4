import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Makes the status bar's text light while a screen with a dark top is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
