import { risingTone } from '../scripts/lib/synth-music';
import { expect, test } from './support/app';
import { record, recordDuring, waitForSilence, waitForSound } from './support/audio';
import { pointIn } from './support/fingers';
import { grooveTone, levels, speedOf, travelMs } from './support/groove';
import {
  creepTo,
  expectAtTempo,
  expectTravel,
  GROOVE,
  hold,
  openScratch,
  openTurntable,
  stroke,
  untilRest,
} from './support/scratching';
import { durationMs, pitchHz, rms, slice } from './support/sound-measures';

const TURN_MS = 1800;

test('the sound follows a finger on the waveform both ways, and plays on when it lifts', async ({
  app,
  page,
}) => {
  const { at, msPerDp } = await openScratch(app);
  const hint = page.getByText('A second finger cuts');
  await expect(hint).toBeVisible();
  await hold(app, at(0));
  await expect(hint).toBeHidden();

  expectTravel(await stroke(app, at(-100)), 100 * msPerDp);
  expectTravel(await stroke(app, at(60)), -160 * msPerDp);
  // Far under any pan's dead zone, and then off the card and down the screen.
  expectTravel(await stroke(app, at(56)), 4 * msPerDp);
  expectTravel(await stroke(app, { x: at(0).x, y: at(0).y + 400 }), 56 * msPerDp);

  await app.fingers.up();
  await expectAtTempo(page);
  await expect(page.getByTestId('play-pause')).toBeVisible();
});

test('the turntable turns with the sound and is scratched by angle', async ({ app, page }) => {
  await openScratch(app);
  const at = await openTurntable(app);
  const markerDegrees = () =>
    page.getByTestId('turntable-marker').evaluate((marker) => {
      const { a, b } = new DOMMatrix(getComputedStyle(marker).transform);
      return (Math.atan2(b, a) * 180) / Math.PI;
    });
  const turn = (from: number, to: number) =>
    recordDuring(page, async () => {
      const step = Math.sign(to - from) * 30;
      for (let angle = from; angle !== to; angle += step) await app.fingers.move(at(angle));
      await stroke(app, at(to));
    });

  await hold(app, at(0));
  await record(page, 0.2);
  const before = await markerDegrees();
  expectTravel(await turn(0, 450), 1.25 * TURN_MS);
  await expect.poll(async () => ((await markerDegrees()) - before + 360) % 360).toBeCloseTo(90, 0);
  expectTravel(await turn(450, 270), -0.5 * TURN_MS);
  // Straight across the spindle, where the angle flips by half a turn.
  expectTravel(await stroke(app, at(90)), 0);

  await app.fingers.up();
  await expectAtTempo(page);
});

test('zoom and sensitivity scale the scratch, and a paused deck stays paused', async ({
  app,
  page,
}) => {
  const { at, msPerDp } = await openScratch(app);
  await page.getByTestId('play-pause').tap();
  await app.button('Zoom in').tap();
  await expect(page.getByText('1s', { exact: true })).toBeVisible();
  await hold(app, at(0));
  expectTravel(await stroke(app, at(-100)), 50 * msPerDp);
  await app.fingers.up();

  await app.button('Close').tap();
  await app.openTab('Settings');
  await page.getByRole('slider', { name: 'Scratch sensitivity' }).press('End');
  await app.openDeck();
  await hold(app, at(0));
  expectTravel(await stroke(app, at(50)), -4 * 25 * msPerDp);
  await app.fingers.up();
  expect(rms(await record(page, 0.3))).toBe(0);
});

