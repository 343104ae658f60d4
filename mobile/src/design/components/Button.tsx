import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING, type ColorName } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  plain: { foreground: 'primary' },
  muted: { foreground: 'textMuted' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerSoft: { foreground: 'danger', background: 'dangerTint' },
  hero: { foreground: 'onHeroInverse', background: 'onHero' },
  heroSoft: { foreground: 'onHero', background: 'heroOverlay' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { foreground: 'textMuted', background: 'border' };

interface CommonProps {
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useButtonColors(
  variant: keyof typeof VARIANTS,
  isDisabled: boolean,
): { foreground: ColorName; surfaceStyle: ViewStyle } {
  const { colors } = useTheme();
  const variantColors: ButtonColors = VARIANTS[variant];
  const { foreground, background, border } = isDisabled ? DISABLED_COLORS : variantColors;
  return {
    foreground,
    surfaceStyle: {
      backgroundColor: variantColors.background && background && colors[background],
      borderColor: border && colors[border],
      borderWidth: border ? 1 : 0,
    },
  };
}

export interface ButtonProps extends CommonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, surfaceStyle } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && (
        <Icon icon={icon} color={foreground} size={isCompact ? 18 : SIZE.icon} />
      )}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends CommonProps {
  icon: IconComponent;
  accessibilityLabel: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { foreground, surfaceStyle } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.92}
      style={[styles.iconButton, surfaceStyle, style]}
    >
      <Icon icon={icon} color={foreground} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZE.touchTarget, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  iconButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
