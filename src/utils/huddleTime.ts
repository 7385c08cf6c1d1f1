/** Returns "0:07", "12:48" or "1:02:09". */
export function formatCallClock(elapsedSeconds: number): string {
  const hours = Math.floor(elapsedSeconds / 3600);
  const minutes = Math.floor(elapsedSeconds / 60) % 60;
  const seconds = String(elapsedSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns "1 min" for anything shorter, "12 min" or "1 h 5 min". */
export function formatCallDuration(elapsedSeconds: number): string {
  const minutes = Math.max(1, Math.floor(elapsedSeconds / 60));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
