import { instantiate, type WithMemory } from './instantiate';

/** The functions of reader-exports.cpp. Pointers are offsets into `memory`. */
interface ReaderExports extends WithMemory {
  bytes(count: number): number;
  samples(count: number): number;
  open(fileBytes: number): number;
  format(): number;
  sampleRate(): number;
  frames(): number;
  read(firstFrame: number, frames: number, planar: number): void;
  mixToStereo(interleaved: number, channels: number, frames: number, planar: number): void;
  startFeatures(sampleRate: number): void;
  feedFeatures(planar: number, frames: number): void;
  finishFeatures(): void;
  takeFeatures(): number;
}

/** One instance of the reader module. Its memory grows, so a view holds only until the next call. */
export class ReaderInstance {
  readonly wasm: ReaderExports;

  constructor(
    module: WebAssembly.Module,
    read: (offset: number, into: Uint8Array) => number = () => 0,
  ) {
    this.wasm = instantiate<ReaderExports>(module, {
      readBytes: (offset: number, pointer: number, count: number) =>
        read(offset, new Uint8Array(this.wasm.memory.buffer, pointer, count)),
    });
  }

  bytes(count: number): Uint8Array<ArrayBuffer> {
    const pointer = this.wasm.bytes(count);
    return new Uint8Array(this.wasm.memory.buffer, pointer, count);
  }

  samples(count: number): Float32Array<ArrayBuffer> {
    const pointer = this.wasm.samples(count);
    return new Float32Array(this.wasm.memory.buffer, pointer, count);
  }

  text(pointer: number): string {
    const bytes = new Uint8Array(this.wasm.memory.buffer, pointer);
    return new TextDecoder().decode(bytes.subarray(0, bytes.indexOf(0)));
  }
}
