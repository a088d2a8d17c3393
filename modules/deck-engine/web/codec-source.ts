import {
  ADTS,
  AudioSampleSink,
  BlobSource,
  Input,
  MP4,
  OGG,
  QTFF,
  type AudioSample,
  type InputAudioTrack,
} from 'mediabunny';

import { EngineError } from '../src/engine-error';
import type { AudioInfo } from '../src/host';
import type { AudioSource } from '../wasm/reader';
import { ReaderInstance } from '../wasm/reader-instance';
import { timelineOf, type Timeline } from './codec-timeline';
import { isFileGone } from './stored-files';

const CACHE_BYTES = 1 << 20;
/** As many as `mixToStereo` takes. */
const MOST_CHANNELS = 8;

interface Block {
  firstFrame: number;
  frames: number;
  planar: Float32Array;
}

async function formatOf(input: Input, track: InputAudioTrack): Promise<string> {
  const container = await input.getFormat();
  if (container === OGG) return (await track.getCodec()) === 'opus' ? 'opus' : 'ogg';
  return container === ADTS ? 'aac' : 'm4a';
}

/** AAC, Vorbis and Opus through WebCodecs. Samples are placed by their timestamps. */
export class CodecSource implements AudioSource {
  static async open(module: WebAssembly.Module, blob: Blob): Promise<CodecSource> {
    const source = new BlobSource(blob, { maxCacheSize: CACHE_BYTES });
    const input = new Input({ source, formats: [MP4, QTFF, OGG, ADTS] });
    try {
      const track = await input.getPrimaryAudioTrack();
      if (!track || !(await track.canDecode())) throw new EngineError('unsupported');
      const sink = new AudioSampleSink(track);
      const timeline = await timelineOf(track, blob);
      // Only decoding tells the true rate: HE-AAC comes out at twice what its header may say.
      for await (const sample of sink.samples()) {
        const { sampleRate, numberOfChannels } = sample;
        sample.close();
        const frames = Math.round((timeline.endSeconds - timeline.startSeconds) * sampleRate);
        if (frames <= 0 || numberOfChannels > MOST_CHANNELS) break;
        const info = { format: await formatOf(input, track), sampleRate, frames };
        return new CodecSource(info, input, sink, timeline, new ReaderInstance(module));
      }
      throw new EngineError('unsupported');
    } catch (error) {
      input.dispose();
      throw error;
    }
  }

  /** The running decoder, which is kept while each read follows on from the last. */
  private samples: AsyncGenerator<AudioSample, void> | null = null;
  private block: Block | null = null;
  private nextFrame = 0;

  private constructor(
    readonly info: AudioInfo,
    private readonly input: Input,
    private readonly sink: AudioSampleSink,
    private readonly timeline: Timeline,
    private readonly mixer: ReaderInstance,
  ) {}

  async read(firstFrame: number, frames: number): Promise<Float32Array<ArrayBuffer>> {
    const planar = new Float32Array(2 * frames);
    const end = Math.min(firstFrame + frames, this.info.frames);
    if (firstFrame !== this.nextFrame) this.stop();
    this.nextFrame = end;
    try {
      while (firstFrame < end) {
        const block = (this.block ??= await this.decodeBlock(firstFrame));
        if (!block) break;
        const from = Math.max(firstFrame - block.firstFrame, 0);
        const to = Math.min(end - block.firstFrame, block.frames);
        for (let side = 0; side < 2 && from < to; side++) {
          const part = block.planar.subarray(side * block.frames + from, side * block.frames + to);
          planar.set(part, side * frames + block.firstFrame + from - firstFrame);
        }
        if (block.firstFrame + block.frames >= end) break;
        this.block = null;
      }
    } catch (error) {
      this.stop();
      // Damage silences the rest of this range, and the next read starts a fresh decoder.
      if (isFileGone(error)) throw error;
    }
    return planar;
  }

  close(): void {
    this.stop();
    this.input.dispose();
  }

  private async decodeBlock(fromFrame: number): Promise<Block | null> {
    const { sampleRate } = this.info;
    const { startSeconds, preRollSeconds } = this.timeline;
    this.samples ??= this.sink.samples(startSeconds + fromFrame / sampleRate - preRollSeconds);
    const { value: sample } = await this.samples.next();
    if (!sample) return null;
    const { numberOfFrames: frames, numberOfChannels: channels, timestamp } = sample;
    const shared = this.mixer.samples((channels + 2) * frames);
    const stereo = shared.subarray(channels * frames);
    sample.copyTo(shared, { planeIndex: 0, format: 'f32' });
    sample.close();
    this.mixer.wasm.mixToStereo(shared.byteOffset, channels, frames, stereo.byteOffset);
    const firstFrame = Math.round((timestamp - startSeconds) * sampleRate);
    return { firstFrame, frames, planar: stereo.slice() };
  }

  private stop(): void {
    void this.samples?.return();
    this.samples = null;
    this.block = null;
  }
}
