import { expect, test } from 'vitest';

import { pitchHz, rms, slice } from '../../../e2e/support/sound-measures';
import { tone } from '../../../scripts/lib/synth-music';
import { sharpness } from '../lab/fidelity';
import { everyMs, positionAt, ruler, speedAt } from '../lab/ruler';
import { at, hear, playFrom } from '../lab/studio';
import { createOfflineDeck } from '../node/offline-deck';
import { createLiveDeck } from './support/live-deck';
import { bass, CLICK, hiss, joined, largestDifference, peak } from './support/sounds';

test('with every control neutral, the output is the file from its first frame', async () => {
  const track = hiss();
  const heard = await hear(track, { durationMs: 2000, calls: [at(0, 'play')] });
  expect(largestDifference(heard, track)).toBe(0);
});

test.each([8000, 22050, 44100, 96000, 192000])(
  'a %i Hz file plays at its pitch',
  async (sampleRate) => {
    const track = tone({ hz: 1000, seconds: 1, sampleRate });
    const heard = await hear(track, { durationMs: 500, calls: [at(0, 'play')] });
    expect(pitchHz(heard)).toBeCloseTo(1000, 0);
  },
);

test.each([128, 480, 1024])(
  '4 ms after a seek the sound is the file, to the frame (%i-frame blocks)',
  async (blockFrames) => {
    const track = hiss();
    const calls = [at(0, 'play'), at(320, 'seek', 7123.25)];
    const heard = await hear(track, { durationMs: 900, calls, blockFrames });
    expect(largestDifference(slice(heard, 324), slice(track, 7127.25))).toBe(0);
  },
);

test('seeks that land inside each other’s fades do not click', async () => {
  const seeks = everyMs(0, 40).map((index) => at(200 + index * 0.7, 'seek', 1000 + index * 137.3));
  const calls = [...playFrom(500), ...seeks];
  const heard = await hear(bass(), { durationMs: 400, calls, blockFrames: 32 });
  expect(sharpness(heard)).toBeLessThan(CLICK);
  expect(rms(slice(heard, 300))).toBeGreaterThan(0.4);
});

test('pause, play and a change of track do not click', async () => {
  const calls = [
    ...playFrom(500),
    at(101, 'pause'),
    at(103, 'play'),
    at(150, 'pause'),
    at(200, 'play'),
    at(300, 'load', 'other', { startMs: 777 }),
    at(300, 'play'),
    at(400, 'unload'),
  ];
  const heard = await hear(bass(), { durationMs: 500, calls });
  expect(sharpness(heard)).toBeLessThan(CLICK);
  expect(rms(slice(heard, 310, 390))).toBeGreaterThan(0.4);
  expect(peak(slice(heard, 410))).toBe(0);
});

test('a seek ten hours into a track is still exact', async () => {
  const firstFrame = 36_000 * 48000 + 1;
  const deck = await createOfflineDeck(48000, async () => ({
    info: { sampleRate: 48000, frames: 2 * firstFrame },
    read: (from, frames) =>
      Float32Array.from({ length: 2 * frames }, (_, i) => ((from + (i % frames)) % 1024) / 1024),
    close: () => undefined,
  }));
  await deck.engine.load('long', { startMs: firstFrame / 48 });
  deck.engine.play();
  deck.supplyPages();
  const [left, right] = [new Float32Array(256), new Float32Array(256)];
  deck.render(left, right);
  expect(left[200] * 1024).toBe((firstFrame + 200) % 1024);
});

test('a late page fades to silence, and the music goes on from the same spot', async () => {
  const { engine, advance } = await createLiveDeck(() => bass());
  await engine.load('track', { startMs: 1000 });
  engine.play();
  const heard = [advance(100), advance(3000, { starved: true })];
  const waitedAtMs = engine.position().positionMs;
  heard.push(advance(200));
  expect(peak(slice(heard[1], -500))).toBe(0);
  expect(sharpness(joined(...heard))).toBeLessThan(CLICK);
  engine.pause();
  advance(10);
  expect(Math.abs(engine.position().positionMs - waitedAtMs - 200)).toBeLessThan(5);
});

test('a jump to a cue sounds at once, with no help from the decoder', async () => {
  const { engine, advance } = await createLiveDeck(() => bass(60));
  await engine.load('track');
  engine.setCues([45_000]);
  engine.play();
  advance(100);
  engine.seek(45_000);
  expect(rms(slice(advance(100, { starved: true }), 5))).toBeGreaterThan(0.4);
});

test('reports that were made before a seek never pull the playhead back', async () => {
  const { engine, core, advance } = await createLiveDeck(() => bass());
  await engine.load('track');
  engine.play();
  advance(50);
  const block = new Float32Array(48 * 20);
  for (let seek = 1; seek <= 10; seek++) {
    // Rendering on the core alone leaves its reports undelivered.
    core.render(block, block);
    engine.seek(800 * seek);
  }
  const seen = [];
  engine.onPosition(({ positionMs }) => seen.push(positionMs));
  advance(200);
  expect(seen.length).toBeGreaterThan(2);
  expect(Math.min(...seen)).toBe(8000);
});

const drag = (fromMs) => [
  at(200, 'beginScrub'),
  ...everyMs(0, 30).map((step) => at(200 + 16 * step, 'moveScrub', fromMs + 200 * step)),
];

test('a drag while playing previews the finger’s place at normal pitch, then falls silent', async () => {
  const calls = [...playFrom(1000), ...drag(5000), at(1200, 'endScrub', 12_000, 1)];
  const heard = await hear(ruler(), { durationMs: 1400, calls });
  const previewed = everyMs(210, 660).filter((ms) => Math.abs(speedAt(heard, ms) - 1) < 0.01);
  expect(previewed.length).toBeGreaterThan(400);
  for (const ms of previewed) {
    expect(Math.abs(positionAt(heard, ms) - (5000 + 12.5 * (ms - 200)))).toBeLessThan(1200);
  }
  expect(peak(slice(heard, 920, 1200))).toBe(0);
  expect(positionAt(heard, 1300)).toBeCloseTo(12_100, 1);
});

test('a drag does not click, and is silent while paused', async () => {
  const calls = [...drag(2000), at(900, 'endScrub', 3000, 1)];
  const playing = await hear(bass(), { durationMs: 1000, calls: [...playFrom(1000), ...calls] });
  expect(sharpness(playing)).toBeLessThan(CLICK);
  expect(peak(await hear(bass(), { durationMs: 1000, calls }))).toBe(0);
});

test('steady play wakes the app seldom, and a scratch on every frame', async () => {
  const { engine, advance } = await createLiveDeck(() => bass());
  let reports = 0;
  const reportsInASecond = () => {
    advance(100);
    reports = 0;
    advance(1000);
    return reports;
  };
  engine.onPosition(() => reports++);
  await engine.load('track');
  engine.play();
  expect(reportsInASecond()).toBeLessThan(20);
  engine.beginScratch(0);
  engine.scratch(1);
  expect(reportsInASecond()).toBeGreaterThanOrEqual(60);
});
