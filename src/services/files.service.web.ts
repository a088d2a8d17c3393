import type { Files } from './files';

const folders = new Map<string, Promise<FileSystemDirectoryHandle>>();
const imageUrls = new Map<string, string>();
const lastTasks = new Map<string, Promise<unknown>>();

/** A file that is being rewritten can be neither read nor removed, so calls on one take turns. */
function inTurn<Result>(path: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTasks.get(path) ?? Promise.resolve()).then(task, task).finally(() => {
    if (lastTasks.get(path) === result) lastTasks.delete(path);
  });
  lastTasks.set(path, result);
  return result;
}

function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  const folder =
    folders.get(name) ??
    navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle(name, { create: true }));
  folders.set(name, folder);
  return folder;
}

async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const slash = path.indexOf('/');
  return [await folderNamed(path.slice(0, slash)), path.slice(slash + 1)];
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name, { create });
}

export const storedFile = async (path: string): Promise<File> => (await handleAt(path)).getFile();

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function writeTo(path: string, bytes: Uint8Array, keepExistingData: boolean): Promise<void> {
  const handle = await handleAt(path, true);
  const position = keepExistingData ? (await handle.getFile()).size : 0;
  const writable = await handle.createWritable({ keepExistingData });
  await writable.write({ type: 'write', position, data: bytes as Uint8Array<ArrayBuffer> });
  await writable.close();
}

export const files: Files = {
  engineUri: (path) => `opfs:${path}`,

  async imageUrl(path) {
    const file = await storedFile(path);
    const url = imageUrls.get(path) ?? URL.createObjectURL(file);
    imageUrls.set(path, url);
    return url;
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  stat: (path) =>
    inTurn(path, () => storedFile(path)).then((file) => ({ sizeBytes: file.size }), nullIfMissing),

  async list(folder) {
    const paths: string[] = [];
    for await (const name of (await folderNamed(folder)).keys()) paths.push(`${folder}/${name}`);
    return paths;
  },

  read: (path, offset, length) =>
    inTurn(path, async () => {
      const range = (await storedFile(path)).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    }),

  write: (path, bytes) => inTurn(path, () => writeTo(path, bytes, false)),

  append: (path, bytes) => inTurn(path, () => writeTo(path, bytes, true)),

  async copyIn(source, path, { signal, onProgress }) {
    // Without this the browser may clear the library to make room. Firefox asks the user first.
    void navigator.storage.persist();
    let copiedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        controller.enqueue(chunk);
        onProgress((copiedBytes += chunk.length));
      },
    });
    const blob = await (await fetch(source.uri)).blob();
    const writable = await (await handleAt(path, true)).createWritable();
    await blob.stream().pipeThrough(counter).pipeTo(writable, { signal });
  },

  remove: (path) =>
    inTurn(path, async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name).catch(nullIfMissing);
      const url = imageUrls.get(path);
      if (url) URL.revokeObjectURL(url);
      imageUrls.delete(path);
    }),
};
