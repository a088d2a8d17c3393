import type { Track } from './models';

export const effectiveBpm = (track: Track): number | null => track.bpmOverride ?? track.bpmDetected;

/** The track's own Camelot code, before the Deck shifts it. */
export const effectiveKey = (track: Track): string | null => track.keyOverride ?? track.keyDetected;

export const storageUsedBytes = (tracks: readonly Track[]): number =>
  tracks.reduce((sum, track) => sum + track.sizeBytes, 0);
