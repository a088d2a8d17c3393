const LOCK_NAME = 'local-dj-library';

let held: Promise<void> | undefined;

/**
 * Resolves once this is the only tab with the library open, which it stays until it closes.
 * The first caller's `onWaiting` is called if another tab has it now.
 */
export function holdTabLock(onWaiting?: () => void): Promise<void> {
  held ??= new Promise((resolve, reject) => {
    const keep = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWaiting?.();
        return navigator.locks.request(LOCK_NAME, keep);
      })
      .catch(reject);
  });
  return held;
}
