import { describe, expect, test } from 'vitest';

import { rms, slice } from '../../../e2e/support/sound-measures';
import { sharpness } from '../lab/fidelity';
import { backAndForth, finger } from '../lab/finger';
import { everyMs, levelAt, positionAt, ruler, RULER_MS, speedAt } from '../lab/ruler';
import { at, hear, playFrom, spin } from '../lab/studio';
import { createLiveDeck } from './support/live-deck';
import { bass, CLICK, hiss, largestDifference, NEUTRAL, peak } from './support/sounds';

const scratch = (calls, durationMs = 2000, track = ruler()) =>
  hear(track, { durationMs, calls: [...playFrom(8000), ...calls] });
const flick = (speed) =>
  finger({ stroke: (ms) => speed * ms, downMs: 200, untilMs: 400, lifts: true });
const hold = [at(200, 'beginScratch', 200), at(600, 'endScratch', 600)];

describe('release', () => {
  test('a gentle one is back at tempo in 100 ms, from where the record lay', async () => {
    const heard = await scratch(hold);
    expect(speedAt(heard, 700)).toBeCloseTo(1, 2);
    expect(positionAt(heard, 700) - 8200).toBeGreaterThan(40);
    expect(positionAt(heard, 700) - 8200).toBeLessThan(100);
  });

  test('afterwards the output is the file again', async () => {
    const track = hiss(12);
    const heard = slice(await scratch(flick(0.73), 1000, track), 700);
    const from = track.left.findIndex((_, frame) =>
      [0, 1, 2].every((next) => track.left[frame + next] === heard.left[next]),
    );
    expect(largestDifference(heard, slice(track, from / 48))).toBe(0);
  });

  test.each(everyMs(0, 10))('lifting in mid-stroke never throws (phase %i)', async (phase) => {
    const untilMs = 700 + (phase * 1000) / 60;
    const stroke = backAndForth(6, 200);
    const heard = await scratch(
      finger({ stroke, downMs: 200, untilMs, lifts: true, stamps: 'arrival' }),
    );
    expect(speedAt(heard, untilMs + 135)).toBeCloseTo(1, 2);
  });

  test.each([7, -7, -16])(
    'a flick at %i× throws the record, and tempo is back within 1 s',
    async (speed) => {
      const heard = await scratch(flick(speed));
      expect(speedAt(heard, 620) / speed).toBeGreaterThan(0.3);
      expect(speedAt(heard, 1400)).toBeCloseTo(1, 2);
    },
  );

  test('a flick whose lift is delivered late still throws', async () => {
    const calls = flick(-8).map((each) =>
      each.call === 'endScratch' ? { ...each, atMs: 480 } : each,
    );
    expect(speedAt(await scratch(calls), 620)).toBeLessThan(-3);
  });

  test('a backspin can be caught', async () => {
    const heard = await scratch([...flick(-8), at(600, 'beginScratch', 600)]);
    expect(peak(slice(heard, 660))).toBe(0);
  });

  test('a fast move, a rest and then a lift throws nothing', async () => {
    const moves = flick(-8).slice(0, -1);
    const heard = await scratch([...moves, at(520, 'endScratch', moves.at(-1).args[1] + 120)]);
    expect(speedAt(heard, 630)).toBeCloseTo(1, 2);
  });

  test('play or pause pressed while held decides what happens', async () => {
    expect(peak(slice(await scratch([...hold, at(400, 'pause')]), 300))).toBe(0);
    const played = await scratch([at(100, 'pause'), ...hold, at(400, 'play')]);
    expect(peak(slice(played, 300, 600))).toBe(0);
    expect(speedAt(played, 750)).toBeCloseTo(1, 2);
  });
});

