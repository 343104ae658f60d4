import { HOUR_MS } from '@evenweek/domain';

import { readLocalValue, writeLocalValue } from '@/db/localValues';
import { submitExternalDose } from '@/features/surfaces/submitExternalDose';
import { getCurrentMoment } from '@/services/clock';
import type { NotificationResponse } from '@/services/notifications/types';

import { DOSE_SNOOZE } from './queries';
import { reconcileReminders, type ReminderContext } from './reconcileReminders';
import { parsePayload, type ReminderPayload } from './reminderPayload';

const SNOOZE_MS = HOUR_MS;

export type ResponseOutcome = 'logged' | 'needsConfirmation' | 'snoozed' | 'ignored';

async function snoozeDose(
  { store, services }: ReminderContext,
  { date, atMs }: ReminderPayload,
): Promise<ResponseOutcome> {
  const lastSnooze = await readLocalValue(store.db, DOSE_SNOOZE);
  if (lastSnooze && lastSnooze.reminderAtMs >= atMs) return 'ignored';
  const untilMs = getCurrentMoment(services.locale).nowMs + SNOOZE_MS;
  await writeLocalValue(store, DOSE_SNOOZE, { date, untilMs, reminderAtMs: atMs });
  return 'snoozed';
}

async function logDose(
  { store, services, accountId }: ReminderContext,
  { dose, atMs }: ReminderPayload,
): Promise<ResponseOutcome> {
  if (!dose) return 'ignored';
  const { nowMs, timeZone } = getCurrentMoment(services.locale);
  // The id derives from the reminder, so a press on two of the member's devices is still one dose.
  const outcome = await submitExternalDose(
    { store, accountId, timeZone },
    { ...dose, id: `reminder-${atMs}`, accountId, takenAtMs: nowMs, source: 'reminder' },
  );
  if (outcome === 'pending') return 'needsConfirmation';
  return outcome === 'logged' ? 'logged' : 'ignored';
}

/** Carries out a reminder's "Log dose" or snooze button. Handling a response again has no effect. */
export async function handleReminderResponse(
  context: ReminderContext,
  { id, payload, action }: NotificationResponse,
): Promise<ResponseOutcome> {
  const reminder = parsePayload(payload);
  if (action === 'open' || reminder?.accountId !== context.accountId) return 'ignored';
  const outcome = await (action === 'snooze'
    ? snoozeDose(context, reminder)
    : logDose(context, reminder));
  // Android leaves a notification in the tray after one of its buttons is pressed.
  await context.services.notifications.dismiss(id);
  await reconcileReminders(context);
  return outcome;
}
