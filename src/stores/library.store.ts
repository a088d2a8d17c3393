import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TrackChange, TrackContent, TrackRepository } from '@/db/track.repository';
import type { Track } from '@/domain/models';
import type { TrackEdit } from '@/domain/track-edit';
import { UserError } from '@/domain/user-error';
import { newId } from '@/lib/id';
import { createSerial } from '@/lib/serial';
import type { Files } from '@/services/files';
import {
  artworkPath,
  audioPath,
  audioPathsOf,
  discard,
  findStrays,
  makeRoom,
  pathsOf,
} from '@/services/track-files';

export type AnalysisChange = Pick<
  TrackChange,
  'analysisState' | 'durationMs' | 'bpmDetected' | 'firstBeatMs' | 'keyDetected' | 'waveformPeaks'
>;

/** A new JPEG, null to remove the picture, or undefined to keep it. */
export type ArtworkChange = Uint8Array | null | undefined;

/** Given the ids of deleted tracks. Their files stay until what it returns has settled. */
type DeletionListener = (ids: ReadonlySet<string>) => Promise<void> | void;

export interface LibraryState {
  /** In the order they were added. A track is a new object whenever any part of it changes. */
  tracks: readonly Track[];
  byId: ReadonlyMap<string, Track>;
  load: () => Promise<void>;
  /** After `load` and before any import: removes what an interrupted change left behind. */
  clearStrays: () => Promise<void>;
  readLyrics: (id: string) => Promise<string | null>;
  readPeaks: (id: string) => Promise<Float32Array | null>;
  /** The path for a new audio file. Unless a track takes it, the next start removes the file. */
  reserveAudioPath: (id: string) => Promise<string>;
  findAlike: (sizeBytes: number, fingerprint: number) => Promise<Track[]>;
  /** These four reject if nothing was saved. */
  addTrack: (track: Track, content: TrackContent) => Promise<void>;
  restoreFile: (id: string, fileUri: string) => Promise<void>;
  saveAnalysis: (id: string, change: AnalysisChange) => Promise<void>;
  editTrack: (id: string, edit: TrackEdit, artwork?: ArtworkChange) => Promise<void>;
  countPlay: (id: string) => Promise<void>;
  /** These two report a failure themselves, and resolve to whether the tracks are gone. */
  deleteTrack: (id: string) => Promise<boolean>;
  deleteAll: () => Promise<boolean>;
  /** Listeners are called once the tracks have left the database and this store. */
  onDeleted: (listener: DeletionListener) => () => void;
}

export type LibraryStore = StoreApi<LibraryState>;

const TRACK_IS_GONE = 'This track is no longer in your library';

interface LibraryDeps {
  repository: TrackRepository;
  files: Files;
  reportError: (message: string) => void;
}

/**
 * The database decides what exists. A file is written before the row that names it and removed
 * after, so a stop at any point leaves at worst a file with no row, for `clearStrays`.
 */
export function createLibraryStore({ repository, files, reportError }: LibraryDeps): LibraryStore {
  const serial = createSerial();
  const deletionListeners = new Set<DeletionListener>();

  return createStore<LibraryState>((set, get) => {
    const show = (tracks: readonly Track[]): void =>
      set({ tracks, byId: new Map(tracks.map((track) => [track.id, track])) });

    /** Resolves to the track as it was, or to nothing if it has been deleted meanwhile. */
    const update = (id: string, changeOf: (track: Track) => TrackChange): Promise<Track | null> =>
      serial(async () => {
        const before = get().byId.get(id);
        if (!before) return null;
        const change = changeOf(before);
        await repository.update(id, change);
        const after = { ...before, ...change };
        delete after.lyrics;
        delete after.waveformPeaks;
        show(get().tracks.map((track) => (track === before ? after : track)));
        return before;
      });

    async function sweep(): Promise<void> {
      const looseAudio = await repository.listLoose();
      const { leftovers } = await findStrays(files, get().tracks, looseAudio);
      const allRemoved = await discard(files, leftovers);
      if (allRemoved && looseAudio.length > 0) await repository.forgetLoose();
    }

    async function discardUnknownAudio(): Promise<void> {
      const { unknownAudio } = await findStrays(files, get().tracks, await repository.listLoose());
      await discard(files, unknownAudio);
    }

    async function deleteWhere(isDoomed: (track: Track) => boolean): Promise<boolean> {
      const deleted = await serial(async () => {
        const doomed = get().tracks.filter(isDoomed);
        const ids = doomed.map((track) => track.id);
        await repository.remove(ids).catch(async () => {
          // On a full disk even a delete has no room for its journal.
          await makeRoom(files);
          await repository.remove(ids);
        });
        show(get().tracks.filter((track) => !isDoomed(track)));
        return doomed;
      }).catch(() => null);
      if (!deleted) {
        reportError('Could not delete. Your music is unchanged.');
        return false;
      }
      const ids = new Set(deleted.map((track) => track.id));
      await Promise.allSettled([...deletionListeners].map(async (listener) => listener(ids)));
      if (!(await discard(files, deleted.flatMap(pathsOf)))) {
        reportError('Deleted. Some of the space will be freed when the app next starts.');
      }
      return true;
    }

    return {
      tracks: [],
      byId: new Map(),

      load: async () => show(await repository.list()),

      // New files wait their turn, so none is taken for a stray.
      clearStrays: () => serial(sweep).catch(console.warn),

      readLyrics: (id) => repository.readLyrics(id),

      readPeaks: (id) => repository.readPeaks(id),

      async reserveAudioPath(id) {
        await serial(() => repository.markLoose(audioPath(id)));
        return audioPath(id);
      },

      async findAlike(sizeBytes, fingerprint) {
        const ids = await repository.findAlike(sizeBytes, fingerprint);
        return ids.flatMap((id) => get().byId.get(id) ?? []);
      },

      addTrack: (track, content) =>
        serial(async () => {
          await repository.insert(track, content);
          show([...get().tracks, track]);
        }),

      async restoreFile(id, fileUri) {
        const before = await update(id, ({ analysisState }) => ({
          fileUri,
          analysisState: analysisState === 'failed' ? 'pending' : analysisState,
        }));
        if (!before) throw new UserError(TRACK_IS_GONE);
        await discard(files, audioPathsOf(before.fileUri));
      },

      saveAnalysis: async (id, change) => void (await update(id, () => change)),

      async editTrack(id, edit, artwork) {
        const artworkUri = artwork ? artworkPath(newId()) : null;
        try {
          if (artwork && artworkUri) await serial(() => files.write(artworkUri, artwork));
          const change = artwork === undefined ? edit : { ...edit, artworkUri };
          const before = await update(id, () => change);
          if (!before) throw new UserError(TRACK_IS_GONE);
          if (artwork !== undefined) await discard(files, [before.artworkUri]);
        } catch (error) {
          await discard(files, [artworkUri]);
          throw error;
        }
      },

      async countPlay(id) {
        // A play that goes uncounted is not worth interrupting the music for.
        await update(id, ({ playCount }) => ({ playCount: playCount + 1 })).catch(console.warn);
      },

      deleteTrack: (id) => deleteWhere((track) => track.id === id),

      async deleteAll() {
        const deleted = await deleteWhere(() => true);
        if (deleted) await serial(discardUnknownAudio).catch(console.warn);
        return deleted;
      },

      onDeleted(listener) {
        deletionListeners.add(listener);
        return () => deletionListeners.delete(listener);
      },
    };
  });
}
