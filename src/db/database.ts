import { createSerial } from '@/lib/serial';
import { migrate } from './migrate';
import { atomically, type Connection, type Sql } from './sql';

export interface Database extends Sql {
  /** Opens and migrates the database. Any other call does so too, when it comes first. */
  open(): Promise<void>;
  /** All of `work` is saved, or none. It must use the `sql` it is given, or it waits forever. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/**
 * Every call waits its turn on one connection: overlapping transactions would share a commit,
 * and a read between their statements would see what may yet be rolled back.
 */
export function createDatabase(connect: () => Promise<Connection>): Database {
  const serial = createSerial();
  let connection: Connection | undefined;
  let migrated = false;

  const inTurn = <Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> =>
    serial(async () => {
      connection ??= await connect();
      if (!migrated) {
        await connection.exec('PRAGMA foreign_keys = ON');
        await migrate(connection);
        migrated = true;
      }
      return work(connection);
    });

  return {
    open: () => inTurn(() => Promise.resolve()),
    run: (statement, values) => inTurn((sql) => sql.run(statement, values)),
    all: (statement, values) => inTurn((sql) => sql.all(statement, values)),
    first: (statement, values) => inTurn((sql) => sql.first(statement, values)),
    transaction: (work) => inTurn((sql) => atomically(sql, () => work(sql))),
  };
}
