// Plays calls through the real engine on sounds held in memory. The tests, the benchmarks and the
// plot in the docs all measure the engine through this folder.
import type { Sound } from '../../../scripts/lib/wav-file';
import type { PagedAudio } from '../node/offline-deck';
import { playScript, type ScriptCall } from '../node/play-script';
import type { DeckEngine } from '../src/types';

export const OUTPUT_RATE = 48000;

export function at<Name extends keyof DeckEngine>(
  atMs: number,
  call: Name,
  ...args: Parameters<DeckEngine[Name]>
): ScriptCall {
  return { atMs, call, args };
}

export const playFrom = (positionMs: number): ScriptCall[] => [
  at(0, 'seek', positionMs),
  at(0, 'play'),
];

/** Holds the record and turns it at a constant speed. */
export const spin = (atMs: number, speed: number): ScriptCall[] => [
  at(atMs, 'beginScratch', atMs),
  at(atMs, 'scratch', speed),
];

export function paged({ sampleRate, left, right }: Sound): PagedAudio {
  return {
    info: { sampleRate, frames: left.length },
    read(firstFrame, frames) {
      const page = new Float32Array(2 * frames);
      page.set(left.subarray(firstFrame, firstFrame + frames));
      page.set(right.subarray(firstFrame, firstFrame + frames), frames);
      return page;
    },
    close: () => undefined,
  };
}

export interface Take {
  durationMs: number;
  calls: ScriptCall[];
  blockFrames?: number;
  sampleRate?: number;
  /** What any other URI opens as. */
  other?: Sound;
}

export function hear(track: Sound, { other = track, ...take }: Take): Promise<Sound> {
  const script = { file: 'track', sampleRate: OUTPUT_RATE, blockFrames: 128, ...take };
  return playScript(script, (uri) => Promise.resolve(paged(uri === 'track' ? track : other)));
}
