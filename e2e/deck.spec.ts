import type { Page } from '@playwright/test';

import { expect, test, type App } from './support/app';
import { pointIn } from './support/fingers';
import { toneFile } from './support/tone-files';

const TITLE = 'A title that goes on for far longer than the Deck of any phone could show it';
const SCREENS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 320, height: 568 },
];

const deck = (page: Page) => page.getByRole('dialog', { name: 'Deck' });

async function openDeck(app: App) {
  await app.open();
  await app.importFiles([toneFile({ title: TITLE, artist: TITLE })]);
  await app.play(TITLE);
  await app.openDeck();
}

/** The controls that are off the screen, smaller than a thumb, or under something else. */
const unreachable = (page: Page) =>
  deck(page).evaluate((root) =>
    [...root.querySelectorAll('[tabindex="0"]')].flatMap((control) => {
      const box = control.getBoundingClientRect();
      const onTop = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
      const reachable =
        Math.min(box.width, box.height) >= 47.5 &&
        Math.min(box.left, box.top, innerWidth - box.right, innerHeight - box.bottom) >= 0 &&
        control.contains(onTop);
      return reachable ? [] : [control.getAttribute('aria-label')];
    }),
  );

test('every control of the Deck is in reach with no scrolling, on small phones too', async ({
  app,
  page,
}) => {
  await openDeck(app);
  for (const screen of SCREENS) {
    await test.step(`${screen.width} × ${screen.height}`, async () => {
      await page.setViewportSize(screen);
      await page.getByRole('radio', { name: 'Waveform' }).tap();
      await page.getByTestId('mode-seek').tap();
      await expect.poll(() => unreachable(page)).toEqual([]);
      const seeking = await page.getByTestId('waveform').boundingBox();

      await page.getByTestId('mode-scratch').tap();
      await expect(app.button('Cut')).toBeVisible();
      await expect.poll(() => unreachable(page)).toEqual([]);
      expect(await page.getByTestId('waveform').boundingBox()).toEqual(seeking);

      await page.getByRole('radio', { name: 'Turntable' }).tap();
      await expect(page.getByTestId('turntable')).toBeVisible();
      await expect.poll(() => unreachable(page)).toEqual([]);
    });
  }
});

test('pulling the title down closes the Deck, and pulling the record does not', async ({
  app,
  page,
}) => {
  const pullDown = async (from: { x: number; y: number }) => {
    await app.fingers.down(from);
    await app.fingers.move({ x: from.x, y: from.y + 300 }, { steps: 10 });
    const { y } = (await deck(page).boundingBox())!;
    await app.fingers.up();
    return y;
  };
  await openDeck(app);
  await page.getByRole('radio', { name: 'Turntable' }).tap();
  expect(await pullDown(await pointIn(page.getByTestId('turntable'), 0.8, 0.3))).toBe(0);
  expect(await pullDown(await pointIn(deck(page).getByRole('heading')))).toBeGreaterThan(200);
  await expect(deck(page)).toBeHidden();
});

test('the Library is left undrawn under the Deck, until a pull shows it', async ({ app, page }) => {
  const isDrawn = () =>
    app
      .rows()
      .first()
      .evaluate((row) => row.checkVisibility());
  await openDeck(app);
  await expect.poll(isDrawn).toBe(false);
  const { x, y } = await app.fingers.down(deck(page).getByRole('heading'));
  await app.fingers.move({ x, y: y + 100 }, { steps: 10 });
  await expect.poll(isDrawn).toBe(true);
});

test('a Deck with nothing to play leads to the Library', async ({ app, page }) => {
  await app.open('/deck');
  await expect(page.getByText('Nothing is playing')).toBeVisible();
  await app.button('Choose a track').tap();
  await expect(deck(page)).toBeHidden();
  await expect(page.getByText('No music yet')).toBeVisible();
});
