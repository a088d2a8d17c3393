import { describe, expect, test } from 'vitest';

import {
  amplitudeAt,
  longestGapMs,
  pitchHz,
  rms,
  slice,
} from '../../../e2e/support/sound-measures';
import { synthesise, tone } from '../../../scripts/lib/synth-music';
import { sharpness } from '../lab/fidelity';
import { everyMs } from '../lab/ruler';
import { at, hear, playFrom, spin } from '../lab/studio';
import { createLiveDeck } from './support/live-deck';
import { bass, CLICK, largestDifference, NEUTRAL, peak } from './support/sounds';

const next = (mixSeconds, sound = {}) =>
  at(0, 'setNext', { uri: 'other', tag: 'next', sound: { ...NEUTRAL, ...sound }, mixSeconds });

describe('with no mix', () => {
  test.each([1, 1.25])(
    'an album cut in two plays as if it were whole, at rate %f',
    async (rate) => {
      const album = synthesise({ seconds: 3 }, (time) => 0.5 * Math.sin(2000 * time * (1 + time)));
      const start = [at(0, 'setRate', rate), at(0, 'play')];
      const whole = await hear(album, { durationMs: 2000, calls: start });
      const calls = [...start, next(0, { rate })];
      const parts = await hear(slice(album, 0, 1234), {
        durationMs: 2000,
        calls,
        other: slice(album, 1234),
      });
      expect(largestDifference(parts, whole)).toBeLessThan(1e-3);
    },
  );

  test('a track of another sample rate follows within 2 ms, at its own pitch', async () => {
    const other = tone({ hz: 700, seconds: 2, sampleRate: 96000 });
    const calls = [at(0, 'play'), next(0)];
    const heard = await hear(tone({ hz: 440, seconds: 1 }), { durationMs: 2000, calls, other });
    expect(longestGapMs(heard)).toBeLessThan(2);
    expect(pitchHz(slice(heard, 1010))).toBeCloseTo(700, 0);
  });
});

describe('in a mix', () => {
  const [OUT_HZ, OUT_BASS_HZ, IN_HZ] = [1000, 60, 1700];
  const outgoing = synthesise(
    { seconds: 10 },
    (time) =>
      0.4 * (Math.sin(2 * Math.PI * OUT_HZ * time) + Math.sin(2 * Math.PI * OUT_BASS_HZ * time)),
  );
  const other = tone({ hz: IN_HZ, seconds: 10, gain: 0.4 });
  const gainAt = (heard, hz, ms) => amplitudeAt(slice(heard, ms - 50, ms + 50), hz) / 0.4;
  const mix = (calls, durationMs = 6000) =>
    hear(outgoing, { durationMs, other, calls: [...playFrom(5000), ...calls] });

  test('the tracks overlap for the set length at equal power, with the outgoing bass cut', async () => {
    const heard = await mix([next(4)]);
    expect(gainAt(heard, IN_HZ, 940)).toBeLessThan(0.001);
    for (const ms of [1200, 2000, 3000, 4000, 4800]) {
      const angle = ((ms - 1000) / 4000) * (Math.PI / 2);
      expect(gainAt(heard, IN_HZ, ms)).toBeCloseTo(Math.sin(angle), 1);
      expect(gainAt(heard, OUT_HZ, ms)).toBeCloseTo(Math.cos(angle), 1);
    }
    expect(gainAt(heard, OUT_BASS_HZ, 2100)).toBeLessThan(0.01);
    expect(gainAt(heard, OUT_HZ, 5060)).toBeLessThan(0.001);
    expect(peak(heard)).toBeLessThan(1);
  });

  test('the fade is never longer than the time left', async () => {
    const heard = await mix([at(3000, 'startTransition', 'other', 8)]);
    expect(gainAt(heard, IN_HZ, 4000)).toBeCloseTo(Math.SQRT1_2, 1);
    expect(gainAt(heard, IN_HZ, 5100)).toBeCloseTo(1, 2);
  });

  test('a matched track plays at its new tempo and its own pitch', async () => {
    const { engine, advance } = await createLiveDeck((uri) => (uri === 'other' ? other : outgoing));
    await engine.load('track');
    await engine.startTransition('other', 2, { tag: 'next', sound: { ...NEUTRAL, rate: 1.07 } });
    const heard = advance(5000);
    const { positionMs, heardAtMs } = engine.position();
    expect(positionMs / heardAtMs).toBeCloseTo(1.07, 3);
    expect(Math.abs(pitchHz(slice(heard, 3000)) - IN_HZ)).toBeLessThan(2);
  });

  const interruptions = Object.entries({
    nothing: [],
    'pause and play': [at(1500, 'pause'), at(1600, 'play')],
    'a seek': [at(1500, 'seek', 3000)],
    'a scratch': [...spin(1500, -1), at(1700, 'endScratch', 1700)],
    'a drag': [at(1500, 'beginScrub'), at(1700, 'endScrub', 2000, 1)],
    'a load': [at(1500, 'load', 'other', { startMs: 10 }), at(1500, 'play')],
    'a second mix': [at(1500, 'startTransition', 'other', 1)],
  });

  test.each(interruptions)('%s leaves only the incoming track, with no click', async (_, calls) => {
    const all = [at(500, 'startTransition', 'other', 2), ...calls];
    const heard = await mix(all, 3000);
    expect(gainAt(heard, IN_HZ, 2800)).toBeCloseTo(1, 2);
    expect(gainAt(heard, OUT_HZ, 2800)).toBeLessThan(0.001);
    const quiet = tone({ hz: 71, seconds: 10, gain: 0.3 });
    const low = await hear(bass(), {
      durationMs: 3000,
      other: quiet,
      calls: [...playFrom(5000), ...all],
    });
    expect(sharpness(low)).toBeLessThan(CLICK);
    expect(rms(slice(low, 2800))).toBeGreaterThan(0.2);
  });
});

test('every file is closed once the deck is done with it', async () => {
  const { engine, advance, openFiles } = await createLiveDeck(() => bass(1));
  for (const round of everyMs(0, 5)) {
    await Promise.all([engine.load('a'), engine.load('b')]);
    engine.play();
    await engine.setNext({ uri: 'c', tag: `${round}`, sound: NEUTRAL, mixSeconds: 0.1 * round });
    advance(1100);
    await engine.startTransition('d', 0.5);
    advance(100);
  }
  expect(openFiles.size).toBe(2);
  engine.unload();
  advance(10);
  expect(openFiles.size).toBe(0);
});
