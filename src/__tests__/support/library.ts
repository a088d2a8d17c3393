import { createTrackRepository } from '@/db/track.repository';
import type { Track } from '@/domain/models';
import { createLibraryStore } from '@/stores/library.store';
import { createMemoryFiles } from './memory-files';
import { createTestDatabase } from './sqlite';

export const makeTrack = (id: string, fields: Partial<Track> = {}): Track => ({
  id,
  fileUri: `audio/${id}`,
  originalName: `${id}.mp3`,
  format: 'mp3',
  sizeBytes: 1000,
  durationMs: 180_000,
  title: id,
  artist: null,
  album: null,
  genre: null,
  year: null,
  bpmDetected: null,
  bpmOverride: null,
  firstBeatMs: null,
  keyDetected: null,
  keyOverride: null,
  artworkUri: null,
  analysisState: 'done',
  addedAt: 0,
  playCount: 0,
  ...fields,
});

/** A loaded library store on a real database. Pass the same two again to restart the app. */
export async function createTestLibrary(
  tracks: Track[] = [],
  { database = createTestDatabase(), files = createMemoryFiles() } = {},
) {
  const errors: string[] = [];
  const repository = createTrackRepository(database);
  for (const track of tracks) {
    await files.write(track.fileUri, new Uint8Array(8));
    if (track.artworkUri) await files.write(track.artworkUri, new Uint8Array(8));
    await repository.insert(track, { fingerprint: 0, lyrics: null });
  }
  const reportError = (message: string) => errors.push(message);
  const library = createLibraryStore({ repository, files, reportError });
  await library.getState().load();
  await library.getState().clearStrays();
  return { library, database, files, repository, errors };
}
