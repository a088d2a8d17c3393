// What every `DeckEngine` must do. It imports no test runner, so that the phone host runs it too.
import type { DeckEngine, NextTrack } from '../../src/types';

export const CONTRACT_TRACK_MS = 4000;

/** A fresh engine for each case. */
export interface ContractRig {
  engine: DeckEngine;
  /** Two playable files of `CONTRACT_TRACK_MS` each, one that is not audio and one that is absent. */
  uris: { first: string; second: string; corrupt: string; missing: string };
  /** Lets this much audio time pass, and resolves once the engine's reports of it have arrived. */
  advance(ms: number): Promise<void>;
}

/** The stand-in moves in steps of 50 ms, and a host may wait a few blocks for a page. */
const TOLERANCE_MS = 120;

function same(what: string, actual: unknown, expected: unknown) {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`${what}: expected ${wanted}, got ${got}`);
}

function isNear({ engine }: ContractRig, expectedMs: number, toleranceMs = TOLERANCE_MS) {
  const { positionMs } = engine.position();
  if (Math.abs(positionMs - expectedMs) <= toleranceMs) return;
  throw new Error(`position: expected ${expectedMs} ms, got ${positionMs}`);
}

function eventsOf({ engine }: ContractRig) {
  const events: string[] = [];
  engine.onAdvanced((tag) => events.push(tag));
  engine.onEnded(() => events.push('ended'));
  return events;
}

async function playFrom({ engine, uris }: ContractRig, startMs: number) {
  await engine.load(uris.first, { startMs });
  engine.play();
}

function second({ uris }: ContractRig, mixSeconds: number): NextTrack {
  const sound = { rate: 1, pitchSemitones: 0, eqLowDb: 0, eqMidDb: 0, eqHighDb: 0, filter: 0 };
  return { uri: uris.second, tag: 'second', sound, mixSeconds };
}

export const CONTRACT: Record<string, (rig: ContractRig) => Promise<void>> = {
  async 'a loaded track waits, paused, where it was asked to start'(rig) {
    await rig.engine.load(rig.uris.first, { startMs: 1500 });
    await rig.advance(300);
    isNear(rig, 1500, 0.1);
    same('playing', rig.engine.position().playing, false);
  },

  async 'play runs on at the tempo, and pause holds the place'(rig) {
    await playFrom(rig, 0);
    await rig.advance(500);
    rig.engine.setRate(2);
    await rig.advance(500);
    rig.engine.pause();
    await rig.advance(500);
    isNear(rig, 1500);
  },

  async 'a seek while paused shows at once, holds, and stays within the track'(rig) {
    await rig.engine.load(rig.uris.first);
    rig.engine.seek(2500);
    isNear(rig, 2500, 0.1);
    await rig.advance(200);
    isNear(rig, 2500, 0.1);
    rig.engine.seek(1e9);
    await rig.advance(200);
    isNear(rig, CONTRACT_TRACK_MS, 0.1);
  },

  async 'a bad file is refused by name and the music plays on'(rig) {
    await playFrom(rig, 1000);
    const refusal = (uri: string) => rig.engine.load(uri).catch((error: Error) => error.message);
    same('corrupt', await refusal(rig.uris.corrupt), 'Unsupported on this device');
    same('missing', await refusal(rig.uris.missing), 'File not found');
    await rig.advance(500);
    isNear(rig, 1500);
  },

  async 'of two overlapping loads the later one wins'(rig) {
    await Promise.all([
      rig.engine.load(rig.uris.first, { startMs: 1000 }),
      rig.engine.load(rig.uris.second, { startMs: 3000 }),
    ]);
    await rig.advance(100);
    isNear(rig, 3000, 0.1);
  },

  async 'the last track ends once, and play starts it again'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 3700);
    await rig.advance(800);
    same('events', events, ['ended']);
    same('playing', rig.engine.position().playing, false);
    rig.engine.play();
    await rig.advance(500);
    isNear(rig, 500);
  },

  async 'the next track follows by itself'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 3500);
    await rig.engine.setNext(second(rig, 0));
    await rig.advance(1000);
    same('events', events, ['second']);
    isNear(rig, 500);
  },

  async 'a next track that was withdrawn does not play'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 3500);
    await Promise.all([rig.engine.setNext(second(rig, 0)), rig.engine.setNext(null)]);
    await rig.advance(1000);
    same('events', events, ['ended']);
  },

  async 'a mix starts when its length is left, and is over when that has passed'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 2500);
    await rig.engine.setNext(second(rig, 1));
    await rig.advance(300);
    same('events', events, []);
    await rig.advance(700);
    same('events', events, ['second']);
    same('half way', Math.abs((rig.engine.position().mix ?? 0) - 0.5) < 0.15, true);
    await rig.advance(700);
    same('mix', rig.engine.position().mix, null);
  },

  async 'a loop repeats and postpones the mix, and a seek outside ends it'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 3000);
    rig.engine.startLoop(3000, 3600);
    await rig.engine.setNext(second(rig, 2));
    await rig.advance(1500);
    isNear(rig, 3300);
    same('events', events, []);
    rig.engine.seek(100);
    await rig.advance(100);
    same('loop', rig.engine.position().loop, null);
  },

  async 'startTransition mixes at once, even out of a held loop'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 1000);
    rig.engine.startLoop(1000, 1500);
    rig.engine.beginScratch(0);
    await rig.engine.startTransition(rig.uris.second, 2, second(rig, 0));
    await rig.advance(500);
    same('events', events, ['second']);
    const { motion, loop } = rig.engine.position();
    same('deck', { motion, loop }, { motion: 'motor', loop: null });
    isNear(rig, 500);
  },

  async 'a scratch moves a paused track by the finger and leaves it paused'(rig) {
    await rig.engine.load(rig.uris.first, { startMs: 2000 });
    rig.engine.beginScratch(0);
    for (let step = 1; step <= 10; step++) {
      await rig.advance(16);
      rig.engine.moveScratch(-20 * step, 16 * step);
    }
    await rig.advance(300);
    rig.engine.endScratch(460);
    await rig.advance(300);
    isNear(rig, 1800, 0.1);
    same('playing', rig.engine.position().playing, false);
  },

  async 'a drag to the very end keeps the track until it is let go'(rig) {
    const events = eventsOf(rig);
    await playFrom(rig, 1000);
    rig.engine.beginScrub();
    rig.engine.moveScrub(CONTRACT_TRACK_MS);
    await rig.advance(500);
    same('events', events, []);
    rig.engine.endScrub(2000, 7);
    await rig.advance(500);
    isNear(rig, 2500);
    same('scrubId', rig.engine.position().scrubId, 7);
  },

  async 'a jump during a glide wins'(rig) {
    await rig.engine.load(rig.uris.first);
    rig.engine.beginScrub();
    rig.engine.seek(500);
    rig.engine.endScrub(3000, 1);
    await rig.advance(200);
    isNear(rig, 500, 0.1);
  },

  async 'a drag that outlives its track does not seek the new one'(rig) {
    await playFrom(rig, 1000);
    rig.engine.beginScrub();
    await rig.engine.load(rig.uris.second);
    rig.engine.endScrub(3000, 1);
    await rig.advance(200);
    isNear(rig, 0, 0.1);
  },
};
