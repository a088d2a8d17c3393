import { useEffect, useMemo } from 'react';

import { prepareTracks, searchTracks, sortTracks, type Sort } from '@/domain/library-view';
import type { Track } from '@/domain/models';

/** A few milliseconds of work, which fits between two frames. */
const TRACKS_AT_A_TIME = 500;
const PAUSE_MS = 16;

/** The tracks as the Library lists them. */
export function useLibraryView(
  tracks: readonly Track[],
  sort: Sort,
  query: string,
): readonly Track[] {
  // Done ahead, since for 10,000 tracks it would double the wait for the first search or sort.
  useEffect(() => {
    let prepared = 0;
    const timer = setInterval(() => {
      prepareTracks(tracks.slice(prepared, (prepared += TRACKS_AT_A_TIME)));
      if (prepared >= tracks.length) clearInterval(timer);
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, [tracks]);

  const sorted = useMemo(() => sortTracks(tracks, sort), [tracks, sort]);
  return useMemo(() => searchTracks(sorted, query), [sorted, query]);
}
