import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createJumpStore } from '@/stores/jump.store';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUp() {
  const seek = vi.fn();
  const player = createStore(() => ({ track: { id: 'a' }, seek }));
  const jumps = createJumpStore(player as never);
  return { ...jumps.getState(), fromMs: () => jumps.getState().fromMs, player, seek };
}

test('the latest jump can be undone once, for five seconds', () => {
  const { noteJump, undo, fromMs, seek } = setUp();
  noteJump(1000);
  vi.advanceTimersByTime(4000);
  noteJump(2000);
  vi.advanceTimersByTime(4999);
  undo();
  undo();
  expect(seek.mock.calls).toEqual([[2000]]);
  noteJump(3000);
  vi.advanceTimersByTime(5000);
  expect(fromMs()).toBeNull();
});

test('a jump outlasts an edit of its track, but not a change of track', () => {
  const { noteJump, fromMs, player } = setUp();
  noteJump(1000);
  player.setState({ track: { id: 'a' } });
  expect(fromMs()).toBe(1000);
  player.setState({ track: { id: 'b' } });
  expect(fromMs()).toBeNull();
});
