import type { Page } from '@playwright/test';

import { clicks, risingTone } from '../scripts/lib/synth-music';
import { encodeWav } from '../scripts/lib/wav-file';
import { expect, test, type App } from './support/app';
import { record, recordDuring, waitForSound } from './support/audio';
import { pointIn } from './support/fingers';
import { longestGapMs, pitchHz, rms, slice } from './support/sound-measures';
import { toneFile } from './support/tone-files';
import {
  delayReports,
  dragWaveform,
  elapsedSec,
  flingWaveform,
  framesDuring,
  pauseAtStart,
  pinchWaveform,
  secondsOf,
  soundOfPlay,
  tapOverview,
  waveformWidth,
} from './support/waveform';

const wav = (title: string, sound: Parameters<typeof encodeWav>[0]) => ({
  name: `${title}.wav`,
  mimeType: 'audio/wav',
  buffer: encodeWav(sound, { mono: true, title }),
});

/** Its pitch tells the position by ear. */
const RISE = { fromHz: 300, hzPerSecond: 5, seconds: 200, sampleRate: 16_000 };
const RISING = wav('Rising', risingTone(RISE));
const secAtPitch = (hz: number) => (hz - RISE.fromHz) / RISE.hzPerSecond;

async function heardSec(page: Page) {
  return secAtPitch(pitchHz(await record(page, 0.15)));
}

async function openRising(app: App, ...others: (typeof RISING)[]) {
  await app.open();
  await app.importFiles([RISING, ...others]);
  await app.play('Rising');
  await app.openDeck();
  await waitForSound(app.page);
}

const playedFromSec = async (app: App) => secAtPitch(pitchHz(await soundOfPlay(app, 200))) - 0.1;

test('a paused drag is silent and one-to-one, and outlasts the Deck and a restart', async ({
  app,
  page,
}) => {
  await openRising(app);
  await pauseAtStart(app);
  const width = await waveformWidth(page);
  const heard = await recordDuring(page, () => dragWaveform(app, -0.75 * width));
  expect(rms(heard)).toBe(0);
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:04');
  await expect(page.getByTestId('remaining-time')).toHaveText('-3:16');

  await app.button('Close').tap();
  await app.openDeck();
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:04');
  await expect
    .poll(() => app.query('SELECT positionMs FROM player_state'))
    .toEqual([{ positionMs: expect.closeTo(4500, -1) }]);
  await app.open();
  await app.openDeck();
  await dragWaveform(app, -0.5 * width);
  expect(await playedFromSec(app)).toBeCloseTo(7.5, 1);
});

test('a tap leaves the music alone, and a drag previews it at normal pitch', async ({
  app,
  page,
}) => {
  await openRising(app);
  const middle = await pointIn(page.getByTestId('waveform'));
  const tapped = await recordDuring(page, () => app.fingers.tap(middle), 0.2);
  expect(longestGapMs(tapped)).toBeLessThan(1);
  const troughs = Array.from({ length: 15 }, (_, i) =>
    rms(slice(tapped, -10 * (i + 2), -10 * (i + 1))),
  );
  expect(Math.min(...troughs)).toBeGreaterThan(0.3);

  await tapOverview(app, 0.5);
  await app.fingers.down(middle);
  await app.fingers.move({ x: middle.x + 10, y: middle.y });
  const previews = await recordDuring(page, () =>
    app.fingers.move({ x: middle.x + 40, y: middle.y }, { steps: 30 }),
  );
  expect(Math.abs(secAtPitch(pitchHz(previews)) - (await elapsedSec(page)))).toBeLessThan(1);

  await app.fingers.cancel();
  await waitForSound(page, 0.5);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^1:\d\d$/);
});

test('the playhead never snaps back, though reports are 200 ms late', async ({ app, page }) => {
  await delayReports(page, 200);
  await openRising(app);
  const { x, y } = await pointIn(page.getByTestId('overview-bands'), 0.2);
  const frames = await framesDuring(page, async () => {
    for (let seek = 0; seek < 10; seek++) {
      await app.fingers.down({ x: x + 24 * seek, y });
      if (seek % 3 > 0) await app.fingers.move({ x: x + 24 * seek + 6, y });
      await app.fingers.up();
    }
    await record(page, 0.6);
  });
  const seconds = frames.map(({ time }) => Math.floor(secondsOf(time)));
  expect(seconds).toEqual(seconds.toSorted((a, b) => a - b));
  expect(await heardSec(page)).toBeGreaterThan(170);
});

test('the overview jumps, shows the time, slows off the card and can be undone', async ({
  app,
  page,
}) => {
  await openRising(app);
  await pauseAtStart(app);
  await tapOverview(app, 0.252);
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:50');

  const bands = page.getByTestId('overview-bands');
  const dpPerSec = (await bands.boundingBox())!.width / RISE.seconds;
  const { x, y } = await app.fingers.down(await pointIn(bands, 0.502));
  await expect(page.getByTestId('time-bubble')).toHaveText('1:40');
  await app.fingers.move({ x, y: y + 140 }, { steps: 3 });
  await expect(page.getByText('Fine 1/4')).toBeVisible();
  await app.fingers.move({ x: x + 40 * dpPerSec, y: y + 140 }, { steps: 3 });
  await expect(page.getByTestId('time-bubble')).toHaveText(/^1:50\.\d$/);
  await app.fingers.move({ x: x + 40 * dpPerSec, y: y + 330 }, { steps: 3 });
  await expect(page.getByText('Fine 1/16')).toBeVisible();
  await app.fingers.move({ x: x - 40 * dpPerSec, y: y + 330 }, { steps: 3 });
  await expect(page.getByTestId('time-bubble')).toHaveText(/^1:45\.\d$/);
  await app.fingers.up();

  // So long a drag downwards has not closed the Deck.
  await app.button('Back to 0:50').tap();
  await expect(page.getByText(/^(Fine|Back to)/)).toHaveCount(0);
  expect(await playedFromSec(app)).toBeCloseTo(50.4, 0);
});

