import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`; 0 until it is measured. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
