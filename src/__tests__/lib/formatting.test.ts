import { expect, it } from 'vitest';

import { formatTime, formatTimeTenths } from '@/lib/time';
import { formatBytes, summariseTracks } from '@/lib/words';

it.each([
  [-5, '0:00'],
  [59_999, '0:59'],
  [187_000, '3:07'],
  [3_727_000, '1:02:07'],
])('a clock shows %d ms as %s', (ms, text) => {
  expect(formatTime(ms)).toBe(text);
});

it('tenths never round up into the next second', () => {
  expect(formatTimeTenths(59_990)).toBe('0:59.9');
});

it.each([
  [[45_000], '1 track · 45 s'],
  [[59_600, 0], '2 tracks · 1 min'],
  [[3_590_000, 0], '2 tracks · 1 h 0 min'],
  [Array(1200).fill(180_000), '1,200 tracks · 60 h 0 min'],
])('a list says how many tracks it has and how long it plays (%#)', (durations, text) => {
  expect(summariseTracks(durations.map((durationMs) => ({ durationMs })))).toBe(text);
});

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [999_999, '1 MB'],
  [8_412_000, '8.41 MB'],
  [123_456_789_012, '123 GB'],
])('%d bytes read %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
