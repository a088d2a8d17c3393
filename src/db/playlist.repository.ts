import type { Playlist, PlaylistEntry } from '@/domain/models';
import type { TrackList } from '@/domain/playlist';
import type { Database } from './database';

export interface PlaylistRepository {
  /** In the order they were created. */
  readAll(): Promise<TrackList[]>;
  /** Writes a new or a changed list whole, leaving out tracks that have been deleted. */
  save(list: TrackList): Promise<void>;
  remove(listId: string): Promise<void>;
}

export function createPlaylistRepository(database: Database): PlaylistRepository {
  return {
    readAll: () =>
      database.transaction(async (sql) => {
        const lists: TrackList[] = [];
        for (const list of await sql.all<Playlist>('SELECT * FROM playlists ORDER BY rowid')) {
          const entries = await sql.all<PlaylistEntry>(
            `SELECT id, trackId, transitionSec FROM playlist_entries
             WHERE playlistId = ? ORDER BY position`,
            [list.id],
          );
          lists.push({ ...list, entries });
        }
        return lists;
      }),

    save: ({ id, name, kind, createdAt, updatedAt, entries }) =>
      database.transaction(async (sql) => {
        await sql.run(
          `INSERT INTO playlists (id, name, kind, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
           ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt`,
          [id, name, kind, createdAt, updatedAt],
        );
        await sql.run('DELETE FROM playlist_entries WHERE playlistId = ?', [id]);
        const rows = entries.map((entry) => [entry.id, entry.trackId, entry.transitionSec]);
        await sql.run(
          `INSERT INTO playlist_entries (playlistId, position, id, trackId, transitionSec)
           SELECT ?, key, value ->> 0, value ->> 1, value ->> 2
           FROM json_each(?) WHERE value ->> 1 IN (SELECT id FROM tracks)`,
          [id, JSON.stringify(rows)],
        );
      }),

    remove: (listId) => database.run('DELETE FROM playlists WHERE id = ?', [listId]),
  };
}
