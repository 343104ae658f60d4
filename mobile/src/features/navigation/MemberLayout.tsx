import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocalValue } from '@/db/localValues';
import { useLocalQuery } from '@/db/useLocalQuery';
import { ThemeProvider } from '@/design';
import { APPEARANCE } from '@/features/account/appearance';
import { MemberProviders } from '@/features/account/MemberProviders';
import { useSessionState } from '@/features/account/sessionManager';
import { ProfileContext, readProfile } from '@/features/profile/queries';

import { AppFrame } from './AppFrame';
import { ThemedStack } from './ThemedStack';
import { useHideSplashScreen } from './useHideSplashScreen';

function MemberScreens(): ReactNode {
  const appearance = useLocalValue(APPEARANCE);
  const profile = useLocalQuery({ key: ['profile'], topics: ['profile'], read: readProfile });
  const isReady = appearance !== undefined && profile !== undefined;
  useHideSplashScreen(isReady);
  if (!isReady || !profile) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ProfileContext value={profile}>
        <AppFrame>
          <ThemedStack>
            <Stack.Screen name="(tabs)" />
          </ThemedStack>
        </AppFrame>
      </ProfileContext>
    </ThemeProvider>
  );
}

export function MemberLayout(): ReactNode {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;
  return (
    <MemberProviders session={state.session}>
      <MemberScreens />
    </MemberProviders>
  );
}
