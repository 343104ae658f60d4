import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/design';

import { useHideSplashScreen } from './useHideSplashScreen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { reset: resetQueryErrors } = useQueryErrorResetBoundary();
  useHideSplashScreen(true);

  function retryRender(): Promise<void> {
    // Without the reset, a failed query throws its cached error again.
    resetQueryErrors();
    return retry();
  }

  return (
    <Screen isTab>
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        message="Everything you logged is still on this phone. Try again, and if it keeps happening, close and reopen Evenweek."
      >
        <Button label="Try again" onPress={retryRender} />
      </EmptyState>
    </Screen>
  );
}
