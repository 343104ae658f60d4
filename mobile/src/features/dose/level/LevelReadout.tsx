import { findLastIndexAtMost } from '@evenweek/domain';
import type { ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/design';
import { ChartReadout } from '@/design/charts/ChartReadout';
import { useCursorValue, type CursorX } from '@/design/charts/useChartDrag';

import { openDose } from '../doseActions';
import { describeMoment, type ReadingSource } from './levelReading';

interface LevelReadoutProps {
  source: ReadingSource;
  cursorX: CursorX;
  chartWidth: number;
  /** A worklet. */
  getAtMs: (x: number) => number;
}

/** The only component that renders during a drag. */
export function LevelReadout({
  source,
  cursorX,
  chartWidth,
  getAtMs,
}: LevelReadoutProps): ReactNode {
  const { doseTimesMs } = source;
  const atMs = useCursorValue(cursorX, getAtMs);
  useAnimatedReaction(
    () => {
      const x = cursorX.get();
      return x === null ? null : findLastIndexAtMost(doseTimesMs, getAtMs(x));
    },
    (doseIndex, previousIndex) => {
      if (doseIndex !== null && previousIndex !== null && doseIndex !== previousIndex)
        scheduleOnRN(playHaptic, 'tick');
    },
  );
  const reading = atMs === null ? null : describeMoment(source, atMs);
  const doseId = reading?.doseId;
  return (
    <ChartReadout
      cursorX={cursorX}
      chartWidth={chartWidth}
      title={reading?.title ?? null}
      detail={reading?.detail}
      onPress={doseId ? () => openDose(doseId) : undefined}
      hint={source.model.currentSeries ? 'Drag to read · slide the dates to scroll' : ''}
    />
  );
}
