import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { OverlayHost, useTheme } from '@/design';

/** The status bar, sheets and toast, for the theme and contexts that enclose it. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { scheme } = useTheme();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <OverlayHost>{children}</OverlayHost>
    </>
  );
}
