import { describe, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createMarksRepository } from '@/db/marks.repository';
import { createControlsStore } from '@/stores/controls.store';
import { createStandInEngine } from '../../../modules/deck-engine/__tests__/support/stand-in-engine';
import { createTestLibrary, makeTrack } from '../support/library';
import { settle } from '../support/player';

async function setUp(overrides = {}) {
  const tracks = [
    makeTrack('a', { bpmDetected: 120 }),
    makeTrack('b'),
    makeTrack('short', { bpmDetected: 120, durationMs: 3000 }),
  ];
  const { database, errors } = await createTestLibrary(tracks);
  const engine = createStandInEngine();
  const player = createStore(() => ({ track: null, status: 'unloaded' }));
  const repository = { ...createMarksRepository(database), ...overrides };
  const store = createControlsStore({
    engine,
    player,
    repository,
    reportError: (message) => errors.push(message),
  });

  async function open(id) {
    player.setState({ track: tracks.find((track) => track.id === id), status: 'opening' });
    await engine.load(id);
    player.setState({ status: 'ready' });
    await settle();
  }
  async function press(action, ...args) {
    store.getState()[action](...args);
    await settle();
  }
  await open('a');
  return { engine, errors, open, press, state: store.getState };
}

const times = (cues) => cues.map((cue) => [cue.slot, cue.positionMs]);

describe('cues', () => {
  test('belong to their track, and come back with it ready to play', async () => {
    const { engine, open, press, state } = await setUp();
    await press('setCue', 1, 30_000.4);
    await press('setCue', 3, 5000);
    await press('clearCue', 3);
    await open('b');
    expect(state().cues).toEqual([]);
    await open('a');
    expect(times(state().cues)).toEqual([[1, 30_000]]);
    expect(engine.calls.at(-1)).toEqual(['setCues', [30_000]]);
  });

  test('never lie beyond the track', async () => {
    const { press, state } = await setUp();
    await press('setCue', 2, 180_000.9);
    expect(times(state().cues)).toEqual([[2, 180_000]]);
  });

  test('one that cannot be saved is reported, and is not shown', async () => {
    const { errors, press, state } = await setUp({ saveCue: () => Promise.reject(new Error()) });
    await press('setCue', 1, 1000);
    expect([errors, state().cues]).toEqual([['The cue could not be saved'], []]);
  });
});

describe('loops', () => {
  test('a length sets a loop, another resizes it, and the same one ends it', async () => {
    const { press, state } = await setUp();
    await press('loopBeats', 4, 10_000);
    expect(state().activeLoop).toEqual({ startMs: 10_000, endMs: 12_000, beats: 4 });
    await press('loopBeats', 1, 11_700);
    expect(state().activeLoop).toEqual({ startMs: 10_000, endMs: 10_500, beats: 1 });
    await press('loopBeats', 1, 10_200);
    expect(state().activeLoop).toBeNull();
  });

  test('a beat loop keeps its length near the end, and one too long is refused', async () => {
    const { errors, open, press, state } = await setUp();
    await open('short');
    await press('loopBeats', 8, 0);
    expect([errors, state().activeLoop]).toEqual([['This track is shorter than 8 beats'], null]);
    await press('loopBeats', 4, 2500);
    expect(state().activeLoop).toMatchObject({ startMs: 1000, endMs: 3000 });
  });

  test('with no BPM only In and Out work, at least 50 ms apart', async () => {
    const { errors, open, press, state } = await setUp();
    await open('b');
    await press('loopBeats', 4, 1000);
    await press('loopIn', 1000);
    await press('loopOut', 1049);
    expect([errors, state().activeLoop]).toEqual([
      ['A loop must end at least 50 ms after it starts'],
      null,
    ]);
    await press('loopOut', 1050);
    expect(state().activeLoop).toEqual({ startMs: 1000, endMs: 1050, beats: null });
  });

  test('a saved loop loads switched off, and a seek outside it switches it off again', async () => {
    const { engine, open, press, state } = await setUp();
    await press('loopBeats', 2, 4000);
    await open('b');
    await open('a');
    expect(state().activeLoop).toBeNull();
    await press('toggleLoop');
    expect(state().activeLoop).toEqual({ startMs: 4000, endMs: 5000, beats: 2 });
    engine.seek(9000);
    expect(state()).toMatchObject({ activeLoop: null, savedLoop: { startMs: 4000 } });
  });
});

test('the colour knob goes dry whenever a track starts', async () => {
  const { engine, open, press, state } = await setUp();
  await press('setColor', 'reverb', 0.6);
  await open('b');
  expect(state()).toMatchObject({ colorKind: 'reverb', colorWet: 0 });
  await press('setColor', 'reverb', 0.6);
  await engine.startTransition('b', 2);
  expect(state().colorWet).toBe(0);
});
