import type { FeatureStream, FileInspector } from '../src/host';
import { PAGE_FRAMES } from '../src/protocol';
import type { AudioSource } from './reader';
import { ReaderInstance } from './reader-instance';

/** Long enough that the calls cost nothing, short enough that a probe soon gets its turn. */
const SECONDS_PER_PULL = 8;

function streamFeatures(module: WebAssembly.Module, source: AudioSource): FeatureStream {
  const { sampleRate, frames } = source.info;
  const instance = new ReaderInstance(module);
  instance.wasm.startFeatures(sampleRate);
  let fed = 0;

  async function next(): Promise<Uint8Array | null> {
    if (fed === frames) return null;
    const until = Math.min(frames, fed + SECONDS_PER_PULL * sampleRate);
    while (fed < until) {
      const count = Math.min(PAGE_FRAMES, until - fed);
      const planar = await source.read(fed, count);
      const shared = instance.samples(planar.length);
      shared.set(planar);
      instance.wasm.feedFeatures(shared.byteOffset, count);
      fed += count;
    }
    if (fed === frames) instance.wasm.finishFeatures();
    return instance.bytes(instance.wasm.takeFeatures()).slice();
  }

  return { sampleRate, frames, next, close: () => source.close() };
}

/** The inspector of the browser's Worker and of Node, which differ only in how they open a file. */
export function createInspector(
  module: WebAssembly.Module,
  open: (uri: string) => Promise<AudioSource>,
): FileInspector {
  return {
    async probe(uri) {
      const source = await open(uri);
      source.close();
      return source.info;
    },
    openFeatures: async (uri) => streamFeatures(module, await open(uri)),
  };
}