test('a second finger or the Cut pad mutes, and the record moves on unheard', async ({
  app,
  page,
}) => {
  const { at, msPerDp } = await openScratch(app);
  await hold(app, at(0));
  const cutAt = async (point) => {
    await app.fingers.down(point, 1);
    // The next touch could otherwise reach the audio thread while the cut is still fading.
    await record(page, 0.05);
  };
  for (const cutter of [at(120), await pointIn(app.button('Cut'))]) {
    await cutAt(cutter);
    expect(rms(await stroke(app, at(-80)))).toBe(0);
    await app.fingers.up(1);
    expectTravel(await stroke(app, at(0)), -80 * msPerDp);
  }

  // Two things cut at once, and the sound waits for both.
  await cutAt(at(120));
  await app.fingers.down(app.button('Cut'), 2);
  await app.fingers.up(1);
  await app.fingers.up(0);
  expect(rms(await record(page, 0.3))).toBe(0);
  await app.fingers.up(2);
  await expectAtTempo(page);
});

test('lifting the scratching finger first never hands the record to the other', async ({
  app,
  page,
}) => {
  const { at } = await openScratch(app);
  await page.getByTestId('play-pause').tap();
  await hold(app, at(-150));
  const elapsed = (await page.getByTestId('elapsed-time').textContent())!.slice(0, 4);
  await app.fingers.down(at(150), 1);
  await app.fingers.up(0);
  await stroke(app, at(-150), 1);
  await app.fingers.up(1);
  expect(rms(await record(page, 0.2))).toBe(0);
  await expect(page.getByTestId('elapsed-time')).toHaveText(elapsed);
});

test('other controls work under a second finger, and never cut', async ({ app, page }) => {
  const { at, msPerDp } = await openScratch(app);
  await hold(app, at(0));
  await app.fingers.down(app.button('Shuffle'), 1);
  expectTravel(await stroke(app, at(-80)), 80 * msPerDp);
  await app.fingers.up(1);
  await expect(app.button('Shuffle')).toHaveAttribute('aria-pressed', 'true');

  // A cue brings its sound back under the finger, which carries on from there.
  const elapsed = page.getByTestId('elapsed-time');
  await app.fingers.tap(app.button(/^Cue 1/), 1);
  await expect(app.button(/^Cue 1, 0:/)).toBeVisible();
  const cued = (await elapsed.textContent())!;
  await stroke(app, at(80));
  await expect(elapsed).not.toHaveText(cued);
  await app.fingers.tap(app.button(/^Cue 1/), 1);
  await expect(elapsed).toHaveText(cued);

  await app.fingers.tap(page.getByRole('tab', { name: 'Tempo' }), 1);
  const tempo = page.getByRole('slider', { name: 'Tempo' });
  await app.fingers.down(await pointIn(tempo, 0.4), 1);
  await app.fingers.move(await pointIn(tempo, 0.8), { finger: 1, steps: 4 });
  await app.fingers.up(1);
  await expect(tempo).not.toHaveAttribute('aria-valuenow', '0');

  await app.fingers.tap(page.getByTestId('play-pause'), 1);
  await expect(page.getByTestId('play-pause')).toHaveAccessibleName('Play');
  expectTravel(await stroke(app, at(0)), 80 * msPerDp);
  await app.fingers.up();
  expect(rms(await record(page, 0.3))).toBe(0);
});

test('with Slip on, the track comes back where it would have been', async ({ app, page }) => {
  const hzPerSecond = 100;
  const rising = risingTone({ fromHz: 300, hzPerSecond, seconds: 60, sampleRate: 16_000 });
  const { at } = await openScratch(app, { Rising: rising });
  const lostMs = async () => {
    const heard = await recordDuring(page, async () => {
      await waitForSound(page, 0.2);
      await hold(app, at(0));
      await stroke(app, at(120));
      await app.fingers.up();
      await waitForSound(page, 0.5);
    });
    const risenHz = pitchHz(slice(heard, -100)) - pitchHz(slice(heard, 0, 100));
    return durationMs(heard) - 100 - (1000 * risenHz) / hzPerSecond;
  };

  expect(await lostMs()).toBeGreaterThan(800);
  await app.button('Slip').tap();
  expect(Math.abs(await lostMs())).toBeLessThan(20);
});

