import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { useBackButton } from '../useBackButton';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { useModalAccessibility } from './OverlayHost';
import { Text } from './Text';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isOpen: boolean;
  /** Called when the member dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Mounted on each opening. Keep the state of text inputs in a component inside the sheet. */
  children: ReactNode;
}

function SheetPanel({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  function handleScrimPress(): void {
    // The number pad on iOS has no key that closes it, so a press outside closes only the keyboard.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_TIMING}
        enablePanDownToClose
        onClose={isOpen ? onClose : undefined}
        topInset={insets.top + SPACING.sm}
        keyboardBlurBehavior="restore"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Column>
            <IconButton
              icon={X}
              accessibilityLabel="Close"
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  // The last content stays on screen while the sheet slides out, even if the caller has cleared it.
  const [content, setContent] = useState<Omit<SheetProps, 'onClose'> | null>(null);
  // Part of the panel's key, so that each opening mounts the content afresh.
  const [openingCount, setOpeningCount] = useState(0);
  if (isOpen && (!content?.isOpen || content.title !== title || content.children !== children)) {
    setContent({ title, children, isOpen });
    if (!content?.isOpen) setOpeningCount(openingCount + 1);
  }
  if (!isOpen && content?.isOpen) setContent({ ...content, isOpen });

  // All open sheets are siblings in the portal host.
  const sheetId = useId();

  useModalAccessibility(isOpen);
  useBackButton(isOpen, onClose);
  const isClosing = !isOpen && content !== null;
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setContent(null), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isClosing]);

  if (!content) return null;
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${openingCount}`}
        isOpen={isOpen}
        onClose={onClose}
        title={content.title}
      >
        {content.children}
      </SheetPanel>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  closeButton: { marginRight: -SPACING.sm },
}));
