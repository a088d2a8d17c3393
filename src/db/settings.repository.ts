import type { Settings } from '@/domain/models';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Sql } from './sql';

const COLUMNS = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export interface SettingsRepository {
  read(): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}

export function createSettingsRepository(sql: Sql): SettingsRepository {
  return {
    async read() {
      const row = await sql.first<Record<keyof Settings, number>>(
        `SELECT ${COLUMNS.join()} FROM settings`,
      );
      if (!row) return DEFAULT_SETTINGS;
      return {
        ...row,
        matchTempo: Boolean(row.matchTempo),
        preferKeyMatch: Boolean(row.preferKeyMatch),
        scratchHintSeen: Boolean(row.scratchHintSeen),
      };
    },
    save: (settings) =>
      sql.run(
        `REPLACE INTO settings (id, ${COLUMNS.join()}) VALUES (1${', ?'.repeat(COLUMNS.length)})`,
        COLUMNS.map((column) => settings[column]),
      ),
  };
}
