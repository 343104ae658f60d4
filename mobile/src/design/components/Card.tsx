import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which have their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable pressedScale={0.98} style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    ...elevation,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.lg,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  list: { paddingVertical: SPACING.xs, gap: 0 },
}));
