import { expect, test } from 'vitest';

import { onsetsMs, slice } from '../../../e2e/support/sound-measures';
import { clicks } from '../../../scripts/lib/synth-music';
import { sharpness } from '../lab/fidelity';
import { finger } from '../lab/finger';
import { positionAt, ruler } from '../lab/ruler';
import { at, hear, playFrom } from '../lab/studio';
import { createLiveDeck } from './support/live-deck';
import { bass, CLICK, hiss, largestDifference, peak } from './support/sounds';

const loop = (atMs = 0) => at(atMs, 'startLoop', 2000, 2500);

test('the fortieth pass of a loop is the file, to the frame, from its first beat', async () => {
  const track = hiss();
  const heard = await hear(track, { durationMs: 20_000, calls: [...playFrom(2000), loop()] });
  expect(largestDifference(slice(heard, 19_500, 19_996), slice(track, 2000))).toBe(0);
});

test('setting a long loop never makes the music wait for its far end', async () => {
  const track = hiss();
  const { engine, advance } = await createLiveDeck(() => track);
  await engine.load('track');
  engine.play();
  advance(400);
  engine.startLoop(400, 8400);
  expect(largestDifference(advance(200, { starved: true }), slice(track, 400))).toBe(0);
});

test('a loop that lies ahead is played into, and one far behind is jumped to', async () => {
  const ahead = await hear(ruler(), { durationMs: 2000, calls: [...playFrom(1000), loop()] });
  expect([500, 1700].map((ms) => Math.round(positionAt(ahead, ms)))).toEqual([1500, 2200]);
  const behind = await hear(ruler(), { durationMs: 300, calls: [...playFrom(9100), loop()] });
  expect(positionAt(behind, 200)).toBeCloseTo(2200, 1);
});

test('a loop closed just behind the playhead keeps the beat', async () => {
  const heard = await hear(ruler(), { durationMs: 900, calls: [...playFrom(2000), loop(560)] });
  expect(positionAt(heard, 800)).toBeCloseTo(2300, 1);
});

test('a loop that is shortened keeps the beat', async () => {
  const calls = [...playFrom(2000), at(0, 'startLoop', 2000, 4000), loop(1360)];
  expect(positionAt(await hear(ruler(), { durationMs: 1800, calls }), 1700)).toBeCloseTo(2200, 1);
});

test('switching it off plays on from the same spot', async () => {
  const calls = [...playFrom(2000), loop(), at(1200, 'stopLoop')];
  expect(positionAt(await hear(ruler(), { durationMs: 2100, calls }), 2000)).toBeCloseTo(3000, 1);
});

test.each([1, 1.4])('its seam, start and stop do not click at rate %f', async (rate) => {
  const calls = [
    at(0, 'setRate', rate),
    ...playFrom(2000),
    at(100, 'startLoop', 2000, 2205),
    at(818, 'stopLoop'),
    at(1000, 'startLoop', 300, 377),
    at(1300, 'stopLoop'),
  ];
  expect(sharpness(await hear(bass(), { durationMs: 1500, calls }))).toBeLessThan(CLICK);
});

test.each([0.6, 1.5])('it keeps its beats at rate %f', async (rate) => {
  const track = clicks({ bpm: 120, seconds: 5, firstBeatMs: 250 });
  const calls = [at(0, 'setRate', rate), ...playFrom(2000), loop()];
  const heard = await hear(track, { durationMs: 10_000 / rate, calls });
  const onsets = onsetsMs(heard, peak(heard) / 3, 150);
  expect(onsets).toHaveLength(20);
  expect(Math.abs(onsets[19] - 9750 / rate)).toBeLessThan(20);
});

test.each([1, -1])(
  'scratching over its edge wraps, and is not taken for travel (%i×)',
  async (speed) => {
    const moves = finger({ stroke: (ms) => speed * ms, downMs: 100, untilMs: 1500 });
    const heard = await hear(ruler(), {
      durationMs: 1800,
      calls: [at(0, 'seek', 2250), loop(), ...moves],
    });
    expect(Math.abs(positionAt(heard, 1225) - (2250 + speed * 100))).toBeLessThan(5);
    expect(peak(slice(heard, 1620))).toBe(0);
  },
);
