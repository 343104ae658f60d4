import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '@/design';
import type { Offering } from '@/services/billing/types';

import { describePlan, describePrice, getPlanName } from './offeringText';

interface PlanOptionProps {
  offering: Offering;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  offering,
  savingPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const name = getPlanName(offering);
  const price = describePrice(offering.regularPhase);
  const description = describePlan(offering);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${price}, ${description}`}
      onPress={onSelect}
      pressedScale={0.98}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textMuted'}
        size={SIZE.iconLarge}
      />
      <Column isFlexible>
        <Row isSpaced isWrapping gap="xs">
          <Text variant="cardTitle">{name}</Text>
          <Text variant="cardTitle">{price}</Text>
        </Row>
        <Row isSpaced isWrapping gap="xs">
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
          {savingPercent > 0 && (
            <Text variant="captionStrong" color="primary">
              Save {savingPercent}%
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
