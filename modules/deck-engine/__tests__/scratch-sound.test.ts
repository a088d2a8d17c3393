import { describe, expect, test } from 'vitest';

import { rms, slice } from '../../../e2e/support/sound-measures';
import { tone } from '../../../scripts/lib/synth-music';
import { engineReader, toDb, worstAliasDb, worstPurityDb } from '../lab/fidelity';
import { backAndForth, finger } from '../lab/finger';
import { deviation, driftAfterStrokesMs, measureFollowing } from '../lab/following';
import { everyMs, levelAt, positionAt, ruler, speedAt } from '../lab/ruler';
import { hear, playFrom } from '../lab/studio';
import { peak } from './support/sounds';

describe.each([44100, 96000])('a %i Hz file', (sourceRate) => {
  const speeds = [0.31, -0.83, 1.19, 2.9, -6.3, 16];

  test('scratches with no audible noise or distortion', async () => {
    const sweep = { tonesHz: [613, 6007, 12_011], speeds, sourceRate };
    expect(await worstPurityDb(engineReader, sweep)).toBeGreaterThan(90);
  });

  test('does not alias at any speed', async () => {
    const sweep = { tonesHz: [1801, 4441, 9311, 17_203], speeds, sourceRate };
    expect(await worstAliasDb(engineReader, sweep)).toBeLessThan(-75);
  });
});

test('treble is kept near normal speed', async () => {
  const track = tone({ hz: 18_000, seconds: 7 });
  expect(toDb(rms(await engineReader(track, 1.02)) / rms(track))).toBeGreaterThan(-0.5);
});

describe.each([
  { touchHz: 60, stamps: 'touch', lagMs: 30, errorMs: 1.5 },
  { touchHz: 120, stamps: 'touch', lagMs: 22, errorMs: 1.5 },
  { touchHz: 60, stamps: 'arrival', lagMs: 30, errorMs: 5 },
  { touchHz: 120, stamps: 'arrival', lagMs: 22, errorMs: 5 },
  { touchHz: 500, stamps: 'touch', lagMs: 22, errorMs: 1.5 },
])('with $touchHz Hz events stamped at $stamps', ({ touchHz, stamps, lagMs, errorMs }) => {
  test.each([1.5, 6])('a %f Hz stroke is heard soon, whole and true', async (hz) => {
    const fit = await measureFollowing({ stroke: backAndForth(hz), touchHz, stamps });
    expect(fit.lagMs).toBeLessThan(lagMs);
    expect(fit.errorMs).toBeLessThan(errorMs);
    expect(Math.abs(fit.size - 1)).toBeLessThan(0.03);
  });
});

test.each([
  { stamps: 'touch', lateShare: 0, blockFrames: 128, warble: 0.06 },
  { stamps: 'touch', lateShare: 0, blockFrames: 1024, warble: 0.06 },
  { stamps: 'arrival', lateShare: 0, blockFrames: 128, warble: 0.08 },
  { stamps: 'arrival', lateShare: 0.05, blockFrames: 128, warble: 0.15 },
  { stamps: 'arrival', lateShare: 0.05, blockFrames: 1024, warble: 0.15 },
])('an even drag in whole pixels keeps an even pitch and level: %j', async (setup) => {
  const gesture = { ...setup, stroke: (ms) => 0.8 * ms, pixelMs: 1.7, downMs: 100, untilMs: 3000 };
  const calls = [...playFrom(5000), ...finger(gesture)];
  const heard = await hear(ruler(), { durationMs: 3000, calls, blockFrames: setup.blockFrames });
  const times = everyMs(600, 2990);
  expect(deviation(times.map((ms) => speedAt(heard, ms))) / 0.8).toBeLessThan(setup.warble);
  expect(Math.min(...times.map((ms) => levelAt(heard, ms)))).toBeGreaterThan(0.9);
});

test.each([128, 1024])('speed never moves in steps (%i-frame blocks)', async (blockFrames) => {
  const calls = [
    ...playFrom(5000),
    ...finger({ stroke: backAndForth(2), downMs: 100, untilMs: 2000 }),
  ];
  const heard = await hear(ruler(), { durationMs: 2000, calls, blockFrames });
  const steps = everyMs(300, 1990).map((ms) =>
    Math.abs(speedAt(heard, ms + 1) - speedAt(heard, ms)),
  );
  const audible = steps.filter((step) => !Number.isNaN(step));
  expect(audible.length).toBeGreaterThan(1500);
  expect(Math.max(...audible)).toBeLessThan(0.1);
});

test('the record moves with the first pixels, with no dead zone', async () => {
  const calls = [
    playFrom(5000)[0],
    ...finger({ stroke: (ms) => -0.5 * ms, downMs: 100, untilMs: 300 }),
  ];
  const heard = await hear(ruler(), { durationMs: 300, calls });
  expect(Math.abs(positionAt(heard, 150) - (5000 - 0.5 * 25))).toBeLessThan(3);
});

test.each([1, -2.5])(
  'a finger that stops dead from %f× goes silent without swinging back',
  async (speed) => {
    const calls = [
      ...playFrom(8000),
      ...finger({ stroke: (ms) => speed * ms, downMs: 100, untilMs: 800 }),
    ];
    const heard = await hear(ruler(), { durationMs: 1400, calls });
    const backwards = everyMs(800, 900).filter((ms) => speedAt(heard, ms) * speed < -0.01);
    expect(backwards).toEqual([]);
    expect(levelAt(heard, 875)).toBeLessThan(0.01);
    expect(peak(slice(heard, 900))).toBe(0);
  },
);

test('the sound is in the same spot after a hundred strokes', async () => {
  expect(await driftAfterStrokesMs(100, 5)).toBeLessThan(0.1);
});
