import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { changedDeck, deckBpm, deckKey, NEUTRAL_DECK, savedAfter } from '@/domain/deck-state';
import { mixedIn, pickByKey, transitionSeconds } from '@/domain/mixing';
import { startQueue } from '@/domain/queue';
import { makeTrack } from '../support/library';

const voice = (track = {}, deck = {}, passesKeyLock = false) => ({
  track: makeTrack('track', track),
  deck: { ...NEUTRAL_DECK, ...deck },
  passesKeyLock,
});

const voices = fc
  .tuple(
    fc.record({
      bpmDetected: fc.option(fc.double({ min: 40, max: 250, noNaN: true })),
      durationMs: fc.integer({ min: 100, max: 600_000 }),
    }),
    fc.record({
      tempoPct: fc.integer({ min: -50, max: 100 }),
      tempoLocked: fc.boolean(),
      keySemitones: fc.integer({ min: -12, max: 12 }),
      keyLocked: fc.boolean(),
      eqLow: fc.integer({ min: -24, max: 6 }),
    }),
    fc.boolean(),
  )
  .map(([track, deck, pressed]) => voice(track, deck, pressed && deck.keyLocked));

describe('a track that mixes in', () => {
  it('is heard at the outgoing BPM within ±50% of its own, or else plays unchanged', () => {
    fc.assert(
      fc.property(voices, voices, (outgoing, own) => {
        const { track, deck } = mixedIn(outgoing, own, true);
        const heard = deckBpm(outgoing.track, outgoing.deck);
        const ratio = heard && track.bpmDetected && heard / track.bpmDetected;
        if (!own.deck.tempoLocked && ratio && ratio >= 0.5 && ratio <= 1.5) {
          expect(deckBpm(track, deck)).toBeCloseTo(heard, 6);
        } else expect(deck.tempoPct).toBe(own.deck.tempoPct);
      }),
    );
  });

  it('keeps whatever it has locked, its EQ, and its tempo when matching is off', () => {
    fc.assert(
      fc.property(voices, voices, fc.boolean(), (outgoing, own, matchTempo) => {
        const { deck } = mixedIn(outgoing, own, matchTempo);
        const keyFrom = outgoing.passesKeyLock && !own.deck.keyLocked ? outgoing : own;
        expect(deck.keySemitones).toBe(keyFrom.deck.keySemitones);
        expect(deck.eqLow).toBe(own.deck.eqLow);
        if (!matchTempo || own.deck.tempoLocked) expect(deck.tempoPct).toBe(own.deck.tempoPct);
      }),
    );
  });

  it('is matched by its BPM override', () => {
    const own = voice({ bpmDetected: 64, bpmOverride: 128 });
    expect(mixedIn(voice({ bpmDetected: 120 }), own, true).deck.tempoPct).toBeCloseTo(-6.25);
  });
});

describe('a transition', () => {
  const settings = { defaultTransitionSec: 8 };

  it('lasts as long as the outgoing row says, or else as Settings say', () => {
    expect(transitionSeconds({ transitionSec: 20 }, voice(), voice(), settings)).toBe(20);
    expect(transitionSeconds({ transitionSec: null }, voice(), voice(), settings)).toBe(8);
    const short = voice({ durationMs: 10_000 });
    expect(transitionSeconds({ transitionSec: null }, voice(), short, settings)).toBe(5);
  });

  it('never takes more than half of either track, at any tempo', () => {
    fc.assert(
      fc.property(voices, voices, fc.integer({ min: 2, max: 32 }), (one, other, transitionSec) => {
        const seconds = transitionSeconds({ transitionSec }, one, other, settings);
        expect(seconds).toBeGreaterThan(0);
        for (const { track, deck } of [one, other]) {
          const playedMs = 1000 * seconds * (1 + deck.tempoPct / 100);
          expect(playedMs).toBeLessThan(track.durationMs / 2 + 1e-6);
        }
      }),
    );
  });
});

describe('the pick by key', () => {
  function pick(outgoing, keys) {
    const items = ['playing', ...keys].map((key, index) => ({ id: `${index}`, trackId: key }));
    const queue = startQueue(items, 0, { shuffle: false, userOrdered: false }, Math.random);
    return pickByKey(queue, outgoing, (item) => voice({ keyDetected: item.trackId }))?.trackId;
  }

  it('is the first in the same or an adjacent key, if there is one', () => {
    expect(pick(voice({ keyDetected: '12A' }), ['6A', null, '1A', '12A'])).toBe('1A');
    expect(pick(voice({ keyDetected: '12A' }), ['6A', null])).toBeUndefined();
    expect(pick(voice(), ['6A'])).toBeUndefined();
  });

  it('goes by the keys that will be heard', () => {
    const shifted = { keySemitones: 2, keyLocked: true };
    expect(pick(voice({ keyDetected: '8A' }, shifted), ['8A', '10A'])).toBe('10A');
    expect(pick(voice({ keyDetected: '8A' }, shifted, true), ['10A', '8A'])).toBe('8A');
  });
});

describe('the Deck', () => {
  it('reads 132 for 120 BPM at +10% with the key unchanged, and 10A for 8A at +2', () => {
    const { track } = voice({ bpmDetected: 120, keyDetected: '8A' });
    const faster = changedDeck(NEUTRAL_DECK, { tempoPct: 10 });
    expect([deckBpm(track, faster), deckKey(track, faster)]).toEqual([132, '8A']);
    expect(deckKey(track, changedDeck(NEUTRAL_DECK, { keySemitones: 2 }))).toBe('10A');
  });

  it('holds every control to its range', () => {
    const wild = { tempoPct: 300, keySemitones: -40, eqLow: 9, eqMid: -99, eqHigh: NaN, filter: 2 };
    expect(changedDeck(NEUTRAL_DECK, wild)).toMatchObject({
      tempoPct: 100,
      keySemitones: -12,
      eqLow: 6,
      eqMid: -24,
      eqHigh: 0,
      filter: 1,
    });
  });

  it('saves a tempo that a mix gave only once it is locked', () => {
    const heard = { ...NEUTRAL_DECK, tempoPct: 20 };
    expect(savedAfter(NEUTRAL_DECK, heard, { filter: 1 }).tempoPct).toBe(0);
    expect(savedAfter(NEUTRAL_DECK, heard, { tempoLocked: true }).tempoPct).toBe(20);
  });
});
