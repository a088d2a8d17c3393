import { EngineError } from '@deck-engine/engine-error';
import { expect, it, vi } from 'vitest';

import { createStartup } from '@/stores/startup.store';

function startupWith(overrides = {}) {
  const done = () => vi.fn(() => Promise.resolve());
  const steps = {
    claimLibrary: done(),
    startEngine: done(),
    loadLibrary: done(),
    resume: done(),
    ...overrides,
  };
  return { steps, ...createStartup(steps) };
}

it('a second tab touches nothing until the first has closed', async () => {
  let closeOtherTab;
  const { steps, store, start } = startupWith({
    claimLibrary: (onWaiting) =>
      new Promise((resolve) => {
        closeOtherTab = resolve;
        onWaiting();
      }),
  });
  const started = start();
  expect(store.getState()).toEqual({ phase: 'other-tab' });
  expect(steps.loadLibrary).not.toHaveBeenCalled();
  closeOtherTab();
  await started;
  expect(store.getState()).toEqual({ phase: 'ready' });
});

it('a build with no engine says so, and restores no playback', async () => {
  const { steps, store, start } = startupWith({
    startEngine: () => Promise.reject(new EngineError('unavailable', 'Not linked')),
  });
  await start();
  expect(store.getState()).toEqual({ phase: 'no-engine', reason: 'Not linked' });
  expect(steps.resume).not.toHaveBeenCalled();
});

it('a library that failed to open can be tried again, and is then not loaded twice', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const loadLibrary = vi.fn().mockRejectedValueOnce(new Error('disk I/O error'));
  const { store, start } = startupWith({ loadLibrary });
  await start();
  expect(store.getState()).toEqual({
    phase: 'no-library',
    reason: expect.stringContaining('Nothing has been deleted'),
  });
  await start();
  await start();
  expect(store.getState()).toEqual({ phase: 'ready' });
  expect(loadLibrary).toHaveBeenCalledTimes(2);
});
