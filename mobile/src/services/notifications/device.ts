import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  NotificationServices,
  StoredNotification,
} from './types';

const BACKGROUND_TASK_NAME = 'notification-action';
const DOSE_CATEGORY_ID = 'dose';
const DOSE_CHANNEL_ID = 'dose';
const GENERAL_CHANNEL_ID = 'general';

/** Channels exist only on Android, where they must precede the permission request. */
async function configureNotifications(): Promise<void> {
  // On iOS an action reaches a terminated app only if it opens the app.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await ExpoNotifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    { identifier: 'logDose', buttonTitle: 'Log dose', options },
    { identifier: 'snooze', buttonTitle: 'Snooze 1 hour', options },
  ]);
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
  await ExpoNotifications.setNotificationChannelAsync(DOSE_CHANNEL_ID, {
    name: 'Dose reminders',
    importance: HIGH,
  });
  await ExpoNotifications.setNotificationChannelAsync(GENERAL_CHANNEL_ID, {
    name: 'Other reminders',
    importance: DEFAULT,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertRequest({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): StoredNotification {
  // A background task receives the content as Android serialised it, with the data still in JSON.
  const data =
    content.data ?? ('dataString' in content ? JSON.parse(String(content.dataString)) : {});
  return { id: identifier, payload: typeof data.payload === 'string' ? data.payload : '' };
}

function convertResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse {
  const isButton = actionIdentifier === 'logDose' || actionIdentifier === 'snooze';
  return { ...convertRequest(notification.request), action: isButton ? actionIdentifier : 'open' };
}

const subscribeToResponses: Notifications['subscribeToResponses'] = (listener) => {
  function deliverResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(convertResponse(response));
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
};

const setBackgroundHandler: Notifications['setBackgroundHandler'] = async (handler) => {
  if (Platform.OS !== 'android') return;
  defineTask<ExpoNotifications.NotificationTaskPayload>(BACKGROUND_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handler(convertResponse(data));
  });
  await ExpoNotifications.registerTaskAsync(BACKGROUND_TASK_NAME);
};

export function createDeviceNotificationServices(): NotificationServices {
  let isConfigured = false;
  async function ensureConfigured(): Promise<void> {
    if (!isConfigured) await configureNotifications();
    isConfigured = true;
  }

  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    notifications: {
      getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
      async requestPermission() {
        await ensureConfigured();
        return convertPermission(await ExpoNotifications.requestPermissionsAsync());
      },
      listScheduled: async () =>
        (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(convertRequest),
      listPresented: async () =>
        (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) =>
          convertRequest(request),
        ),
      async schedule({ id, atMs, title, body, payload, hasDoseActions }) {
        await ensureConfigured();
        const channelId = hasDoseActions ? DOSE_CHANNEL_ID : GENERAL_CHANNEL_ID;
        const immediateTrigger = Platform.OS === 'android' ? { channelId } : null;
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: {
            title,
            body,
            sound: true,
            data: { payload },
            ...(hasDoseActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
          },
          trigger:
            atMs === null
              ? immediateTrigger
              : {
                  type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                  date: atMs,
                  channelId,
                },
        });
      },
      cancel: ExpoNotifications.cancelScheduledNotificationAsync,
      dismiss: ExpoNotifications.dismissNotificationAsync,
      async clear() {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      },
      subscribeToResponses,
      setBackgroundHandler,
    },
  };
}
