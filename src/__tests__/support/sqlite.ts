import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createDatabase, type Database } from '@/db/database';
import type { Connection, SqlValue } from '@/db/sql';
// @ts-expect-error -- expo-sqlite ships this file with no declarations.
import { Factory } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api.js';
import { projectPath } from '../../../scripts/lib/project';

interface TestConnection extends Connection {
  /** The database as a file. */
  fileBytes(): Uint8Array;
}

const SQLITE_ROW = 100;
let loading: Promise<any> | undefined;

/** The same SQLite that the browser build runs. Its package does not export these files. */
function loadSqlite(): Promise<any> {
  const build = projectPath('node_modules', 'expo-sqlite', 'web', 'wa-sqlite', 'wa-sqlite');
  const wasmBinary = readFileSync(`${build}.wasm`);
  return createRequire(build)(`${build}.js`)({ wasmBinary }).then(Factory);
}

/** A connection to a database in memory: empty, or holding the bytes of a database file. */
export async function openTestConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  const sqlite = await (loading ??= loadSqlite());
  const db = await sqlite.open_v2(':memory:');
  if (fileBytes) sqlite.deserialize(db, 'main', fileBytes);

  async function all(script: string, values: SqlValue[] = []): Promise<any[]> {
    const rows = [];
    const bound = values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    for await (const statement of sqlite.statements(db, script)) {
      if (bound.length > 0) sqlite.bind_collection(statement, bound);
      const names: string[] = sqlite.column_names(statement);
      while ((await sqlite.step(statement)) === SQLITE_ROW) {
        const row = sqlite.row(statement);
        rows.push(Object.fromEntries(names.map((name, index) => [name, row[index]])));
      }
    }
    return rows;
  }

  return {
    all,
    exec: async (script) => void (await all(script)),
    run: async (statement, values) => void (await all(statement, values)),
    first: async (statement, values) => (await all(statement, values))[0] ?? null,
    fileBytes: () => sqlite.serialize(db, 'main').slice(),
  };
}

export const createTestDatabase = (): Database => createDatabase(openTestConnection);