describe('slip', () => {
  test.each([hold, flick(-3), flick(-9)].map((calls) => [calls]))(
    'release returns to where the track would have been (%#)',
    async (calls) => {
      const heard = await scratch([at(0, 'setSlip', true), ...calls]);
      expect(positionAt(heard, 1800)).toBeCloseTo(9800, 1);
    },
  );

  test('it waits at the end of the track until release', async () => {
    const { engine, advance } = await createLiveDeck(() => bass(2));
    let ended = false;
    engine.onEnded(() => (ended = true));
    await engine.load('track', { startMs: 1500 });
    engine.setSlip(true);
    engine.play();
    engine.beginScratch(0);
    advance(1000);
    expect([engine.position().slipMs, ended]).toEqual([2000, false]);
    engine.endScratch(1000);
    advance(50);
    expect([engine.position().slipMs, ended]).toEqual([null, true]);
  });
});

test('cut mutes within 10 ms while the record keeps moving', async () => {
  const heard = await scratch([
    ...spin(100, -0.6),
    at(401, 'setCut', true),
    at(601, 'setCut', false),
  ]);
  expect(levelAt(heard, 411)).toBeLessThan(0.001);
  expect(levelAt(heard, 611)).toBeGreaterThan(0.999);
  expect(positionAt(heard, 700) - positionAt(heard, 300)).toBeCloseTo(-240, 1);
});

test.each(
  Object.entries({
    'a hold': hold,
    'a backspin': flick(-4.5),
    'an instant reversal': [...spin(200, 4), at(500, 'scratch', -4), at(800, 'endScratch', 800)],
    'a transformer': [
      ...spin(200, 1),
      ...everyMs(0, 20).map((i) => at(300 + i * i, 'setCut', i % 2 === 0)),
    ],
    'a slip': [at(0, 'setSlip', true), ...flick(-2)],
    'a cue under the finger': [...spin(200, 1), at(400, 'seek', 2003)],
    'running off the start': [at(100, 'seek', 300), ...spin(200, -3), at(600, 'scratch', 2)],
    'running off the end': [...spin(200, 4), at(900, 'scratch', -1)],
  }),
)('%s does not click', async (_, calls) => {
  const heard = await scratch(calls, 1500, bass());
  expect(sharpness(heard)).toBeLessThan(CLICK);
  expect(rms(slice(heard, 1400))).toBeGreaterThan(0.4);
});

test('after running off the start, the record moves as soon as the finger turns back', async () => {
  const stroke = (ms) => (ms < 500 ? -2 * ms : ms - 1500);
  const heard = await scratch([
    at(100, 'seek', 100),
    ...finger({ stroke, downMs: 200, untilMs: 1200 }),
  ]);
  expect(Math.abs(positionAt(heard, 925) - 200)).toBeLessThan(15);
});

test('scratching off the end does not advance the queue under the finger', async () => {
  const next = { uri: 'other', tag: 'next', sound: NEUTRAL, mixSeconds: 0 };
  const heard = await scratch([at(0, 'setNext', next), ...spin(100, 16), at(1200, 'scratch', -1)]);
  expect(Math.abs(positionAt(heard, 1700) - (RULER_MS - 450))).toBeLessThan(50);
});

test('a cue tapped while held re-anchors the track under the finger', async () => {
  const moves = finger({ stroke: (ms) => ms, downMs: 200, untilMs: 1500 });
  const heard = await scratch([...moves, at(800, 'seek', 2000)]);
  expect(Math.abs(positionAt(heard, 1300) - 2500)).toBeLessThan(3);
});

test('a track loaded while held inherits none of the motion', async () => {
  const moves = finger({ stroke: (ms) => -6 * ms, downMs: 200, untilMs: 1000, lifts: true });
  const heard = await scratch([...moves, at(400, 'load', 'other'), at(400, 'play')]);
  expect(positionAt(heard, 1400)).toBeCloseTo(1000, 1);
});

test('numbers that are not finite never reach the sound, and the lift still lets go', async () => {
  const bad = [NaN, Infinity, -Infinity].flatMap((value) => [
    at(300, 'moveScratch', value, 300),
    at(300, 'moveScratch', 5, value),
    at(300, 'scratch', value),
    at(300, 'seek', value),
    at(300, 'setRate', value),
    at(300, 'setEq', value, 0, 0),
  ]);
  const heard = await scratch([hold[0], ...bad, at(600, 'endScratch', NaN)]);
  expect(largestDifference(heard, await scratch(hold))).toBe(0);
});
