// Has the app write a small library, and keeps it as a fixture that later versions must open.
import { expect, type Page } from '@playwright/test';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createDatabase, type Database } from '@/db/database';
import { createDeckStateRepository } from '@/db/deck-state.repository';
import { createPlayerRepository } from '@/db/player.repository';
import { createPlaylistRepository } from '@/db/playlist.repository';
import { MIGRATIONS } from '@/db/schema';
import { createSettingsRepository } from '@/db/settings.repository';
import { createTrackRepository } from '@/db/track.repository';
import { NEUTRAL_DECK } from '@/domain/deck-state';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { withApp } from '../bench/lib/browser';
import type { App } from '../e2e/support/app';
import { openCopy } from '../e2e/support/storage';
import { fixturePath } from './lib/audio-fixtures';
import { projectPath } from './lib/project';

const FOLDER = projectPath('src', '__tests__', 'fixtures', `library-v${MIGRATIONS.length}`);

function keep(path: string, bytes: Uint8Array): void {
  mkdirSync(dirname(join(FOLDER, path)), { recursive: true });
  writeFileSync(join(FOLDER, path), bytes);
}

const storedBytes = (page: Page, path: string): Promise<number[]> =>
  page.evaluate(async ([folder = '', name = '']) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    const file = await (await directory.getFileHandle(name)).getFile();
    return [...new Uint8Array(await file.arrayBuffer())];
  }, path.split('/'));

async function importAndEdit(app: App): Promise<void> {
  await app.open();
  await app.importFiles([fixturePath('tone-vbr.mp3'), fixturePath('tone.opus')]);
  await expect
    .poll(() => app.query('SELECT DISTINCT analysisState FROM tracks'), { timeout: 60_000 })
    .toEqual([{ analysisState: 'done' }]);
  await app.trackAction('Prüfton', 'Edit');
  const typed = {
    Title: 'Edited 🎧',
    'BPM override': '128.5',
    'Key override': 'Am',
    Lyrics: 'a\nb',
  };
  for (const [name, text] of Object.entries(typed)) {
    await app.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await app.button('Save').tap();
  await app.rows('Edited').waitFor();
}

/** One record of every other kind, none of it at its default. */
async function addRecords(database: Database): Promise<void> {
  const ids = (await createTrackRepository(database).list()).map(({ id }) => id);
  const [first = ''] = ids;
  const entries = ids.map((trackId, index) => ({ id: `item-${index}`, trackId, transitionSec: 4 }));
  const list = { id: 'list', name: 'Warm-up', createdAt: 1, updatedAt: 2, entries };
  await createPlaylistRepository(database).save({ ...list, kind: 'mixlist' });
  await createPlayerRepository(database).save({
    queue: {
      items: entries.map((entry) => ({ ...entry, source: 'list' })),
      currentId: 'item-1',
      unshuffledIds: ['item-1', 'item-0'],
      userOrdered: true,
    },
    positionMs: 750,
    repeat: 'all',
    autoMix: true,
  });
  const deck = { ...NEUTRAL_DECK, tempoPct: 10, keySemitones: 2, keyLocked: true };
  await createDeckStateRepository(database).save(first, deck);
  await createSettingsRepository(database).save({ ...DEFAULT_SETTINGS, defaultTransitionSec: 16 });
  await database.run(`INSERT INTO cue_points VALUES ('cue', ?, 2, 500)`, [first]);
  await database.run(`INSERT INTO saved_loops VALUES ('loop', ?, 250, 1250)`, [first]);
}

if (existsSync(FOLDER)) throw new Error(`${FOLDER} exists. A released fixture is never rewritten.`);

void withApp(async (app, page) => {
  await importAndEdit(app);
  const { connection } = await openCopy(page);
  await addRecords(createDatabase(() => Promise.resolve(connection)));
  keep('SQLite/library.db', connection.fileBytes());
  for (const path of await app.storedFiles())
    keep(path, Uint8Array.from(await storedBytes(page, path)));
});
