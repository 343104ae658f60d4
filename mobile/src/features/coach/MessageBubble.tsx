import type { ChatMessage } from '@evenweek/domain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Badge, createThemedStyles, RADIUS, Row, SPACING, Text } from '@/design';

import { ReplyActionView } from './ReplyActionView';
import { ReplyText } from './ReplyText';
import { SourceCard } from './SourceCard';

const TAIL_RADIUS = 6;
const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

export function MessageBubble({ message }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  const { role, text, replyType, sources, actions, isInterrupted } = message;
  if (role === 'user') {
    return (
      <View style={styles.memberBubble}>
        <Text color="onPrimary" selectable>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View
      testID="coach-reply"
      style={[styles.coachBubble, styles.fullWidth, replyType === 'urgent' && styles.urgentBubble]}
    >
      {replyType === 'urgent' && (
        <Row>
          <Badge tone="danger" icon={TriangleAlert} label="Please get help" />
        </Row>
      )}
      {replyType === 'prescriber' && (
        <Row>
          <Badge tone="full" icon={Stethoscope} label="For your prescriber" />
        </Row>
      )}
      <ReplyText text={isInterrupted ? `${text}…` : text} />
      {isInterrupted && (
        <Text variant="caption" color="textMuted">
          Interrupted
        </Text>
      )}
      {actions?.map((action, index) => (
        <ReplyActionView key={index} action={action} />
      ))}
      {sources.map((source) => (
        <SourceCard key={source.id} source={source} />
      ))}
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    );
  }, [opacity, delayMs]);
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Nora is typing"
      style={[styles.coachBubble, styles.typing]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  memberBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  coachBubble: {
    ...elevation,
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderTopLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '92%' },
  urgentBubble: { borderWidth: 1.5, borderColor: colors.danger },
  typing: { gap: 5, paddingVertical: 18 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
