import { describe, expect, it } from 'vitest';

import { deckBpm, deckKey, KEY_RESET } from '@/domain/deck-state';
import { makeTrack } from '../support/library';
import { createTestPlayer, settle } from '../support/player';

const TRACKS = [
  makeTrack('a', { durationMs: 60_000, bpmDetected: 120, keyDetected: '8A' }),
  makeTrack('b', { durationMs: 60_000, bpmDetected: 100, keyDetected: '2B' }),
  makeTrack('c', { durationMs: 60_000, bpmDetected: 125, keyDetected: '9A' }),
  makeTrack('d', { durationMs: 60_000 }),
  makeTrack('missing'),
  makeTrack('corrupt'),
];

const entries = (ids, transitionSec = null) =>
  ids.map((trackId, index) => ({ id: `row-${index}`, trackId, transitionSec }));

async function playing(ids = ['a', 'b', 'c', 'd']) {
  const app = await createTestPlayer(TRACKS);
  await app.press('playTracks', ids, 0);
  return app;
}

const bpm = ({ player }) => deckBpm(player.track, player.deckState);
const tracksOnDeck = ({ player }) => [player.outgoingTrack?.id ?? null, player.track.id];

describe('Auto Mix', () => {
  it('overlaps the last 8 s, with the incoming track on the Deck at the outgoing tempo', async () => {
    const app = await playing();
    await app.press('toggleAutoMix');
    await app.listen(51_900);
    expect(tracksOnDeck(app)).toEqual([null, 'a']);
    await app.listen(200);
    expect(tracksOnDeck(app)).toEqual(['a', 'b']);
    expect(bpm(app)).toBeCloseTo(120);
    expect(app.engine.position().rate).toBeCloseTo(1.2);
    await app.listen(7800);
    expect(tracksOnDeck(app)).toEqual(['a', 'b']);
    await app.listen(200);
    expect(tracksOnDeck(app)).toEqual([null, 'b']);
  });

  it('follows the tempo slider and Settings up to the moment it starts', async () => {
    const app = await playing();
    await app.press('toggleAutoMix');
    await app.press('changeDeckState', { tempoPct: 10 });
    await app.changeSettings({ defaultTransitionSec: 12 });
    expect(app.engine.nextTrack().mixSeconds).toBe(12);
    expect(app.engine.nextTrack().sound.rate).toBeCloseTo(1.32);
    await app.changeSettings({ matchTempo: false });
    expect(app.engine.nextTrack().sound.rate).toBe(1);
    await app.press('toggleAutoMix');
    expect(app.engine.nextTrack().mixSeconds).toBe(0);
  });

  it('takes its length from the Mix List row, also when that is changed during play', async () => {
    const app = await createTestPlayer(TRACKS);
    const listId = await app.playlists.create({ name: 'Set', kind: 'mixlist' }, 'a');
    await app.playlists.addTrack(listId, 'b');
    const [first] = app.playlists.lists[0].entries;
    await app.playlists.setTransition(listId, first.id, 4);
    await app.press('playList', app.playlists.lists[0].entries, 'auto mix');
    expect(app.engine.nextTrack().mixSeconds).toBe(4);
    await app.playlists.setTransition(listId, first.id, 20);
    await settle();
    expect(app.engine.nextTrack().mixSeconds).toBe(20);
  });

  it('does not save a matched tempo, even when the EQ is changed under it', async () => {
    const app = await playing();
    await app.press('mixNow');
    await app.press('changeDeckState', { eqLow: -6 });
    expect(bpm(app)).toBeCloseTo(120);
    await app.press('playTracks', ['b'], 0);
    expect(app.player.deckState).toMatchObject({ tempoPct: 0, eqLow: -6 });
  });

  it('never leaves a track under repeat-one', async () => {
    const app = await playing();
    await app.press('toggleAutoMix');
    await app.press('cycleRepeat');
    await app.press('cycleRepeat');
    await app.listen(61_000);
    expect([tracksOnDeck(app), app.engine.position().positionMs]).toEqual([[null, 'a'], 1000]);
  });

  it('mixes past a missing and an undecodable track while the current one plays on', async () => {
    const app = await playing(['a', 'missing', 'corrupt', 'b']);
    await app.press('toggleAutoMix');
    await app.listen(53_000);
    expect(tracksOnDeck(app)).toEqual(['a', 'b']);
    expect(app.errors).toHaveLength(2);
  });

  it('picks a compatible key only when asked to, and only in an order that is not the user’s', async () => {
    const app = await playing();
    await app.press('toggleAutoMix');
    expect(app.upcoming()).toEqual(['b', 'c', 'd']);
    await app.changeSettings({ preferKeyMatch: true });
    expect(app.upcoming()).toEqual(['c', 'b', 'd']);
    expect(app.player.queue.items[1].source).toBe('automix');
    expect(app.engine.nextTrack().uri).toBe('memory:audio/c');

    await app.press('moveItem', app.player.queue.items[2].id, 0);
    expect(app.upcoming()).toEqual(['b', 'c', 'd']);
    await app.press('playList', entries(['a', 'b', 'c']), 'auto mix');
    expect(app.upcoming()).toEqual(['b', 'c']);
  });
});

