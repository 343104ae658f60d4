import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ApiContext, createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { ThemeProvider } from '@/design';
import { createSessionManager, SessionManagerContext } from '@/features/account/sessionManager';
import { ClockContext, createClock } from '@/services/clock';
import { ServicesContext, type Services } from '@/services/services';

/** The contexts that need no session. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [clock] = useState(() => createClock(services.locale));
  const [sessionManager] = useState(() => createSessionManager(services));
  const [api] = useState(() => createApiClient(services.http, null));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => clock.start(), [clock]);

  return (
    <ServicesContext value={services}>
      <ClockContext value={clock}>
        <SessionManagerContext value={sessionManager}>
          <ApiContext value={api}>
            <QueryClientProvider client={queryClient}>
              <GestureHandlerRootView style={styles.root}>
                <KeyboardProvider>
                  <ThemeProvider appearance="system">{children}</ThemeProvider>
                </KeyboardProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </ApiContext>
        </SessionManagerContext>
      </ClockContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
