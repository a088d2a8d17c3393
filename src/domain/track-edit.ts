import { z } from 'zod';
import { parseKey } from './camelot';
import type { Track } from './models';
import {
  BPM_RANGE,
  isWithin,
  MAX_LYRICS_LENGTH,
  MAX_NAME_LENGTH,
  YEAR_RANGE,
} from './track-limits';
import { lengthOf, tidyLine, tidyLyrics, titleFromFileName } from './track-text';

export interface TrackEdit extends Pick<
  Track,
  'title' | 'artist' | 'album' | 'genre' | 'year' | 'bpmOverride' | 'keyOverride'
> {
  lyrics: string | null;
}

/** The Edit Track form, as typed. */
export type TrackForm = Record<keyof TrackEdit, string>;

/** Gives null for text that breaks the field's rule. */
type Reader<Value> = (text: string) => Value | null;

/** A field that may be left empty. */
function field<Value>(
  read: Reader<Value>,
  message: string,
  tidy = tidyLine,
): z.ZodType<Value | null, string> {
  return z.string().transform((typed, context) => {
    const text = tidy(typed);
    const value = text ? read(text) : null;
    if (text && value === null) context.addIssue({ code: 'custom', message });
    return value;
  });
}

const upTo =
  (length: number): Reader<string> =>
  (text) =>
    lengthOf(text) <= length ? text : null;

/** Some keyboards type wide digits, and many have a comma for the decimal point. */
const numberIn =
  (range: typeof BPM_RANGE, pattern: RegExp): Reader<number> =>
  (typed) => {
    const text = typed.normalize('NFKC').replace(',', '.');
    return pattern.test(text) && isWithin(Number(text), range) ? Number(text) : null;
  };

const name = (label: string): z.ZodType<string | null, string> =>
  field(upTo(MAX_NAME_LENGTH), `${label} must be at most ${MAX_NAME_LENGTH} characters`);

export function trackEditSchema(fileName: string): z.ZodType<TrackEdit, TrackForm> {
  return z.object({
    title: name('Title').transform((title) => title ?? titleFromFileName(fileName)),
    artist: name('Artist'),
    album: name('Album'),
    genre: name('Genre'),
    year: field(
      numberIn(YEAR_RANGE, /^\d+$/),
      `Year must be between ${YEAR_RANGE.min} and ${YEAR_RANGE.max}`,
    ),
    bpmOverride: field(
      numberIn(BPM_RANGE, /^\d+\.?\d*$/),
      `BPM must be between ${BPM_RANGE.min} and ${BPM_RANGE.max}`,
    ),
    keyOverride: field(parseKey, 'Key must be a code from 1A to 12B, or a name such as Am'),
    lyrics: field(
      upTo(MAX_LYRICS_LENGTH),
      `Lyrics must be at most ${MAX_LYRICS_LENGTH.toLocaleString('en')} characters`,
      tidyLyrics,
    ),
  });
}

export const formOf = (track: Track, lyrics: string | null): TrackForm => ({
  title: track.title,
  artist: track.artist ?? '',
  album: track.album ?? '',
  genre: track.genre ?? '',
  year: String(track.year ?? ''),
  bpmOverride: String(track.bpmOverride ?? ''),
  keyOverride: track.keyOverride ?? '',
  lyrics: lyrics ?? '',
});
