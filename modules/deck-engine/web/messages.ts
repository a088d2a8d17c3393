/** What passes between the page, the AudioWorklet and the Workers. */
import type { EngineErrorCode } from '../src/engine-error';
import type { AudioInfo, SourceInfo } from '../src/host';

export const PROCESSOR_NAME = 'deck';

export interface ProcessorOptions {
  /** Bytes, because not every browser can hand a compiled module to a worklet. */
  core: ArrayBuffer;
}

/** A command for the core or, once, the line to the Worker that serves its pages. */
export type ToWorklet = number[] | MessagePort;

export type FromWorklet = 'ready' | { report: Float64Array; contextSeconds: number };

export interface PageReply {
  slot: number;
  samples: Float32Array | null;
}

/** What a reader Worker does for the page. Pages and features are known by the caller's ids. */
export interface ReaderCalls {
  /** Answers the page requests that come down this line. */
  servePages(line: MessagePort): Promise<void>;
  openPages(id: number, uri: string): Promise<SourceInfo>;
  closePages(id: number): Promise<void>;
  probe(uri: string): Promise<AudioInfo>;
  openFeatures(id: number, uri: string): Promise<SourceInfo>;
  nextFeatures(id: number): Promise<Uint8Array | null>;
  closeFeatures(id: number): Promise<void>;
}

export interface ToReader {
  call: number;
  name: keyof ReaderCalls;
  args: unknown[];
}

export type FromReader =
  | { kind: 'result'; call: number; value: unknown }
  | { kind: 'error'; call: number; code: EngineErrorCode }
  | { kind: 'unreadable'; sourceId: number; code: EngineErrorCode };