describe('a key lock', () => {
  const lockUpTwo = (app) => app.press('changeDeckState', { keySemitones: 2, keyLocked: true });
  const LOCKED = { keySemitones: 2, keyLocked: true };

  it('stays at +2 through Start Auto Mix, Auto Mix and Mix Now, and is saved to none of them', async () => {
    const app = await playing(['d']);
    await lockUpTwo(app);
    await app.press('playList', entries(['a', 'b', 'c']), 'auto mix');
    expect(deckKey(app.player.track, app.player.deckState)).toBe('10A');
    expect(app.engine.nextTrack().sound.pitchSemitones).toBe(2);
    await app.listen(53_000);
    expect([app.heard(), app.player.deckState]).toMatchObject(['b', LOCKED]);
    await app.press('mixNow');
    expect([app.heard(), app.player.deckState]).toMatchObject(['c', LOCKED]);
    expect(await app.database.all('SELECT trackId FROM deck_states')).toEqual([{ trackId: 'd' }]);
  });

  it('gives way to the incoming track’s own lock', async () => {
    const app = await playing(['b']);
    await app.press('changeDeckState', { keySemitones: -1, keyLocked: true });
    await app.press('playTracks', ['a', 'b'], 0);
    await lockUpTwo(app);
    await app.press('mixNow');
    expect(app.player.deckState.keySemitones).toBe(-1);
  });

  it('does not pass on after Reset, to a track reached by Next, or from an earlier day', async () => {
    const app = await playing();
    await lockUpTwo(app);
    const nextDay = await app.restart();
    expect(nextDay.player.deckState).toMatchObject(LOCKED);
    await nextDay.press('mixNow');
    expect([nextDay.heard(), nextDay.player.deckState.keySemitones]).toEqual(['b', 0]);

    await app.press('next');
    expect(app.player.deckState.keySemitones).toBe(0);
    await lockUpTwo(app);
    await app.press('changeDeckState', KEY_RESET);
    await app.press('mixNow');
    expect(app.player.deckState).toMatchObject(KEY_RESET);
  });
});

describe('Mix Now', () => {
  it('starts at once with Auto Mix off, also from a pause, and once for a double tap', async () => {
    const app = await playing();
    await app.press('pause');
    app.player.mixNow();
    await app.press('mixNow');
    expect([tracksOnDeck(app), app.heard()]).toEqual([['a', 'b'], 'b']);
    expect(app.engine.calls.filter(([name]) => name === 'startTransition')).toHaveLength(1);
  });

  it('needs another track to follow: it wraps under repeat-all and moves on under repeat-one', async () => {
    const app = await playing(['a']);
    expect(app.player.canMix).toBe(false);
    await app.press('cycleRepeat');
    expect(app.player.canMix).toBe(false);
    await app.press('playTracks', ['a', 'b'], 1);
    await app.press('mixNow');
    expect(app.heard()).toBe('a');
    await app.press('cycleRepeat');
    await app.press('mixNow');
    expect([app.heard(), app.player.canMix]).toEqual(['b', false]);
  });

  it('goes on to the track after one whose file has just gone', async () => {
    const app = await playing();
    await app.files.remove('audio/b');
    await app.press('mixNow');
    expect(tracksOnDeck(app)).toEqual(['a', 'c']);
    expect(app.errors).toEqual(['File not found: “b” was skipped']);
  });
});

describe('during a transition from a to b', () => {
  const itemOf = (app, trackId) => app.player.queue.items.find((item) => item.trackId === trackId);
  const deleting = (id) => (app) => app.library.getState().deleteTrack(id);

  async function pauseAndPlay(app) {
    await app.press('pause');
    await app.press('play');
  }

  function scratch({ engine }) {
    engine.beginScratch(0);
    engine.moveScratch(-200, 10);
    engine.endScratch(20);
  }

  it.each([
    ['a pause', pauseAndPlay, 'b', 'cd', null],
    ['a seek', (app) => app.press('seek', 30_000), 'b', 'cd', null],
    ['a scratch', scratch, 'b', 'cd', null],
    ['Next', (app) => app.press('next'), 'c', 'd', null],
    ['Previous', (app) => app.press('previous'), 'a', 'bcd', null],
    ['a second Mix Now', (app) => app.press('mixNow'), 'c', 'd', 'b'],
    ['a reorder', (app) => app.press('moveItem', itemOf(app, 'd').id, 0), 'b', 'dc', 'a'],
    ['a removal', (app) => app.press('removeItem', itemOf(app, 'c').id), 'b', 'd', 'a'],
    ['Clear upcoming', (app) => app.press('clearUpcoming'), 'b', '', 'a'],
    ['deleting the outgoing track', deleting('a'), 'b', 'cd', null],
    ['deleting the incoming track', deleting('b'), 'c', 'd', null],
    ['deleting the one after', deleting('c'), 'b', 'd', 'a'],
  ])('%s leaves the right track playing', async (_name, interrupt, heard, upcoming, fading) => {
    const app = await playing();
    await app.press('toggleAutoMix');
    await app.listen(54_000);
    expect(tracksOnDeck(app)).toEqual(['a', 'b']);

    await interrupt(app);
    await settle();
    expect(tracksOnDeck(app)).toEqual([fading, heard]);
    await app.listen(9000);
    expect([app.heard(), app.player.outgoingTrack]).toEqual([heard, null]);
    expect(app.upcoming().join('')).toBe(upcoming);
    expect(app.engine.nextTrack()?.uri.at(-1)).toBe(upcoming[0]);
    expect(app.errors).toEqual([]);
  });
});
