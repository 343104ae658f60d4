import { useEffect } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan, type CursorX } from '@/design/charts/useChartDrag';

import type { ChartWindow } from './chartWindow';

/** A released pan continues as far as its velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.12;

/** Pans the window on the UI thread, and calls `onPan` once, with its new end, when the finger lifts. */
export function useChartPan(
  { endMs, spanMs, earliestEndMs, latestEndMs }: ChartWindow,
  pixelsPerMs: number,
  cursorX: CursorX,
  onPan: (endMs: number) => void,
): { visibleEndMs: SharedValue<number>; panGesture: PanGesture } {
  const visibleEndMs = useSharedValue(endMs);

  useEffect(() => {
    cursorX.set(null);
    visibleEndMs.set(withTiming(endMs));
  }, [cursorX, visibleEndMs, endMs]);

  const getPannedEndMs = (translationX: number): number => {
    'worklet';
    const offsetMs = clamp(translationX / pixelsPerMs, -spanMs, spanMs);
    return clamp(endMs - offsetMs, earliestEndMs, latestEndMs);
  };
  const panGesture = createHorizontalPan()
    .onUpdate(({ translationX }) => {
      'worklet';
      cursorX.set(null);
      visibleEndMs.set(getPannedEndMs(translationX));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const pannedEndMs = getPannedEndMs(translationX + velocityX * MOMENTUM_SECONDS);
      visibleEndMs.set(withTiming(pannedEndMs));
      scheduleOnRN(onPan, pannedEndMs);
    });
  return { visibleEndMs, panGesture };
}
