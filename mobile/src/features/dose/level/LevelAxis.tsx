import {
  countDaysBetween,
  getInstantMs,
  getLocalDate,
  getLocalTime,
  type LevelModel,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, TEXT_STYLES, TONES, useTheme } from '@/design';
import { listDateTicks } from '@/design/charts/dateTicks';
import { useTimeZone } from '@/services/clock';

import { AXIS_HEIGHT, getSeriesTone, type ChartLayer } from './chartGeometry';
import type { DosePill } from './doseMarkers';

const PILL_HEIGHT = 20;
const DATE_LABEL_WIDTH = 36;
const DATE_LABEL_SPACING = 41;
/** Across the layer's three windows. */
const MAX_TICK_COUNT = 17;
const TEXT_PROPS = { fontSize: TEXT_STYLES.label.fontSize, textAnchor: 'middle' } as const;

/** A logged dose is tinted, a change of dose is solid, and a projected dose is outlined. */
function DosePillShape({ pill, model }: { pill: DosePill; model: LevelModel }): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = TONES[getSeriesTone(model, pill.series)];
  const isProjected = pill.dose.id === null;
  const isSolid = pill.isChange && !isProjected;
  const surface = isProjected
    ? { fill: colors.surface, stroke: colors[color], strokeDasharray: '2 2' }
    : { fill: colors[isSolid ? color : tint] };
  return (
    <G testID={isProjected ? 'projected-dose' : `dose-${pill.dose.localDate}`}>
      <Rect
        x={pill.x - pill.width / 2}
        y={1}
        width={pill.width}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        {...surface}
      />
      <SvgText
        {...TEXT_PROPS}
        x={pill.x}
        y={15}
        fontFamily={FONTS.bold}
        fill={colors[isSolid ? 'surface' : color]}
      >
        {pill.label}
      </SvgText>
    </G>
  );
}

interface LevelAxisProps {
  model: LevelModel;
  layer: ChartLayer;
  pills: readonly DosePill[];
  /** The layer's x at each edge of the viewport. A label that an edge would cut is omitted. */
  edgeXs: readonly number[];
}

export function LevelAxis({ model, layer, pills, edgeXs }: LevelAxisProps): ReactNode {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const isUncut = (x: number, width: number): boolean =>
    edgeXs.every((edgeX) => Math.abs(x - edgeX) >= width / 2);
  // A projected dose is on shot day even when the last log was late.
  const projectedDose = model.series.flatMap(({ doses }) => doses).find(({ id }) => id === null);
  const anchorMs = (projectedDose ?? model.currentSeries?.lastLog)?.takenAtMs ?? model.nowMs;
  const ticks = listDateTicks(
    getLocalDate(layer.startMs, timeZone),
    getLocalDate(layer.endMs, timeZone),
    Math.min(MAX_TICK_COUNT, layer.width / DATE_LABEL_SPACING),
    getLocalDate(anchorMs, timeZone),
  );
  // Weekly ticks sit exactly under the pills of on-time doses; finer ones label the middle of their day.
  const [firstTick, secondTick] = ticks;
  const isFine = firstTick && secondTick && countDaysBetween(firstTick.date, secondTick.date) < 7;
  const tickTime = isFine ? '12:00' : getLocalTime(anchorMs, timeZone);
  const labels = ticks
    .map((tick) => ({ ...tick, x: layer.getX(getInstantMs(tick.date, tickTime, timeZone)) }))
    .filter(({ x }) => x <= layer.getX(model.endMs) && isUncut(x, DATE_LABEL_WIDTH));
  return (
    <Svg width={layer.width} height={AXIS_HEIGHT}>
      {pills
        .filter(({ x, width }) => isUncut(x, width))
        .map((pill) => (
          <DosePillShape key={pill.x} pill={pill} model={model} />
        ))}
      {labels.map(({ date, label, x }) => (
        <SvgText
          key={date}
          {...TEXT_PROPS}
          x={x}
          y={39}
          fontFamily={FONTS.semibold}
          fill={colors.textMuted}
        >
          {label}
        </SvgText>
      ))}
    </Svg>
  );
}
