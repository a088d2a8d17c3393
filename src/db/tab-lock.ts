/** A phone runs one copy of the app, so there is never another to wait for. */
export function holdTabLock(_onWaiting?: () => void): Promise<void> {
  return Promise.resolve();
}
