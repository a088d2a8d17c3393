// Reads and writes the browser's private storage from outside the app, which has no test hooks.
import type { Page } from '@playwright/test';

import { openTestConnection } from '../../src/__tests__/support/sqlite';

/** expo-sqlite keeps a pool of files, each starting with a header that names what it holds. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, name: 'library.db\0' };

/** Chromium closes its connection on a message of 100 MB, which a large library would need. */
const MESSAGE_BYTES = 4_000_000;

type Connection = Awaited<ReturnType<typeof openTestConnection>>;

export function storedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async (pool) => {
    const paths: string[] = [];
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      if (folder.kind !== 'directory' || folder.name === pool.folder) continue;
      for await (const name of folder.keys()) paths.push(`${folder.name}/${name}`);
    }
    return paths.sort();
  }, POOL);
}

/** Removes a file behind the app's back. */
export function removeStoredFile(page: Page, path: string): Promise<void> {
  return page.evaluate(async ([folder = '', name = '']) => {
    const root = await navigator.storage.getDirectory();
    await (await root.getDirectoryHandle(folder)).removeEntry(name);
  }, path.split('/'));
}

/** Null while the app is writing, which shows as a journal or as a file that changes under us. */
function snapshot(page: Page): Promise<{ poolFile: string; base64: string } | null> {
  return page.evaluate(async (pool) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool.folder);
    try {
      const files = new Map<string, File>();
      for await (const handle of folder.values()) {
        if (handle.kind !== 'file') continue;
        const file = await handle.getFile();
        files.set(await file.slice(0, 512).text(), file);
      }
      const file = [...files].find(([header]) => header.includes(pool.name))?.[1];
      if (!file || [...files.keys()].some((header) => header.includes('-journal'))) return null;
      const reader = new FileReader();
      reader.readAsDataURL(file.slice(pool.headerBytes));
      await new Promise((resolve) => (reader.onloadend = resolve));
      if (typeof reader.result !== 'string') return null;
      return { poolFile: file.name, base64: reader.result.replace(/^.*,/, '') };
    } catch {
      return null;
    }
  }, POOL);
}

export async function openCopy(page: Page): Promise<{ poolFile: string; connection: Connection }> {
  // Two readings that agree cannot have had a write run through either of them.
  for (let before = await snapshot(page); ;) {
    const after = await snapshot(page);
    if (after && after.base64 === before?.base64) {
      const connection = await openTestConnection(Buffer.from(after.base64, 'base64'));
      return { poolFile: after.poolFile, connection };
    }
    before = after;
  }
}

export async function queryDatabase(
  page: Page,
  statement: string,
  values: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  return (await openCopy(page)).connection.all(statement, values as never[]);
}

/** Closes the app and runs SQL on its stored database. Open the app again afterwards. */
export async function rewriteDatabase(page: Page, script: string): Promise<void> {
  await page.goto('/source-hash.txt');
  const { poolFile, connection } = await openCopy(page);
  await connection.exec(script);
  const writable = await page.evaluateHandle(
    async ({ pool, poolFile }) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool.folder);
      const handle = await folder.getFileHandle(poolFile);
      // The closed app's worker lets go of the file a moment after its page has gone.
      let stream = null;
      while (!stream)
        stream = await handle.createWritable({ keepExistingData: true }).catch(() => null);
      await stream.truncate(pool.headerBytes);
      await stream.seek(pool.headerBytes);
      return stream;
    },
    { pool: POOL, poolFile },
  );
  const bytes = Buffer.from(connection.fileBytes());
  for (let at = 0; at < bytes.length; at += MESSAGE_BYTES) {
    await writable.evaluate(
      async (stream, base64) => stream.write(await (await fetch(`data:;base64,${base64}`)).blob()),
      bytes.toString('base64', at, at + MESSAGE_BYTES),
    );
  }
  await writable.evaluate((stream) => stream.close());
}
