import { createSave, formatVolume, type VolumeUnit } from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';

import type { Store } from '@/db/store';
import { writeWithUndo } from '@/features/undo/undo';
import type { Moment } from '@/services/clock';

export function recordWater(
  store: Store,
  ml: number,
  unit: VolumeUnit,
  { nowMs, today }: Moment,
): Promise<void> {
  return writeWithUndo(
    store,
    [createSave('waterLog', { id: randomUUID(), atMs: nowMs, localDate: today, ml })],
    `${formatVolume(ml, unit)} of water logged`,
  );
}
