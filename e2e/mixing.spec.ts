import { expect, test, type App } from './support/app';
import { recordDuring } from './support/audio';
import { pointIn } from './support/fingers';
import { closeSheet, expectToHear, fillList, importTones, TONES } from './support/lists';
import { amplitudeAt, longestGapMs, windows } from './support/sound-measures';

const WINDOW_MS = 50;

/** For how long two tones sound together. The fade's first and last 1% go unheard. */
const overlapMs = (sound, ...hzs: number[]) =>
  WINDOW_MS *
  windows(sound, WINDOW_MS).filter((piece) => hzs.every((hz) => amplitudeAt(piece, hz) > 0.005))
    .length;

async function giveArtwork(app: App, title: string) {
  const buffer = await app.rows(title).screenshot();
  await app.trackAction(title, 'Edit');
  const picker = app.page.waitForEvent('filechooser');
  await app.button('Choose artwork').tap();
  await (await picker).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
  await expect(app.button('Remove artwork')).toBeEnabled();
  await app.button('Save').tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Pauses first, so that the track waits there however slow the test is. */
async function pauseAt(app: App, share: number) {
  await app.button('Pause').tap();
  await app.fingers.tap(await pointIn(app.page.getByTestId('waveform-overview'), share));
}

/** Notes the incoming picture's opacity on every frame that has two pictures. */
const watchDissolve = (app: App) =>
  app.page.evaluateHandle(() => {
    const opacities: number[] = [];
    const layer = (id: string) => document.querySelector(`[data-testid="${id}"]:has(img)`);
    const note = () => {
      const incoming = layer('deck-artwork-outgoing') && layer('deck-artwork');
      if (incoming) opacities.push(Number(getComputedStyle(incoming).opacity));
      requestAnimationFrame(note);
    };
    note();
    return opacities;
  });

test('acceptance 8: Auto Mix overlaps two tracks for 8 s while the artwork dissolves', async ({
  app,
  page,
}) => {
  await importTones(app, 2, 40);
  await giveArtwork(app, 'Alpha');
  await giveArtwork(app, 'Bravo');
  await app.play('Alpha');
  await app.openDeck();
  await pauseAt(app, 0.76);
  await app.button('Auto Mix').tap();

  const dissolve = await watchDissolve(app);
  const heard = await recordDuring(page, async () => {
    await app.button('Play').tap();
    await expectToHear(app, 'Bravo');
    await expect(page.getByTestId('deck-artwork-outgoing')).toBeHidden();
  });

  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeGreaterThan(7300);
  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeLessThan(8300);
  const opacities = await dissolve.jsonValue();
  expect(opacities).toEqual(opacities.toSorted((a, b) => a - b));
  const quarters = new Set(opacities.map((opacity) => Math.min(3, Math.floor(4 * opacity))));
  expect([...quarters]).toEqual([0, 1, 2, 3]);
  await expect(page.getByTestId('deck-artwork')).toHaveCSS('opacity', '1');
});

test('acceptance 9: Mix Now at 1:00 starts at once, and is disabled with nothing to follow', async ({
  app,
  page,
}) => {
  await importTones(app, 2, 180);
  await app.openTab('Settings');
  await page.getByRole('slider', { name: 'Default transition length' }).press('Home');
  await app.openTab('Library');
  await app.play('Alpha');
  await app.openDeck();
  await pauseAt(app, 1 / 3);
  await expect(page.getByTestId('elapsed-time')).toHaveText(/^(0:5|1:0)/);
  await app.button('Play').tap();
  await expectToHear(app, 'Alpha');

  // Alpha has two minutes left, which is longer than this waits.
  const heard = await recordDuring(page, async () => {
    await app.button('Mix Now').tap();
    await expectToHear(app, 'Bravo');
  });
  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeGreaterThan(1700);
  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeLessThan(2200);
  expect(longestGapMs(heard)).toBeLessThan(10);

  await expect(app.button('Mix Now')).toBeDisabled();
  await app.button('Queue').tap();
  await expect(page.getByText('Queue is empty')).toBeVisible();
});

test('a Mix List mixes out of each row for that row’s own length', async ({ app, page }) => {
  await importTones(app, 2, 7);
  await app.openTab('Playlists');
  await fillList(app, 'Mix List', 'Warm-up', ['Bravo', 'Alpha']);
  await app.button('Transition out of Bravo, 8 s').tap();
  await page.getByRole('slider', { name: 'Transition length' }).press('Home');
  await closeSheet(app, 'Transition');
  await expect(app.button('Transition out of Bravo, 2 s')).toHaveText('2 s');

  const heard = await recordDuring(
    page,
    async () => {
      await app.button('Start Auto Mix').tap();
      await expect(page.getByTestId('now-playing').last()).toContainText('Alpha');
    },
    3,
  );
  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeGreaterThan(1700);
  expect(overlapMs(heard, TONES.Alpha, TONES.Bravo)).toBeLessThan(2200);
  expect(await app.query('SELECT transitionSec FROM playlist_entries ORDER BY position')).toEqual([
    { transitionSec: 2 },
    { transitionSec: null },
  ]);
});
