/** "3:07", or "1:02:07" from an hour up. Part seconds are dropped, as a clock drops them. */
export function formatTime(ms: number): string {
  'worklet';
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const minutes = Math.floor(seconds / 60);
  const tail = String(seconds % 60).padStart(2, '0');
  if (minutes < 60) return `${minutes}:${tail}`;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:${tail}`;
}

/** "3:07.4", for cue points and fine seeking. */
export function formatTimeTenths(ms: number): string {
  'worklet';
  return `${formatTime(ms)}.${Math.floor(Math.max(0, ms) / 100) % 10}`;
}

/** "45 s", "12 min" or "9 h 12 min", for the length of a whole list. */
export function formatTotalTime(ms: number): string {
  const seconds = Math.round(ms / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
