import { EngineError } from '@deck-engine/engine-error';
import { createDeckStateRepository } from '@/db/deck-state.repository';
import { createPlayerRepository } from '@/db/player.repository';
import { createPlaylistRepository } from '@/db/playlist.repository';
import { createSettingsRepository } from '@/db/settings.repository';
import type { Track } from '@/domain/models';
import { upcomingItems } from '@/domain/queue';
import { createPlayerStore } from '@/stores/player.store';
import { createPlaylistsStore } from '@/stores/playlists.store';
import { createSettingsStore } from '@/stores/settings.store';
import { createStandInEngine } from '../../../modules/deck-engine/__tests__/support/stand-in-engine';
import { seededRandom } from '../../../scripts/lib/seeded-random';
import { createTestLibrary } from './library';

/** Everything here runs on promises alone, so one turn of the event loop lets it all finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The started app's player and lists, on the stand-in engine and a real database. */
export async function createTestPlayer(tracks: Track[] = [], storage = undefined) {
  const { library, database, files, errors } = await createTestLibrary(tracks, storage);
  const reportError = (message: string) => errors.push(message);
  const settings = createSettingsStore({
    repository: createSettingsRepository(database),
    reportError,
  });
  const engine = createStandInEngine((uri) => {
    const path = uri.replace('memory:', '');
    if (!files.stored.has(path)) throw new EngineError('not-found');
    return library.getState().byId.get(path.replace('audio/', ''))?.durationMs ?? 180_000;
  });
  // The stand-in leaves out when a position is heard, which the lock screen needs.
  const { onPosition } = engine;
  engine.onPosition = (listener) =>
    onPosition((position) => listener({ ...position, heardAtMs: performance.now() }));
  const lockScreen = { shown: [], send: undefined };
  const prioritised: string[][] = [];
  const store = createPlayerStore({
    engine,
    system: {
      show: (nowPlaying) => lockScreen.shown.push(nowPlaying),
      onCommand: (listener) => (lockScreen.send = listener),
    },
    files,
    repository: createPlayerRepository(database),
    deckStates: createDeckStateRepository(database),
    library,
    settings,
    prioritiseAnalysis: (ids) => prioritised.push(ids),
    reportError,
    random: seededRandom(1),
  });
  const playlists = createPlaylistsStore({
    repository: createPlaylistRepository(database),
    library,
    onTransitionChanged: store.getState().setItemTransition,
    reportError,
  });
  await settings.getState().load();
  await playlists.getState().load();
  await store.getState().load();
  await settle();

  return {
    ...{ engine, library, database, files, errors, lockScreen, prioritised },
    get player() {
      return store.getState();
    },
    get playlists() {
      return playlists.getState();
    },
    changeSettings: settings.getState().change,
    /** Calls one of the player's actions, and waits for all that follows from it. */
    async press(action: string, ...args: unknown[]) {
      store.getState()[action](...args);
      await settle();
    },
    /** Lets time pass, giving the store its turn every second. */
    async listen(ms: number) {
      for (let left = ms; left > 0; left -= 1000) {
        engine.advance(Math.min(left, 1000));
        await settle();
      }
    },
    /** The track that is sounding, if the engine and the screen agree on it. */
    heard() {
      const { track, playing } = store.getState();
      const onDeck = engine.position().playing ? engine.currentUri() : null;
      const shown = playing ? `memory:${track.fileUri}` : null;
      if (onDeck !== shown) throw new Error(`The engine plays ${onDeck}, the Deck shows ${shown}`);
      return playing ? track.id : null;
    },
    upcoming: () => upcomingItems(store.getState().queue).map((item) => item.trackId),
    restart: () => createTestPlayer([], { database, files }),
  };
}
