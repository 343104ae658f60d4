import {
  formatMeasurementChange,
  formatNumber,
  formatWeight,
  type WeightSummary,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, createThemedStyles, RADIUS, Row, Text } from '@/design';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { formatEntryDate } from './formatEntryDate';
import { MeasurementFigure } from './MeasurementFigure';

function Statistic({
  label,
  figure,
  detail,
}: {
  label: string;
  figure: string;
  detail: string;
}): ReactNode {
  return (
    <Column isFlexible accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <MeasurementFigure variant="heading" text={figure} />
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}

export function GoalCard({ summary }: { summary: WeightSummary }): ReactNode {
  const styles = useStyles();
  const profile = useProfile();
  const today = useToday();
  const { first, changeKg, changePercent, goal } = summary;
  const { weightUnit } = profile;
  return (
    <Card>
      <Row gap="md" style={styles.statistics}>
        <Statistic
          label="Total change"
          figure={formatMeasurementChange('weight_kg', changeKg, profile)}
          detail={`${formatNumber(Math.abs(changePercent), 1)}% since ${formatEntryDate(first.localDate, today)}`}
        />
        {goal && (
          <Statistic
            label="To your goal"
            figure={goal.remainingKg > 0 ? formatWeight(goal.remainingKg, weightUnit) : 'Reached'}
            detail={`${Math.floor(100 * goal.fraction)}% of the way`}
          />
        )}
      </Row>
      {goal && (
        <Column gap="xs">
          <View aria-hidden style={styles.track}>
            <View style={[styles.fill, { width: `${100 * goal.fraction}%` }]} />
          </View>
          <Row isSpaced isWrapping>
            <Text variant="label" color="textMuted">
              Start {formatWeight(first.value, weightUnit)}
            </Text>
            <Text variant="label" color="textMuted">
              Goal {formatWeight(goal.goalWeightKg, weightUnit)}
            </Text>
          </Row>
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statistics: { alignItems: 'flex-start' },
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primarySoft },
  fill: { height: 10, minWidth: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
