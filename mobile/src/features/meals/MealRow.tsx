import type { FoodItem } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, SPACING, Text, Touchable } from '@/design';

import { formatNutrients } from './mealText';
import { NutrientLine } from './NutrientLine';

interface MealRowProps {
  title: string;
  caption?: string;
  nutrients: Pick<FoodItem, 'proteinG' | 'fibreG' | 'kcal'>;
  onPress: () => unknown;
  leading?: ReactNode;
  /** A control beside the pressable area. */
  trailing?: ReactNode;
}

/** A meal or a food in a list. */
export function MealRow({
  title,
  caption,
  nutrients,
  onPress,
  leading,
  trailing,
}: MealRowProps): ReactNode {
  return (
    <Row>
      <Touchable
        accessibilityLabel={[title, caption, formatNutrients(nutrients)].filter(Boolean).join(', ')}
        onPress={onPress}
        pressedScale={0.99}
        style={styles.content}
      >
        {leading}
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
          <NutrientLine nutrients={nutrients} />
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
