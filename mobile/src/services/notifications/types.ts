/** `denied` means that the system will not ask again; only the phone's settings can change it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface StoredNotification {
  id: string;
  /** Opaque to the service, and returned with each response. */
  payload: string;
}

export interface NotificationRequest extends StoredNotification {
  /** Null shows the notification at once. */
  atMs: number | null;
  title: string;
  body: string;
  /** Adds the "Log dose" and snooze buttons. */
  hasDoseActions: boolean;
}

export interface NotificationResponse extends StoredNotification {
  action: 'open' | 'logDose' | 'snooze';
}

/** Local notifications. The app registers for no push service. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listScheduled: () => Promise<StoredNotification[]>;
  listPresented: () => Promise<StoredNotification[]>;
  /** Replaces a pending request with the same id. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  /** Cancels every pending request and dismisses every presented notification. */
  clear: () => Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
  /**
   * Handles a button that is pressed while the app is not in the foreground, on the phone or on a
   * paired Wear OS watch. Call it while the bundle loads. The same response can later reach a subscriber.
   */
  setBackgroundHandler: (
    handler: (response: NotificationResponse) => Promise<void>,
  ) => Promise<void>;
}

export interface NotificationServices {
  notifications: Notifications;
}
