import { median } from '../bench/lib/figure';
import { synthesise, tone } from '../scripts/lib/synth-music';
import { expect, test } from './support/app';
import { record, recordDuring, waitForSilence, waitForSound } from './support/audio';
import {
  clockTone,
  cuePad,
  openDeckWith,
  openPanel,
  secondsHeard,
  slider,
} from './support/controls';
import { pointIn } from './support/fingers';
import { fillList, importTones, TONES } from './support/lists';
import { amplitudeAt, onsetsMs, pitchHz, rms, slice, windows } from './support/sound-measures';
import { tapOverview } from './support/waveform';

const gaps = (times) => times.slice(1).map((time, index) => time - times[index]);
const upTwo = (hz) => hz * 2 ** (2 / 12);
const hearPlace = (app) =>
  expect.poll(async () => Math.floor(secondsHeard(await record(app.page, 0.1))));

test('acceptance 3: +10% is heard, reads 132 and leaves the key alone', async ({ app, page }) => {
  const pulses = synthesise({ seconds: 90, sampleRate: 16_000 }, (time) =>
    time % 0.5 < 0.2 ? 0.5 * Math.sin(2 * Math.PI * 440 * time) : 0,
  );
  await openDeckWith(app, pulses);
  await openPanel(app, 'Tempo');
  const { x, y, width, height } = await slider(app, 'Tempo').boundingBox();
  await app.fingers.tap({ x: x + 10 + (width - 20) * (60 / 150), y: y + height / 2 });
  await expect(page.getByTestId('deck-bpm')).toHaveText('132');
  await expect(page.getByTestId('deck-key')).toHaveText('8A');

  const heard = slice(await record(page, 4), 300);
  expect(60_000 / median(gaps(onsetsMs(heard, 0.2, 100)))).toBeCloseTo(132, -0.5);
  expect(pitchHz(heard)).toBeCloseTo(440, -0.5);

  await app.button('Tempo up').tap();
  await expect(slider(app, 'Tempo')).toHaveAttribute('aria-valuenow', '10.1');
  await app.button('Lock tempo').tap();
  await app.button('Reset tempo').tap();
  await expect(page.getByTestId('deck-bpm')).toHaveText('120');
  await expect(app.button('Lock tempo')).toHaveAttribute('aria-pressed', 'false');
});

test('acceptance 4: a key locked at +2 stays through an Auto Mix transition', async ({
  app,
  page,
}) => {
  await importTones(app, 2, 120);
  await app.play('Alpha');
  await app.openDeck();
  await openPanel(app, 'Tempo');
  for (const name of ['Key up', 'Key up', 'Lock key']) await app.button(name).tap();
  await app.button('Close').tap();
  await app.openTab('Playlists');
  await fillList(app, 'Mix List', 'Set', ['Alpha', 'Bravo']);
  await app.button('Start Auto Mix').tap();
  await app.openDeck();
  await tapOverview(app, 0.92);

  const deck = page.getByRole('dialog', { name: 'Deck' });
  await expect(deck).toContainText('Bravo');
  await expect
    .poll(async () => amplitudeAt(await record(page, 0.2), upTwo(TONES.Bravo)))
    .toBeGreaterThan(0.1);
  await expect(deck.getByRole('group', { name: /^KEY .*\+2 locked$/ })).toBeVisible();
});

test('acceptance 5: loop 4 at 120 BPM is 2000 ms, and play repeats within it', async ({
  app,
  page,
}) => {
  await openDeckWith(app, clockTone());
  await openPanel(app, 'Loop');
  await app.button('Loop 4 beats').tap();
  await expect(page.getByTestId('loop-region')).toBeVisible();
  const stored = () => app.query('SELECT startMs, endMs - startMs AS lengthMs FROM saved_loops');
  await expect.poll(stored).toMatchObject([{ lengthMs: 2000 }]);
  const startSec = (await stored())[0].startMs / 1000;

  const places = windows(await record(page, 4.5), 100).map(secondsHeard);
  expect(Math.min(...places)).toBeGreaterThan(startSec - 0.1);
  expect(Math.max(...places)).toBeLessThan(startSec + 2.1);
  expect(Math.max(...places) - Math.min(...places)).toBeGreaterThan(1.7);

  await page.getByRole('switch', { name: 'Loop' }).tap();
  await hearPlace(app).toBeGreaterThan(startSec + 2);
});

