import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeckState } from '@/domain/models';
import { nextRepeatMode } from '@/domain/queue';
import {
  createPlayerContext,
  IDLE_PLAYER,
  type PlayerDeps,
  type PlayerValues,
} from './player/context';
import { createDeckMemory } from './player/deck-memory';
import { connectLockScreen } from './player/lock-screen';
import { followQueue } from './player/next-track';
import { createQueueActions, type QueueActions } from './player/queue-actions';
import { keepSaved } from './player/saving';
import { createTransport } from './player/transport';

/** The position is not here, since it changes every frame: the engine reports it. */
export interface PlayerState extends PlayerValues, QueueActions {
  /** Brings back the last track, position and queue, paused. The library must be loaded. */
  load: () => Promise<void>;
  /** Saves now what would otherwise be saved within a few seconds. It never rejects. */
  save: () => Promise<void>;
  play: () => void;
  pause: () => void;
  togglePlay: () => void;
  next: () => void;
  previous: () => void;
  seek: (positionMs: number) => void;
  cycleRepeat: () => void;
  toggleAutoMix: () => void;
  mixNow: () => void;
  /** Changes how the current track sounds, and saves that for the track. */
  changeDeckState: (patch: Partial<DeckState>) => void;
}

export type PlayerStore = StoreApi<PlayerState>;

export function createPlayerStore(deps: PlayerDeps): PlayerStore {
  return createStore<PlayerState>((set, get, store) => {
    const context = createPlayerContext(deps, store, set);
    const { update } = context;
    const memory = createDeckMemory(context);
    const transport = createTransport(context, memory);
    const { play, pause, next, previous, seek } = transport;
    connectLockScreen(context, transport);

    // Edits and analysis results show on the Deck at once.
    deps.library.subscribe(({ byId }) => {
      const track = byId.get(get().track?.id ?? '');
      if (track && track !== get().track) update({ track });
    });

    return {
      ...IDLE_PLAYER,
      ...createQueueActions(context, transport),
      mixNow: followQueue(context, memory, transport),
      // Saving before `load` would write an empty queue over the stored one.
      save: () => Promise.resolve(),
      changeDeckState: memory.change,
      play,
      pause,
      next,
      previous,
      seek,
      togglePlay: () => (get().playing ? pause() : play()),
      cycleRepeat: () => update({ repeat: nextRepeatMode(get().repeat) }),
      toggleAutoMix: () => update({ autoMix: !get().autoMix }),

      async load() {
        await memory.load();
        const { queue, positionMs, repeat, autoMix } = await deps.repository.read();
        transport.open(queue, { playing: false, startMs: positionMs });
        update({ repeat, autoMix });
        set({ save: keepSaved(context, transport) });
      },
    };
  });
}
