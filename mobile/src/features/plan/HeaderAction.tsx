import type { ReactNode } from 'react';

import { Button, IconButton, type IconComponent, useIsNarrow } from '@/design';

const MIN_LABELLED_WIDTH = 320;

interface HeaderActionProps {
  label: string;
  icon: IconComponent;
  onPress: () => unknown;
}

/** A button beside a screen's title. It shows only its icon where the label would crowd the title. */
export function HeaderAction({ label, ...props }: HeaderActionProps): ReactNode {
  return useIsNarrow(MIN_LABELLED_WIDTH) ? (
    <IconButton accessibilityLabel={label} variant="soft" {...props} />
  ) : (
    <Button label={label} variant="soft" isCompact {...props} />
  );
}
