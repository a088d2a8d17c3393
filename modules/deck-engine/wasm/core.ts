import { MESSAGE_LENGTH, PAGE_FRAMES } from '../src/protocol';
import { instantiate, type WithMemory } from './instantiate';

interface CoreExports extends WithMemory {
  create(sampleRate: number): void;
  message(): number;
  output(): number;
  outputFrames(): number;
  send(): number;
  update(): void;
  render(frames: number): void;
  takePageRequest(): number;
  pageSamples(slot: number): number;
  finishPage(slot: number): void;
  takeReport(): number;
}

export interface WantedPage {
  sourceId: number;
  page: number;
  slot: number;
}

/** `deck::Engine` in WebAssembly. Its memory never grows once made, so views of it stay valid. */
export class WasmCore {
  private readonly wasm: CoreExports;
  private readonly message: Float64Array;
  private readonly output: [Float32Array, Float32Array];

  constructor(module: WebAssembly.Module, sampleRate: number) {
    const wasm = instantiate<CoreExports>(module);
    wasm.create(sampleRate);
    const frames = wasm.outputFrames();
    const output = new Float32Array(wasm.memory.buffer, wasm.output(), 2 * frames);
    this.wasm = wasm;
    this.message = new Float64Array(wasm.memory.buffer, wasm.message(), MESSAGE_LENGTH);
    this.output = [output.subarray(0, frames), output.subarray(frames)];
  }

  get memoryBytes(): number {
    return this.wasm.memory.buffer.byteLength;
  }

  send(command: number[]): void {
    this.message.fill(0).set(command);
    // One thread does everything here, so a full ring can simply be emptied.
    while (!this.wasm.send()) this.wasm.update();
  }

  update(): void {
    this.wasm.update();
  }

  render(left: Float32Array, right: Float32Array): void {
    const [leftOut, rightOut] = this.output;
    for (let done = 0; done < left.length; done += leftOut.length) {
      const frames = Math.min(leftOut.length, left.length - done);
      const whole = frames === leftOut.length;
      this.wasm.render(frames);
      left.set(whole ? leftOut : leftOut.subarray(0, frames), done);
      right.set(whole ? rightOut : rightOut.subarray(0, frames), done);
    }
  }

  takePageRequest(): WantedPage | null {
    if (!this.wasm.takePageRequest()) return null;
    const [sourceId = 0, page = 0, slot = 0] = this.message;
    return { sourceId, page, slot };
  }

  /** `samples` is a page of the left channel and then of the right, or null for silence. */
  finishPage(slot: number, samples: Float32Array | null): void {
    const { buffer } = this.wasm.memory;
    const page = new Float32Array(buffer, this.wasm.pageSamples(slot), 2 * PAGE_FRAMES);
    if (samples) page.set(samples);
    else page.fill(0);
    this.wasm.finishPage(slot);
  }

  takeReport(): Float64Array | null {
    return this.wasm.takeReport() ? this.message.slice() : null;
  }
}
