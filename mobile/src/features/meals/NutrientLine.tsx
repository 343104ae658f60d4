import type { FoodItem } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Text } from '@/design';

import { formatFibreAndEnergy, formatProtein } from './mealText';

export function NutrientLine({
  nutrients,
}: {
  nutrients: Pick<FoodItem, 'proteinG' | 'fibreG' | 'kcal'>;
}): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="captionStrong">{formatProtein(nutrients)}</Text>
      {` · ${formatFibreAndEnergy(nutrients)}`}
    </Text>
  );
}
