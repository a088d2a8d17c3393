import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { rms, slice } from '../../../e2e/support/sound-measures';
import { tone } from '../../../scripts/lib/synth-music';
import { COLOR_KINDS, SFX_IDS } from '../src/types';
import { createLiveDeck } from './support/live-deck';
import { NEUTRAL, peak } from './support/sounds';

const TRACK_MS = 3000;
const tracks = [8000, 44100, 48000, 96000].map((sampleRate) =>
  tone({ hz: 330, seconds: TRACK_MS / 1000, gain: 0.99, sampleRate }),
);

const oneShot = tone({ hz: 1234, seconds: 0.3 });

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
/** Mostly sensible, sometimes anything that a double can be. */
const number = (min, max) =>
  fc.oneof({ weight: 6, arbitrary: between(min, max) }, { weight: 1, arbitrary: fc.double() });
const position = number(-200, TRACK_MS + 200);
const stamp = number(0, 5000);
const gainDb = number(-30, 10);
const uri = fc.constantFrom('0', '1', '2', '3');
const sound = fc.record({
  rate: between(0.5, 2),
  pitchSemitones: between(-12, 12),
  eqLowDb: between(-24, 6),
  eqMidDb: between(-24, 6),
  eqHighDb: between(-24, 6),
  filter: between(-1, 1),
});

const ARGUMENTS = {
  load: [uri, fc.record({ startMs: position, sound })],
  unload: [],
  setNext: [fc.option(fc.record({ uri, tag: uri, sound, mixSeconds: between(0, 2) }))],
  startTransition: [uri, between(0, 3)],
  play: [],
  pause: [],
  seek: [position],
  setRate: [number(0, 3)],
  setPitchSemitones: [number(-14, 14)],
  setEq: [gainDb, gainDb, gainDb],
  setFilter: [number(-2, 2)],
  setColor: [fc.constantFrom(...COLOR_KINDS), number(-1, 2)],
  setSlip: [fc.boolean()],
  setCut: [fc.boolean()],
  setCues: [fc.array(position, { maxLength: 6 })],
  startLoop: [position, position],
  stopLoop: [],
  prepareSfx: [],
  fireSfx: [fc.constantFrom(...SFX_IDS)],
  beginScratch: [stamp],
  moveScratch: [number(-2000, 2000), stamp],
  scratch: [number(-20, 20)],
  endScratch: [stamp],
  beginScrub: [],
  moveScrub: [position],
  endScrub: [position, fc.nat()],
};

const step = fc.record({
  call: fc.oneof(
    ...Object.entries(ARGUMENTS).map(([name, args]) => fc.tuple(fc.constant(name), ...args)),
  ),
  thenMs: fc.constantFrom(0, 0, 1, 3, 17, 90),
  starved: fc.nat(9).map((n) => n === 0),
});

test('whatever is called, the sound is safe, the position in range, and play resumes', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 120, size: 'max' }),
    async (steps) => {
      const { engine, core, advance } = await createLiveDeck((name) => tracks[name] ?? oneShot);
      const memoryBytes = core.memoryBytes;
      const positions = [];
      engine.onPosition(({ positionMs, slipMs }) => positions.push(positionMs, slipMs ?? 0));
      await engine.load('1');
      engine.play();
      for (const {
        call: [name, ...args],
        thenMs,
        starved,
      } of steps) {
        if (name === 'unload') engine.unload();
        await (name === 'unload' ? engine.load('2') : engine[name](...args));
        expect(peak(advance(thenMs, { starved }))).toBeLessThanOrEqual(1);
      }

      advance(10);
      engine.endScratch(0);
      engine.endScrub(0, 0);
      engine.setCut(false);
      engine.setColor('echo', 0);
      engine.setEq(NEUTRAL.eqLowDb, NEUTRAL.eqMidDb, NEUTRAL.eqHighDb);
      engine.setFilter(0);
      engine.setRate(1);
      engine.setPitchSemitones(0);
      await engine.setNext(null);
      engine.seek(0);
      engine.play();
      expect(rms(slice(advance(600), 400))).toBeGreaterThan(0.3);
      expect(engine.position()).toMatchObject({ playing: true, motion: 'motor', rate: 1 });
      expect(positions.every((ms) => ms >= 0 && ms <= TRACK_MS)).toBe(true);
      expect(core.memoryBytes).toBe(memoryBytes);
    },
  );
  await fc.assert(property, { seed: 20, numRuns: 100 });
});
