import { createSignedOutSnapshot, type ExternalDose, type SurfaceSnapshot } from '@evenweek/domain';

import { openAccountStore } from '@/db/accountStores';
import { readSession } from '@/features/account/sessionStorage';
import { reconcileReminders } from '@/features/reminders/reconcileReminders';
import type { Services } from '@/services/services';

import { readSurfaceSnapshot } from './readSurfaceSnapshot';
import { submitExternalDose } from './submitExternalDose';

async function handleWidgetEvent(
  services: Services,
  tap: ExternalDose | null,
): Promise<SurfaceSnapshot> {
  const { secureStorage, sqlite, locale } = services;
  const session = await readSession(secureStorage);
  if (!session) return createSignedOutSnapshot();
  const accountId = session.account.id;
  const member = {
    store: await openAccountStore(sqlite, accountId),
    accountId,
    timeZone: locale.getTimeZone(),
  };
  if (tap) {
    await submitExternalDose(member, tap);
    await reconcileReminders({ services, store: member.store, accountId });
  }
  return readSurfaceSnapshot(member);
}

async function showSignedOutState({ secureStorage, surfaces }: Services): Promise<void> {
  if (!(await readSession(secureStorage)))
    await surfaces.publishSnapshot(createSignedOutSnapshot());
}

/** Call it from the entry point: Android runs the widget's handler without mounting any component. */
export function registerSurfaces(services: Services): void {
  services.surfaces.registerWidgetHandler?.((tap) => handleWidgetEvent(services, tap));
  showSignedOutState(services).catch(console.error);
}
