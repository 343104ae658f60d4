import { createDeletion } from '@evenweek/domain';

import type { Store } from '@/db/store';
import { writeWithUndo } from '@/features/undo/undo';

export function deleteMeal(store: Store, mealLogId: string): Promise<void> {
  return writeWithUndo(store, [createDeletion('mealLog', mealLogId)], 'Meal deleted');
}
