import { FREE_COACH_MESSAGES_PER_DAY } from '@evenweek/domain';
import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApi } from '@/api/client';
import {
  Button,
  Column,
  Notice,
  RADIUS,
  Row,
  Screen,
  SectionHeader,
  SPACING,
  Text,
  useTheme,
  WaveMark,
} from '@/design';
import { useAccount } from '@/features/account/sessionManager';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { useNowMs, useTimeZone } from '@/services/clock';
import { useServices } from '@/services/services';

import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { STORE_NAMES } from './offeringText';
import { describeSubscription, formatExpiryDate, MANAGEMENT_URLS } from './subscriptionText';
import { usePurchaseActions } from './usePurchaseActions';
import { SUBSCRIPTION_QUERY_KEY } from './useSubmitPurchases';

export function SubscriptionScreen(): ReactNode {
  const { colors } = useTheme();
  const { openUrl } = useServices();
  const api = useApi();
  const { premiumExpiresAtMs } = useAccount();
  const isPremium = useIsPremium();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  const { data: status, isError } = useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => api.get('/subscription'),
    retry: false,
  });
  const { startAction, runningActionType, message } = usePurchaseActions();
  const subscription = status?.subscription;

  function describeStatus(): string {
    if (subscription) return describeSubscription(subscription, nowMs, timeZone);
    if (isPremium && premiumExpiresAtMs !== null)
      return `Active until ${formatExpiryDate(premiumExpiresAtMs, timeZone)}.`;
    return `Dose tracking, Today and ${FREE_COACH_MESSAGES_PER_DAY} messages a day with Nora.`;
  }

  return (
    <Screen title="Subscription">
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.statusCard}>
        <Row gap="md">
          <WaveMark size={48} />
          <Column isFlexible>
            <Text variant="caption" color="onHeroMuted">
              Your plan
            </Text>
            <Text role="heading" variant="heading" color="onHero">
              {isPremium ? 'Premium' : 'Free'}
            </Text>
          </Column>
        </Row>
        <Text color="onHero">{describeStatus()}</Text>
        {!isPremium && (
          <Button label="See Premium" variant="hero" onPress={() => router.push('/paywall')} />
        )}
        {subscription && (
          <Button
            label={`Manage in ${STORE_NAMES[subscription.store]}`}
            variant={isPremium ? 'hero' : 'heroSoft'}
            onPress={() => openUrl(MANAGEMENT_URLS[subscription.store])}
          />
        )}
      </LinearGradient>
      {isError && (
        <Notice
          icon={WifiOff}
          title="Needs connection"
          message="This is your plan as this phone last saw it."
        />
      )}
      <SectionHeader title={isPremium ? 'Included' : 'With Premium'} />
      <BenefitList />
      {!isPremium && (
        <>
          {message && <Notice {...message} />}
          <Button
            label="Restore purchases"
            variant="soft"
            isLoading={runningActionType === 'restore'}
            onPress={() => startAction({ type: 'restore' })}
          />
        </>
      )}
      <Row isWrapping style={styles.links}>
        <LegalLinks />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.lg },
  links: { justifyContent: 'center' },
});
