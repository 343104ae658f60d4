import type { NotificationServices } from '@/services/notifications/types';

import { createFakeNotificationServices } from '../../../mobile/test/fakes/notifications';

/** Nothing fires in the browser. Storing `denied` under `notificationPermission` previews that state. */
export function createStandInNotificationServices(): NotificationServices {
  const { notifications } = createFakeNotificationServices();
  const storedPermission = localStorage.getItem('notificationPermission');
  if (storedPermission === 'granted' || storedPermission === 'denied')
    notifications.permission = storedPermission;
  return {
    notifications: {
      ...notifications,
      async requestPermission() {
        const permission = await notifications.requestPermission();
        localStorage.setItem('notificationPermission', permission);
        return permission;
      },
    },
  };
}