test('the deck is never left held', async ({ app, page }) => {
  const { at } = await openScratch(app);
  const setVisibility = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  await test.step('after a tap with no movement', async () => {
    await app.fingers.tap(at(0));
    await expectAtTempo(page);
  });
  await test.step('after a cancelled touch that was also cutting', async () => {
    await hold(app, at(0));
    await app.fingers.down(at(100), 1);
    await app.fingers.cancel();
    await expectAtTempo(page);
  });
  await test.step('when the app goes to the background', async () => {
    await hold(app, at(0));
    await app.fingers.down(app.button('Cut'), 1);
    await setVisibility('hidden');
    await expectAtTempo(page);
    await setVisibility('visible');
    await app.fingers.cancel();
  });
  await test.step('when the surface goes from under the finger', async () => {
    await hold(app, at(0));
    await app.fingers.tap(page.getByTestId('mode-seek'), 1);
    await expectAtTempo(page);
    await app.fingers.up();
  });
});

test('a new track does not inherit the finger that held the last', async ({ app, page }) => {
  const { at } = await openScratch(app, { Groove: GROOVE, Other: grooveTone(30) });
  await hold(app, at(0));
  await stroke(app, at(100));
  await app.fingers.tap(app.button('Next'), 1);
  await expect(page.getByRole('heading', { name: 'Other' })).toBeVisible();
  await expectAtTempo(page);
  const heard = await recordDuring(page, () => app.fingers.move(at(-150), { steps: 10 }), 0.1);
  expect(speedOf(heard)).toBeCloseTo(1, 2);
  await app.fingers.up();
  await hold(app, at(0));
});

test('scratching off either end neither clicks nor changes track', async ({ app, page }) => {
  const { at } = await openScratch(app, { Groove: GROOVE, Other: grooveTone(30) });
  await app.button('Zoom out').tap();
  await app.button('Zoom out').tap();
  const pull = (dx: number) => untilRest(page, () => app.fingers.move(at(dx), { steps: 20 }));

  for (const { share, outwards, elapsed } of [
    { share: 0.07, outwards: 1, elapsed: /^0:00/ },
    { share: 0.93, outwards: -1, elapsed: /^(0:59|1:00)/ },
  ]) {
    await hold(app, at(-160 * outwards));
    // A jump made under the holding finger, so that the track cannot run out first.
    await app.fingers.tap(await pointIn(page.getByTestId('waveform-overview'), share), 1);
    const level = levels(await pull(160 * outwards));
    const steps = level.slice(1).map((value, frame) => Math.abs(value - level[frame]!));
    expect(steps.reduce((most, step) => Math.max(most, step))).toBeLessThan(0.05);
    await expect(page.getByTestId('elapsed-time')).toHaveText(elapsed);
    await expect(page.getByRole('heading', { name: 'Groove' })).toBeVisible();

    expect(travelMs(await pull(-160 * outwards)) * outwards).toBeGreaterThan(2000);
    await app.fingers.up();
    await expectAtTempo(page);
  }
});

test('a mouse and the keyboard scratch, cut and play', async ({ app, page }) => {
  const { at, msPerDp } = await openScratch(app);
  await page.mouse.move(at(0).x, at(0).y);
  await page.mouse.down();
  await waitForSilence(page, 0.1);
  const drag = await creepTo(page, at(90), ({ x, y }, steps) => page.mouse.move(x, y, { steps }));
  expectTravel(drag, -90 * msPerDp);
  await page.mouse.up();

  const speed = async () => speedOf(await record(page, 0.1));
  await page.keyboard.down('ArrowRight');
  await expect.poll(speed).toBeCloseTo(1.5, 2);
  await page.keyboard.down('ArrowLeft');
  await expect.poll(speed).toBeCloseTo(-1.5, 2);
  await page.keyboard.up('ArrowLeft');
  await page.keyboard.down('c');
  await waitForSilence(page);
  await page.keyboard.up('c');
  await page.keyboard.up('ArrowRight');
  await expectAtTempo(page);

  // The clicked button has the focus, but Space still belongs to the music.
  await app.button('Slip').click();
  await page.keyboard.press('Space');
  await waitForSilence(page);
  await expect(app.button('Slip')).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.press('Space');
  await expectAtTempo(page);
});
