import { getRelativeLevel, type LevelModel, type LevelSeries } from '@evenweek/domain';
import { useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { FONTS, TEXT_STYLES, TONES, useTheme } from '@/design';

import { getLevelY, getSeriesTone, PLOT_HEIGHT, PLOT_TOP, type ChartLayer } from './chartGeometry';
import type { DosePill } from './doseMarkers';
import { ProteinBars, SymptomDots } from './LevelOverlays';
import { buildLevelPaths } from './levelPaths';
import type { ChartLogs } from './queries';

const LABEL_PROPS = {
  y: PLOT_TOP - 8,
  fontFamily: FONTS.bold,
  fontSize: TEXT_STYLES.label.fontSize,
};
const NOW_LABEL_HALF_WIDTH = 13;
/** With less room than this for each dose, a full-width line would hide the dips between doses. */
const DENSE_DOSE_SPACING = 10;

function SeriesCurve({
  model,
  series,
  layer,
}: {
  model: LevelModel;
  series: LevelSeries;
  layer: ChartLayer;
}): ReactNode {
  const { colors } = useTheme();
  const fillId = useId();
  const color = colors[TONES[getSeriesTone(model, series)].color];
  const paths = buildLevelPaths(
    series,
    { startMs: layer.startMs, nowMs: model.nowMs, endMs: Math.min(layer.endMs, model.endMs) },
    { getX: layer.getX, getY: getLevelY },
  );
  const doseXs = series.curve.doseTimesMs.slice(-2).map(layer.getX);
  const isDense = (doseXs[1] ?? Infinity) - (doseXs[0] ?? 0) < DENSE_DOSE_SPACING;
  const stroke = {
    fill: 'none',
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <G>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={paths.pastArea} fill={`url(#${fillId})`} />
      <Path
        d={paths.futureLine}
        {...stroke}
        strokeWidth={isDense ? 1.5 : 2}
        strokeDasharray={isDense ? '0.5 3' : '1.5 5'}
      />
      <Path d={paths.pastLine} {...stroke} strokeWidth={isDense ? 1.5 : 2.5} />
    </G>
  );
}

interface LevelPlotProps {
  model: LevelModel;
  layer: ChartLayer;
  pills: readonly DosePill[];
  /** Only the logs to draw. */
  overlays: ChartLogs;
  /** The scheduled time of an overdue dose. */
  overdueAtMs: number | null;
}

export function LevelPlot({
  model,
  layer,
  pills,
  overlays,
  overdueAtMs,
}: LevelPlotProps): ReactNode {
  const { colors } = useTheme();
  const { currentSeries, nowMs } = model;
  const nowX = layer.getX(nowMs);
  const endX = layer.getX(model.endMs);
  const nowLabelX = Math.min(nowX, endX - NOW_LABEL_HALF_WIDTH);
  const verticalLine = { y1: PLOT_TOP - 4, y2: getLevelY(0) };
  return (
    <Svg width={layer.width} height={PLOT_HEIGHT}>
      <Rect
        x={nowX}
        y={PLOT_TOP}
        width={endX - nowX}
        height={getLevelY(0) - PLOT_TOP}
        fill={colors.primary}
        opacity={0.07}
      />
      <Line x1={nowX} x2={nowX} {...verticalLine} stroke={colors.primary} strokeOpacity={0.4} />
      <SvgText {...LABEL_PROPS} x={nowLabelX} fill={colors.primary} textAnchor="middle">
        Now
      </SvgText>
      {overdueAtMs !== null && (
        <G>
          <Line
            x1={layer.getX(overdueAtMs)}
            x2={layer.getX(overdueAtMs)}
            {...verticalLine}
            stroke={colors.full}
            strokeDasharray="3 3"
          />
          <SvgText
            {...LABEL_PROPS}
            x={Math.min(layer.getX(overdueAtMs), nowLabelX - 2 * NOW_LABEL_HALF_WIDTH - 2)}
            fill={colors.full}
            textAnchor="middle"
          >
            Due
          </SvgText>
        </G>
      )}
      {pills
        .filter(({ isChange }) => isChange)
        .map(({ x }) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={PLOT_TOP}
            y2={PLOT_HEIGHT}
            stroke={colors.textMuted}
            strokeOpacity={0.5}
            strokeDasharray="2 3"
          />
        ))}
      {overlays.protein.length > 0 && <ProteinBars protein={overlays.protein} layer={layer} />}
      {model.series.map((series) => (
        <SeriesCurve key={series.key} model={model} series={series} layer={layer} />
      ))}
      <SymptomDots symptoms={overlays.symptoms} model={model} layer={layer} />
      {currentSeries && (
        <Circle
          cx={nowX}
          cy={getLevelY(getRelativeLevel(currentSeries, nowMs))}
          r={6}
          fill={colors[TONES[getSeriesTone(model, currentSeries)].color]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
