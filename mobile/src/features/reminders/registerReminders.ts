import { openAccountStore } from '@/db/accountStores';
import { readSession } from '@/features/account/sessionStorage';
import { readSurfaceSnapshot } from '@/features/surfaces/readSurfaceSnapshot';
import type { NotificationRequest } from '@/services/notifications/types';
import type { Services } from '@/services/services';

import { handleReminderResponse } from './handleReminderResponse';

const CONFIRMATION_REQUEST: NotificationRequest = {
  id: 'dose-confirmation',
  atMs: null,
  title: 'Not logged yet',
  body: 'Open Evenweek to check one detail first.',
  payload: '',
  hasDoseActions: false,
};

/** Lets a reminder's buttons work while the app is in the background or not running. */
export function registerReminders(services: Services): Promise<void> {
  const { notifications, secureStorage, sqlite, surfaces, locale } = services;
  return notifications.setBackgroundHandler(async (response) => {
    const accountId = (await readSession(secureStorage))?.account.id;
    if (!accountId) return;
    const store = await openAccountStore(sqlite, accountId);
    const outcome = await handleReminderResponse({ services, store, accountId }, response);
    if (outcome === 'needsConfirmation') await notifications.schedule(CONFIRMATION_REQUEST);
    await surfaces.publishSnapshot(
      await readSurfaceSnapshot({ store, accountId, timeZone: locale.getTimeZone() }),
    );
  });
}
