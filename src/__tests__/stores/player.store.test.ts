import { EngineError } from '@deck-engine/engine-error';
import { describe, expect, it, vi } from 'vitest';

import { TEMPO_RESET } from '@/domain/deck-state';
import { makeTrack } from '../support/library';
import { createTestPlayer, settle } from '../support/player';

const LENGTH_MS = 20_000;

async function playing(ids = ['a', 'b', 'c'], startIndex = 0) {
  const app = await createTestPlayer(ids.map((id) => makeTrack(id, { durationMs: LENGTH_MS })));
  await app.press('playTracks', ids, startIndex);
  return app;
}

const callsOf = (app, name) => app.engine.calls.filter(([called]) => called === name);
const playCounts = (app) => app.library.getState().tracks.map((track) => track.playCount);

describe('playing through the queue', () => {
  it('steps from track to track with no new load, and stops after the last', async () => {
    const app = await playing();
    for (const id of ['a', 'b', 'c']) {
      expect(app.heard()).toBe(id);
      await app.listen(LENGTH_MS);
    }
    expect(app.heard()).toBeNull();
    expect(app.player.track.id).toBe('c');
    expect(callsOf(app, 'load')).toHaveLength(1);
    expect(playCounts(app)).toEqual([1, 1, 1]);

    await app.press('play');
    expect([app.heard(), app.engine.position().positionMs]).toEqual(['c', 0]);
    expect(playCounts(app)).toEqual([1, 1, 2]);
  });

  it('wraps under repeat-all, and restarts under repeat-one until Next is pressed', async () => {
    const app = await playing(['a', 'b'], 1);
    await app.press('cycleRepeat');
    await app.listen(LENGTH_MS);
    expect([app.player.repeat, app.heard()]).toEqual(['all', 'a']);

    await app.press('cycleRepeat');
    await app.listen(LENGTH_MS + 1000);
    expect([app.heard(), app.engine.position().positionMs]).toEqual(['a', 1000]);
    await app.press('next');
    expect(app.heard()).toBe('b');
  });

  it('goes on when the track ends before the next one has opened', async () => {
    const app = await playing(['a']);
    await app.listen(LENGTH_MS - 50);
    app.player.addToQueue('a');
    await app.listen(50);
    expect([app.heard(), app.upcoming()]).toEqual(['a', []]);
  });

  it('restarts on Previous after 3 s, and goes back before that', async () => {
    const app = await playing(['a', 'b'], 1);
    await app.listen(3500);
    await app.press('previous');
    expect([app.heard(), app.engine.position().positionMs]).toEqual(['b', 0]);
    await app.press('previous');
    expect(app.heard()).toBe('a');
  });

  it('counts quick presses of Next, and counts a play only for the track that is heard', async () => {
    const app = await playing();
    app.player.next();
    await app.press('next');
    expect(app.heard()).toBe('c');
    expect(playCounts(app)).toEqual([1, 0, 1]);
  });

  it('honours a pause, a seek and a tempo set while the file is still opening', async () => {
    const app = await playing();
    app.player.next();
    app.player.pause();
    app.player.seek(5000);
    await app.press('changeDeckState', { tempoPct: 100 });
    expect(app.heard()).toBeNull();
    await app.press('play');
    await app.listen(1000);
    expect([app.heard(), app.engine.position().positionMs]).toEqual(['b', 7000]);
  });

  it('keeps the current track going through shuffle on and off', async () => {
    const app = await playing([...'abcdefgh'], 1);
    await app.listen(2000);
    await app.press('toggleShuffle');
    expect(app.upcoming()).not.toEqual([...'cdefgh']);
    expect(app.engine.nextTrack().uri).toBe(`memory:audio/${app.upcoming()[0]}`);
    await app.press('toggleShuffle');
    expect(app.upcoming()).toEqual([...'cdefgh']);
    expect([app.heard(), app.engine.position().positionMs]).toEqual(['b', 2000]);
  });

  it('loads, without playing, the first track added to an empty queue', async () => {
    const app = await createTestPlayer([makeTrack('a')]);
    await app.press('addToQueue', 'a');
    expect([app.player.track.id, app.heard()]).toEqual(['a', null]);
    expect(app.player.queue.items[0].source).toBe('user');
  });

  it('has the loaded and the next track analysed first', async () => {
    const app = await playing();
    await app.press('playNext', 'c');
    expect(app.prioritised).toEqual([
      ['a', 'b'],
      ['a', 'c'],
    ]);
  });
});

