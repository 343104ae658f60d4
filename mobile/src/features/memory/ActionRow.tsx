import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  type IconComponent,
} from '@/design';

interface ActionRowProps {
  icon: IconComponent;
  title: string;
  detail?: string;
  /** Omitted once there is nothing left to do. */
  action?: { label: string; accessibilityLabel: string; onPress: () => unknown };
}

/** Below this width, measured in unscaled text, the button goes under the text. */
const MINIMUM_INLINE_ACTION_WIDTH = 260;

/** A tinted row inside a card or a message: something that was saved, or could be. */
export function ActionRow({ icon, title, detail, action }: ActionRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MINIMUM_INLINE_ACTION_WIDTH;
  const button = action && <Button variant="plain" isCompact {...action} />;
  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={icon} color="primary" size={18} />
      <Column isFlexible style={styles.text}>
        <Text variant="captionStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {isStacked && button && <Row>{button}</Row>}
      </Column>
      {!isStacked && button}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  text: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
}));
