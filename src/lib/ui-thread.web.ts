/** `scheduleOnUI` would wait for the next frame here, and a hidden page draws none. */
export function runOnUiThread<Args extends unknown[]>(
  worklet: (...args: Args) => void,
  ...args: Args
): void {
  worklet(...args);
}
