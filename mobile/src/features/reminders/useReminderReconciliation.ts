import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/db/store';
import { playHaptic, showToast, showUnexpectedError } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { useTimeZone } from '@/services/clock';
import type { NotificationResponse } from '@/services/notifications/types';
import { useServices } from '@/services/services';

import { handleReminderResponse } from './handleReminderResponse';
import { REMINDER_TOPICS } from './queries';
import { reconcileReminders, type ReminderContext } from './reconcileReminders';
import { parsePayload } from './reminderPayload';
import { useNotificationPermission } from './useNotificationPermission';

async function respondInApp(
  context: ReminderContext,
  response: NotificationResponse,
): Promise<void> {
  const outcome = await handleReminderResponse(context, response);
  if (outcome === 'snoozed') showToast({ message: 'We’ll remind you again in an hour' });
  if (outcome === 'logged') {
    playHaptic('logged');
    showToast({
      message: 'Dose logged',
      actions: [{ label: 'View', onPress: () => router.push('/dose') }],
    });
  }
  if (response.action === 'open' && parsePayload(response.payload)?.kind === 'titration')
    router.push('/dose');
  else if (response.action === 'open' || outcome === 'needsConfirmation') router.dismissTo('/');
}

/**
 * Reconciles the reminders on start, on resume, when the zone or permission changes, and after a write or
 * sync that affects them. It also handles presses on them. Mount it once, inside the member's providers.
 */
export function useReminderReconciliation(): void {
  const services = useServices();
  const store = useStore();
  const { id: accountId } = useAccount();
  const timeZone = useTimeZone();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission === undefined) return undefined;
    const context = { services, store, accountId };
    let isMounted = true;
    // Signing out closes the store under a reconciliation in progress, which is not a failure.
    const reportError = (error: unknown): void =>
      isMounted ? showUnexpectedError(error) : undefined;
    const reconcile = (): void => void reconcileReminders(context).catch(reportError);

    reconcileReminders(context, { shouldRescheduleAll: true }).catch(reportError);
    const unsubscribeStore = store.subscribe(
      ({ topics }) => REMINDER_TOPICS.some((topic) => topics.has(topic)) && reconcile(),
    );
    const unsubscribeResponses = services.notifications.subscribeToResponses(
      (response) => void respondInApp(context, response).catch(reportError),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && reconcile(),
    );
    return () => {
      isMounted = false;
      unsubscribeStore();
      unsubscribeResponses();
      appStateSubscription.remove();
    };
  }, [services, store, accountId, timeZone, permission]);
}
