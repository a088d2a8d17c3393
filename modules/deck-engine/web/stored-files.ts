/** Files by URI: `opfs:` and a path in the browser's private storage, or else one of the app's assets. */
import { SEEK_INDEX_SUFFIX } from '../src/host';
import { fetchBlob } from './assets';

const STORED = 'opfs:';

async function handleOf(uri: string, create: boolean): Promise<FileSystemFileHandle> {
  const folders = uri.slice(STORED.length).split('/');
  const name = folders.pop() ?? '';
  let folder = await navigator.storage.getDirectory();
  for (const each of folders) folder = await folder.getDirectoryHandle(each);
  return folder.getFileHandle(name, { create });
}

/** A blob takes no lock, so a file can be played, analysed and deleted at the same time. */
export async function blobAt(uri: string): Promise<Blob> {
  return uri.startsWith(STORED) ? (await handleOf(uri, false)).getFile() : fetchBlob(uri);
}

// An index only saves time, so failing to read or write one is no reason not to play.

export async function readSeekIndex(uri: string): Promise<Uint8Array | undefined> {
  if (!uri.startsWith(STORED)) return undefined;
  try {
    return new Uint8Array(await (await blobAt(uri + SEEK_INDEX_SUFFIX)).arrayBuffer());
  } catch {
    return undefined;
  }
}

export async function saveSeekIndex(uri: string, index: Uint8Array<ArrayBuffer>): Promise<void> {
  if (!uri.startsWith(STORED)) return;
  try {
    const stream = await (await handleOf(uri + SEEK_INDEX_SUFFIX, true)).createWritable();
    await stream.write(index);
    await stream.close();
  } catch (error) {
    console.warn('A seek index was not saved', error);
  }
}

/** Whether the file itself has gone, as opposed to its content being bad. */
export const isFileGone = (error: unknown): boolean =>
  error instanceof DOMException && ['NotFoundError', 'NotReadableError'].includes(error.name);
