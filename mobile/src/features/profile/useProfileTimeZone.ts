import { createSave } from '@evenweek/domain';
import { useEffect } from 'react';

import { useStore } from '@/db/store';
import { showUnexpectedError } from '@/design';
import { useTimeZone } from '@/services/clock';
import { useSync } from '@/sync/syncEngine';

import { readProfile } from './queries';

/**
 * Stores the phone's time zone in the profile, at start and when it changes. It does not react to
 * the profile, so two devices in different zones do not overwrite each other in a loop.
 */
export function useProfileTimeZone(): void {
  const store = useStore();
  const sync = useSync();
  const timeZone = useTimeZone();
  useEffect(() => {
    async function updateTimeZone(): Promise<void> {
      if ((await readProfile(store.db))?.timeZone === timeZone) return;
      // Pull first: writing a stale profile would overwrite an edit made on another device.
      const hasSynced = await sync.syncNow().then(
        () => true,
        () => false,
      );
      if (!hasSynced) return;
      await store.writeRecords(async (transaction) => {
        const profile = await readProfile(transaction);
        return profile ? [createSave('profile', { ...profile, timeZone })] : [];
      });
    }
    updateTimeZone().catch(showUnexpectedError);
  }, [store, sync, timeZone]);
}
