import { UserError } from '@/domain/user-error';
import { MIGRATIONS } from './schema';
import { atomically, type Connection } from './sql';

/** Brings the database up to this release, whole or not at all. A newer one is left untouched. */
export async function migrate(connection: Connection): Promise<void> {
  const row = await connection.first<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UserError(
      'Your library was saved by a newer version of this app. Update the app to open it. ' +
        'Nothing has been changed.',
    );
  }
  if (version === MIGRATIONS.length) return;
  await atomically(connection, async () => {
    for (const script of MIGRATIONS.slice(version)) await connection.exec(script);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
