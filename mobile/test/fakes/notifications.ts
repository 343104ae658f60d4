import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/services/notifications/types';

type Action = NotificationResponse['action'];

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the member answers when the system asks. */
  promptAnswer: NotificationPermission;
  scheduled: Map<string, NotificationRequest>;
  presented: Map<string, NotificationRequest>;
  /** The requests that will fire. A force stop on Android empties this and leaves `scheduled`. */
  armedIds: Set<string>;
  /** Fires a scheduled request, and returns it. */
  present: (id: string) => NotificationRequest;
  respond: (request: NotificationRequest, action: Action) => void;
  respondInBackground: (request: NotificationRequest, action: Action) => Promise<void>;
}

/** Keeps notifications in memory. The browser preview uses it too. */
export function createFakeNotificationServices(): { notifications: FakeNotifications } {
  const scheduled = new Map<string, NotificationRequest>();
  const presented = new Map<string, NotificationRequest>();
  const armedIds = new Set<string>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  let backgroundHandler: ((response: NotificationResponse) => Promise<void>) | undefined;

  function removeRequest(id: string): void {
    scheduled.delete(id);
    armedIds.delete(id);
  }

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled,
    presented,
    armedIds,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined')
        notifications.permission = notifications.promptAnswer;
      return notifications.permission;
    },
    listScheduled: async () => [...scheduled.values()],
    listPresented: async () => [...presented.values()],
    async schedule(request) {
      scheduled.set(request.id, request);
      armedIds.add(request.id);
      if (request.atMs === null) notifications.present(request.id);
    },
    cancel: async (id) => removeRequest(id),
    dismiss: async (id) => void presented.delete(id),
    async clear() {
      for (const collection of [scheduled, presented, armedIds]) collection.clear();
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    present(id) {
      const request = scheduled.get(id);
      if (!request) throw new Error(`No notification with id "${id}" is scheduled`);
      removeRequest(id);
      presented.set(id, request);
      return request;
    },
    respond({ id, payload }, action) {
      for (const listener of listeners) listener({ id, payload, action });
    },
    respondInBackground: async ({ id, payload }, action) =>
      backgroundHandler?.({ id, payload, action }),
  };
  return { notifications };
}
