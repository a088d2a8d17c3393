/** How one track is set to sound, and what the Deck reads out because of it. */
import { clamp } from './clamp';
import { shiftKey } from './camelot';
import type { DeckState, Track } from './models';
import { effectiveBpm, effectiveKey } from './track';

export interface Range {
  min: number;
  max: number;
}

export const TEMPO_RANGE_PCT: Range = { min: -50, max: 100 };
export const KEY_RANGE_SEMITONES: Range = { min: -12, max: 12 };
/** The minimum kills the band. */
export const EQ_RANGE_DB: Range = { min: -24, max: 6 };
export const FILTER_RANGE: Range = { min: -1, max: 1 };

export const NEUTRAL_DECK: DeckState = {
  tempoPct: 0,
  tempoLocked: false,
  keySemitones: 0,
  keyLocked: false,
  eqLow: 0,
  eqMid: 0,
  eqHigh: 0,
  filter: 0,
};

export const TEMPO_RESET: Partial<DeckState> = { tempoPct: 0, tempoLocked: false };
export const KEY_RESET: Partial<DeckState> = { keySemitones: 0, keyLocked: false };

const within = (value: number, { min, max }: Range): number =>
  Number.isNaN(value) ? 0 : clamp(value, min, max);

/** Applies a change, holding every value to its range. A lock never stops the user's own change. */
export function changedDeck(deck: DeckState, patch: Partial<DeckState>): DeckState {
  const next = { ...deck, ...patch };
  return {
    ...next,
    tempoPct: within(next.tempoPct, TEMPO_RANGE_PCT),
    keySemitones: within(Math.round(next.keySemitones), KEY_RANGE_SEMITONES),
    eqLow: within(next.eqLow, EQ_RANGE_DB),
    eqMid: within(next.eqMid, EQ_RANGE_DB),
    eqHigh: within(next.eqHigh, EQ_RANGE_DB),
    filter: within(next.filter, FILTER_RANGE),
  };
}

/**
 * What a track keeps of a change made while it sounded as `heard`. A tempo or key that a mix gave
 * it is only borrowed, and becomes the track's own when the user moves it or locks it.
 */
export function savedAfter(
  saved: DeckState,
  heard: DeckState,
  patch: Partial<DeckState>,
): DeckState {
  return changedDeck(saved, {
    ...(patch.tempoLocked && { tempoPct: heard.tempoPct }),
    ...(patch.keyLocked && { keySemitones: heard.keySemitones }),
    ...patch,
  });
}

/** Whether the track sounds as its file does. Locks make no sound. */
export function isNeutral(deck: DeckState): boolean {
  const { tempoPct, keySemitones, eqLow, eqMid, eqHigh, filter } = deck;
  return [tempoPct, keySemitones, eqLow, eqMid, eqHigh, filter].every((value) => value === 0);
}

export const playbackRate = (deck: DeckState): number => 1 + deck.tempoPct / 100;

/** The engine's `TrackSound`, which this layer cannot name. */
type Sound = Record<
  'rate' | 'pitchSemitones' | 'eqLowDb' | 'eqMidDb' | 'eqHighDb' | 'filter',
  number
>;

export function soundOf(deck: DeckState): Sound {
  return {
    rate: playbackRate(deck),
    pitchSemitones: deck.keySemitones,
    eqLowDb: deck.eqLow,
    eqMidDb: deck.eqMid,
    eqHighDb: deck.eqHigh,
    filter: deck.filter,
  };
}

/** The tempo that is heard: 120 BPM at +10% is 132. */
export function deckBpm(track: Track, deck: DeckState): number | null {
  const bpm = effectiveBpm(track);
  return bpm === null ? null : bpm * playbackRate(deck);
}

/** The key that is heard: 8A at +2 is 10A. */
export function deckKey(track: Track, deck: DeckState): string | null {
  const key = effectiveKey(track);
  return key === null ? null : shiftKey(key, deck.keySemitones);
}
