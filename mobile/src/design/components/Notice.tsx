import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { SPACING, TONES, type TextTone } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  title?: string;
  message: string;
  icon?: IconComponent;
  tone?: TextTone;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

/** An inline message: offline, a warning, a failure, or an explanation. */
export function Notice({
  title,
  message,
  icon = Info,
  tone = 'primary',
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Column gap="md" aria-live="polite" style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Row gap="md" style={styles.content}>
        <Icon icon={icon} color={color} />
        <Column gap="xxs" isFlexible>
          {title ? (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {children ? <Row isWrapping>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: 20 },
  content: { alignItems: 'flex-start' },
});
