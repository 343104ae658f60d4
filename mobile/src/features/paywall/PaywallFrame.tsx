import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  createThemedStyles,
  IconButton,
  LightStatusBar,
  Row,
  SPACING,
  Text,
  useTheme,
  WaveMark,
} from '@/design';

import { BenefitList } from './BenefitList';

/** How far the first card reaches up into the gradient. */
const CARD_OVERLAP = 56;
/** With larger text, a pinned footer that shows a notice would cover the plans. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

interface PaywallFrameProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  footer: ReactNode;
  children?: ReactNode;
}

export function PaywallFrame({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: PaywallFrameProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const footerPanel = (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      {footer}
    </Column>
  );
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Row gap="md" style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <WaveMark size={36} />
        <Column isFlexible>
          <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.3}>
            Evenweek Premium
          </Text>
        </Column>
        <IconButton icon={X} variant="heroSoft" accessibilityLabel="Close" onPress={onClose} />
      </Row>
      <ScrollView bounces={false}>
        <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
          <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text color="onHeroMuted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        </LinearGradient>
        <Column gap="md" style={styles.content}>
          <BenefitList />
          {children}
        </Column>
        {!isFooterPinned && footerPanel}
      </ScrollView>
      {isFooterPinned && footerPanel}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.heroStart,
  },
  hero: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: CARD_OVERLAP + SPACING.lg,
  },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
