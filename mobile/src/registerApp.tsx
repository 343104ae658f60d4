import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { openAccountStore } from './db/accountStores';
import { readSession } from './features/account/sessionStorage';
import { AppProviders } from './features/navigation/AppProviders';
import { registerReminders } from './features/reminders/registerReminders';
import { registerSurfaces } from './features/surfaces/registerSurfaces';
import type { Services } from './services/services';

const routes = require.context('./app', true, /\.tsx?$/);

/** Opens the member's database while the fonts load and the first screens render. */
async function preloadStore({ secureStorage, sqlite }: Services): Promise<void> {
  const session = await readSession(secureStorage);
  if (session) await openAccountStore(sqlite, session.account.id);
}

/** Starts the app on `services`. The production and dev entry points both end here. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // After a failure MemberProviders opens the store again, and shows the error.
  preloadStore(services).catch(console.warn);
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
