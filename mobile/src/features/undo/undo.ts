import type { RecordWrite } from '@evenweek/domain';

import type { Store } from '@/db/store';
import { playHaptic, showToast, type ToastAction } from '@/design';

/** Confirms a write with a haptic and a toast. `undoWrites` is the result of `store.writeRecords`. */
export function showUndoToast(
  store: Store,
  undoWrites: readonly RecordWrite[],
  message: string,
  otherActions: readonly ToastAction[] = [],
): void {
  playHaptic('logged');
  showToast({
    message,
    actions: [...otherActions, { label: 'Undo', onPress: () => store.writeRecords(undoWrites) }],
  });
}

export async function writeWithUndo(
  store: Store,
  writes: readonly RecordWrite[],
  message: string,
  otherActions: readonly ToastAction[] = [],
): Promise<void> {
  showUndoToast(store, await store.writeRecords(writes), message, otherActions);
}
