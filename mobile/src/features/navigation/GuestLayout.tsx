import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from './AppFrame';
import { ThemedStack } from './ThemedStack';

export function GuestLayout(): ReactNode {
  return (
    <AppFrame>
      <ThemedStack>
        <Stack.Screen name="welcome" />
      </ThemedStack>
    </AppFrame>
  );
}
