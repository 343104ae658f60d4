import { clamp, findLastIndexAtMost, getRelativeLevel, type LevelModel } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles, SIZE, Text } from '@/design';
import { ChartCursor } from '@/design/charts/ChartCursor';
import { useChartDrag } from '@/design/charts/useChartDrag';
import { useTimeZone } from '@/services/clock';

import { openDose } from '../doseActions';
import {
  AXIS_HEIGHT,
  getLevelY,
  GUTTER_WIDTH,
  PLOT_HEIGHT,
  type ChartLayer,
} from './chartGeometry';
import type { ChartWindow } from './chartWindow';
import { findNearestMarker, layoutDosePills, listDoseMarkers } from './doseMarkers';
import { LevelAxis } from './LevelAxis';
import { LevelDayStepper } from './LevelDayStepper';
import { LevelPlot } from './LevelPlot';
import { LevelReadout } from './LevelReadout';
import type { ChartLogs } from './queries';
import { useChartPan } from './useChartPan';

const GRID_LEVELS = [0, 0.5, 1];
/** Lets the now marker overhang the end of the plot. */
const PLOT_OVERHANG = 5;
/** A cursor this close to a dose reads the dose's own moment, which a whole pixel would step over. */
const CURSOR_SNAP_DISTANCE = 1;
/** A tap on the plot this close to a dose moves the cursor to it. */
const TAP_SNAP_DISTANCE = 10;

interface PannedLayerProps {
  layer: ChartLayer;
  chartWindow: ChartWindow;
  pixelsPerMs: number;
  visibleEndMs: SharedValue<number>;
  children: ReactNode;
}

/** Both offsets are measured from the latest window, so a newly drawn layer appears exactly where the last one was. */
function PannedLayer({
  layer,
  chartWindow: { latestEndMs, spanMs },
  pixelsPerMs,
  visibleEndMs,
  children,
}: PannedLayerProps): ReactNode {
  const styles = useStyles();
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (latestEndMs - visibleEndMs.get()) * pixelsPerMs }],
  }));
  const left = -layer.getX(latestEndMs - spanMs);
  return (
    <Animated.View style={[styles.layer, { left, width: layer.width }, panStyle]}>
      {children}
    </Animated.View>
  );
}

interface LevelChartProps {
  model: LevelModel;
  chartWindow: ChartWindow;
  width: number;
  /** The chart's text alternative. */
  summary: string;
  logs: ChartLogs;
  /** The part of `logs` to draw. */
  overlays: ChartLogs;
  overdueAtMs: number | null;
  onPan: (endMs: number) => void;
}

