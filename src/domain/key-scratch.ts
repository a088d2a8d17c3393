/** Scratching with no finger on the record: each key, or screen-reader swipe, spins it one way. */

export type Direction = 1 | -1;

interface Spinnable {
  beginScratch: (stampMs: number) => void;
  scratch: (velocity: number) => void;
  endScratch: (stampMs: number) => void;
}

export interface KeyScratch {
  /** The latest direction pressed wins. `speed` is in multiples of normal speed. */
  press: (direction: Direction, speed: number) => void;
  release: (direction: Direction) => void;
  releaseAll: () => void;
}

/**
 * The record is held this long after the last key comes up, still moving. That bridges the gap
 * between two keys, and makes a stroke that can be heard out of a screen reader's instant press.
 */
export const FOLLOW_THROUGH_MS = 120;

export function createKeyScratch(deck: Spinnable): KeyScratch {
  let velocities: number[] = [];
  let held = false;
  let followThrough: ReturnType<typeof setTimeout> | undefined;

  const without = (direction: Direction): number[] =>
    velocities.filter((velocity) => Math.sign(velocity) !== direction);

  const releaseAll = (): void => {
    clearTimeout(followThrough);
    velocities = [];
    if (held) deck.endScratch(performance.now());
    held = false;
  };

  return {
    press: (direction, speed) => {
      if (velocities.includes(direction * speed)) return;
      clearTimeout(followThrough);
      if (!held) deck.beginScratch(performance.now());
      held = true;
      velocities = [...without(direction), direction * speed];
      deck.scratch(direction * speed);
    },
    release: (direction) => {
      if (without(direction).length === velocities.length) return;
      velocities = without(direction);
      const [remaining] = velocities;
      if (remaining === undefined) followThrough = setTimeout(releaseAll, FOLLOW_THROUGH_MS);
      else deck.scratch(remaining);
    },
    releaseAll,
  };
}
