import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { CopyOptions, Files } from './files';

const PROGRESS_INTERVAL_MS = 100;

/** iOS moves the document directory with every update, so it is looked up and never stored. */
const fileAt = (path: string): File => new File(Paths.document, path);

function fileToWrite(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Most of expo-file-system is synchronous. This turns what it throws into a rejection. */
const promised = <Result>(work: () => Result): Promise<Result> =>
  new Promise((resolve) => resolve(work()));

/**
 * The system copies off the JS thread, and reads the streams of cloud drives, which file handles
 * cannot. It neither reports progress nor stops, so the target is watched as it grows, and a
 * cancelled copy is left to end and is then removed.
 */
function copyWatched(source: File, target: File, options: CopyOptions): Promise<void> {
  const { signal, onProgress } = options;
  const watch = setInterval(
    () => onProgress(target.exists ? target.size : 0),
    PROGRESS_INTERVAL_MS,
  );
  return new Promise<void>((resolve, reject) => {
    const cancel = (): void => reject(new Error('The copy was cancelled'));
    signal.addEventListener('abort', cancel);
    source
      .copy(target)
      .finally(() => {
        signal.removeEventListener('abort', cancel);
        if (signal.aborted && target.exists) target.delete();
      })
      .then(resolve, reject);
  }).finally(() => clearInterval(watch));
}

export const files: Files = {
  engineUri: (path) => fileAt(path).uri,

  imageUrl: (path) => promised(() => fileAt(path).uri),

  freeBytes: () => promised(() => Paths.availableDiskSpace),

  stat: (path) =>
    promised(() => {
      const file = fileAt(path);
      return file.exists ? { sizeBytes: file.size } : null;
    }),

  list: (folder) =>
    promised(() => {
      const directory = new Directory(Paths.document, folder);
      return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
    }),

  read: (path, offset, length) =>
    promised(() =>
      withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    ),

  write: (path, bytes) => promised(() => fileToWrite(path).write(bytes)),

  // On iOS, `write` appends through a call that raises an uncatchable exception on a full disk.
  append: (path, bytes) =>
    promised(() => {
      const file = fileToWrite(path);
      if (!file.exists) return file.write(bytes);
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    }),

  copyIn: async (source, path, options) =>
    copyWatched(new File(source.uri), fileToWrite(path), options),

  remove: (path) =>
    promised(() => {
      const file = fileAt(path);
      if (file.exists) file.delete();
    }),
};