describe('a missing file', () => {
  it('is named and skipped when it is tapped', async () => {
    const app = await playing(['missing', 'b']);
    expect(app.heard()).toBe('b');
    expect(app.errors).toEqual(['File not found: “missing” was skipped']);
  });

  it('is skipped while the track before it plays on', async () => {
    const app = await playing(['a', 'missing', 'corrupt', 'd']);
    expect(app.heard()).toBe('a');
    await app.listen(LENGTH_MS);
    expect(app.heard()).toBe('d');
    expect(app.errors).toEqual([
      'File not found: “missing” was skipped',
      'Unsupported on this device: “corrupt” was skipped',
    ]);
  });

  it('is passed over backwards by Previous', async () => {
    const app = await playing(['a', 'missing', 'c'], 2);
    await app.press('previous');
    expect(app.heard()).toBe('a');
  });

  it('stops play under repeat-all once every track has been tried, and plays when it is back', async () => {
    const app = await createTestPlayer([makeTrack('a'), makeTrack('b')]);
    app.files.stored.clear();
    await app.press('cycleRepeat');
    await app.press('playTracks', ['a', 'b', 'a'], 0);
    expect(app.heard()).toBeNull();
    expect(callsOf(app, 'load')).toHaveLength(2);

    await app.files.write('audio/b', new Uint8Array(8));
    await app.press('play');
    expect(app.heard()).toBe('b');
  });

  it('is skipped when it vanishes in the middle of play', async () => {
    const app = await playing();
    app.engine.fail(new EngineError('not-found'));
    await settle();
    expect(app.heard()).toBe('b');
  });

  it('is not assumed when it is the audio device that failed', async () => {
    const app = await playing();
    app.engine.fail(new EngineError('unavailable'));
    await settle();
    expect([app.player.track.id, app.heard()]).toEqual(['a', null]);
    expect(app.errors).toEqual(['The audio engine could not start']);
  });
});

describe('deleting a track', () => {
  it('moves play on, and takes every copy out of the queue', async () => {
    const app = await playing();
    await app.press('addToQueue', 'a');
    await app.library.getState().deleteTrack('a');
    await settle();
    expect([app.heard(), app.upcoming()]).toEqual(['b', ['c']]);
    expect((await app.restart()).upcoming()).toEqual(['c']);
  });

  it('stops play if it was the last, and empties the Deck if it was the only one', async () => {
    const app = await playing(['a', 'b'], 1);
    await app.library.getState().deleteTrack('b');
    await settle();
    expect(app.heard()).toBeNull();
    await app.library.getState().deleteAll();
    await settle();
    expect([app.player.track, app.engine.currentUri()]).toEqual([null, null]);
    expect(app.lockScreen.shown.at(-1)).toBeNull();
    expect(app.errors).toEqual([]);
  });

  it('does not play an item that was removed just as the engine stepped to it', async () => {
    const app = await playing();
    vi.spyOn(app.engine, 'setNext').mockResolvedValueOnce();
    await app.press('removeItem', app.player.queue.items[1].id);
    await app.listen(LENGTH_MS);
    expect(app.heard()).toBe('c');
  });
});

