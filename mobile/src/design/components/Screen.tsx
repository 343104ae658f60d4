import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollToErrorContext, useErrorScrolling } from '../errorScrolling';
import { createThemedStyles } from '../theme';
import { SIZE, SPACING } from '../tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Goes back, or to Today when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => unknown }): ReactNode {
  return (
    <IconButton icon={ChevronLeft} variant="outline" accessibilityLabel="Back" onPress={onPress} />
  );
}

export interface ScreenProps {
  title?: string;
  /** Replaces the whole title row. */
  header?: ReactNode;
  headerRight?: ReactNode;
  /** A tab has no back button, and the tab bar provides its bottom inset. */
  isTab?: boolean;
  onBack?: () => unknown;
  /** Pass false when the content is a list that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  /** The primary action. It stays visible above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  headerRight,
  isTab = false,
  onBack,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, viewportRef, contentOriginRef, scrollToError } = useErrorScrolling();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.header}>
        {header ?? (
          <>
            {!isTab && <BackButton onPress={onBack} />}
            <Column isFlexible style={isTab && styles.tabTitle}>
              {title ? (
                <Text
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={1.3}
                  style={!isTab && styles.pushedTitle}
                >
                  {title}
                </Text>
              ) : null}
            </Column>
            {headerRight}
          </>
        )}
      </Row>
      {isScrollable ? (
        <View ref={viewportRef} collapsable={false} style={styles.viewport}>
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + SPACING.xxl}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
            ]}
          >
            <View ref={contentOriginRef} collapsable={false} style={styles.contentOrigin} />
            <ScrollToErrorContext value={scrollToError}>{children}</ScrollToErrorContext>
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: SIZE.touchTarget + 2 * SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { paddingLeft: SPACING.xs },
  pushedTitle: { fontSize: 25, lineHeight: 31 },
  viewport: { flex: 1 },
  contentOrigin: { position: 'absolute', top: 0 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
