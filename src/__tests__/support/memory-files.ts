import type { Files, PickedFile } from '@/services/files';

const COPY_CHUNK_BYTES = 4096;

/** Storage in memory. `stored` is what it holds, and `pick` stands for the system picker. */
export function createMemoryFiles(stored = new Map<string, Uint8Array>()) {
  const outside = new Map<string, Uint8Array>();

  function put(path: string, bytes: Uint8Array) {
    if (usedBytes() - (stored.get(path)?.length ?? 0) + bytes.length > files.capacityBytes) {
      throw new Error('No space left on device');
    }
    stored.set(path, bytes);
  }
  const usedBytes = () => [...stored.values()].reduce((sum, bytes) => sum + bytes.length, 0);

  const files = {
    stored,
    capacityBytes: Infinity,
    pick(name: string, bytes: Uint8Array): PickedFile {
      const uri = `picked:${outside.size}`;
      outside.set(uri, bytes);
      return { name, sizeBytes: bytes.length, uri };
    },

    engineUri: (path) => `memory:${path}`,
    imageUrl: async (path) => `memory:${path}`,
    freeBytes: async () => files.capacityBytes - usedBytes(),
    stat: async (path) => (stored.has(path) ? { sizeBytes: stored.get(path).length } : null),
    list: async (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)),
    async read(path, offset, length) {
      if (!stored.has(path)) throw new Error(`No such file: ${path}`);
      return stored.get(path).slice(offset, offset + length);
    },
    write: async (path, bytes) => put(path, bytes.slice()),
    append: async (path, bytes) =>
      put(path, new Uint8Array(Buffer.concat([stored.get(path) ?? new Uint8Array(), bytes]))),
    async copyIn(source, path, { signal, onProgress }) {
      const bytes = outside.get(source.uri);
      put(path, new Uint8Array());
      for (let copied = 0; copied < bytes.length;) {
        signal.throwIfAborted();
        copied = Math.min(bytes.length, copied + COPY_CHUNK_BYTES);
        put(path, new Uint8Array(bytes.buffer, bytes.byteOffset, copied));
        onProgress(copied);
      }
    },
    remove: async (path) => void stored.delete(path),
  } satisfies Files & Record<string, unknown>;
  return files;
}