describe('after a restart', () => {
  it('shows the same track, position, queue and modes, paused', async () => {
    const before = await playing([...'abcdef']);
    await before.press('toggleShuffle');
    await before.press('playNext', 'a');
    await before.press('next');
    await before.press('cycleRepeat');
    await before.press('toggleAutoMix');
    await before.listen(4000);
    await before.press('pause');

    const after = await before.restart();
    expect(after.player.queue).toEqual(before.player.queue);
    expect(after.player).toMatchObject({ shuffle: true, repeat: 'all', autoMix: true });
    expect([after.heard(), after.engine.position().positionMs]).toEqual([null, 4000]);
    await after.press('play');
    expect(playCounts(after)[0]).toBe(2);
  });

  it('has kept a seek made while paused', async () => {
    const app = await playing();
    await app.press('pause');
    app.engine.seek(1234);
    await settle();
    expect((await app.restart()).engine.position().positionMs).toBe(1234);
  });

  it('has lost under 3 s to a crash, and nothing to leaving the app', async () => {
    const app = await playing();
    await app.listen(7000);
    expect((await app.restart()).engine.position().positionMs).toBe(6000);
    await app.player.save();
    expect((await app.restart()).engine.position().positionMs).toBe(7000);
  });

  it('gives each track its own tempo, key, EQ and filter back', async () => {
    const before = await playing();
    const deck = { tempoPct: 10, tempoLocked: true, keySemitones: -3, eqLow: -24, filter: 0.5 };
    await before.press('changeDeckState', deck);
    const after = await before.restart();
    expect(after.player.deckState).toMatchObject(deck);
    expect(callsOf(after, 'load')[0][2].sound).toMatchObject({ rate: 1.1, pitchSemitones: -3 });

    await after.press('changeDeckState', TEMPO_RESET);
    expect(after.player.deckState).toMatchObject({ tempoPct: 0, tempoLocked: false, eqLow: -24 });
    await after.press('next');
    expect(after.player.deckState.eqLow).toBe(0);
  });
});

describe('saving', () => {
  it('waits with a queue of 10,000 until the sound has started', async () => {
    const app = await createTestPlayer([makeTrack('a')]);
    const save = app.database.transaction;
    const soundingAtSave = [];
    app.database.transaction = (work) => {
      soundingAtSave.push(app.engine.position().playing);
      return save(work);
    };
    await app.press('playTracks', Array(10_000).fill('a'), 0);
    expect(soundingAtSave).toEqual([true]);
    expect((await app.restart()).upcoming()).toHaveLength(9_999);
  });

  it('says once that it fails, plays on, and catches up when it can', async () => {
    const app = await playing();
    await app.database.run('PRAGMA query_only = ON');
    await app.press('addToQueue', 'a');
    await app.listen(10_000);
    expect([app.heard(), app.errors]).toEqual(['a', [expect.stringContaining('not be saved')]]);
    await app.database.run('PRAGMA query_only = OFF');
    await app.listen(3000);
    expect((await app.restart()).upcoming()).toEqual(['b', 'c', 'a']);
  });
});

describe('the lock screen', () => {
  it('shows an edit, a tempo and a seek at once, and is left alone as the track runs', async () => {
    const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
    const app = await playing();
    const shown = () => app.lockScreen.shown.at(-1);
    await app.library.getState().editTrack('a', { title: 'Renamed' }, new Uint8Array(8));
    await settle();
    expect(shown()).toMatchObject({ title: 'Renamed', artworkUrl: expect.any(String) });
    await app.press('changeDeckState', { tempoPct: 10 });
    await app.press('seek', 9000);
    expect(shown()).toMatchObject({ rate: 1.1, positionMs: 9000, playing: true });

    const count = app.lockScreen.shown.length;
    for (let nowMs = 100; nowMs <= 5000; nowMs += 100) {
      clock.mockReturnValue(nowMs);
      await app.listen(100);
    }
    expect(app.lockScreen.shown).toHaveLength(count);
    clock.mockRestore();
  });

  it('works the player', async () => {
    const app = await playing();
    const heardAfter = async (kind) => {
      app.lockScreen.send({ kind });
      await settle();
      return app.heard();
    };
    expect(await heardAfter('next')).toBe('b');
    expect(await heardAfter('pause')).toBeNull();
    expect(await heardAfter('play')).toBe('b');
    expect(await heardAfter('previous')).toBe('a');
    app.lockScreen.send({ kind: 'seek', positionMs: 8000 });
    expect(app.engine.position().positionMs).toBe(8000);
  });
});
