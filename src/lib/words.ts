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