test('acceptance 6: a cue set at 30 s is jumped to from 90 s', async ({ app, page }) => {
  await openDeckWith(app, clockTone());
  await page.getByTestId('play-pause').tap();
  await waitForSilence(page);
  await tapOverview(app, 0.302);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:30/);
  await cuePad(app, 1).tap();
  await expect(cuePad(app, 1)).toContainText('0:30.');
  await tapOverview(app, 0.902);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^1:30/);
  await openPanel(app, 'Loop');
  await app.button('Loop 4 beats').tap();
  await openPanel(app, 'Cues');
  await page.getByTestId('play-pause').tap();
  await hearPlace(app).toBeGreaterThanOrEqual(90);

  const heard = await recordDuring(page, () =>
    cuePad(app, 1)
      .tap()
      .then(() => hearPlace(app).toBeLessThan(60)),
  );
  const landed = windows(heard, 50)
    .map(secondsHeard)
    .filter((seconds) => seconds > 0 && seconds < 60);
  expect(landed[1]).toBeCloseTo(30.3, 0);

  await page.getByTestId('play-pause').tap();
  await tapOverview(app, 0.502);
  await app.longPress(cuePad(app, 1), () => expect(cuePad(app, 1)).toContainText('Tap to set'));
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:50/);
  await expect.poll(() => app.query('SELECT * FROM cue_points')).toEqual([]);
});

test('a cue tapped by a second finger moves a held record, and does not cut it', async ({
  app,
  page,
}) => {
  await openDeckWith(app, clockTone());
  await page.getByTestId('play-pause').tap();
  await tapOverview(app, 0.202);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:20/);
  await cuePad(app, 2).tap();
  await tapOverview(app, 0.702);
  await page.getByTestId('mode-scratch').tap();
  const from = await app.fingers.down(await pointIn(page.getByTestId('waveform'), 0.9));
  await app.fingers.tap(cuePad(app, 2), 1);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:20/);
  const heard = await recordDuring(
    page,
    () => app.fingers.move({ ...from, x: from.x - 220 }, { steps: 20 }),
    0.1,
  );
  expect(rms(heard)).toBeGreaterThan(0.02);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:21/);
});

test('a knob kills its band, and the track remembers that but not its colour effect', async ({
  app,
  page,
}) => {
  await openDeckWith(
    app,
    synthesise(
      { seconds: 90, sampleRate: 16_000 },
      (time) => 0.3 * (Math.sin(2 * Math.PI * 70 * time) + Math.sin(2 * Math.PI * 800 * time)),
    ),
  );
  const bands = async () => {
    const heard = await record(page, 0.3);
    return [70, 800].map((hz) => amplitudeAt(heard, hz).toFixed(2));
  };
  await openPanel(app, 'FX');
  const from = await app.fingers.down(slider(app, 'Low EQ'));
  await app.fingers.move({ ...from, y: from.y + 100 }, { steps: 8 });
  await app.fingers.up();
  await expect(slider(app, 'Low EQ')).toHaveAttribute('aria-valuetext', 'Kill');
  await expect.poll(bands).toEqual(['0.00', '0.30']);

  await page.getByRole('radio', { name: 'Noise' }).tap();
  await slider(app, 'Color FX wet/dry').press('End');
  await slider(app, 'Filter').press('Home');
  await expect.poll(bands).toEqual(['0.00', '0.00']);
  await slider(app, 'Filter').press('End');
  await expect.poll(() => app.query('SELECT filter FROM deck_states')).toEqual([{ filter: 1 }]);
  for (let press = 0; press < 5; press++) await slider(app, 'Filter').press('PageDown');
  await expect.poll(async () => rms(await record(page, 0.3))).toBeGreaterThan(0.18);
  await expect.poll(() => app.query('SELECT filter FROM deck_states')).toEqual([{ filter: 0 }]);

  await app.open();
  await app.button('Play').tap();
  await expect.poll(bands).toEqual(['0.00', '0.30']);
});

test('each sound pad has its own sound, also while paused', async ({ app, page }) => {
  await openDeckWith(app, tone({ hz: 300, seconds: 60, sampleRate: 16_000 }));
  await page.getByTestId('play-pause').tap();
  await openPanel(app, 'SFX');
  await waitForSilence(page);
  const pitches = new Set();
  for (const name of ['Horn', 'Siren', 'Laser', 'Drop', 'Clap', 'Riser']) {
    const heard = await recordDuring(page, async () => {
      await Promise.all([waitForSound(page), app.button(name).tap()]);
      await waitForSilence(page, 0.1);
    });
    pitches.add(Math.round(pitchHz(heard) / 10));
  }
  expect(pitches.size).toBe(6);
});

test('a track with no BPM loops only by hand, and one with no lyrics says so', async ({
  app,
  page,
}) => {
  await importTones(app, 1, 60);
  await app.play('Alpha');
  await app.openDeck();
  await page.getByTestId('play-pause').tap();
  await waitForSilence(page);
  await openPanel(app, 'Loop');
  await expect(app.button('Loop 4, no BPM')).toBeDisabled();
  await app.button('Loop in').tap();
  await app.button('Loop out').tap();
  await expect(page.getByText('A loop must end at least 50 ms after it starts')).toBeVisible();
  await tapOverview(app, 0.9);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^0:5/);
  await app.button('Loop out').tap();
  await expect(page.getByRole('switch', { name: 'Loop' })).toBeChecked();

  await app.button('Lyrics').tap();
  await expect(page.getByText('No lyrics yet')).toBeVisible();
});
