import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { expect, test } from 'vitest';
import { createDatabase } from '@/db/database';
import { createDeckStateRepository } from '@/db/deck-state.repository';
import { createPlayerRepository } from '@/db/player.repository';
import { createPlaylistRepository } from '@/db/playlist.repository';
import { MIGRATIONS } from '@/db/schema';
import { createSettingsRepository } from '@/db/settings.repository';
import { filesUnder, projectPath } from '../../../scripts/lib/project';
import { createTestImport } from '../support/importing';
import { createTestLibrary } from '../support/library';
import { createMemoryFiles } from '../support/memory-files';
import { openTestConnection } from '../support/sqlite';

const FIXTURES = projectPath('src', '__tests__', 'fixtures');

async function open(version: number) {
  const folder = join(FIXTURES, `library-v${version}`);
  const stored = new Map(
    filesUnder(folder).map((path) => [
      relative(folder, path).replaceAll(sep, '/'),
      new Uint8Array(readFileSync(path)),
    ]),
  );
  const database = createDatabase(() => openTestConnection(stored.get('SQLite/library.db')));
  const app = await createTestLibrary([], { database, files: createMemoryFiles(new Map(stored)) });
  return { ...app, stored };
}

const versions = MIGRATIONS.map((_, index) => index + 1);

test.each(versions)('a library saved by version %i opens whole', async (version) => {
  const { library, database, files, stored } = await open(version);
  const { tracks, readLyrics, readPeaks } = library.getState();
  const [first, second] = tracks.map(({ id }) => id);

  expect(tracks).toMatchObject([
    { title: 'Edited 🎧', bpmOverride: 128.5, keyOverride: '8A', year: 2024, durationMs: 2000 },
    { title: 'Prüfton № 1', artist: 'Test Signal', format: 'opus', analysisState: 'done' },
  ]);
  expect(await readLyrics(first)).toBe('a\nb');
  expect(Math.max(...(await readPeaks(first)))).toBeGreaterThan(0.5);
  expect(files.stored).toEqual(stored);
  expect(stored.has(tracks[0].artworkUri)).toBe(true);
  for (const { fileUri, sizeBytes } of tracks) expect(stored.get(fileUri)).toHaveLength(sizeBytes);

  const entries = [first, second].map((trackId) => ({ trackId, transitionSec: 4 }));
  expect(await createPlaylistRepository(database).readAll()).toMatchObject([
    { name: 'Warm-up', kind: 'mixlist', entries },
  ]);
  expect(await createPlayerRepository(database).read()).toMatchObject({
    queue: { items: entries, currentId: 'item-1', unshuffledIds: ['item-1', 'item-0'] },
    positionMs: 750,
    repeat: 'all',
    autoMix: true,
  });
  expect((await createDeckStateRepository(database).readAll()).get(first)).toMatchObject({
    tempoPct: 10,
    keySemitones: 2,
    keyLocked: true,
  });
  expect(await createSettingsRepository(database).read()).toMatchObject({
    defaultTransitionSec: 16,
  });
  expect(await database.all('SELECT * FROM cue_points')).toMatchObject([
    { trackId: first, slot: 2, positionMs: 500 },
  ]);
  expect(await database.all('SELECT * FROM saved_loops')).toMatchObject([
    { trackId: first, startMs: 250, endMs: 1250 },
  ]);
});

test.each(versions)('a file that version %i imported is still recognised', async (version) => {
  const app = await open(version);
  const [{ originalName, fileUri }] = app.library.getState().tracks;
  await app.files.remove(fileUri);
  const items = await createTestImport(app).importFiles({
    [originalName]: app.stored.get(fileUri),
  });
  expect(items).toMatchObject([{ status: 'restored' }]);
});
