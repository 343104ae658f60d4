import type { ReactNode } from 'react';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
