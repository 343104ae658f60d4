import {
  createSave,
  getLaterDate,
  type LocalDate,
  type Medication,
  type RecordWrite,
} from '@evenweek/domain';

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

/** Ends every active medication. There can be several after two devices each recorded a switch. */
export function createEndWrites(
  medications: readonly Medication[],
  endDate: LocalDate,
): RecordWrite[] {
  return medications
    .filter((medication) => medication.endDate === null)
    .map((medication) => createSave('medication', { ...medication, endDate }));
}

export function stopMedications(
  store: Store,
  medications: readonly Medication[],
  today: LocalDate,
): Promise<void> {
  return writeWithUndo(store, createEndWrites(medications, today), 'Marked as stopped');
}

/** The schedule restarts today, so that the doses of the break do not become overdue. */
export function resumeMedication(
  store: Store,
  medication: Medication,
  today: LocalDate,
): Promise<void> {
  const scheduleStartDate = getLaterDate(medication.scheduleStartDate, today);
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
