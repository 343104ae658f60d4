import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  Screen,
  SPACING,
  Text,
  useTheme,
} from '@/design';

import { PREMIUM_FEATURES, type PremiumFeature } from './premiumFeatures';
import { useIsPremium } from './useIsPremium';

/** Shows what a locked feature offers, with a way to the paywall. */
export function PremiumOffer({ feature }: { feature: PremiumFeature }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, title, benefits } = PREMIUM_FEATURES[feature];
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.card}>
      <Row isSpaced>
        <View style={styles.iconTile}>
          <Icon icon={icon} color="onHero" size={28} />
        </View>
        <Text variant="captionStrong" color="spokenWord" style={styles.badge}>
          Premium
        </Text>
      </Row>
      <Text role="heading" variant="heading" color="onHero">
        {title}
      </Text>
      <Column gap="md">
        {benefits.map((benefit) => (
          <Row key={benefit} gap="md" style={styles.benefit}>
            <Icon icon={Check} color="spokenWordTint" />
            <Column isFlexible>
              <Text color="onHero">{benefit}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Button label="See Premium" variant="hero" onPress={() => router.push('/paywall')} />
    </LinearGradient>
  );
}

interface PremiumGateProps {
  feature: PremiumFeature;
  /** The title of the locked screen. */
  title: string;
  isTab?: boolean;
  children: ReactNode;
}

/** Renders the screen `children` for a subscriber, and a locked screen for anyone else. */
export function PremiumGate({ feature, title, isTab, children }: PremiumGateProps): ReactNode {
  if (useIsPremium()) return children;
  return (
    <Screen title={title} isTab={isTab}>
      <PremiumOffer feature={feature} />
      <Text variant="caption" color="textMuted" isCentered>
        Everything you log stays yours, with or without Premium.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.lg },
  iconTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.heroOverlay,
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: 14,
    backgroundColor: colors.spokenWordTint,
  },
  benefit: { alignItems: 'flex-start' },
}));
