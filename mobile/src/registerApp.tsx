import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './features/navigation/AppProviders';
import { registerReminders } from './features/reminders/registerReminders';
import { registerSurfaces } from './features/surfaces/registerSurfaces';
import type { Services } from './services/services';

const routes = require.context('./app', true, /\.tsx?$/);

/** Starts the app on `services`. The production and dev entry points both end here. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // The system can start the app in the background for these, with no screen.
  registerReminders(services).catch(console.error);
  registerSurfaces(services);
  registerRootComponent(function Root(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
