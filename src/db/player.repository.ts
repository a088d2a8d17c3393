import type { QueueItem, RepeatMode } from '@/domain/models';
import { currentItem, type Queue } from '@/domain/queue';
import type { Database } from './database';
import type { Sql } from './sql';

/** What the player comes back to after a restart. */
export interface SavedPlayer {
  queue: Queue;
  positionMs: number;
  repeat: RepeatMode;
  autoMix: boolean;
}

export interface PlayerRepository {
  read(): Promise<SavedPlayer>;
  /** Rewrites the queue's rows only if they differ from those last read or saved. */
  save(player: SavedPlayer): Promise<void>;
}

interface StateRow extends Record<'positionMs' | 'shuffle' | 'autoMix' | 'userOrdered', number> {
  currentItemId: string | null;
  repeat: RepeatMode;
}

async function writeItems(sql: Sql, { items, unshuffledIds }: Queue): Promise<void> {
  const unshuffledAt = new Map(unshuffledIds?.map((id, index) => [id, index]));
  const rows = items.map(({ id, trackId, source, transitionSec }) => [
    id,
    trackId,
    unshuffledAt.get(id) ?? null,
    source,
    transitionSec,
  ]);
  await sql.run('DELETE FROM queue_items');
  // One statement for any length. A track can be deleted while this waits its turn.
  await sql.run(
    `INSERT INTO queue_items (position, id, trackId, unshuffledPosition, source, transitionSec)
     SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM json_each(?) WHERE value ->> 1 IN (SELECT id FROM tracks)`,
    [JSON.stringify(rows)],
  );
}

function writeState(sql: Sql, { queue, positionMs, repeat, autoMix }: SavedPlayer): Promise<void> {
  return sql.run(
    `UPDATE player_state SET currentTrackId = (SELECT id FROM tracks WHERE id = ?),
       currentItemId = ?, positionMs = ?, shuffle = ?, repeat = ?, autoMix = ?, userOrdered = ?`,
    [
      currentItem(queue)?.trackId ?? null,
      queue.currentId,
      Math.round(positionMs),
      queue.unshuffledIds !== null,
      repeat,
      autoMix,
      queue.userOrdered,
    ],
  );
}

export function createPlayerRepository(database: Database): PlayerRepository {
  let stored: Queue | undefined;

  return {
    async read() {
      const state = await database.first<StateRow>('SELECT * FROM player_state');
      if (!state) throw new Error('The player_state row is missing');
      const items = await database.all<QueueItem>(
        'SELECT id, trackId, source, transitionSec FROM queue_items ORDER BY position',
      );
      const unshuffled = state.shuffle
        ? await database.all<{ id: string }>(
            'SELECT id FROM queue_items ORDER BY unshuffledPosition',
          )
        : null;
      // The app can stop between deleting the current track and saving its successor.
      const current = items.find((item) => item.id === state.currentItemId);
      stored = {
        items,
        currentId: (current ?? items[0])?.id ?? null,
        unshuffledIds: unshuffled?.map(({ id }) => id) ?? null,
        userOrdered: Boolean(state.userOrdered),
      };
      return {
        queue: stored,
        positionMs: current ? state.positionMs : 0,
        repeat: state.repeat,
        autoMix: Boolean(state.autoMix),
      };
    },

    async save(player) {
      const { queue } = player;
      if (queue.items === stored?.items && queue.unshuffledIds === stored.unshuffledIds) {
        return writeState(database, player);
      }
      await database.transaction(async (sql) => {
        await writeItems(sql, queue);
        await writeState(sql, player);
      });
      stored = queue;
    },
  };
}
