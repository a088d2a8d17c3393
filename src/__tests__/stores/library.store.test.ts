import { expect, test, vi } from 'vitest';
import { createDatabase } from '@/db/database';
import { storageUsedBytes } from '@/domain/track';
import { startIntercepted } from '../support/faults';
import { createTestImport } from '../support/importing';
import { createTestLibrary, makeTrack } from '../support/library';
import { createTestDatabase, openTestConnection } from '../support/sqlite';
import { plainPng, taggedMp3 } from '../support/tagged-files';

const EDIT = {
  title: 'New',
  artist: 'Zoë',
  album: null,
  genre: null,
  year: 2020,
  bpmOverride: 128.5,
  keyOverride: '8A',
  lyrics: 'new words',
};
const TABLES = ['cue_points', 'saved_loops', 'deck_states', 'playlist_entries', 'queue_items'];

/** Two tracks, of which "a" has something of every kind. */
async function setUp() {
  const connection = await openTestConnection();
  const tracks = [makeTrack('a', { artworkUri: 'artwork/a.jpg' }), makeTrack('b')];
  const app = await createTestLibrary(tracks, { database: createDatabase(async () => connection) });
  await app.files.write('audio/a.index', new Uint8Array(1));
  await app.files.write('waveforms/a', new Uint8Array(1));
  await connection.exec(`
    INSERT INTO cue_points VALUES ('c', 'a', 1, 0);
    INSERT INTO saved_loops VALUES ('l', 'a', 0, 100);
    INSERT INTO deck_states VALUES ('a', 0, 0, 0, 0, 0, 0, 0, 0);
    INSERT INTO playlists VALUES ('p', 'One', 'playlist', 0, 0);
    INSERT INTO playlist_entries VALUES ('e', 'p', 'a', 0, NULL);
    INSERT INTO queue_items VALUES ('q', 'a', 0, NULL, 'user', NULL);`);
  return { ...app, connection, actions: app.library.getState() };
}

/** Everything that the user has, as the next start finds it, with the random ids masked. */
async function afterRestart({ database, files }) {
  const { library } = await createTestLibrary([], { database, files });
  const { tracks, readLyrics } = library.getState();
  const state = {
    tracks: tracks.map((track) => ({
      ...track,
      addedAt: 0,
      artwork: files.stored.get(track.artworkUri)?.length,
    })),
    lyrics: await readLyrics('a'),
    rows: await Promise.all(TABLES.map((table) => database.all(`SELECT * FROM ${table}`))),
    paths: [...files.stored.keys()],
  };
  return JSON.parse(JSON.stringify(state).replace(/[\da-f-]{36}/g, 'id'));
}

test('deleting a track takes everything of its own, and nothing else', async () => {
  const app = await setUp();
  expect(await app.actions.deleteTrack('a')).toBe(true);

  expect([...app.files.stored.keys()]).toEqual(['audio/b']);
  expect(storageUsedBytes(app.library.getState().tracks)).toBe(1000);
  expect(await afterRestart(app)).toMatchObject({
    tracks: [{ id: 'b' }],
    rows: TABLES.map(() => []),
  });
  expect(await app.database.all('SELECT name FROM playlists')).toHaveLength(1);
});

test('a deleted track keeps its file until the player and analysis have let go', async () => {
  const app = await setUp();
  let seen;
  app.actions.onDeleted(() => Promise.reject(new Error('one listener fails')));
  app.actions.onDeleted(async (ids) => {
    await app.repository.list();
    seen = [[...ids], app.library.getState().byId.has('a'), app.files.stored.has('audio/a')];
  });
  await app.actions.deleteTrack('a');

  expect(seen).toEqual([['a'], false, true]);
  expect(app.files.stored.has('audio/a')).toBe(false);
});

