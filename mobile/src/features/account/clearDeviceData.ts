import { deleteAccountStore } from '@/db/accountStores';
import { clearReminders } from '@/features/reminders/reconcileReminders';
import { clearSurfaces } from '@/features/surfaces/clearSurfaces';
import type { Services } from '@/services/services';

/** Removes everything that this device holds for the account. A step that fails does not stop the others. */
export async function clearDeviceData(services: Services, accountId: string): Promise<void> {
  // The store closes first, so that nothing can be rebuilt from it.
  const storeResults = await Promise.allSettled([deleteAccountStore(services.sqlite, accountId)]);
  const otherResults = await Promise.allSettled([
    clearReminders(services.notifications),
    clearSurfaces(services.surfaces),
    services.documents.deleteAllPdfs(),
    services.files.deleteSharedFiles(),
    Promise.resolve().then(services.callAudio.deleteLeftoverClips),
  ]);
  const failure = [...storeResults, ...otherResults].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
