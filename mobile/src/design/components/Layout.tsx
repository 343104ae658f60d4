import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme';
import { SPACING } from '../tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  isSpaced?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({ gap = 'sm', isWrapping, isSpaced, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpaced && styles.spaced, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  spaced: { justifyContent: 'space-between' },
  divider: { height: 1 },
});