/** Dragging the plot reads a moment; dragging the axis pans through time. */
export function LevelChart({
  model,
  chartWindow,
  width,
  summary,
  logs,
  overlays,
  overdueAtMs,
  onPan,
}: LevelChartProps): ReactNode {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const { startMs, endMs, spanMs } = chartWindow;
  const plotWidth = width - GUTTER_WIDTH;
  const pixelsPerMs = plotWidth / spanMs;
  const { cursorX, dragGesture } = useChartDrag(plotWidth);
  const { visibleEndMs, panGesture } = useChartPan(chartWindow, pixelsPerMs, cursorX, onPan);

  const layer: ChartLayer = {
    startMs: startMs - spanMs,
    endMs: endMs + spanMs,
    width: 3 * plotWidth,
    getX: (atMs) => plotWidth + (atMs - startMs) * pixelsPerMs,
  };
  const layerProps = { layer, chartWindow, pixelsPerMs, visibleEndMs };
  const markers = listDoseMarkers(model.series, layer.getX);
  const pills = layoutDosePills(markers).filter(({ x }) => x >= 0 && x <= layer.width);
  const doseTimesMs = markers.map(({ dose }) => dose.takenAtMs);
  const source = { model, markers, doseTimesMs, logs, timeZone };
  // Worklets copy what they capture to the UI thread, so they get only the numbers.
  const curves = model.series.map(({ curve, peakMg }) => ({ curve, peakMg }));
  const curveIndexes = markers.map(({ series }) => model.series.indexOf(series));

  const getAtMs = (x: number): number => {
    'worklet';
    const atMs = startMs + Math.min(Math.round(x) / pixelsPerMs, spanMs - 1);
    const snapMs = CURSOR_SNAP_DISTANCE / pixelsPerMs;
    const doseMs = doseTimesMs[findLastIndexAtMost(doseTimesMs, atMs + snapMs)];
    return doseMs !== undefined && doseMs >= atMs - snapMs ? doseMs : atMs;
  };
  const getCursorY = (x: number): number => {
    'worklet';
    const atMs = getAtMs(x);
    const series = curves[curveIndexes[findLastIndexAtMost(doseTimesMs, atMs)] ?? -1];
    return getLevelY(series ? getRelativeLevel(series, atMs) : 0);
  };

  function selectMoment({ x }: { x: number }): void {
    const offsetX = layer.getX(startMs);
    const marker = findNearestMarker(markers, offsetX + x, TAP_SNAP_DISTANCE);
    cursorX.set(clamp(marker ? marker.x - offsetX : x, 0, plotWidth));
  }

  function openTappedPill({ x }: { x: number }): void {
    const offsetX = layer.getX(visibleEndMs.get() - spanMs);
    const doseId = findNearestMarker(pills, offsetX + x, SIZE.touchTarget / 2)?.dose.id;
    if (doseId) openDose(doseId);
  }

  const plotTap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onEnd((event) => selectMoment(event));
  const axisTap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => openTappedPill(event));

  return (
    <LevelDayStepper summary={summary} source={source} chartWindow={chartWindow}>
      <View aria-hidden>
        <LevelReadout source={source} cursorX={cursorX} chartWidth={width} getAtMs={getAtMs} />
        <GestureDetector gesture={Gesture.Race(dragGesture, plotTap)} touchAction="pan-y">
          <View testID="level-plot" collapsable={false} style={styles.plot}>
            {GRID_LEVELS.map((level) => (
              <View key={level} style={[styles.gridRow, { top: getLevelY(level) }]}>
                <View style={styles.gridLine} />
                <Text
                  variant="label"
                  color="textMuted"
                  maxFontSizeMultiplier={1}
                  style={styles.gridLabel}
                >
                  {level * 100}%
                </Text>
              </View>
            ))}
            <View style={styles.plotViewport}>
              <PannedLayer {...layerProps}>
                <LevelPlot
                  model={model}
                  layer={layer}
                  pills={pills}
                  overlays={overlays}
                  overdueAtMs={overdueAtMs}
                />
              </PannedLayer>
            </View>
            <ChartCursor cursorX={cursorX} height={getLevelY(0)} getY={getCursorY} />
          </View>
        </GestureDetector>
        <GestureDetector gesture={Gesture.Race(panGesture, axisTap)} touchAction="pan-y">
          <View testID="level-axis" collapsable={false} style={styles.axisViewport}>
            <PannedLayer {...layerProps}>
              <LevelAxis
                model={model}
                layer={layer}
                pills={pills}
                edgeXs={[plotWidth, plotWidth + width]}
              />
            </PannedLayer>
          </View>
        </GestureDetector>
      </View>
    </LevelDayStepper>
  );
}

const GRID_ROW_HEIGHT = 16;

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT },
  plotViewport: {
    height: PLOT_HEIGHT,
    marginRight: GUTTER_WIDTH - PLOT_OVERHANG,
    overflow: 'hidden',
  },
  axisViewport: { height: AXIS_HEIGHT, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, pointerEvents: 'none' },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GRID_ROW_HEIGHT,
    marginTop: -GRID_ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  gridLabel: { width: GUTTER_WIDTH, textAlign: 'right' },
}));
