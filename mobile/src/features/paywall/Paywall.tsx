import { FREE_COACH_MESSAGES_PER_DAY } from '@evenweek/domain';
import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, Notice, Row, Skeleton, Text } from '@/design';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { useServices } from '@/services/services';

import { LegalLinks } from './LegalLinks';
import { describeTerms, getSavingPercent, getSubscribeLabel } from './offeringText';
import { PaywallFrame } from './PaywallFrame';
import { PlanOption } from './PlanOption';
import { PURCHASE_MESSAGES } from './purchaseMessages';
import { usePurchaseActions } from './usePurchaseActions';

const PLAN_OPTION_HEIGHT = 70;

interface PaywallProps {
  onClose: () => void;
}

function PaywallOffer({ onClose }: PaywallProps): ReactNode {
  const { billing } = useServices();
  const {
    data: offerings = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['offerings'], queryFn: () => billing.getOfferings(), retry: false });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { startAction, runningActionType, message } = usePurchaseActions();
  const offering = offerings.find(({ productId }) => productId === selectedId) ?? offerings[0];
  const isLoading = isFetching && !offering;
  const notice = offering || isLoading ? message : (message ?? PURCHASE_MESSAGES.unavailable);

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {offering ? (
        <>
          <Button
            label={getSubscribeLabel(offering)}
            isLoading={runningActionType === 'subscribe'}
            isDisabled={runningActionType === 'restore'}
            onPress={() => startAction({ type: 'subscribe', offering })}
          />
          <Text variant="caption" color="textMuted" isCentered>
            {describeTerms(offering, billing.store)}
          </Text>
        </>
      ) : (
        <Button
          label={isLoading ? 'Getting prices' : 'Try again'}
          isLoading={isLoading}
          onPress={() => refetch()}
        />
      )}
    </>
  );

  return (
    <PaywallFrame
      title="Eat well all week"
      subtitle="Get your protein in, even on the days you don’t feel like eating."
      onClose={onClose}
      footer={footer}
    >
      {isLoading && (
        <Column gap="sm">
          <Skeleton height={PLAN_OPTION_HEIGHT} />
          <Skeleton height={PLAN_OPTION_HEIGHT} />
        </Column>
      )}
      {offering && (
        <Column gap="sm" role="radiogroup" aria-label="Plan">
          {offerings.map((option) => (
            <PlanOption
              key={option.productId}
              offering={option}
              savingPercent={getSavingPercent(option, offerings)}
              isSelected={option === offering}
              onSelect={() => setSelectedId(option.productId)}
            />
          ))}
        </Column>
      )}
      <Column>
        <Text variant="caption" color="textMuted" isCentered>
          Dose tracking, Today and {FREE_COACH_MESSAGES_PER_DAY} messages a day with Nora are always
          free.
        </Text>
        <Row isWrapping gap="xxs" style={styles.links}>
          <Button label="Not now" variant="plain" isCompact onPress={onClose} />
          <Button
            label="Restore"
            variant="plain"
            isCompact
            isLoading={runningActionType === 'restore'}
            isDisabled={runningActionType === 'subscribe'}
            onPress={() => startAction({ type: 'restore' })}
          />
          <LegalLinks />
        </Row>
      </Column>
    </PaywallFrame>
  );
}

export function Paywall({ onClose }: PaywallProps): ReactNode {
  if (!useIsPremium()) return <PaywallOffer onClose={onClose} />;
  return (
    <PaywallFrame
      title="You have Premium"
      subtitle="Everything in Evenweek is open to you. Thank you for being here."
      onClose={onClose}
      footer={<Button label="Continue" onPress={onClose} />}
    >
      <EmptyState
        icon={BadgeCheck}
        tone="fibre"
        title="You’re all set"
        message="Your plan and its renewal date are in Settings, under Subscription."
      />
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
