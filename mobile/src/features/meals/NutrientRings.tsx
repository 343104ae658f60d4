import { formatNumber, type NutrientTotals } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ProgressRing, Row, Text } from '@/design';

const RING_SIZE = 76;
const RINGS = [
  { key: 'proteinG', label: 'Protein', unit: 'g', tone: 'protein' },
  { key: 'fibreG', label: 'Fibre', unit: 'g', tone: 'fibre' },
  { key: 'kcal', label: 'Energy', unit: 'kcal', tone: 'primary' },
] as const;

interface NutrientRingsProps {
  dayTotals: NutrientTotals;
  targets: NutrientTotals;
  /** The part of `dayTotals` that the meal under review adds. */
  mealTotals?: NutrientTotals;
}

export function NutrientRings({ dayTotals, targets, mealTotals }: NutrientRingsProps): ReactNode {
  return (
    <Row gap="xs" style={styles.rings}>
      {RINGS.map(({ key, label, unit, tone }) => {
        const figure = mealTotals
          ? `+${formatNumber(mealTotals[key])}`
          : formatNumber(dayTotals[key]);
        const target = `of ${formatNumber(targets[key])}`;
        const progress = mealTotals ? `${formatNumber(dayTotals[key])} ${target}` : target;
        return (
          <Column
            key={key}
            gap="sm"
            isFlexible
            accessible
            role="img"
            aria-label={`${label}: ${figure} ${unit}, ${progress}`}
            style={styles.ring}
          >
            <ProgressRing fraction={dayTotals[key] / targets[key]} tone={tone} size={RING_SIZE}>
              <Text variant="cardTitle" isTabular maxFontSizeMultiplier={1.1}>
                {figure}
              </Text>
              <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.1}>
                {unit}
              </Text>
            </ProgressRing>
            <Column>
              <Text variant="captionStrong" isCentered>
                {label}
              </Text>
              <Text variant="caption" color="textMuted" isCentered isTabular>
                {progress}
              </Text>
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'flex-start' },
  ring: { alignItems: 'center' },
});
