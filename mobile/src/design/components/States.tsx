import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { RADIUS, SPACING, type Tone } from '../tokens';
import { IconTile, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, error or permission state. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.centered}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <Text role="heading" variant="cardTitle" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.centered}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

/** Holds the space of a card whose data is loading. */
export function Skeleton({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      testID="skeleton"
      style={[styles.skeleton, { height, backgroundColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  skeleton: { borderRadius: RADIUS.lg, opacity: 0.6 },
});
