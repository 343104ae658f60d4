import {
  findPortionCount,
  formatAllergy,
  formatPortionCount,
  scaleFoodItem,
} from '@evenweek/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, FieldError, Icon, Row, SIZE, SPACING, Text, TextBox, Touchable } from '@/design';

import { getServedItem, parseGrams } from './resolveReview';
import type { DraftItem } from '../mealDraft';
import { formatNutrients } from '../mealText';
import { NutrientLine } from '../NutrientLine';

const GRAMS_BOX_WIDTH = 94;
/** With less room than this, the grams box moves below the name. */
const MIN_NAME_WIDTH = 100;
const MAX_BOX_SCALE = 1.5;

interface FoodRowProps {
  item: DraftItem;
  eatenShare: number;
  isExpanded: boolean;
  onToggle: () => void;
  onGramsChange: (gramsText: string) => void;
  /** Shown while the row is expanded. */
  children: ReactNode;
}

export function FoodRow({
  item,
  eatenShare,
  isExpanded,
  onToggle,
  onGramsChange,
  children,
}: FoodRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { name, portions = [], allergens = [] } = item.base;
  const grams = parseGrams(item);
  const servedItem = getServedItem(item);
  const eatenItem = scaleFoodItem(servedItem, eatenShare);
  const portionCount = findPortionCount(portions, servedItem.grams);

  return (
    <Column gap="xs" style={styles.food}>
      <Row gap="md" isWrapping>
        <Touchable
          accessibilityLabel={`${name}, ${formatNutrients(eatenItem)}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          pressedScale={0.99}
          style={[styles.summary, { minWidth: MIN_NAME_WIDTH * fontScale }]}
        >
          <Text variant="bodyStrong">{name}</Text>
          <Row gap="xxs">
            <Text variant="captionStrong" color="primary">
              {portionCount ? formatPortionCount(portionCount) : 'Options'}
            </Text>
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              color="primary"
              size={SIZE.iconSmall}
            />
          </Row>
        </Touchable>
        {item.base.grams > 0 && (
          <View style={{ width: GRAMS_BOX_WIDTH * Math.min(fontScale, MAX_BOX_SCALE) }}>
            <TextBox
              accessibilityLabel={`Grams of ${name}`}
              inputMode="decimal"
              maxLength={8}
              suffix="g"
              selectTextOnFocus
              isInvalid={!grams.isValid}
              value={item.gramsText}
              onChangeText={onGramsChange}
              style={styles.grams}
            />
          </View>
        )}
      </Row>
      {grams.isValid ? (
        <NutrientLine nutrients={eatenItem} />
      ) : (
        <FieldError message={grams.message} />
      )}
      {allergens.length > 0 && (
        <Text
          variant="caption"
          color="textMuted"
        >{`Contains ${allergens.map(formatAllergy).join(', ').toLowerCase()}`}</Text>
      )}
      {isExpanded && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  food: { paddingVertical: SPACING.md },
  summary: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center', gap: SPACING.xxs },
  // The box's padding is wider than four digits allow.
  grams: { marginLeft: -SPACING.md, textAlign: 'right' },
});
