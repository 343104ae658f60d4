import { formatWeight, type DoseStep, type Timeline, type WeightSummary } from '@evenweek/domain';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  Row,
  SegmentedControl,
  SPACING,
  Text,
} from '@/design';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { ButtonPair } from './ButtonPair';
import { MeasurementFigure } from './MeasurementFigure';
import { TimelineChart } from './timeline/TimelineChart';
import { describeSeries } from './timeline/timelineText';
import { TIMELINE_RANGES, type TimelineRange } from './timeline/useTimeline';

interface WeightCardProps {
  summary: WeightSummary | null;
  steps: readonly DoseStep[];
  timeline: Timeline;
  range: TimelineRange;
  onRangeChange: (range: TimelineRange) => void;
  onAdd: () => void;
}

/** The page margin and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

function ChangeBadge({ timeline }: { timeline: Timeline }): ReactNode {
  const units = useProfile();
  const today = useToday();
  const weights = timeline.series.weight_kg;
  const label = describeSeries({ timeline, units, today }, 'weight_kg');
  if (weights.length < 2 || !label) return null;
  const isGain = (weights.at(-1)?.value ?? 0) > (weights[0]?.value ?? 0);
  return <Badge label={label} icon={isGain ? TrendingUp : TrendingDown} />;
}

export function WeightCard({
  summary,
  steps,
  timeline,
  range,
  onRangeChange,
  onAdd,
}: WeightCardProps): ReactNode {
  const { weightUnit } = useProfile();
  // Derived rather than measured, so that the chart is drawn in the first frame.
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const hasEntries = Object.values(timeline.series).some((points) => points.length > 0);
  return (
    <Card>
      <Column>
        <Row isSpaced isWrapping>
          <View>
            <Text variant="caption" color="textMuted">
              Weight
            </Text>
            {summary && (
              <MeasurementFigure
                variant="figure"
                text={formatWeight(summary.latest.value, weightUnit)}
              />
            )}
          </View>
          <ChangeBadge timeline={timeline} />
        </Row>
        {hasEntries ? (
          <TimelineChart
            key={timeline.period.startDate}
            timeline={timeline}
            steps={steps}
            width={chartWidth}
          />
        ) : (
          <EmptyState
            icon={ChartLine}
            title={summary ? 'Nothing logged in this period' : 'No weigh-ins yet'}
            message="Add your weight and your trend starts here."
          />
        )}
      </Column>
      <SegmentedControl
        accessibilityLabel="Period shown"
        options={TIMELINE_RANGES}
        value={range}
        onChange={onRangeChange}
      />
      <ButtonPair
        primary={<Button label="Add weight" icon={Plus} isCompact onPress={onAdd} />}
        secondary={
          <Button
            label="History"
            accessibilityLabel="Weight history"
            variant="outline"
            isCompact
            onPress={() => router.push('/measurement/history')}
          />
        }
      />
    </Card>
  );
}
