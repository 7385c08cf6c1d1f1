import { useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

const MAX_POINTS_PER_MS = 0.7;

/** Calls the worklet `scrollBy` on each frame while `isActive`, with the frame's full distance. */
export function useAutoScroll(isActive: boolean, scrollBy: (maxDistance: number) => void): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    scrollBy((timeSincePreviousFrame ?? 0) * MAX_POINTS_PER_MS);
  }, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
