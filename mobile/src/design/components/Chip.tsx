import type { ReactNode } from 'react';

import { createThemedStyles } from '../theme';
import { FONTS, RADIUS, SIZE, SPACING } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  icon?: IconComponent;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={SIZE.iconSmall} />}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1, fontFamily: FONTS.semibold, fontSize: 14 },
}));
