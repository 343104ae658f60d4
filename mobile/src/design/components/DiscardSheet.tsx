import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import type { SheetProps } from './Sheet';

/** Asks before unsaved input is dropped. `onClose` returns to the input. */
export function DiscardSheet(
  props: Omit<SheetProps, 'children'> & { onConfirm: () => void },
): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
