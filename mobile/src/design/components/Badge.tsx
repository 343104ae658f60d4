import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { RADIUS, SPACING, TONES, type TextTone } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({
  label,
  icon,
  tone = 'primary',
}: {
  label: string;
  icon?: IconComponent;
  tone?: TextTone;
}): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
