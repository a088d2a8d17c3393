// Reads files off the main thread. The app starts two of these: one serves pages, and the other
// probes and analyses, so that neither of those can make a page late.
import type { EngineErrorCode } from '../src/engine-error';
import type { FeatureStream } from '../src/host';
import { PAGE_FRAMES } from '../src/protocol';
import type { WantedPage } from '../wasm/core';
import type { AudioSource } from '../wasm/reader';
import { createInspector } from '../wasm/reader-inspector';
import { engineUrl, fetchBytes } from './assets';
import type { FromReader, PageReply, ReaderCalls, ToReader } from './messages';
import { openSource } from './open-source';
import { isFileGone } from './stored-files';

const post = (message: FromReader): void => self.postMessage(message);
const codeOf = (error: unknown): EngineErrorCode =>
  isFileGone(error) ? 'not-found' : 'unsupported';

function createCalls(module: WebAssembly.Module): ReaderCalls {
  const inspector = createInspector(module, (uri) => openSource(module, uri));
  const sources = new Map<number, AudioSource>();
  const streams = new Map<number, FeatureStream>();

  function release(open: Map<number, { close(): void }>, id: number): Promise<void> {
    open.get(id)?.close();
    open.delete(id);
    return Promise.resolve();
  }

  async function readPage({ sourceId, page }: WantedPage): Promise<Float32Array | null> {
    try {
      return (await sources.get(sourceId)?.read(page * PAGE_FRAMES, PAGE_FRAMES)) ?? null;
    } catch (error) {
      post({ kind: 'unreadable', sourceId, code: codeOf(error) });
      await release(sources, sourceId);
      return null;
    }
  }

  return {
    servePages(line) {
      // In order, since the core asks for the most urgent page first.
      let served = Promise.resolve();
      line.onmessage = ({ data: wanted }: MessageEvent<WantedPage>) => {
        served = served.then(async () => {
          const reply: PageReply = { slot: wanted.slot, samples: await readPage(wanted) };
          line.postMessage(reply, reply.samples ? [reply.samples.buffer] : []);
        });
      };
      return served;
    },
    async openPages(id, uri) {
      const source = await openSource(module, uri);
      sources.set(id, source);
      return source.info;
    },
    closePages: (id) => release(sources, id),
    probe: (uri) => inspector.probe(uri),
    async openFeatures(id, uri) {
      const stream = await inspector.openFeatures(uri);
      streams.set(id, stream);
      return { sampleRate: stream.sampleRate, frames: stream.frames };
    },
    nextFeatures: async (id) => (await streams.get(id)?.next()) ?? null,
    closeFeatures: (id) => release(streams, id),
  };
}

const ready = fetchBytes(engineUrl('reader'))
  .then((bytes) => WebAssembly.compile(bytes))
  .then(createCalls);

async function answer({ call, name, args }: ToReader): Promise<FromReader> {
  const calls = await ready.catch(() => null);
  if (!calls) return { kind: 'error', call, code: 'unavailable' };
  try {
    const run = calls[name].bind(calls) as (...given: unknown[]) => Promise<unknown>;
    return { kind: 'result', call, value: await run(...args) };
  } catch (error) {
    return { kind: 'error', call, code: codeOf(error) };
  }
}

self.onmessage = ({ data }: MessageEvent<ToReader>) => void answer(data).then(post);
