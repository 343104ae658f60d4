import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Divider, RADIUS, SPACING } from '@/design';

/** One row of a recycled list, drawn as its slice of a card. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
