/** Where a track's files are kept. They are named by id, so no user's text ever forms a path. */
import { SEEK_INDEX_SUFFIX } from '@deck-engine/host';
import type { Track } from '@/domain/models';
import type { Files } from './files';

const AUDIO_FOLDER = 'audio';
const ARTWORK_FOLDER = 'artwork';
export const WAVEFORM_FOLDER = 'waveforms';
/** Chromium lets a database grow only while a whole megabyte is free. A song's takes 0.3 MB. */
const WAVEFORMS_TO_SPARE = 12;

export const audioPath = (id: string): string => `${AUDIO_FOLDER}/${id}`;
export const artworkPath = (id: string): string => `${ARTWORK_FOLDER}/${id}.jpg`;
export const waveformPath = (trackId: string): string => `${WAVEFORM_FOLDER}/${trackId}`;

/** An audio file and its seek index. */
export const audioPathsOf = (fileUri: string): string[] => [fileUri, fileUri + SEEK_INDEX_SUFFIX];

export function pathsOf(track: Track): string[] {
  const paths = [...audioPathsOf(track.fileUri), waveformPath(track.id)];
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

/** Frees a few megabytes, at the cost of waveforms that will be made again. */
export async function makeRoom(files: Files): Promise<void> {
  await discard(files, (await files.list(WAVEFORM_FOLDER)).slice(0, WAVEFORMS_TO_SPARE));
}

interface Strays {
  /** What an interrupted import, analysis, edit or delete left behind. */
  leftovers: string[];
  /** Music that the database has never heard of, as when the database itself was lost. */
  unknownAudio: string[];
}

/** The stored files that belong to none of these tracks. */
export async function findStrays(
  files: Files,
  tracks: readonly Track[],
  looseAudio: string[],
): Promise<Strays> {
  const owned = new Set(tracks.flatMap(pathsOf));
  const loose = new Set(looseAudio);
  const strays: Strays = { leftovers: [], unknownAudio: [] };
  for (const folder of [AUDIO_FOLDER, ARTWORK_FOLDER, WAVEFORM_FOLDER]) {
    for (const path of await files.list(folder)) {
      if (owned.has(path)) continue;
      // Audio has no extension: a name with one is an index, or a browser's half-written copy.
      const isUnknown = folder === AUDIO_FOLDER && !path.includes('.') && !loose.has(path);
      strays[isUnknown ? 'unknownAudio' : 'leftovers'].push(path);
    }
  }
  return strays;
}
