import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, RADIUS, SPACING, Text, Touchable, useTheme, WaveMark } from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { useIsPremium } from '@/features/premium/useIsPremium';

export function AccountCard(): ReactNode {
  const { colors } = useTheme();
  const { email } = useAccount();
  const plan = useIsPremium() ? 'Evenweek Premium' : 'Free plan';
  return (
    <Touchable
      accessibilityLabel={`${plan}, ${email}. Subscription`}
      pressedScale={0.98}
      onPress={() => router.push('/subscription')}
    >
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <WaveMark size={52} />
        <Column isFlexible gap="xxs">
          <Text variant="cardTitle" color="onHero">
            {plan}
          </Text>
          <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
            {email}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onHero" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
});
