import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createKeyScratch, FOLLOW_THROUGH_MS } from '@/domain/key-scratch';

function setUp() {
  const calls: (string | number)[] = [];
  const keys = createKeyScratch({
    beginScratch: () => calls.push('hold'),
    scratch: (velocity) => calls.push(velocity),
    endScratch: () => calls.push('let go'),
  });
  return { keys, calls };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('scratching by keys', () => {
  it('spins the record for as long as a key is held, however often it repeats', () => {
    const { keys, calls } = setUp();
    keys.press(-1, 1.5);
    keys.press(-1, 1.5);
    vi.advanceTimersByTime(5000);
    expect(calls).toEqual(['hold', -1.5]);
  });

  it("makes a whole stroke of a screen reader's instant press", () => {
    const { keys, calls } = setUp();
    keys.press(1, 2);
    keys.release(1);
    vi.advanceTimersByTime(FOLLOW_THROUGH_MS - 1);
    expect(calls).toEqual(['hold', 2]);
    vi.advanceTimersByTime(1);
    expect(calls).toEqual(['hold', 2, 'let go']);
  });

  it('keeps hold of the record between alternating keys', () => {
    const { keys, calls } = setUp();
    keys.press(1, 2);
    keys.release(1);
    vi.advanceTimersByTime(FOLLOW_THROUGH_MS / 2);
    keys.press(-1, 2);
    vi.advanceTimersByTime(5000);
    expect(calls).toEqual(['hold', 2, -2]);
  });

  it('goes back to the key that is still down', () => {
    const { keys, calls } = setUp();
    keys.press(1, 2);
    keys.press(-1, 2);
    keys.release(-1);
    expect(calls).toEqual(['hold', 2, -2, 2]);
  });

  it("lets go when the focus leaves, and never ends a finger's scratch", () => {
    const { keys, calls } = setUp();
    keys.releaseAll();
    keys.release(1);
    keys.press(1, 2);
    keys.releaseAll();
    vi.runAllTimers();
    expect(calls).toEqual(['hold', 2, 'let go']);
  });
});
