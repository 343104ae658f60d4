import { deleteAccountStore } from '@/db/accountStores';
import type { Services } from '@/services/services';

/** Removes everything that this device holds for the account. */
export async function clearDeviceData(services: Services, accountId: string): Promise<void> {
  await deleteAccountStore(services.sqlite, accountId);
}
