import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/design';

/** A stack whose screens draw their own headers. */
export function ThemedStack({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // iOS 26 swipes back from anywhere by default, which conflicts with rulers and charts.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
