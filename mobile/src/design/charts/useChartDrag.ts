import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The cursor's offset from the left of the plot; null until the member touches it. */
export type CursorX = SharedValue<number | null>;

const ACTIVATION_DISTANCE = 6;
const VERTICAL_FAILURE_DISTANCE = 12;

/** Returns a pan that yields to the enclosing scroll view when the finger moves vertically first. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE]);
}

/** Tracks a horizontal drag across a plot on the UI thread. The cursor stays where the drag ends. */
export function useChartDrag(plotWidth: number): { cursorX: CursorX; dragGesture: PanGesture } {
  const cursorX = useSharedValue<number | null>(null);
  const dragGesture = createHorizontalPan()
    .withTestId('chart-drag')
    .onUpdate(({ x }) => {
      'worklet';
      cursorX.set(clamp(x, 0, plotWidth));
    });
  return { cursorX, dragGesture };
}

/**
 * Returns `selectValue` of the cursor as React state, or null without a cursor. `selectValue` is a
 * worklet. Only the calling component renders, and only when the value changes, so call this in the readout.
 */
export function useCursorValue(
  cursorX: CursorX,
  selectValue: (x: number) => number,
): number | null {
  const [value, setValue] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const x = cursorX.get();
      return x === null ? null : selectValue(x);
    },
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setValue, nextValue);
    },
  );
  return value;
}
