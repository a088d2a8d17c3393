import type { CuePoint, SavedLoop } from '@/domain/models';
import type { Sql } from './sql';

/** A track's cues and its one saved loop. Saving does nothing for a track that has been deleted. */
export interface MarksRepository {
  read(trackId: string): Promise<{ cues: CuePoint[]; savedLoop: SavedLoop | null }>;
  saveCue(cue: CuePoint): Promise<void>;
  removeCue(trackId: string, slot: number): Promise<void>;
  saveLoop(loop: SavedLoop): Promise<void>;
}

export function createMarksRepository(sql: Sql): MarksRepository {
  return {
    read: async (trackId) => ({
      cues: await sql.all<CuePoint>('SELECT * FROM cue_points WHERE trackId = ?', [trackId]),
      savedLoop: await sql.first<SavedLoop>('SELECT * FROM saved_loops WHERE trackId = ?', [
        trackId,
      ]),
    }),
    saveCue: ({ id, trackId, slot, positionMs }) =>
      sql.run(
        `REPLACE INTO cue_points (id, trackId, slot, positionMs)
         SELECT ?, id, ?, ? FROM tracks WHERE id = ?`,
        [id, slot, positionMs, trackId],
      ),
    removeCue: (trackId, slot) =>
      sql.run('DELETE FROM cue_points WHERE trackId = ? AND slot = ?', [trackId, slot]),
    saveLoop: ({ id, trackId, startMs, endMs }) =>
      sql.run(
        `REPLACE INTO saved_loops (id, trackId, startMs, endMs)
         SELECT ?, id, ?, ? FROM tracks WHERE id = ?`,
        [id, startMs, endMs, trackId],
      ),
  };
}
