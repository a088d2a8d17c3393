// Record ids need `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database';
import { holdTabLock } from './tab-lock';

export const database = createDatabase(async () => {
  await holdTabLock();
  const sqlite = await openDatabaseAsync('library.db');
  return {
    exec: (script) => sqlite.execAsync(script),
    run: async (statement, values = []) => void (await sqlite.runAsync(statement, values)),
    all: (statement, values = []) => sqlite.getAllAsync(statement, values),
    first: (statement, values = []) => sqlite.getFirstAsync(statement, values),
  };
});
