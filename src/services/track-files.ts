/** Where a track's files are kept. They are named by id, so no user's text ever forms a path. */
import { SEEK_INDEX_SUFFIX } from '@deck-engine/host';
import type { Track } from '@/domain/models';
import type { Files } from './files';

const AUDIO_FOLDER = 'audio';
const ARTWORK_FOLDER = 'artwork';
export const WAVEFORM_FOLDER = 'waveforms';

export const audioPath = (id: string): string => `${AUDIO_FOLDER}/${id}`;
export const artworkPath = (id: string): string => `${ARTWORK_FOLDER}/${id}.jpg`;
export const waveformPath = (trackId: string): string => `${WAVEFORM_FOLDER}/${trackId}`;

export function pathsOf(track: Pick<Track, 'id' | 'fileUri' | 'artworkUri'>): string[] {
  const paths = [track.fileUri, track.fileUri + SEEK_INDEX_SUFFIX, waveformPath(track.id)];
  return track.artworkUri ? [...paths, track.artworkUri] : paths;
}

/** Removes files that no row refers to. One that stays is found again at the next start. */
export async function discard(files: Files, paths: (string | null)[]): Promise<boolean> {
  let allRemoved = true;
  for (const path of paths) {
    if (path) await files.remove(path).catch(() => (allRemoved = false));
  }
  return allRemoved;
}

/** The stored files that belong to none of these tracks. */
export async function findStrays(files: Files, tracks: readonly Track[]): Promise<string[]> {
  const owned = new Set(tracks.flatMap(pathsOf));
  const folders = [AUDIO_FOLDER, ARTWORK_FOLDER, WAVEFORM_FOLDER];
  const stored = await Promise.all(folders.map((folder) => files.list(folder)));
  return stored.flat().filter((path) => !owned.has(path));
}
