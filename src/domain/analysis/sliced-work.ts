/** A long calculation that yields wherever it can be paused: about every millisecond on a phone. */
export type Work<Result> = Generator<void, Result, void>;

/** Leaves most of a 16 ms frame to the screen. */
const SLICE_MS = 4;

/** Makes a runner of `Work` that awaits `pause` whenever it has held the thread for a slice. */
export function createSlicer(
  pause: () => Promise<void>,
  signal?: AbortSignal,
): <Result>(work: Work<Result>) => Promise<Result> {
  // Kept between runs, because a promise that is already settled gives the screen no turn.
  let sliceStartMs = performance.now();
  return async (work) => {
    for (;;) {
      if (performance.now() - sliceStartMs >= SLICE_MS) {
        await pause();
        sliceStartMs = performance.now();
      }
      if (signal?.aborted) throw new Error('The work was cancelled');
      const step = work.next();
      if (step.done) return step.value;
    }
  };
}