test('a pinch that misses the waveform does not zoom the page', async ({ app, page }) => {
  await openRising(app);
  const { x, y } = await app.fingers.down(page.getByTestId('elapsed-time'));
  await app.fingers.down({ x: x + 40, y }, 1);
  await app.fingers.move({ x: x + 300, y }, { finger: 1, steps: 12 });
  await app.fingers.up(1);
  await app.fingers.up();
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
});

test('a drag never skips a track under the finger, nor seeks the next one', async ({
  app,
  page,
}) => {
  await openRising(
    app,
    toneFile({ title: 'Second', hz: 2000, seconds: 120 }),
    toneFile({ title: 'Third', hz: 3000, seconds: 120 }),
  );
  const deck = page.getByRole('dialog', { name: 'Deck' });
  const { x, y } = await app.fingers.down(await pointIn(page.getByTestId('overview-bands'), 0.8));
  await app.fingers.move({ x: x + 90, y }, { steps: 9 });
  await record(page, 0.6);
  await expect(page.getByTestId('elapsed-time')).toHaveText('3:20.0');
  await expect(deck.getByText('Rising')).toBeVisible();
  await app.fingers.cancel();
  await expect(deck.getByText('Rising')).toBeHidden();

  await app.button('Previous').tap();
  for (const name of ['Next', 'Mix Now']) {
    await app.fingers.down({ x, y });
    await app.fingers.move({ x: x - 20, y });
    await expect.poll(() => elapsedSec(page)).toBeGreaterThan(80);
    await app.fingers.tap(app.button(name), 1);
    await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:\d\d$/);
    await app.fingers.move({ x: x + 20, y }, { steps: 3 });
    await app.fingers.up();
    await waitForSound(page, 0.3);
    expect(await elapsedSec(page)).toBeLessThan(60);
  }
});

test('the picture is never blank through a fling, jumps and pinches, and the zoom is kept', async ({
  app,
  page,
}) => {
  await openRising(app);
  await pauseAtStart(app);
  await tapOverview(app, 0.3);
  await expect
    .poll(async () => (await framesDuring(page, async () => {}))[0].covered)
    .toBeCloseTo(1);
  const frames = await framesDuring(page, async () => {
    await flingWaveform(page, 'later');
    await expect(page.getByTestId('elapsed-time')).toHaveText(/^1:[12]\d$/);
    await tapOverview(app, 0.7);
    await pinchWaveform(app, 300, 30);
    await pinchWaveform(app, 30, 240);
    await tapOverview(app, 0.5);
    await record(page, 0.3);
  });
  expect(Math.min(...frames.map(({ covered }) => covered))).toBeGreaterThan(0.997);
  expect(Math.max(...frames.map(({ covered }) => covered))).toBeLessThan(1.01);

  await expect
    .poll(() => app.query('SELECT seekSpanSec FROM settings'))
    .toEqual([{ seekSpanSec: expect.closeTo(4) }]);
  await app.open();
  await app.openDeck();
  await page.getByTestId('waveform').press('Home');
  await dragWaveform(app, -0.8 * (await waveformWidth(page)));
  expect(await playedFromSec(app)).toBeCloseTo(3.2, 1);
});

test('a seek made during a glide is not lost to it', async ({ app, page }) => {
  await openRising(app);
  await pauseAtStart(app);
  await flingWaveform(page, 'later');
  await expect.poll(() => elapsedSec(page)).toBeGreaterThan(4);
  await page.keyboard.press('Home');
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:00');
  expect(await playedFromSec(app)).toBeCloseTo(0, 1);
});

test('a slow release near a beat lands on it', async ({ app, page }) => {
  await app.open();
  await app.importFiles([wav('Beats', clicks({ bpm: 120, firstBeatMs: 250, seconds: 30 }))]);
  await app.play('Beats');
  await app.openDeck();
  await expect(page.getByTestId('deck-bpm')).toContainText('120');
  await page.getByTestId('play-pause').tap();
  await page.getByTestId('waveform').press('Home');
  await dragWaveform(app, (-2280 / 6000) * (await waveformWidth(page)));
  const [{ firstBeatMs }] = await app.query('SELECT firstBeatMs FROM tracks');
  expect(firstBeatMs).toBeCloseTo(250, -1.3);
  await expect
    .poll(() => app.query('SELECT positionMs FROM player_state'))
    .toEqual([{ positionMs: expect.closeTo(firstBeatMs + 2000, -0.5) }]);
});

test('keys, the mouse and the wheel seek and zoom, and the time is spoken', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openRising(app);
  await pauseAtStart(app);
  const slider = page.getByRole('slider', { name: 'Waveform' });
  for (const key of ['ArrowRight', 'ArrowRight', 'PageUp', 'ArrowLeft']) await slider.press(key);
  await expect(slider).toHaveAttribute('aria-valuetext', '0:55 of 3:20');

  const width = await waveformWidth(page);
  const { x, y } = await pointIn(slider, 0.9, 0.6);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 400);
  await expect
    .poll(() => app.query('SELECT seekSpanSec FROM settings'))
    .toEqual([{ seekSpanSec: 12 }]);
  await page.mouse.down();
  await page.mouse.move(x - 0.7 * width, y, { steps: 4 });
  await page.mouse.up();
  // With reduced motion, a quick release does not glide on.
  await expect(slider).toHaveAttribute('aria-valuetext', '1:03 of 3:20');

  await page.keyboard.press('Space');
  await waitForSound(page);
  expect(await heardSec(page)).toBeGreaterThan(63);
});
