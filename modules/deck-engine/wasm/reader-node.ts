// Opens files by path, for the command-line tools and tests. It writes no index beside them: they
// are not the app's own copies.
import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { buildWasm } from '../../../scripts/lib/build-wasm';
import { READER_WASM } from '../../../scripts/lib/reader-wasm';
import { EngineError } from '../src/engine-error';
import type { FileInspector } from '../src/host';
import { WasmReader } from './reader';
import { createInspector } from './reader-inspector';

let compiled: Promise<WebAssembly.Module> | undefined;

export function readerModule(): Promise<WebAssembly.Module> {
  compiled ??= buildWasm(READER_WASM).then(async (path) =>
    WebAssembly.compile(await readFile(path)),
  );
  return compiled;
}

/** Rejects with an `EngineError`. */
export async function openAudioFile(path: string): Promise<WasmReader> {
  const module = await readerModule();
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new EngineError('not-found');
  const descriptor = openSync(path, 'r');
  const close = (): void => closeSync(descriptor);
  const reader = WasmReader.open(module, {
    size: stats.size,
    read: (offset, into) => readSync(descriptor, into, 0, into.length, offset),
    close,
  });
  if (reader) return reader;
  close();
  throw new EngineError('unsupported');
}

export async function createNodeInspector(): Promise<FileInspector> {
  return createInspector(await readerModule(), openAudioFile);
}
