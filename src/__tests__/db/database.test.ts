import { expect, test } from 'vitest';
import { createDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/schema';
import { createTrackRepository } from '@/db/track.repository';
import { createTestLibrary, makeTrack } from '../support/library';
import { createTestDatabase, openTestConnection } from '../support/sqlite';

const addList = (sql, name) =>
  sql.run(`INSERT INTO playlists VALUES (?, ?, 'playlist', 0, 0)`, [name, name]);
const listNames = async (sql) =>
  (await sql.all('SELECT name FROM playlists')).map((row) => row.name);

test('a library from a newer version is refused, and not a byte of it changes', async () => {
  const connection = await openTestConnection();
  await connection.exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = connection.fileBytes();
  const database = createDatabase(async () => connection);

  await expect(database.open()).rejects.toThrow('newer version');
  await expect(database.run('DROP TABLE future')).rejects.toThrow('newer version');
  expect(connection.fileBytes()).toEqual(before);
});

test('an upgrade that fails half way changes nothing, and can be tried again', async () => {
  const connection = await openTestConnection();
  await connection.exec('CREATE TABLE settings (inTheWay)');
  const database = createDatabase(async () => connection);

  await expect(database.open()).rejects.toThrow();
  expect(await connection.all('SELECT name FROM sqlite_master')).toEqual([{ name: 'settings' }]);
  await connection.exec('DROP TABLE settings');
  expect(await database.all('SELECT id FROM tracks')).toEqual([]);
});

test('of two saves at once, the failed one leaves nothing and the other is kept', async () => {
  const database = createTestDatabase();
  const failing = database.transaction(async (sql) => {
    await addList(sql, 'lost');
    throw new Error('disk error');
  });
  const seenBetween = listNames(database);
  const succeeding = database.transaction((sql) => addList(sql, 'kept'));

  await expect(failing).rejects.toThrow('disk error');
  await succeeding;
  expect(await seenBetween).toEqual([]);
  expect(await listNames(database)).toEqual(['kept']);
});

test('a cue cannot be saved for a track that does not exist', async () => {
  const saving = createTestDatabase().run(`INSERT INTO cue_points VALUES ('c', 'gone', 1, 0)`);
  await expect(saving).rejects.toThrow('FOREIGN KEY');
});

test('a track and its waveform come back as they were saved', async () => {
  const track = makeTrack('a', { title: `'; DROP TABLE tracks; -- 🎧`, addedAt: 1.8e12 });
  const { database } = await createTestLibrary([track]);
  const repository = createTrackRepository(database);
  const peaks = Float32Array.from({ length: 2001 }, (_, index) => Math.sin(index)).subarray(1);
  await repository.update('a', { waveformPeaks: peaks });

  expect(await repository.list()).toEqual([track]);
  expect(await repository.readPeaks('a')).toEqual(peaks);
});

test('a library read from a file can grow', async () => {
  const first = await openTestConnection();
  await createDatabase(async () => first).open();
  const second = await openTestConnection(first.fileBytes());
  await addList(second, 'long '.repeat(100_000));
  expect(await listNames(await openTestConnection(second.fileBytes()))).toHaveLength(1);
});
