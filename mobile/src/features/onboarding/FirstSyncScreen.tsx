import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Button, EmptyState, LoadingState, Screen } from '@/design';
import { useSignOut } from '@/features/account/useSignOut';
import { useSync } from '@/sync/syncEngine';
import { useHasSyncFailed } from '@/sync/useSyncStatus';

/** A new device pulls first, because the account may already be set up. */
export function FirstSyncScreen(): ReactNode {
  const sync = useSync();
  const signOut = useSignOut();
  const hasFailed = useHasSyncFailed();
  return (
    <Screen isTab>
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          title="Needs connection"
          message="We need to check your account once before you can start on this phone."
        >
          <Button label="Try again" onPress={sync.requestSync} />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </EmptyState>
      ) : (
        <LoadingState message="Getting your account ready…" />
      )}
    </Screen>
  );
}
