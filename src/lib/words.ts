import type { Track } from '@/domain/models';

import { formatTotalTime } from './time';

export const artistName = (track: Pick<Track, 'artist'>): string =>
  track.artist ?? 'Unknown artist';

/** "1 track" or "1,204 tracks". */
export const countTracks = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'track' : 'tracks'}`;

/** "128 tracks · 9 h 12 min". */
export function summariseTracks(tracks: readonly Pick<Track, 'durationMs'>[]): string {
  const totalMs = tracks.reduce((sum, track) => sum + track.durationMs, 0);
  return `${countTracks(tracks.length)} · ${formatTotalTime(totalMs)}`;
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** "8.4 MB", in thousands as phones count their storage. */
export function formatBytes(bytes: number): string {
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.floor(Math.log10(Math.max(1, rounded)) / 3);
  return `${Number((rounded / 1000 ** power).toFixed(2))} ${BYTE_UNITS[power]}`;
}
