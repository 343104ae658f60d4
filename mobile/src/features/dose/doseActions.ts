import {
  createDeletion,
  createSave,
  formatDose,
  getWeekday,
  WEEKDAY_NAMES,
  type DoseLog,
  type Medication,
} from '@evenweek/domain';
import { router } from 'expo-router';

import type { Store } from '@/db/store';
import { writeWithUndo } from '@/features/undo/undo';

export function openDose(id: string): void {
  router.push({ pathname: '/dose/log', params: { id } });
}

export function deleteDose(store: Store, dose: DoseLog): Promise<void> {
  return writeWithUndo(
    store,
    [createDeletion('doseLog', dose.id)],
    `${formatDose(dose.doseMg)} dose deleted`,
  );
}

/** Makes the weekday of `dose` the shot day. The dose then fills its own date, so the next is due a week later. */
export function moveShotDay(store: Store, medication: Medication, dose: DoseLog): Promise<void> {
  const shotWeekday = getWeekday(dose.localDate);
  const writes = [
    createSave('medication', { ...medication, shotWeekday, scheduleStartDate: dose.localDate }),
    createSave('doseLog', { ...dose, scheduledDate: dose.localDate }),
  ];
  return writeWithUndo(store, writes, `Your day is now ${WEEKDAY_NAMES[shotWeekday]}`);
}
