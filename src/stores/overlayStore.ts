import { create } from 'zustand';

export const useOverlayStore = create(() => ({ openCount: 0 }));

/** Counts an open sheet or dialog. Returns a function to call when it closes. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
