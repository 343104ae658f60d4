import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for figures that change. */
  isTabular?: boolean;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}
