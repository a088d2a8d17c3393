import { NEUTRAL_DECK } from '@/domain/deck-state';
import type { DeckState } from '@/domain/models';
import type { Sql } from './sql';

const COLUMNS = Object.keys(NEUTRAL_DECK) as (keyof DeckState)[];

export interface DeckStateRepository {
  /** By track id. Only tracks whose controls were ever changed have one. */
  readAll(): Promise<Map<string, DeckState>>;
  /** Does nothing for a track that has been deleted. */
  save(trackId: string, deck: DeckState): Promise<void>;
}

export function createDeckStateRepository(sql: Sql): DeckStateRepository {
  return {
    async readAll() {
      const rows = await sql.all<Record<keyof DeckState, number> & { trackId: string }>(
        'SELECT * FROM deck_states',
      );
      return new Map(
        rows.map(({ trackId, ...row }) => [
          trackId,
          { ...row, tempoLocked: Boolean(row.tempoLocked), keyLocked: Boolean(row.keyLocked) },
        ]),
      );
    },
    save: (trackId, deck) =>
      sql.run(
        `REPLACE INTO deck_states (trackId, ${COLUMNS.join()})
         SELECT id${', ?'.repeat(COLUMNS.length)} FROM tracks WHERE id = ?`,
        [...COLUMNS.map((column) => deck[column]), trackId],
      ),
  };
}
