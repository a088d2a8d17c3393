import { expect, test } from 'vitest';
import { formOf, trackEditSchema } from '@/domain/track-edit';
import { sharedFileName, titleFromFileName } from '@/domain/track-text';
import { makeTrack } from '../support/library';

const parse = (typed) =>
  trackEditSchema('01 Night Drive.mp3').safeParse({ ...formOf(makeTrack('a'), null), ...typed });

test.each([
  ['title', '  Spaced out ', 'Spaced out'],
  ['title', '   ', '01 Night Drive'],
  ['title', '🎧'.repeat(200), '🎧'.repeat(200)],
  ['artist', 'فيروز\r\n', 'فيروز'],
  ['artist', '', null],
  ['year', ' 1000', 1000],
  ['year', '２１００', 2100],
  ['bpmOverride', '128,5', 128.5],
  ['bpmOverride', '40', 40],
  ['bpmOverride', '250.', 250],
  ['bpmOverride', ' ', null],
  ['keyOverride', '8a', '8A'],
  ['keyOverride', '08A', '8A'],
  ['keyOverride', 'Am', '8A'],
  ['lyrics', 'one\r\n\r\n  two\rthree\n', 'one\n\n  two\nthree'],
  ['lyrics', `${'a\r\n'.repeat(9999)}bc`, `${'a\n'.repeat(9999)}bc`],
])('%s is saved as it was meant (case %#)', (name, typed, saved) => {
  expect(parse({ [name]: typed }).data?.[name]).toBe(saved);
});

test.each([
  ['title', 'x'.repeat(201), 'at most 200'],
  ['bpmOverride', '300', 'between 40 and 250'],
  ['bpmOverride', '39.9', 'between 40 and 250'],
  ['bpmOverride', '1e2', 'between 40 and 250'],
  ['year', '999', 'between 1000 and 2100'],
  ['year', '2101', 'between 1000 and 2100'],
  ['year', '1999.5', 'between 1000 and 2100'],
  ['keyOverride', '13A', '1A to 12B'],
  ['lyrics', 'x'.repeat(20_001), 'at most 20,000'],
])('a bad %s is refused with its range (case %#)', (name, typed, message) => {
  expect(parse({ [name]: typed }).error?.issues).toMatchObject([
    { path: [name], message: expect.stringContaining(message) },
  ]);
});

test.each([
  ['Song.Final.FLAC', 'Song.Final'],
  ['Vol. 2', 'Vol. 2'],
  ['Live 12.2019', 'Live 12.2019'],
  ['.mp3', '.mp3'],
])('an untitled file named %s is called %s', (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});

test.each([
  [{ artist: 'AC/DC', title: '100% #1 [Live]?' }, 'AC_DC - 100% #1 (Live)_.mp3'],
  [{ title: '../../library.db' }, '_.._library.db.mp3'],
  [{ title: '..' }, 'Track.mp3'],
  [{ title: '🎧'.repeat(200) }, `${'🎧'.repeat(60)}.mp3`],
])('a shared file has a readable name that is never a path (case %#)', (fields, name) => {
  expect(sharedFileName(makeTrack('a', fields))).toBe(name);
});
