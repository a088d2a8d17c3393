import { EngineError } from '@deck-engine/engine-error';
import type { SystemAudio } from '@deck-engine/host';
import type { DeckEngine } from '@deck-engine/types';
import type { StoreApi } from 'zustand/vanilla';
import type { DeckStateRepository } from '@/db/deck-state.repository';
import type { PlayerRepository } from '@/db/player.repository';
import { NEUTRAL_DECK } from '@/domain/deck-state';
import type { Voice } from '@/domain/mixing';
import type { DeckState, QueueItem, RepeatMode, Track } from '@/domain/models';
import { EMPTY_QUEUE, neighbour, type Queue } from '@/domain/queue';
import type { Files } from '@/services/files';
import type { LibraryStore } from '../library.store';
import type { SettingsStore } from '../settings.store';

export interface PlayerDeps {
  engine: DeckEngine;
  system: Pick<SystemAudio, 'show' | 'onCommand'>;
  files: Pick<Files, 'engineUri' | 'imageUrl'>;
  repository: PlayerRepository;
  deckStates: DeckStateRepository;
  library: LibraryStore;
  settings: SettingsStore;
  /** Given the ids of the loaded and the next track, whenever either changes. */
  prioritiseAnalysis: (trackIds: string[]) => void;
  reportError: (message: string) => void;
  random: () => number;
}

export interface PlayerValues {
  queue: Queue;
  /** The current item's track. During a transition it is the incoming one. */
  track: Track | null;
  /** The track that is fading out, during a transition. */
  outgoingTrack: Track | null;
  /** Whether the engine holds `track`. The screen shows a track from the moment it is chosen. */
  status: 'unloaded' | 'opening' | 'ready';
  playing: boolean;
  shuffle: boolean;
  repeat: RepeatMode;
  autoMix: boolean;
  /** Another track follows, so Mix Now has something to mix into. */
  canMix: boolean;
  /** As it is heard, with any tempo or key that a mix gave it. */
  deckState: DeckState;
  passesKeyLock: boolean;
  /** The ids of tracks that failed to open. They are passed over until the user asks for them. */
  unplayable: ReadonlySet<string>;
}

export const IDLE_PLAYER: PlayerValues = {
  queue: EMPTY_QUEUE,
  track: null,
  outgoingTrack: null,
  status: 'unloaded',
  playing: false,
  shuffle: false,
  repeat: 'off',
  autoMix: false,
  canMix: false,
  deckState: NEUTRAL_DECK,
  passesKeyLock: false,
  unplayable: new Set(),
};

/** What the parts of the player store share. */
export interface PlayerContext extends PlayerDeps {
  get: () => PlayerValues;
  /** `shuffle` and `canMix` follow from the rest. */
  update: (patch: Partial<Omit<PlayerValues, 'shuffle' | 'canMix'>>) => void;
  subscribe: (listener: (now: PlayerValues, before: PlayerValues) => void) => void;
  /** The item's track, unless it has been deleted or has failed to open. */
  playableTrack: (item: QueueItem) => Track | null;
  isPlayable: (item: QueueItem) => boolean;
  /** The nearest playable item after or before the current one. */
  adjacent: (direction: 1 | -1) => QueueItem | null;
  /**
   * Tells the user why a track did not play. If its file is to blame, the track is passed over from
   * now on and the result is true. If the device is, no other track would fare better.
   */
  reportFailure: (track: Track, error: unknown) => boolean;
}

export function createPlayerContext(
  deps: PlayerDeps,
  store: Pick<StoreApi<PlayerValues>, 'getState' | 'subscribe'>,
  publish: (values: Partial<PlayerValues>) => void,
): PlayerContext {
  const get = store.getState;
  const trackIn = ({ unplayable }: PlayerValues, { trackId }: QueueItem): Track | null =>
    unplayable.has(trackId) ? null : (deps.library.getState().byId.get(trackId) ?? null);
  const adjacentIn = (values: PlayerValues, direction: 1 | -1): QueueItem | null =>
    neighbour(values.queue, direction, values.repeat, (item) => trackIn(values, item) !== null);

  const update: PlayerContext['update'] = (patch) => {
    const values = { ...get(), ...patch };
    const following = adjacentIn(values, 1);
    publish({
      ...patch,
      shuffle: values.queue.unshuffledIds !== null,
      canMix: following !== null && following.id !== values.queue.currentId,
    });
  };

  return {
    ...deps,
    get,
    update,
    subscribe: store.subscribe,
    playableTrack: (item) => trackIn(get(), item),
    isPlayable: (item) => trackIn(get(), item) !== null,
    adjacent: (direction) => adjacentIn(get(), direction),
    reportFailure(track, error) {
      const { code, message } =
        error instanceof EngineError ? error : new EngineError('unavailable');
      if (code === 'unavailable') {
        deps.reportError(message);
        return false;
      }
      const { unplayable } = get();
      if (!unplayable.has(track.id) && deps.library.getState().byId.has(track.id)) {
        deps.reportError(`${message}: “${track.title}” was skipped`);
        update({ unplayable: new Set(unplayable).add(track.id) });
      }
      return true;
    },
  };
}

export function voiceOnDeck({ track, deckState, passesKeyLock }: PlayerValues): Voice | null {
  return track && { track, deck: deckState, passesKeyLock };
}

export function showVoice(
  voice: Voice,
): Pick<PlayerValues, 'track' | 'deckState' | 'passesKeyLock'> {
  return { track: voice.track, deckState: voice.deck, passesKeyLock: voice.passesKeyLock };
}
