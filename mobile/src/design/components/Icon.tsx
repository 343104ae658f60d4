import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { SIZE, TONES, type ColorName, type Tone } from '../tokens';

export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZE.icon,
}: {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph color={colors[color]} size={size} strokeWidth={2} style={styles.glyph} aria-hidden />
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[tint] },
      ]}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
