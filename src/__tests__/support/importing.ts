import { EngineError } from '@deck-engine/engine-error';
import { createImporter } from '@/services/import.service';
import { createImportStore } from '@/stores/import.store';
import { MP3_FRAME_BYTES, MP3_FRAME_SAMPLES } from './tagged-files';

/** The import store over a test library. Its decoder takes what `taggedMp3` makes, and no more. */
export function createTestImport({ library, files, errors }, overrides = {}) {
  const released: string[] = [];
  const told: string[] = [];
  let pick;

  async function probe(uri: string) {
    const path = uri.replace('memory:', '');
    const start = Buffer.from(await files.read(path, 0, 3)).toString();
    if (start !== 'ID3') throw new EngineError('unsupported');
    await files.write(`${path}.index`, new Uint8Array(4));
    const { sizeBytes } = await files.stat(path);
    const frames = Math.floor(sizeBytes / MP3_FRAME_BYTES) * MP3_FRAME_SAMPLES;
    return { format: 'mp3', sampleRate: 44100, frames };
  }

  const store = createImportStore({
    picker: { pick: () => pick(), release: ({ name }) => released.push(name) },
    importFile: createImporter({
      files,
      inspector: { probe },
      library: library.getState(),
      makeArtwork: async (picture) => picture,
      ...overrides,
    }),
    inform: (message) => told.push(message),
    reportError: (message) => errors.push(message),
  });
  store.getState().setShown(true);

  /** Imports files by name, or whatever a stand-in for the picker gives. */
  async function importFiles(chosen: Record<string, Uint8Array> | (() => Promise<unknown>)) {
    pick =
      typeof chosen === 'function'
        ? chosen
        : async () => Object.entries(chosen).map(([name, bytes]) => files.pick(name, bytes));
    await store.getState().start();
    return store.getState().items;
  }

  return { store, importFiles, released, told };
}
