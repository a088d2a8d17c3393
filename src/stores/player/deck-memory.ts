import type { DeckEngine } from '@deck-engine/types';
import { changedDeck, NEUTRAL_DECK, savedAfter, soundOf } from '@/domain/deck-state';
import type { Voice } from '@/domain/mixing';
import type { DeckState, Track } from '@/domain/models';
import type { PlayerContext } from './context';
import { createSaver } from './saver';

/** Each track's own tempo, key, locks, EQ and filter. */
export interface DeckMemory {
  load: () => Promise<void>;
  /** The track as it sounds by itself, with nothing from a mix. */
  voiceOf: (track: Track) => Voice;
  /** Changes the current track: heard at once, and saved. */
  change: (patch: Partial<DeckState>) => void;
}

export function applyDeck(engine: DeckEngine, deck: DeckState): void {
  const sound = soundOf(deck);
  engine.setRate(sound.rate);
  engine.setPitchSemitones(sound.pitchSemitones);
  engine.setEq(sound.eqLowDb, sound.eqMidDb, sound.eqHighDb);
  engine.setFilter(sound.filter);
}

export function createDeckMemory(context: PlayerContext): DeckMemory {
  const { engine, deckStates, get, update, reportError } = context;
  let saved = new Map<string, DeckState>();
  const unsaved = new Map<string, DeckState>();
  const keyLockedSinceLaunch = new Set<string>();

  const save = createSaver(
    async () => {
      for (const [trackId, deck] of unsaved) {
        await deckStates.save(trackId, deck);
        if (unsaved.get(trackId) === deck) unsaved.delete(trackId);
      }
    },
    () => reportError('The Deck’s settings could not be saved for this track'),
  );

  return {
    async load() {
      saved = await deckStates.readAll();
    },

    voiceOf: (track) => ({
      track,
      deck: saved.get(track.id) ?? NEUTRAL_DECK,
      passesKeyLock: keyLockedSinceLaunch.has(track.id),
    }),

    change(patch) {
      const { track, deckState: heard, passesKeyLock, status } = get();
      if (!track) return;
      const own = savedAfter(saved.get(track.id) ?? NEUTRAL_DECK, heard, patch);
      saved.set(track.id, own);
      unsaved.set(track.id, own);
      if (patch.keyLocked === true) keyLockedSinceLaunch.add(track.id);
      if (patch.keyLocked === false) keyLockedSinceLaunch.delete(track.id);

      const deckState = changedDeck(heard, patch);
      if (status === 'ready') applyDeck(engine, deckState);
      update({ deckState, passesKeyLock: patch.keyLocked ?? passesKeyLock });
      void save();
    },
  };
}
