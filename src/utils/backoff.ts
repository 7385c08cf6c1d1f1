const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** The jitter keeps phones from reconnecting all at once after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
