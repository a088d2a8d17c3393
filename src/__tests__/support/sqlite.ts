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
const FREE_ON_CLOSE_AND_RESIZEABLE = 3;
let loading: Promise<any> | undefined;

/** The same SQLite that the browser build runs. Its package does not export these files. */
function loadSqlite(): Promise<any> {
  const build = projectPath('node_modules', 'expo-sqlite', 'web', 'wa-sqlite', 'wa-sqlite');
  const wasmBinary = readFileSync(`${build}.wasm`);
  return createRequire(build)(`${build}.js`)({ wasmBinary }).then((wasm: any) => ({
    wasm,
    sqlite: Factory(wasm),
  }));
}

/** The package's own `deserialize` passes its 64-bit sizes wrongly, and cannot then grow the file. */
function loadFile(wasm: any, db: number, bytes: Uint8Array): void {
  const address = wasm._sqlite3_malloc(bytes.length);
  wasm.HEAPU8.set(bytes, address);
  const size = [bytes.length, 0];
  const types = ['number', 'string', ...Array(6).fill('number')];
  const values = [db, 'main', address, ...size, ...size, FREE_ON_CLOSE_AND_RESIZEABLE];
  wasm.ccall('sqlite3_deserialize', 'number', types, values);
}

/** A connection to a database in memory: empty, or holding the bytes of a database file. */
export async function openTestConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  const { wasm, sqlite } = await (loading ??= loadSqlite());
  const db = await sqlite.open_v2(':memory:');
  if (fileBytes) loadFile(wasm, db, fileBytes);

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
