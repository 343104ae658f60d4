import { createContext, use, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { createEmitter } from '../createEmitter';

type ScrollToError = (errorView: View) => Promise<void>;

interface ErrorScrolling {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view with the bounds of the scroll view. */
  viewportRef: RefObject<View | null>;
  /** For a view at the top of the scrolled content. */
  contentOriginRef: RefObject<View | null>;
  scrollToError: ScrollToError;
}

export const ScrollToErrorContext = createContext<ScrollToError | null>(null);

const scrollRequests = createEmitter();

/** Scrolls to an error that is already rendered, after a submit that fails again. */
export function requestScrollToError(): void {
  scrollRequests.emit();
}

function measureView(view: View): Promise<Pick<LayoutRectangle, 'y' | 'height'>> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve({ y, height })),
  );
}

/** For a scroll view: `scrollToError` centres an error that is outside it or behind the keyboard. */
export function useErrorScrolling(): ErrorScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportRef = useRef<View>(null);
  const contentOriginRef = useRef<View>(null);
  const isMeasuringRef = useRef(false);

  async function scrollToError(errorView: View): Promise<void> {
    // Of several errors that appear together, the first is handled.
    if (isMeasuringRef.current || !viewportRef.current || !contentOriginRef.current) return;
    isMeasuringRef.current = true;
    const [error, viewport, contentOrigin] = await Promise.all([
      measureView(errorView),
      measureView(viewportRef.current),
      measureView(contentOriginRef.current),
    ]);
    isMeasuringRef.current = false;
    const keyboardHeight = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
    const maxVisibleOffset = viewport.height - keyboardHeight - error.height;
    const offset = error.y - viewport.y;
    if (offset >= 0 && offset <= maxVisibleOffset) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, error.y - contentOrigin.y - maxVisibleOffset / 2),
    });
  }

  return { scrollViewRef, viewportRef, contentOriginRef, scrollToError };
}

/** Returns the ref for an error's view, which the enclosing screen then scrolls to. */
export function useScrollToError(): RefObject<View | null> {
  const errorRef = useRef<View>(null);
  const scrollToError = use(ScrollToErrorContext);
  const revealError = useEffectEvent(() => {
    if (errorRef.current) void scrollToError?.(errorRef.current);
  });
  useEffect(() => {
    revealError();
    return scrollRequests.subscribe(() => revealError());
  }, []);
  return errorRef;
}
