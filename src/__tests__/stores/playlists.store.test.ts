import { describe, expect, it } from 'vitest';

import { listAsText } from '@/domain/playlist';
import { makeTrack } from '../support/library';
import { createTestPlayer } from '../support/player';

const trackIdsOf = ({ playlists }) =>
  playlists.lists.map((list) => list.entries.map((entry) => entry.trackId).join(''));

async function withLists(...contents: string[]) {
  const app = await createTestPlayer([...'abc'].map((id) => makeTrack(id)));
  for (const [index, trackIds] of contents.entries()) {
    const listId = await app.playlists.create({ name: `List ${index}`, kind: 'mixlist' });
    for (const trackId of trackIds) await app.playlists.addTrack(listId, trackId);
  }
  return app;
}

describe('a list’s name', () => {
  it('has 1 to 60 characters once trimmed, an emoji counting as one', async () => {
    const { playlists } = await withLists();
    const create = (name) => playlists.create({ name, kind: 'playlist' });
    await expect(create('   ')).rejects.toThrow('Enter a name');
    await expect(create('x'.repeat(61))).rejects.toThrow('1 to 60 characters');
    await expect(create(` ${'🎧'.repeat(60)} `)).resolves.toBeTypeOf('string');
  });

  it('is unique within its kind, ignoring case and outer spaces', async () => {
    const app = await withLists();
    await app.playlists.create({ name: ' Été ', kind: 'playlist' });
    await expect(app.playlists.create({ name: 'éTÉ  ', kind: 'playlist' })).rejects.toThrow(
      'A playlist with this name already exists',
    );
    await app.playlists.create({ name: 'été', kind: 'mixlist' });
    await app.playlists.create({ name: `'); DROP TABLE tracks; --`, kind: 'mixlist' });
    const { playlists } = await app.restart();
    expect(playlists.lists.map((list) => list.name)).toEqual([
      'Été',
      'été',
      `'); DROP TABLE tracks; --`,
    ]);
  });
});

it('keeps the order, repeats and transition lengths through a restart', async () => {
  const app = await withLists('abac');
  const [{ id, entries }] = app.playlists.lists;
  await Promise.all([
    app.playlists.moveEntry(id, entries[3].id, 0),
    app.playlists.removeEntry(id, entries[0].id),
    app.playlists.setTransition(id, entries[1].id, 16),
  ]);
  const after = await app.restart();
  expect(trackIdsOf(after)).toEqual(['cba']);
  expect(after.playlists.lists[0].entries.map((entry) => entry.transitionSec)).toEqual([
    null,
    16,
    null,
  ]);
});

it('loses a deleted track from every list, and keeps the tracks of a deleted list', async () => {
  const app = await withLists('aba', 'bac', 'c');
  await app.library.getState().deleteTrack('a');
  await app.playlists.deleteList(app.playlists.lists[2].id);
  const after = await app.restart();
  expect(trackIdsOf(app)).toEqual(['b', 'bc']);
  expect(trackIdsOf(after)).toEqual(['b', 'bc']);
  expect(after.library.getState().tracks).toHaveLength(2);
});

it('says so and shows the list as it is stored when a change cannot be saved', async () => {
  const app = await withLists('abc');
  const [{ id, entries }] = app.playlists.lists;
  await app.database.run('PRAGMA query_only = ON');
  expect(await app.playlists.removeEntry(id, entries[0].id)).toBe(false);
  expect(await app.playlists.deleteList(id)).toBe(false);
  expect(trackIdsOf(app)).toEqual(['abc']);
  expect(app.errors).toEqual([
    'The change to “List 0” could not be saved',
    'The list could not be deleted',
  ]);
});

it('plays in order by Play even with shuffle on, and whole by Shuffle', async () => {
  const app = await withLists('abcabc');
  const [{ entries }] = app.playlists.lists;
  await app.press('playList', entries, 'shuffled');
  expect([app.player.shuffle, app.upcoming().length]).toEqual([true, 5]);
  await app.press('playList', entries, 'in order');
  expect([app.player.shuffle, app.heard(), app.upcoming().join('')]).toEqual([false, 'a', 'bcabc']);
});

it('is shared as its name and its titles in order', () => {
  const tracks = [makeTrack('b', { title: 'Dusk' }), makeTrack('a', { title: 'Dawn' })];
  expect(listAsText('Day', tracks)).toBe('Day\n1. Dusk\n2. Dawn');
});