test('analysis that ends during or after an edit never overwrites it', async () => {
  const app = await setUp();
  const analysis = { analysisState: 'done', bpmDetected: 90, keyDetected: '3B' } as const;
  await Promise.all([app.actions.editTrack('a', EDIT), app.actions.saveAnalysis('a', analysis)]);

  const { lyrics, ...fields } = EDIT;
  expect(app.library.getState().tracks).toEqual(await app.repository.list());
  expect(await afterRestart(app)).toMatchObject({
    tracks: [{ ...fields, ...analysis, artworkUri: 'artwork/a.jpg' }, { title: 'b' }],
    lyrics,
  });
});

test('an edit of a track that has just been deleted says so, and stores no picture', async () => {
  const app = await setUp();
  await app.actions.deleteTrack('a');
  await expect(app.actions.editTrack('a', EDIT, new Uint8Array(3))).rejects.toThrow('no longer');
  expect([...app.files.stored.keys()]).toEqual(['audio/b']);
});

const CHANGES = {
  'an edit with new artwork': (app) => app.library.getState().editTrack('a', EDIT, plainPng(2, 2)),
  'an edit that removes artwork': (app) => app.library.getState().editTrack('a', EDIT, null),
  'a delete': (app) => app.library.getState().deleteTrack('a'),
  'Delete all music': (app) => app.library.getState().deleteAll(),
  async 'an import'(app) {
    const [item] = await createTestImport(app).importFiles({ 'c.mp3': taggedMp3() });
    if (item.status !== 'added') throw new Error(item.status);
  },
};

test.each(Object.entries(CHANGES))(
  'a failure at any step of %s leaves the new state, or the old one and a message',
  async (_, change) => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    async function attempt(firstFailing: number, lastFailing: number) {
      const disk = await setUp();
      let step = -Infinity;
      const app = await startIntercepted(disk, ({ call }) =>
        ++step >= firstFailing && step <= lastFailing
          ? Promise.reject(new Error('I/O error'))
          : call(),
      );
      step = 0;
      await change(app).catch((error) => app.errors.push(error.message));
      expect(app.library.getState().tracks).toEqual(await disk.repository.list());
      return { stepCount: step, wasTold: app.errors.length > 0, state: await afterRestart(disk) };
    }
    const oldState = await afterRestart(await setUp());
    const { stepCount, state: newState } = await attempt(0, 0);
    expect(newState).not.toEqual(oldState);

    const refusedSteps = [];
    for (let step = 1; step <= stepCount; step++) {
      for (const lastFailing of [step, Infinity]) {
        const { state, wasTold } = await attempt(step, lastFailing);
        expect(wasTold ? [oldState, newState] : [newState], `step ${step}`).toContainEqual(state);
        if (JSON.stringify(state) === JSON.stringify(oldState)) refusedSteps.push(step);
      }
    }
    expect(refusedSteps).not.toEqual([]);
  },
);

test('a track can be deleted when storage is completely full', async () => {
  const disk = await setUp();
  disk.files.capacityBytes = [...disk.files.stored.values()].flatMap((bytes) => [...bytes]).length;
  const app = await startIntercepted(disk, async ({ name, call }) => {
    if (name === 'run' && (await disk.files.freeBytes()) === 0) throw new Error('disk is full');
    return call();
  });
  expect(await app.library.getState().deleteTrack('a')).toBe(true);
  expect([...disk.files.stored.keys()]).toEqual(['audio/b']);
});

test('a database that will not open costs no file', async () => {
  const { files } = await setUp();
  const before = [...files.stored.keys()];
  const database = createDatabase(() => Promise.reject(new Error('unable to open')));

  await expect(createTestLibrary([], { database, files })).rejects.toThrow('unable to open');
  expect([...files.stored.keys()]).toEqual(before);
});

test('a lost database costs no music, until the user deletes all of it', async () => {
  const { files } = await setUp();
  const database = createTestDatabase();
  await createTestLibrary([], { database, files });
  const { library } = await createTestLibrary([], { database, files });
  expect([...files.stored.keys()]).toEqual(['audio/a', 'audio/b']);

  await library.getState().deleteAll();
  expect(files.stored.size).toBe(0);
});
