/** Which tracks the Library lists, and in what order. */
import type { Track } from './models';
import { effectiveBpm } from './track';

export type SortField = 'title' | 'artist' | 'addedAt' | 'bpm';

export interface Sort {
  field: SortField;
  descending: boolean;
}

export const DEFAULT_SORT: Sort = { field: 'addedAt', descending: true };

/** Letters whose stroke or ligature Unicode does not split off, and the quote that phones type. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const ACCENTS_AND_FORMS = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const NUMBER_WIDTH = 10;

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_FORMS, (letter) => PLAIN_FORMS[letter] ?? '');

/** Compared as plain strings, since Hermes calls into the system for each collator comparison. */
const alphabetical = (text: string): string =>
  fold(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));

/** A changed track is a new object, so what is worked out for one never goes stale. */
function remembered<Value>(compute: (track: Track) => Value): (track: Track) => Value {
  const values = new WeakMap<Track, Value>();
  return (track) => {
    let value = values.get(track);
    if (value === undefined) values.set(track, (value = compute(track)));
    return value;
  };
}

const searchText = remembered((track) => fold(`${track.title}\n${track.artist ?? ''}`));

const SORT_KEYS: Record<SortField, (track: Track) => string | number | null> = {
  title: remembered((track) => alphabetical(track.title)),
  artist: remembered((track) => track.artist && alphabetical(track.artist)),
  addedAt: (track) => track.addedAt,
  bpm: effectiveBpm,
};

/** Works out now what searching and sorting these tracks will need. */
export function prepareTracks(tracks: readonly Track[]): void {
  for (const keyOf of [searchText, SORT_KEYS.title, SORT_KEYS.artist]) tracks.forEach(keyOf);
}

/** Choosing the current field again turns it round. */
export const sortAfterChoosing = (current: Sort, field: SortField): Sort => ({
  field,
  descending: field === current.field ? !current.descending : field === 'addedAt',
});

/** Either way up, ties keep their order, so an album stays in sequence, and unknowns come last. */
export function sortTracks(tracks: readonly Track[], { field, descending }: Sort): Track[] {
  const direction = descending ? -1 : 1;
  return tracks
    .map((track) => ({ track, key: SORT_KEYS[field](track) }))
    .sort(({ key: first }, { key: second }) => {
      if (first === second) return 0;
      if (first === null || second === null) return first === null ? 1 : -1;
      return first < second ? -direction : direction;
    })
    .map(({ track }) => track);
}

/** The tracks whose title or artist holds every word of the query, ignoring case and accents. */
export function searchTracks(tracks: readonly Track[], query: string): readonly Track[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return tracks;
  return tracks.filter((track) => {
    const text = searchText(track);
    return words.every((word) => text.includes(word));
  });
}
