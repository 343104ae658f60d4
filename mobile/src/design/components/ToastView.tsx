import { useEffect, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { hideToast, useCurrentToast, type ToastAction } from '../toast';
import { SIZE, SPACING } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar's raised button, and a screen's footer. */
const BOTTOM_OFFSET = 84;

function runAction(action: ToastAction): unknown {
  hideToast();
  return action.onPress();
}

export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const toast = useCurrentToast();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.actions ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  // An Undo must not outlive the account that it belongs to.
  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <Text color="onInverse" style={styles.message}>
        {toast.message}
      </Text>
      <Row gap="xxs" isWrapping style={styles.actions}>
        {toast.actions?.map((action) => (
          <Touchable
            key={action.label}
            accessibilityLabel={action.label}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: SIZE.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 18,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: SPACING.sm,
    fontSize: 14,
    lineHeight: 20,
  },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
}));
