/**
 * Keeps a job that may be asked for on every frame to one run at a time, with a rest after each.
 * Asked for during a run or its rest, it runs once more afterwards.
 */
export function createPaced(job: () => Promise<void> | void, restMs: number): () => void {
  let busy = false;
  let wanted = false;

  return function request(): void {
    wanted = busy;
    if (busy) return;
    busy = true;
    void Promise.resolve(job()).finally(() =>
      setTimeout(() => {
        busy = false;
        if (wanted) request();
      }, restMs),
    );
  };
}
