/** The files that `buildWebEngine` writes into this folder of the site. */
export const ENGINE_FOLDER = 'engine';

export const ENGINE_FILES = {
  worklet: 'deck.worklet.js',
  worker: 'reader.worker.js',
  core: 'core.wasm',
  reader: 'reader.wasm',
  silence: 'silence.wav',
} as const;

export const engineUrl = (file: keyof typeof ENGINE_FILES): string =>
  `/${ENGINE_FOLDER}/${ENGINE_FILES[file]}`;

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new DOMException(`${url} is not on the server`, 'NotFoundError');
  return response.blob();
}

export const fetchBytes = async (url: string): Promise<ArrayBuffer> =>
  (await fetchBlob(url)).arrayBuffer();
