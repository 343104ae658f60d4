import {
  findDoseStepOnDate,
  formatDose,
  MEASUREMENT_LABELS,
  type DoseStep,
  type Timeline,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Row, Text } from '@/design';
import { ChartCursor } from '@/design/charts/ChartCursor';
import { ChartReadout } from '@/design/charts/ChartReadout';
import { useChartDrag, useCursorValue, type CursorX } from '@/design/charts/useChartDrag';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { formatEntryLabel } from '../formatEntryDate';
import {
  AXIS_WIDTH,
  createTimelineLayout,
  LANE_HEIGHT,
  LANE_LABEL_HEIGHT,
  WEIGHT_PLOT_HEIGHT,
  type TimelineLayout,
} from './timelineLayout';
import { TimelinePlot } from './TimelinePlot';
import {
  describeNearestEntry,
  describeSeries,
  describeTimeline,
  type TimelineContext,
} from './timelineText';

interface ReadoutProps {
  context: TimelineContext;
  layout: TimelineLayout;
  cursorX: CursorX;
}

const LABEL_MAX_FONT_SCALE = 1.2;

function findStopIndex(stops: TimelineLayout['stops'], x: number): number {
  'worklet';
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  stops.forEach((stop, index) => {
    const distance = Math.abs(stop.x - x);
    if (distance >= nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}

function useCursorDate({ stops }: TimelineLayout, cursorX: CursorX): string | undefined {
  const index = useCursorValue(cursorX, (x) => {
    'worklet';
    return findStopIndex(stops, x);
  });
  return index === null ? undefined : stops[index]?.date;
}

function WeightReadout({
  context,
  layout,
  cursorX,
  steps,
}: ReadoutProps & { steps: readonly DoseStep[] }): ReactNode {
  const date = useCursorDate(layout, cursorX);
  const step = date ? findDoseStepOnDate(steps, date) : null;
  const title = date
    ? [formatEntryLabel(date, context.today), step && formatDose(step.doseMg)]
        .filter(Boolean)
        .join(' · ')
    : null;
  return (
    <ChartReadout
      cursorX={cursorX}
      chartWidth={layout.plotWidth + AXIS_WIDTH}
      title={title}
      detail={date && describeNearestEntry(context, 'weight_kg', date)}
      hint={
        layout.stops.length > 1
          ? 'Drag across the chart to read any day'
          : 'Your trend appears with your next weigh-in'
      }
    />
  );
}

function LaneLabels({ context, layout, cursorX }: ReadoutProps): ReactNode {
  const date = useCursorDate(layout, cursorX);
  return layout.lanes.map(({ type }, index) => (
    <Row
      key={type}
      isSpaced
      style={[styles.laneLabel, { top: WEIGHT_PLOT_HEIGHT + index * LANE_HEIGHT }]}
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {MEASUREMENT_LABELS[type]}
      </Text>
      <Text
        variant={date ? 'captionStrong' : 'caption'}
        color={date ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {date ? describeNearestEntry(context, type, date) : describeSeries(context, type)}
      </Text>
    </Row>
  ));
}

interface TimelineChartProps {
  timeline: Timeline;
  steps: readonly DoseStep[];
  width: number;
}

/** Weight, waist, strength and steps on one date axis, read with one cursor. */
export function TimelineChart({ timeline, steps, width }: TimelineChartProps): ReactNode {
  const units = useProfile();
  const today = useToday();
  const context = { timeline, units, today };
  const layout = createTimelineLayout(timeline, steps, units, width);
  const { stops } = layout;
  const { cursorX, dragGesture } = useChartDrag(layout.plotWidth);

  function snapX(x: number): number {
    'worklet';
    return stops[findStopIndex(stops, x)]?.x ?? x;
  }

  function getY(x: number): number {
    'worklet';
    return stops[findStopIndex(stops, x)]?.y ?? 0;
  }

  return (
    <View>
      <WeightReadout context={context} layout={layout} cursorX={cursorX} steps={steps} />
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View accessible role="img" aria-label={describeTimeline(context)} style={styles.plot}>
          <TimelinePlot layout={layout} />
          <ChartCursor cursorX={cursorX} height={layout.height} getY={getY} snapX={snapX} />
          <LaneLabels context={context} layout={layout} cursorX={cursorX} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: 4 },
  laneLabel: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LANE_LABEL_HEIGHT,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
