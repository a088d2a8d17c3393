// The real engine with no device and no clock: time passes only as blocks are rendered.
import { readFile } from 'node:fs/promises';

import { buildWasm } from '../../../scripts/lib/build-wasm';
import { ENGINE_WASM } from '../../../scripts/lib/engine-wasm';
import { projectPath } from '../../../scripts/lib/project';
import { createDeckEngine } from '../src/deck-engine';
import { createEmitter } from '../src/emitter';
import type { EngineHost, SourceInfo } from '../src/host';
import { PAGE_FRAMES, reportFrame } from '../src/protocol';
import type { DeckEngine } from '../src/types';
import { WasmCore } from '../wasm/core';

export interface PagedAudio {
  info: SourceInfo;
  /** The left channel and then the right, with zeros past the end. */
  read(firstFrame: number, frames: number): Float32Array;
  close(): void;
}

export interface OfflineDeck {
  engine: DeckEngine;
  core: WasmCore;
  /** Decodes every page that the core wants. */
  supplyPages(): void;
  /** Renders one block, and delivers its reports. */
  render(left: Float32Array, right: Float32Array): void;
  /** Closes the files that are still open. */
  close(): void;
}

let compiled: Promise<WebAssembly.Module> | undefined;

export async function createOfflineDeck(
  sampleRate: number,
  openFile: (uri: string) => Promise<PagedAudio>,
): Promise<OfflineDeck> {
  compiled ??= buildWasm(ENGINE_WASM).then(async (path) =>
    WebAssembly.compile(await readFile(path)),
  );
  const core = new WasmCore(await compiled, sampleRate);
  const files = new Map<number, PagedAudio>();
  const reports = createEmitter<[ArrayLike<number>, number]>();

  const host: EngineHost = {
    send: (command) => core.send(command),
    async open(sourceId, uri) {
      const file = await openFile(uri);
      files.set(sourceId, file);
      return file.info;
    },
    close(sourceId) {
      files.get(sourceId)?.close();
      files.delete(sourceId);
    },
    sfxUri: (id) => Promise.resolve(projectPath('assets', 'sfx', `${id}.wav`)),
    onReport: reports.on,
    // With no device to fail, a read that fails simply throws to whoever is rendering.
    onFailure: () => () => undefined,
  };

  return {
    engine: createDeckEngine(host),
    core,
    supplyPages() {
      for (;;) {
        core.update();
        const wanted = core.takePageRequest();
        if (!wanted) return;
        const page = files.get(wanted.sourceId)?.read(wanted.page * PAGE_FRAMES, PAGE_FRAMES);
        core.finishPage(wanted.slot, page ?? null);
      }
    },
    render(left, right) {
      core.render(left, right);
      for (let report = core.takeReport(); report; report = core.takeReport()) {
        reports.emit(report, (1000 * reportFrame(report)) / sampleRate);
      }
    },
    close: () => [...files.keys()].forEach((id) => host.close(id)),
  };
}
