import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionManager, useSessionState } from '@/features/account/sessionManager';

import { ThemedStack } from './ThemedStack';
import { useHideSplashScreen } from './useHideSplashScreen';

const FONT_FILES = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export function RootLayout(): ReactNode {
  const { restoreSession } = useSessionManager();
  const { status } = useSessionState();
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);
  useQuery({
    queryKey: ['restoreSession'],
    queryFn: () => restoreSession().then(() => true),
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
  });

  const isReady = status !== 'loading' && (hasLoadedFonts || fontError !== null);
  // For a member, the splash screen stays until the local data is open.
  useHideSplashScreen(isReady && status === 'signedOut');
  if (!isReady) return null;

  return (
    <ThemedStack>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
    </ThemedStack>
  );
}
