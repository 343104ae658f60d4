import { useEffect, useEffectEvent } from 'react';

/** Calls `onFrame` on the JavaScript thread once a frame while `isActive`. */
export function useAnimationFrame(isActive: boolean, onFrame: () => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isActive) return;
    let frameId = requestAnimationFrame(function runFrame() {
      frameId = requestAnimationFrame(runFrame);
      handleFrame();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isActive]);
}
