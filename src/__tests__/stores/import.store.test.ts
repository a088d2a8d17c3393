import { expect, test, vi } from 'vitest';
import { statusText } from '@/stores/import.store';
import { createTestImport } from '../support/importing';
import { createTestLibrary } from '../support/library';
import { plainPng, taggedMp3 } from '../support/tagged-files';

const song = (title: string, seconds = 1) => taggedMp3({ TIT2: title }, seconds);

async function setUp(overrides = {}) {
  const app = await createTestLibrary();
  const importing = createTestImport(app, overrides);
  return {
    ...app,
    ...importing,
    statuses: async (chosen) => (await importing.importFiles(chosen)).map(statusText),
    tracks: () => app.library.getState().tracks,
    audioFiles: () => [...app.files.stored.keys()].filter((path) => !path.endsWith('.index')),
  };
}

test('a corrupt or empty file is refused, and the rest of the batch is imported', async () => {
  const app = await setUp();
  const chosen = {
    'a.mp3': song('A', 2),
    'notes.mp3': Buffer.from('shopping list'),
    'empty.mp3': Buffer.alloc(0),
    '../b #1.mp3': taggedMp3(),
  };
  const unsupported = 'Unsupported on this device';

  expect(await app.statuses(chosen)).toEqual(['Added', unsupported, unsupported, 'Added']);
  expect(await app.repository.list()).toMatchObject([
    { title: 'A', durationMs: 2011, sizeBytes: chosen['a.mp3'].length, analysisState: 'pending' },
    { title: '../b #1', originalName: '../b #1.mp3' },
  ]);
  expect(app.audioFiles()).toEqual(app.tracks().map(({ id }) => `audio/${id}`));
  expect(Buffer.from(app.files.stored.get(app.audioFiles()[0]))).toEqual(chosen['a.mp3']);
  expect(app.released).toEqual(Object.keys(chosen));
  expect(app.tracks()[0].addedAt).toBe(app.tracks()[1].addedAt);
});

test('each file shows its progress', async () => {
  const app = await setUp();
  const percents = [];
  app.store.subscribe(({ items }) => items[0]?.percent && percents.push(items[0].percent));
  await app.importFiles({ 'a.mp3': song('A', 60) });
  expect(percents).toEqual(Array.from({ length: 20 }, (_, step) => 5 * (step + 1)));
});

test('the same file is not added twice, but another of the same name and size is', async () => {
  const app = await setUp();
  const original = song('A', 60);
  const altered = Buffer.from(original);
  altered[5000] = 1;
  await app.importFiles({ 'é.mp3': original });

  expect(await app.statuses({ ['é.mp3'.normalize('NFD')]: original })).toEqual([
    'Already in your library',
  ]);
  expect(await app.statuses({ 'é.mp3': altered, 'copy.mp3': original })).toEqual([
    'Added',
    'Added',
  ]);
  expect(app.audioFiles()).toHaveLength(3);
});

test('importing a missing file again restores its track, cues and all', async () => {
  const app = await setUp();
  await app.importFiles({ 'a.mp3': song('A') });
  const [{ id, fileUri }] = app.tracks();
  await app.database.run(`INSERT INTO cue_points VALUES ('cue', ?, 1, 500)`, [id]);
  await app.files.remove(fileUri);
  await app.library.getState().saveAnalysis(id, { analysisState: 'failed' });

  expect(await app.statuses({ 'a.mp3': song('B') })).toEqual(['Added']);
  expect(await app.statuses({ 'a.mp3': song('A') })).toEqual(['Restored to your library']);
  const [restored] = (await createTestLibrary([], app)).library.getState().tracks;
  expect(restored).toMatchObject({ id, analysisState: 'pending' });
  expect(Buffer.from(app.files.stored.get(restored.fileUri))).toEqual(song('A'));
  expect(await app.database.all('SELECT trackId FROM cue_points')).toEqual([{ trackId: id }]);
});

test.each(['before', 'during'])('storage that fills %s a copy stops the batch', async (when) => {
  const app = await setUp();
  app.files.capacityBytes = 100_000;
  if (when === 'during') {
    vi.spyOn(app.files, 'freeBytes').mockResolvedValueOnce(1e9).mockResolvedValueOnce(1e9);
  }
  const copyIn = vi.spyOn(app.files, 'copyIn');

  expect(await app.statuses({ a: song('A'), big: song('Big', 10), c: song('C') })).toEqual([
    'Added',
    'Not enough space',
    'Not imported',
  ]);
  expect(copyIn).toHaveBeenCalledTimes(when === 'during' ? 2 : 1);
  expect(app.audioFiles()).toEqual([app.tracks()[0].fileUri]);
  expect(app.released).toEqual(['a', 'big', 'c']);
});

test('Cancel keeps the files already imported and nothing of the rest', async () => {
  const app = await setUp();
  app.store.subscribe(({ items, cancel }) => items[1]?.percent >= 50 && cancel());

  expect(await app.statuses({ a: song('A'), b: song('B', 10), c: song('C') })).toEqual([
    'Added',
    'Not imported',
    'Not imported',
  ]);
  expect(app.audioFiles()).toEqual([app.tracks()[0].fileUri]);
  expect(await app.statuses({ b: song('B') })).toEqual(['Added']);
});

test('an offline cloud drive adds nothing, and says why', async () => {
  const app = await setUp();
  expect(await app.statuses(() => Promise.reject(new Error('offline')))).toEqual([]);
  expect(app.errors).toEqual([expect.stringContaining('check your connection')]);

  const cutShort = { ...app.files.pick('a.mp3', song('A')), sizeBytes: 1e6 };
  const unreachable = { name: 'b.mp3', sizeBytes: null, uri: 'content://drive/b' };
  expect(await app.statuses(async () => [cutShort, unreachable])).toEqual([
    expect.stringContaining('check your connection'),
    expect.stringContaining('check your connection'),
  ]);
  expect(app.files.stored.size).toBe(0);
});

test('a file past the limits is refused by name of the limit', async () => {
  const probe = async () => ({ format: 'mp3', sampleRate: 8000, frames: 8000 * 3600 * 12.1 });
  const app = await setUp({ inspector: { probe } });
  const huge = { name: 'huge.wav', sizeBytes: 4.1e9, uri: 'never read' };

  expect(await app.statuses(async () => [huge, app.files.pick('long.mp3', song('L'))])).toEqual([
    'Larger than 4 GB',
    'Longer than 12 hours',
  ]);
  expect(app.files.stored.size).toBe(0);
});

test('broken artwork does not keep a track out', async () => {
  const app = await setUp({ makeArtwork: () => Promise.reject(new Error('not a picture')) });
  await app.importFiles({ 'a.mp3': taggedMp3({ TIT2: 'A', APIC: plainPng(4, 4) }) });
  expect(app.tracks()).toMatchObject([{ title: 'A', artworkUri: null }]);
});

test('with the sheet closed, the result is told in a notice', async () => {
  const app = await setUp();
  app.store.getState().setShown(false);
  await app.importFiles({ 'a.mp3': song('A') });
  await app.importFiles({ 'b.mp3': song('B'), 'c.mp3': Buffer.from('text') });

  expect(app.told).toEqual(['1 of 1 imported']);
  expect(app.errors).toEqual(['1 of 2 imported. c.mp3: Unsupported on this device']);
});
