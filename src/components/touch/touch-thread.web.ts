/** `scheduleOnUI` would wait for the next frame here, and a hidden page draws none. */
export function runOnTouchThread<Args extends unknown[]>(
  worklet: (...args: Args) => void,
  ...args: Args
): void {
  worklet(...args);
}
