import { describe, expect, test } from 'vitest';

import { amplitudeAt, onsetsMs, rms, slice } from '../../../e2e/support/sound-measures';
import { synthesise, tone } from '../../../scripts/lib/synth-music';
import { sharpness, toDb } from '../lab/fidelity';
import { at, hear, OUTPUT_RATE, playFrom, spin } from '../lab/studio';
import { COLOR_KINDS } from '../src/types';
import { createLiveDeck } from './support/live-deck';
import { bass, CLICK, hiss, largestDifference, peak } from './support/sounds';

const BANDS_HZ = [70, 800, 8000];
const chord = synthesise({ seconds: 3 }, (time) =>
  BANDS_HZ.reduce((sum, hz) => sum + 0.15 * Math.sin(2 * Math.PI * hz * time), 0),
);
const play = (track, calls, durationMs = 1000) =>
  hear(track, { durationMs, calls: [...calls, at(0, 'play')] });

async function bandsDb(...calls) {
  const heard = slice(await play(chord, calls), 400);
  return BANDS_HZ.map((hz) => toDb(amplitudeAt(heard, hz) / 0.15));
}

describe.each([0, 1, 2])('EQ band %i', (band) => {
  const set = (db) => at(0, 'setEq', ...BANDS_HZ.map((_, index) => (index === band ? db : 0)));

  test('is killed at its minimum, and the others stay', async () => {
    const levels = await bandsDb(set(-24));
    expect(levels.splice(band, 1)[0]).toBeLessThan(-60);
    for (const db of levels) expect(Math.abs(db)).toBeLessThan(0.1);
  });

  test.each([-12, 6])('moves by %i dB', async (db) => {
    expect((await bandsDb(set(db)))[band]).toBeCloseTo(db, 1);
  });
});

test('the filter takes the highs to the left and the lows to the right', async () => {
  const [left, right] = [
    await bandsDb(at(0, 'setFilter', -0.5)),
    await bandsDb(at(0, 'setFilter', 0.5)),
  ];
  expect([left[2], right[0]].map((db) => db < -30)).toEqual([true, true]);
  expect([left[0], right[2]].map((db) => Math.abs(db) < 1)).toEqual([true, true]);
});

test('EQ still applies under a scratch', async () => {
  const [low, mid] = await bandsDb(at(0, 'setEq', -24, 0, 0), ...spin(0, 1));
  expect([low < -60, Math.abs(mid) < 1]).toEqual([true, true]);
});

describe('colour', () => {
  const burst = synthesise({ seconds: 3 }, (time) =>
    Math.abs(time - 0.22) < 0.02 ? 0.6 * Math.sin(5000 * time) : 0,
  );
  const sine = tone({ hz: 500, seconds: 2 });
  const impurity = (heard) =>
    Math.sqrt(Math.max(0, rms(heard) ** 2 - amplitudeAt(heard, 500) ** 2 / 2));

  test('echo repeats a sound, evenly and ever softer', async () => {
    const heard = await play(burst, [at(0, 'setColor', 'echo', 1)], 1200);
    expect(onsetsMs(heard, 0.05).map(Math.round)).toEqual([200, 575, 950]);
    expect(peak(slice(heard, 900))).toBeLessThan(0.6 * peak(slice(heard, 500, 900)));
  });

  test('reverb leaves an unbroken tail that dies away', async () => {
    const heard = await play(burst, [at(0, 'setColor', 'reverb', 1)], 2000);
    const tail = [400, 700, 1000, 1300].map((ms) => rms(slice(heard, ms, ms + 100)));
    expect(tail.at(-1)).toBeGreaterThan(1e-4);
    expect(tail).toEqual(tail.toSorted((a, b) => b - a));
  });

  test('noise grows with the knob, and stops with the music', async () => {
    const withNoise = (wet) => play(sine, [at(0, 'setColor', 'noise', wet), at(600, 'pause')]);
    const [half, full] = [await withNoise(0.5), await withNoise(1)];
    expect(impurity(slice(full, 200, 600))).toBeGreaterThan(0.08);
    expect(impurity(slice(full, 200, 600)) / impurity(slice(half, 200, 600))).toBeCloseTo(2, 0);
    expect(peak(slice(full, 950))).toBeLessThan(1e-4);
  });

  test('bitcrush leaves few levels', async () => {
    const heard = slice(await play(sine, [at(0, 'setColor', 'bitcrush', 1)]), 300);
    expect(new Set(heard.left.map((sample) => Math.round(sample * 1e4))).size).toBeLessThanOrEqual(
      17,
    );
    expect(rms(heard)).toBeGreaterThan(0.3);
  });

  test('it goes dry when the track changes', async () => {
    const calls = [at(0, 'setColor', 'noise', 1), at(200, 'load', 'other'), at(200, 'play')];
    expect(impurity(slice(await play(sine, calls), 500))).toBeLessThan(0.001);
  });
});

