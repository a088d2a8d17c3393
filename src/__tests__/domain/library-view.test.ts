import { describe, expect, it } from 'vitest';

import { DEFAULT_SORT, searchTracks, sortAfterChoosing, sortTracks } from '@/domain/library-view';

import { makeTrack } from '../support/library';

const ids = (tracks) => tracks.map((track) => track.id).join('');
const library = (...fields) => fields.map((field, index) => makeTrack('abcdef'[index], field));

describe('search', () => {
  const tracks = library(
    { title: 'Déjà Vu', artist: 'Beyoncé' },
    { title: 'Straße', artist: 'RØYKEN' },
    { title: "Don't 100% (live_mix)", artist: null },
    { title: 'Ночь', artist: '東京' },
  );

  it.each([
    ['deja', 'a'],
    ['BEYONCE', 'a'],
    ['de\u0301ja\u0300', 'a'],
    ['strasse royken', 'b'],
    ['don’t', 'c'],
    ['ночь', 'd'],
    ['東', 'd'],
    ['  vu   beyon ', 'a'],
    ['vu royken', ''],
    ['   ', 'abcd'],
  ])('for "%s" ignores case, accents, spacing and word order', (query, found) => {
    expect(ids(searchTracks(tracks, query))).toBe(found);
  });

  it.each([
    ['%', 'c'],
    ['_', 'c'],
    ['(', 'c'],
    ['.*', ''],
    ['null', ''],
  ])('takes "%s" as plain text', (query, found) => {
    expect(ids(searchTracks(tracks, query))).toBe(found);
  });

  it('finds an edited track by its new title only', () => {
    expect(ids(searchTracks(tracks, 'deja'))).toBe('a');
    const edited = [{ ...tracks[0], title: 'Halo' }];
    expect(ids(searchTracks(edited, 'deja'))).toBe('');
    expect(ids(searchTracks(edited, 'halo'))).toBe('a');
  });
});

describe('sorting', () => {
  it('orders titles as a person would', () => {
    const tracks = library(
      { title: 'Track 10' },
      { title: 'zebra' },
      { title: 'track 2' },
      { title: 'Éclair' },
    );
    expect(ids(sortTracks(tracks, { field: 'title', descending: false }))).toBe('dcab');
  });

  it('puts unknown artists last either way up', () => {
    const tracks = library({ artist: null }, { artist: 'B' }, { artist: 'a' });
    expect(ids(sortTracks(tracks, { field: 'artist', descending: false }))).toBe('cba');
    expect(ids(sortTracks(tracks, { field: 'artist', descending: true }))).toBe('bca');
  });

  it('orders by the BPM that the row shows', () => {
    const tracks = library(
      { bpmDetected: null },
      { bpmDetected: 70, bpmOverride: 140 },
      { bpmDetected: 98 },
    );
    expect(ids(sortTracks(tracks, { field: 'bpm', descending: false }))).toBe('cba');
  });

  it('shows the newest import first, with its files in their order', () => {
    const tracks = library({ addedAt: 1 }, { addedAt: 2 }, { addedAt: 2 });
    expect(ids(sortTracks(tracks, DEFAULT_SORT))).toBe('bca');
  });

  it('turns round when the same sort is chosen again', () => {
    const byTitle = sortAfterChoosing(DEFAULT_SORT, 'title');
    expect(byTitle).toEqual({ field: 'title', descending: false });
    expect(sortAfterChoosing(byTitle, 'title').descending).toBe(true);
    expect(sortAfterChoosing(byTitle, 'addedAt')).toEqual(DEFAULT_SORT);
  });
});
