import type { PlanEntry } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SPACING, Text, Touchable, useIsNarrow } from '@/design';

import { MealArt } from './MealArt';
import { formatRoundedFibreAndEnergy, formatRoundedProtein } from './planText';

/** Below this, the picture would leave too little room for a long word of the title. */
const MIN_PICTURED_WIDTH = 240;

interface MealSummaryProps {
  entry: PlanEntry;
  /** The line above the title. */
  caption: string;
  onPress: () => unknown;
  /** Shown at the end, inside the pressable area. */
  children?: ReactNode;
}

/** A pressable row with a meal's picture, title and nutrients. */
export function MealSummary({ entry, caption, onPress, children }: MealSummaryProps): ReactNode {
  const { title } = entry.meal;
  const isNarrow = useIsNarrow(MIN_PICTURED_WIDTH);
  return (
    <Touchable
      accessibilityLabel={`${caption}, ${title}, ${formatRoundedProtein(entry)}, ${formatRoundedFibreAndEnergy(entry)}`}
      onPress={onPress}
      pressedScale={0.98}
      style={styles.row}
    >
      {!isNarrow && <MealArt meal={entry.meal} />}
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          <Text variant="captionStrong">{formatRoundedProtein(entry)}</Text> ·{' '}
          {formatRoundedFibreAndEnergy(entry)}
        </Text>
      </Column>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { lineHeight: 20, marginVertical: 1 },
});
