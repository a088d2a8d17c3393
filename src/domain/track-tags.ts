import { parseKey } from './camelot';
import type { Track } from './models';
import {
  BPM_RANGE,
  isWithin,
  MAX_LYRICS_LENGTH,
  MAX_NAME_LENGTH,
  YEAR_RANGE,
} from './track-limits';
import { cutTo, tidyLine, tidyLyrics, titleFromFileName } from './track-text';

/** What a file says about itself, unchecked. */
export type Tags = Partial<
  Record<'title' | 'artist' | 'album' | 'genre' | 'year' | 'bpm' | 'key' | 'lyrics', string>
>;

type TaggedFields = Pick<
  Track,
  'title' | 'artist' | 'album' | 'genre' | 'year' | 'bpmDetected' | 'keyDetected'
> & { lyrics: string | null };

const name = (text = ''): string | null => cutTo(tidyLine(text), MAX_NAME_LENGTH) || null;

/** A tag outside the limits is trimmed or left out: it never blocks an import. */
export function fieldsFromTags(tags: Tags, fileName: string): TaggedFields {
  const year = Number.parseInt(tags.year ?? '', 10);
  const bpm = Number.parseFloat(tags.bpm?.replace(',', '.') ?? '');
  return {
    title: name(tags.title) ?? titleFromFileName(fileName),
    artist: name(tags.artist),
    album: name(tags.album),
    genre: name(tags.genre),
    year: isWithin(year, YEAR_RANGE) ? year : null,
    bpmDetected: isWithin(bpm, BPM_RANGE) ? bpm : null,
    keyDetected: parseKey(tags.key ?? ''),
    lyrics: cutTo(tidyLyrics(tags.lyrics ?? ''), MAX_LYRICS_LENGTH) || null,
  };
}
