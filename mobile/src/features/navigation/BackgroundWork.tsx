import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { StoreContext, useStore, type Store } from '@/db/store';
import { waitForLocalQueries } from '@/db/useLocalQuery';
import { useMealPhotoUploads } from '@/features/meals/photos/useMealPhotoUploads';
import { usePurchaseUpdates } from '@/features/paywall/usePurchaseUpdates';
import { usePlanMaintenance } from '@/features/plan/usePlanMaintenance';
import { useProfileTimeZone } from '@/features/profile/useProfileTimeZone';
import { useReminderReconciliation } from '@/features/reminders/useReminderReconciliation';
import { useSurfaceSync } from '@/features/surfaces/useSurfaceSync';

function AccountUpkeep(): null {
  useProfileTimeZone();
  usePurchaseUpdates();
  useMealPhotoUploads();
  usePlanMaintenance();
  return null;
}

/** Both read the whole dose history after a change, which must not delay the screen's own refresh. */
function DeviceUpkeep(): null {
  useReminderReconciliation();
  useSurfaceSync();
  return null;
}

/** Returns `store` with its events delayed until the screens' queries have finished. */
function deferStoreEvents(store: Store, queryClient: QueryClient): Store {
  return {
    ...store,
    subscribe(listener) {
      let isSubscribed = true;
      const unsubscribe = store.subscribe(async (event) => {
        await waitForLocalQueries(queryClient);
        if (isSubscribed) listener(event);
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}

/** The upkeep that runs while a member is signed in. It starts once the first screen has its data. */
export function BackgroundWork(): ReactNode {
  const store = useStore();
  const queryClient = useQueryClient();
  const [deferredStore] = useState(() => deferStoreEvents(store, queryClient));
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    void waitForLocalQueries(queryClient).then(() => setHasStarted(true));
  }, [queryClient]);

  if (!hasStarted) return null;
  return (
    <>
      <AccountUpkeep />
      <StoreContext value={deferredStore}>
        <DeviceUpkeep />
      </StoreContext>
    </>
  );
}
