import type { Track } from '@/domain/models';
import type { Sql } from './sql';

const TRACK_COLUMNS = [
  'id',
  'fileUri',
  'originalName',
  'format',
  'sizeBytes',
  'durationMs',
  'title',
  'artist',
  'album',
  'genre',
  'year',
  'bpmDetected',
  'bpmOverride',
  'firstBeatMs',
  'keyDetected',
  'keyOverride',
  'artworkUri',
  'analysisState',
  'addedAt',
  'playCount',
] as const satisfies (keyof Track)[];

/** What a track's row holds beyond what lists show. */
export interface TrackContent {
  fingerprint: number;
  lyrics: string | null;
}

export interface TrackChange extends Partial<Omit<Track, 'id'>> {
  lyrics?: string | null;
  waveformPeaks?: Float32Array;
}

export interface TrackRepository {
  /** In the order they were added. */
  list(): Promise<Track[]>;
  /** The ids of the tracks whose files may hold the same bytes. */
  findAlike(sizeBytes: number, fingerprint: number): Promise<string[]>;
  readLyrics(id: string): Promise<string | null>;
  readPeaks(id: string): Promise<Float32Array | null>;
  insert(track: Track, content: TrackContent): Promise<void>;
  /** Writes only the given columns, so that analysis and an edit never undo each other. */
  update(id: string, change: TrackChange): Promise<void>;
  /** Cues, loops, deck states, list entries and queue items go with their tracks. */
  remove(ids: string[]): Promise<void>;
  /** An audio file is loose before a track takes it, and again after the track lets it go. */
  markLoose(fileUri: string): Promise<void>;
  listLoose(): Promise<string[]>;
  forgetLoose(): Promise<void>;
}

const bytesOf = (floats: Float32Array): Uint8Array => new Uint8Array(floats.slice().buffer);

export function createTrackRepository(sql: Sql): TrackRepository {
  return {
    list: () => sql.all<Track>(`SELECT ${TRACK_COLUMNS.join()} FROM tracks ORDER BY rowid`),

    async findAlike(sizeBytes, fingerprint) {
      const rows = await sql.all<{ id: string }>(
        'SELECT id FROM tracks WHERE sizeBytes = ? AND fingerprint = ?',
        [sizeBytes, fingerprint],
      );
      return rows.map((row) => row.id);
    },

    async readLyrics(id) {
      const row = await sql.first<Pick<TrackContent, 'lyrics'>>(
        'SELECT lyrics FROM tracks WHERE id = ?',
        [id],
      );
      return row?.lyrics ?? null;
    },

    async readPeaks(id) {
      const row = await sql.first<{ waveformPeaks: Uint8Array | null }>(
        'SELECT waveformPeaks FROM tracks WHERE id = ?',
        [id],
      );
      // The bytes are copied because they arrive as a view into a larger buffer.
      return row?.waveformPeaks ? new Float32Array(row.waveformPeaks.slice().buffer) : null;
    },

    insert: (track, { fingerprint, lyrics }) =>
      sql.run(
        `INSERT INTO tracks (fingerprint, lyrics, ${TRACK_COLUMNS.join()})
         VALUES (?, ?${', ?'.repeat(TRACK_COLUMNS.length)})`,
        [fingerprint, lyrics, ...TRACK_COLUMNS.map((column) => track[column])],
      ),

    update(id, { waveformPeaks, ...fields }) {
      const columns = waveformPeaks ? { ...fields, waveformPeaks: bytesOf(waveformPeaks) } : fields;
      const assignments = Object.keys(columns).map((column) => `${column} = ?`);
      return sql.run(`UPDATE tracks SET ${assignments.join()} WHERE id = ?`, [
        ...Object.values(columns),
        id,
      ]);
    },

    remove: (ids) =>
      sql.run('DELETE FROM tracks WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]),

    markLoose: (fileUri) => sql.run('INSERT INTO loose_audio VALUES (?)', [fileUri]),

    async listLoose() {
      const rows = await sql.all<Pick<Track, 'fileUri'>>('SELECT fileUri FROM loose_audio');
      return rows.map((row) => row.fileUri);
    },

    forgetLoose: () => sql.run('DELETE FROM loose_audio'),
  };
}
