// The audio thread. The core also answers between blocks, so a seek asks for its page at once, and
// a deck that the browser has not yet allowed to sound is loaded and ready.
import { reportFrame } from '../src/protocol';
import { WasmCore } from '../wasm/core';
import {
  PROCESSOR_NAME,
  type FromWorklet,
  type PageReply,
  type ProcessorOptions,
  type ToWorklet,
} from './messages';

declare const sampleRate: number;
declare const currentFrame: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: unknown): void;

class DeckProcessor extends AudioWorkletProcessor {
  private readonly core: WasmCore;
  private pages: MessagePort | null = null;
  private renderedFrames = 0;
  /** Where the core's frame 0 lies on the context's clock. */
  private originFrame = currentFrame;

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super();
    this.core = new WasmCore(new WebAssembly.Module(processorOptions.core), sampleRate);
    this.port.onmessage = ({ data }: MessageEvent<ToWorklet>) => {
      if (Array.isArray(data)) this.core.send(data);
      else this.takePagesFrom(data);
      this.core.update();
      this.passOn();
    };
    this.post('ready');
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const [left, right] = outputs[0] ?? [];
    if (!left || !right) return true;
    this.originFrame = currentFrame - this.renderedFrames;
    this.core.render(left, right);
    this.renderedFrames += left.length;
    this.passOn();
    return true;
  }

  private takePagesFrom(line: MessagePort): void {
    this.pages = line;
    line.onmessage = ({ data }: MessageEvent<PageReply>) => {
      this.core.finishPage(data.slot, data.samples);
      this.core.update();
      this.passOn();
    };
  }

  private passOn(): void {
    const { core, pages } = this;
    for (let wanted; pages && (wanted = core.takePageRequest());) pages.postMessage(wanted);
    for (let report; (report = core.takeReport());) {
      this.post({ report, contextSeconds: (this.originFrame + reportFrame(report)) / sampleRate });
    }
  }

  private post(message: FromWorklet): void {
    this.port.postMessage(message);
  }
}

registerProcessor(PROCESSOR_NAME, DeckProcessor);
