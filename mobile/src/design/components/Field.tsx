import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useScrollToError } from '../errorScrolling';
import { createThemedStyles } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  const errorRef = useScrollToError();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View ref={errorRef} collapsable={false}>
      <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, with a hint or an error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
}));
