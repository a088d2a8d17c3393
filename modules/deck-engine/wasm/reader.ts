import type { AudioInfo } from '../src/host';
import { ReaderInstance } from './reader-instance';

export interface ByteFile {
  size: number;
  /** Returns how many bytes it gave. */
  read(offset: number, into: Uint8Array): number;
  close?(): void;
}

/** An open audio file, whatever decodes it. */
export interface AudioSource {
  info: AudioInfo;
  /** `frames` of the left channel and then of the right, with silence past the end. */
  read(
    firstFrame: number,
    frames: number,
  ): Float32Array<ArrayBuffer> | Promise<Float32Array<ArrayBuffer>>;
  close(): void;
}

/** MP3, WAV, AIFF and FLAC, through the same C++ readers as on phones. */
export class WasmReader implements AudioSource {
  /** Null if the content is none of those formats. */
  static open(
    module: WebAssembly.Module,
    file: ByteFile,
    savedIndex: Uint8Array = new Uint8Array(),
  ): WasmReader | null {
    const instance = new ReaderInstance(module, (offset, into) => file.read(offset, into));
    instance.bytes(savedIndex.length).set(savedIndex);
    const indexBytes = instance.wasm.open(file.size);
    if (indexBytes < 0) return null;
    return new WasmReader(instance, file, indexBytes ? instance.bytes(indexBytes).slice() : null);
  }

  readonly info: AudioInfo;

  private constructor(
    private readonly instance: ReaderInstance,
    private readonly file: ByteFile,
    /** Present if the file had to be scanned. Passing it to the next `open` spares that. */
    readonly newIndex: Uint8Array<ArrayBuffer> | null,
  ) {
    const { wasm } = instance;
    const format = instance.text(wasm.format());
    this.info = { format, sampleRate: wasm.sampleRate(), frames: wasm.frames() };
  }

  read(firstFrame: number, frames: number): Float32Array<ArrayBuffer> {
    this.instance.wasm.read(firstFrame, frames, this.instance.samples(2 * frames).byteOffset);
    return this.instance.samples(2 * frames).slice();
  }

  close(): void {
    this.file.close?.();
  }
}
