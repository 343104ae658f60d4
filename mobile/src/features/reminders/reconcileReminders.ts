import {
  planReminders,
  summarizeDoses,
  type PlannedReminder,
  type ReminderInput,
} from '@evenweek/domain';

import { createSerialQueue } from '@/createSerialQueue';
import type { Store } from '@/db/store';
import { getCurrentMoment } from '@/services/clock';
import type { Notifications } from '@/services/notifications/types';
import type { Services } from '@/services/services';

import { readReminderInput } from './queries';
import { createPayload, parsePayload } from './reminderPayload';

export interface ReminderContext {
  services: Pick<Services, 'notifications' | 'locale'>;
  store: Store;
  accountId: string;
}

interface ReconcileOptions {
  /** After a force stop, Android still lists requests whose alarms are gone. Pass true once in each process. */
  shouldRescheduleAll?: boolean;
}

// The scheduler is shared by the whole process, so changes to it run one at a time.
const enqueueTask = createSerialQueue();

async function applyPlan(
  { services: { notifications }, accountId }: ReminderContext,
  reminders: readonly PlannedReminder[],
  shouldRescheduleAll: boolean,
): Promise<void> {
  const payloadsById = new Map(
    reminders.map((reminder) => [reminder.id, createPayload(reminder, accountId)]),
  );
  const currentIds = new Set<string>();
  for (const { id, payload } of await notifications.listScheduled()) {
    if (payloadsById.get(id) !== payload) await notifications.cancel(id);
    else if (!shouldRescheduleAll) currentIds.add(id);
  }
  for (const reminder of reminders.filter(({ id }) => !currentIds.has(id))) {
    const { id, atMs, title, body, kind } = reminder;
    await notifications.schedule({
      id,
      atMs,
      title,
      body,
      hasDoseActions: kind === 'dose',
      payload: createPayload(reminder, accountId),
    });
  }
}

/** A reminder that stayed in the tray after its dose was logged would prompt a second dose. */
async function dismissFilledDoses(
  notifications: Notifications,
  { history, nowMs, timeZone }: ReminderInput,
): Promise<void> {
  const nextDate = summarizeDoses(history, nowMs, timeZone)?.nextDose?.date;
  for (const { id, payload } of await notifications.listPresented()) {
    const reminder = parsePayload(payload);
    if (reminder?.kind === 'dose' && (!nextDate || reminder.date < nextDate))
      await notifications.dismiss(id);
  }
}

/** Makes the pending notifications equal to the plan for the current data, time and zone. */
export function reconcileReminders(
  context: ReminderContext,
  { shouldRescheduleAll = false }: ReconcileOptions = {},
): Promise<void> {
  return enqueueTask(async () => {
    const { notifications, locale } = context.services;
    const storedInput = await readReminderInput(context.store.db);
    if (!storedInput || (await notifications.getPermission()) !== 'granted')
      return notifications.clear();
    const input = { ...storedInput, ...getCurrentMoment(locale) };
    await applyPlan(context, planReminders(input), shouldRescheduleAll);
    await dismissFilledDoses(notifications, input);
  });
}

/** Waits for a reconciliation in progress, so that it cannot schedule anything afterwards. */
export function clearReminders(notifications: Notifications): Promise<void> {
  return enqueueTask(notifications.clear);
}