const JUMPS = [
  [at(100, 'setEq', -24, 6, -24), at(200, 'setEq', 2, 0, 0), at(300, 'setEq', 0, 0, 0)],
  [at(100, 'setFilter', -1), at(200, 'setFilter', 1), at(300, 'setFilter', 0)],
  [
    at(50, 'setColor', 'echo', 1),
    at(500, 'setColor', 'reverb', 1),
    at(700, 'setColor', 'reverb', 0),
  ],
];

test.each(JUMPS.map((calls) => [calls[0].call, calls]))(
  '%s can jump from end to end with no click, and back to the untouched file',
  async (_, calls) => {
    const quieter = tone({ hz: 93, seconds: 3, gain: 0.4 });
    expect(sharpness(await play(quieter, calls))).toBeLessThan(CLICK);
    const track = hiss();
    expect(largestDifference(slice(await play(track, calls, 1500), 1000), slice(track, 1000))).toBe(
      0,
    );
  },
);

test.each(COLOR_KINDS)(
  'with every band boosted and %s on, the output never clips',
  async (kind) => {
    const calls = [at(0, 'setEq', 6, 6, 6), at(0, 'setColor', kind, 0.8), ...playFrom(100)];
    const heard = slice(await hear(bass(), { durationMs: 2000, calls }), 200);
    expect(peak(heard)).toBeLessThanOrEqual(1);
    expect(heard.left.filter((sample) => Math.abs(sample) === 1).length).toBeLessThan(
      0.02 * heard.left.length,
    );
  },
);

test('a sound pad plays over the music and while paused, and can be fired again cleanly', async () => {
  const other = tone({ hz: 150, seconds: 0.4, gain: 0.3, sampleRate: OUTPUT_RATE });
  const fire = (atMs) => at(atMs, 'fireSfx', 'horn');
  const calls = [fire(0), fire(601), fire(707), at(600, 'play')];
  const heard = await hear(tone({ hz: 60, seconds: 2, gain: 0.4 }), {
    durationMs: 1100,
    calls,
    other,
  });
  expect(largestDifference(slice(heard, 0, 400), other)).toBe(0);
  expect([60, 150].map((hz) => amplitudeAt(slice(heard, 750), hz).toFixed(1))).toEqual([
    '0.4',
    '0.3',
  ]);
  expect(sharpness(heard)).toBeLessThan(CLICK);
});

test('a sound pad that failed to open is tried again, and the others are not', async () => {
  const opened = [];
  const { engine, advance } = await createLiveDeck((uri) => {
    if (opened.push(uri) === 1) throw new Error('Busy');
    return tone({ hz: 150, seconds: 0.4, gain: 0.3, sampleRate: OUTPUT_RATE });
  });
  await expect(engine.prepareSfx()).rejects.toThrow('Busy');
  await engine.prepareSfx();
  expect(opened.slice(6)).toEqual([opened[0]]);
  engine.fireSfx('horn');
  expect(amplitudeAt(advance(200), 150)).toBeCloseTo(0.3, 1);
});
