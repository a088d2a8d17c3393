import type { DeckEngine } from '../src/types';
import { createOfflineDeck, type PagedAudio } from './offline-deck';

export interface ScriptCall {
  atMs: number;
  /** The name of a `DeckEngine` method. */
  call: string;
  args: unknown[];
}

export interface Script {
  /** Loaded, and paused at 0, before time starts. */
  file: string;
  sampleRate: number;
  blockFrames: number;
  durationMs: number;
  calls: ScriptCall[];
}

export interface Rendered {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

async function perform(engine: DeckEngine, { call, args }: ScriptCall): Promise<void> {
  if (!Object.hasOwn(engine, call)) throw new Error(`DeckEngine has no method "${call}"`);
  await (engine[call as keyof DeckEngine] as (...args: unknown[]) => unknown)(...args);
}

/** Each call is made before the first block that starts at or after its time. */
export async function playScript(
  { file, sampleRate, blockFrames, durationMs, calls }: Script,
  openFile: (uri: string) => Promise<PagedAudio>,
): Promise<Rendered> {
  const deck = await createOfflineDeck(sampleRate, openFile);
  const frames = Math.ceil((durationMs * sampleRate) / 1000);
  const [left, right] = [new Float32Array(frames), new Float32Array(frames)];
  const due = calls.toSorted((a, b) => a.atMs - b.atMs).reverse();
  try {
    await deck.engine.load(file);
    if (calls.some(({ call }) => call === 'fireSfx')) await deck.engine.prepareSfx();
    for (let frame = 0; frame < frames; frame += blockFrames) {
      for (let next; (next = due.at(-1)) && next.atMs * sampleRate <= frame * 1000; due.pop()) {
        await perform(deck.engine, next);
      }
      deck.supplyPages();
      const end = frame + blockFrames;
      deck.render(left.subarray(frame, end), right.subarray(frame, end));
    }
  } finally {
    deck.close();
  }
  return { sampleRate, left, right };
}
