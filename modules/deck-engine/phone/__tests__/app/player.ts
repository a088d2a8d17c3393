import { createStore } from 'zustand/vanilla';

import type { Track } from '@/domain/models';
import { EMPTY_QUEUE } from '@/domain/queue';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createPlayerStore } from '@/stores/player.store';
import type { PlayerDeps } from '@/stores/player/context';

export type TestTrack = Pick<Track, 'id' | 'fileUri' | 'durationMs'> & Partial<Track>;

/** The app's own player store, over a library and a database that are only in memory. */
export async function startPlayer(audio: Pick<PlayerDeps, 'engine' | 'system'>, list: TestTrack[]) {
  const blank = { artist: null, album: null, artworkUri: null, bpmDetected: null };
  const tracks = list.map((track) => ({ title: track.id, ...blank, ...track }));
  const errors: string[] = [];
  const done = async () => undefined;
  const deps = {
    ...audio,
    files: { engineUri: (uri: string) => uri, imageUrl: async (uri: string) => uri },
    repository: {
      read: async () => ({ queue: EMPTY_QUEUE, positionMs: 0, repeat: 'off', autoMix: false }),
      save: done,
    },
    deckStates: { readAll: async () => new Map(), save: done },
    library: createStore(() => ({
      tracks,
      byId: new Map(tracks.map((track) => [track.id, track])),
      countPlay: done,
      onDeleted: () => done,
    })),
    settings: createStore(() => ({ settings: DEFAULT_SETTINGS })),
    prioritiseAnalysis: done,
    reportError: (message: string) => errors.push(message),
    random: Math.random,
  };
  const store = createPlayerStore(deps as unknown as PlayerDeps);
  await store.getState().load();
  return { player: store.getState, errors };
}
