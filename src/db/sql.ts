/** Booleans are stored as 1 and 0, and are read back as those numbers. */
export type SqlValue = string | number | boolean | Uint8Array | null;

/** Statements with `?` placeholders. */
export interface Sql {
  run(statement: string, values?: SqlValue[]): Promise<void>;
  /** Never select a blob with this: in the browser its bytes come back wrong. */
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  first<Row>(statement: string, values?: SqlValue[]): Promise<Row | null>;
}

export interface Connection extends Sql {
  /** Runs a script of several statements. */
  exec(script: string): Promise<void>;
}

export async function atomically<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and then refuses to do so again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
