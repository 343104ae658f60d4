import { createSave, type LocalDate, type Medication } from '@evenweek/domain';

import type { Store } from '@/db/store';
import { writeWithUndo } from '@/features/undo/undo';

export function pauseMedication(
  store: Store,
  medication: Medication,
  today: LocalDate,
): Promise<void> {
  return writeWithUndo(
    store,
    [createSave('medication', { ...medication, pausedDate: today })],
    `${medication.name} paused`,
  );
}

export function stopMedication(
  store: Store,
  medication: Medication,
  today: LocalDate,
): Promise<void> {
  return writeWithUndo(
    store,
    [createSave('medication', { ...medication, endDate: today })],
    `${medication.name} marked as stopped`,
  );
}

/** The schedule restarts today, so that the doses of the break do not become overdue. */
export function resumeMedication(
  store: Store,
  medication: Medication,
  today: LocalDate,
): Promise<void> {
  const scheduleStartDate =
    medication.scheduleStartDate > today ? medication.scheduleStartDate : today;
  return writeWithUndo(
    store,
    [
      createSave('medication', {
        ...medication,
        pausedDate: null,
        endDate: null,
        scheduleStartDate,
      }),
    ],
    'Schedule resumed',
  );
}
