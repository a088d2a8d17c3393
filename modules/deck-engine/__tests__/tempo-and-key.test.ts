import { expect, test } from 'vitest';

import { onsetsMs, pitchHz, rms, slice } from '../../../e2e/support/sound-measures';
import { clicks, synthesise, tone } from '../../../scripts/lib/synth-music';
import { sharpness } from '../lab/fidelity';
import { everyMs, ruler, speedAt } from '../lab/ruler';
import { at, hear, playFrom, spin } from '../lab/studio';
import { bass, CLICK, hiss, largestDifference, peak } from './support/sounds';

const pace = (rate, semitones, atMs = 0) => [
  at(atMs, 'setRate', rate),
  at(atMs, 'setPitchSemitones', semitones),
];
const centsBetween = (hz, wantedHz) => Math.abs(1200 * Math.log2(hz / wantedHz));
const PACES = [
  [0.5, 0],
  [0.93, 0],
  [1.1, 0],
  [2, 0],
  [1, -12],
  [1, -1],
  [1, 2],
  [1, 12],
  [0.7, 5],
  [1.6, -4],
  [1.37, 5],
  [2, 12],
];
/** A fourfold stretch smears a click too far to time it, but the pitch must still hold. */
const OPPOSITE_ENDS = [
  [0.5, 12],
  [2, -12],
];

test.each([...PACES, ...OPPOSITE_ENDS])(
  'at rate %f and %i semitones the pitch is within 10 cents',
  async (rate, semitones) => {
    for (const hz of [110, 440, 1318.5]) {
      const calls = [...pace(rate, semitones), at(0, 'play')];
      const heard = slice(await hear(tone({ hz, seconds: 4 }), { durationMs: 1500, calls }), 300);
      expect(centsBetween(pitchHz(heard), hz * 2 ** (semitones / 12)), `${hz} Hz`).toBeLessThan(10);
      expect(rms(heard)).toBeGreaterThan(0.2);
    }
  },
);

test.each(PACES)(
  'at rate %f and %i semitones beats fall where the playhead says',
  async (rate, semitones) => {
    const track = clicks({ bpm: 60, seconds: 13, firstBeatMs: 500 });
    const calls = [...pace(rate, semitones), at(0, 'play')];
    const heard = await hear(track, { durationMs: 12_000 / rate, calls });
    const onsets = onsetsMs(heard, peak(heard) / 3, 200);
    expect(onsets).toHaveLength(12);
    onsets.forEach((ms, beat) =>
      expect(Math.abs(ms - (500 + 1000 * beat) / rate)).toBeLessThan(20),
    );
    expect(Math.abs((onsets[11] - onsets[0]) * rate - 11_000)).toBeLessThan(11);
  },
);

test('a cue jump is heard within 10 ms, at the right pitch', async () => {
  const track = synthesise({ seconds: 10 }, (time) =>
    time < 5 ? 0 : 0.5 * Math.sin(2 * Math.PI * 1000 * time),
  );
  const calls = [...pace(1.3, -2), at(0, 'play'), at(400, 'seek', 7000)];
  const heard = await hear(track, { durationMs: 700, calls });
  expect(onsetsMs(heard)[0]).toBeLessThan(410);
  expect(centsBetween(pitchHz(slice(heard, 403, 411)), 1000 * 2 ** (-2 / 12))).toBeLessThan(10);
  for (const ms of everyMs(0, 25))
    expect(rms(slice(heard, 420 + 10 * ms, 430 + 10 * ms))).toBeGreaterThan(0.2);
});

test('moving tempo and key does not click, and neutral is the file again', async () => {
  const moves = [
    ...everyMs(0, 30).flatMap((i) => pace(1 + i / 40, 0, 100 + 16 * i)),
    ...pace(0.6, 3, 700),
    at(900, 'seek', 2000),
    ...pace(1, 0, 1200),
  ];
  const calls = [...playFrom(1000), ...moves];
  expect(sharpness(await hear(bass(), { durationMs: 1500, calls }))).toBeLessThan(CLICK);
  const track = hiss();
  const heard = slice(await hear(track, { durationMs: 1500, calls }), 1210);
  const from = track.left.findIndex(
    (sample, frame) => sample === heard.left[0] && track.left[frame + 1] === heard.left[1],
  );
  expect(largestDifference(heard, slice(track, from / 48))).toBe(0);
});

test('a touch bypasses the stretcher at once, and release returns to tempo and key', async () => {
  const calls = [...pace(1.2, 4), ...playFrom(5000), ...spin(400, -1), at(800, 'endScratch', 800)];
  expect(speedAt(await hear(ruler(), { durationMs: 500, calls }), 440)).toBeCloseTo(-1, 1);
  const heard = await hear(tone({ hz: 500, seconds: 10 }), { durationMs: 1500, calls });
  expect(pitchHz(slice(heard, 500, 800))).toBeCloseTo(500, 0);
  expect(centsBetween(pitchHz(slice(heard, 950)), 500 * 2 ** (4 / 12))).toBeLessThan(10);
});
