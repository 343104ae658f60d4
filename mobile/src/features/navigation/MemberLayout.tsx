import type { Profile } from '@evenweek/domain';
import { router, Stack } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { useLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';
import { ThemeProvider } from '@/design';
import { APPEARANCE } from '@/features/account/appearance';
import { MemberProviders } from '@/features/account/MemberProviders';
import { useSessionState } from '@/features/account/sessionManager';
import { FirstSyncScreen } from '@/features/onboarding/FirstSyncScreen';
import { IS_PAYWALL_PENDING, ONBOARDING_DRAFT } from '@/features/onboarding/onboardingDraft';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { Paywall } from '@/features/paywall/Paywall';
import { ProfileContext, readProfile } from '@/features/profile/queries';
import { HAS_PULLED } from '@/sync/pullChanges';

import { AppFrame } from './AppFrame';
import { BackgroundWork } from './BackgroundWork';
import { ThemedStack } from './ThemedStack';
import { useHideSplashScreen } from './useHideSplashScreen';

function SetupScreen(): ReactNode {
  const hasPulled = useLocalValue(HAS_PULLED);
  const savedDraft = useLocalValue(ONBOARDING_DRAFT);
  if (hasPulled === undefined || savedDraft === undefined) return null;
  return hasPulled ? <OnboardingScreen savedDraft={savedDraft} /> : <FirstSyncScreen />;
}

function MemberContent({
  profile,
  isPaywallPending,
}: {
  profile: Profile | null;
  isPaywallPending: boolean;
}): ReactNode {
  const store = useStore();
  const wasPaywallPendingRef = useRef(isPaywallPending);
  // Onboarding always ends on Today, whichever address opened the app.
  useEffect(() => {
    if (wasPaywallPendingRef.current && !isPaywallPending) router.dismissTo('/');
    wasPaywallPendingRef.current = isPaywallPending;
  }, [isPaywallPending]);

  if (!profile) return <SetupScreen />;
  if (isPaywallPending)
    return <Paywall onClose={() => writeLocalValue(store, IS_PAYWALL_PENDING, false)} />;
  return (
    <>
      <BackgroundWork />
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
      </ThemedStack>
    </>
  );
}

function MemberFrame(): ReactNode {
  const appearance = useLocalValue(APPEARANCE);
  const isPaywallPending = useLocalValue(IS_PAYWALL_PENDING);
  const profile = useLocalQuery({ key: ['profile'], topics: ['profile'], read: readProfile });
  const isReady =
    appearance !== undefined && isPaywallPending !== undefined && profile !== undefined;
  useHideSplashScreen(isReady);
  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ProfileContext value={profile}>
        <AppFrame>
          <MemberContent profile={profile} isPaywallPending={isPaywallPending} />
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
      <MemberFrame />
    </MemberProviders>
  );
}
