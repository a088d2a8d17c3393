import { expect, test, type App } from './support/app';
import { recordDuring, waitForSilence, waitForSound } from './support/audio';
import { pointIn } from './support/fingers';
import {
  closeSheet,
  dragOnto,
  expectListed,
  expectToHear,
  handleOf,
  importTones,
  listedTitles,
  swipeLeft,
  titlesIn,
} from './support/lists';
import { windows } from './support/sound-measures';
import { removeStoredFile } from './support/storage';

/** The tracks of a recording in the order they played, each with its length in whole seconds. */
function playsIn(sound) {
  const plays = [];
  for (const [title, other] of windows(sound, 50).map((piece) => titlesIn(piece, 0.3))) {
    if (!title || other) continue;
    if (plays.at(-1)?.title !== title) plays.push({ title, ms: 0 });
    plays.at(-1).ms += 50;
  }
  return plays.map(({ title, ms }) => [title, Math.round(ms / 1000)]);
}

const storedQueue = async (app: App) =>
  (
    await app.query(
      'SELECT title FROM queue_items JOIN tracks ON tracks.id = trackId ORDER BY position',
    )
  ).map((row) => row.title);

async function openQueue(app: App) {
  await app.button('Queue').tap();
  await expect(app.page.getByRole('dialog', { name: 'Queue' })).toBeVisible();
}

test('acceptance 7: play stops after the third track, and repeat-one restarts the first', async ({
  app,
  page,
}) => {
  await importTones(app, 3, 2);
  const heard = await recordDuring(page, async () => {
    await app.rows('Alpha').tap();
    await expect(page.getByTestId('now-playing')).toContainText('Charlie');
    await expect(app.button('Play')).toBeVisible();
    await waitForSilence(page, 0.5);
  });
  expect(playsIn(heard)).toEqual([
    ['Alpha', 2],
    ['Bravo', 2],
    ['Charlie', 2],
  ]);

  await app.openDeck();
  await app.button('Repeat off').tap();
  await app.button('Repeat all').tap();
  await app.button('Close').tap();
  const repeated = await recordDuring(
    page,
    async () => {
      await app.rows('Alpha').tap();
      await waitForSound(page);
    },
    4.5,
  );
  const [[title, seconds], ...others] = playsIn(repeated);
  expect([title, others]).toEqual(['Alpha', []]);
  expect(seconds).toBeGreaterThanOrEqual(4);
});

test('acceptance 12: shuffle on and off restores the order while the track plays on', async ({
  app,
  page,
}) => {
  // With this, every shuffle changes the order.
  await page.addInitScript(() => {
    const random = Math.random;
    Math.random = () => random() / 8;
  });
  await importTones(app, 6, 120);
  await app.play('Bravo');
  await app.openDeck();
  await expectToHear(app, 'Bravo');
  const inOrder = ['Charlie', 'Delta', 'Echo', 'Fox'];

  const heard = await recordDuring(page, async () => {
    await app.button('Shuffle').tap();
    await openQueue(app);
    const shuffled = await listedTitles(app);
    expect(shuffled).not.toEqual(inOrder);
    expect(shuffled.toSorted()).toEqual(inOrder);
    await closeSheet(app, 'Queue');
    await app.button('Shuffle').tap();
    await openQueue(app);
    await expectListed(app, inOrder);
  });
  expect(new Set(windows(heard, 50).map((piece) => titlesIn(piece, 0.3).join()))).toEqual(
    new Set(['Bravo']),
  );
  await expect.poll(() => storedQueue(app)).toEqual(['Alpha', 'Bravo', ...inOrder]);
});

test('the queue is edited by touch and keyboard, and comes back after a restart, paused', async ({
  app,
  page,
}) => {
  await importTones(app, 5, 120);
  await app.play('Alpha');
  await app.trackAction('Alpha', 'Add to queue');
  await app.openDeck();
  await openQueue(app);

  await dragOnto(app, handleOf(app, 'Delta'), handleOf(app, 'Bravo'));
  await expectListed(app, ['Delta', 'Bravo', 'Charlie', 'Echo', 'Alpha']);
  await swipeLeft(app, 'Bravo', 50);
  await swipeLeft(app, 'Charlie', 160);
  await expectListed(app, ['Delta', 'Bravo', 'Echo', 'Alpha']);
  await handleOf(app, 'Bravo').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectListed(app, ['Delta', 'Echo', 'Alpha', 'Bravo']);
  await page.keyboard.press('Delete');
  await expectListed(app, ['Delta', 'Echo', 'Alpha']);
  await expectToHear(app, 'Alpha');

  await closeSheet(app, 'Queue');
  await app.button('Next').tap();
  await expectToHear(app, 'Delta');
  await page.getByTestId('play-pause').tap();
  await app.fingers.tap(await pointIn(page.getByTestId('waveform-overview'), 0.75));
  await expect
    .poll(async () => (await app.query('SELECT positionMs FROM player_state'))[0].positionMs)
    .toBeGreaterThan(80_000);
  const elapsed = await page.getByTestId('elapsed-time').textContent();

  await app.open();
  await app.openDeck();
  await expect(page.getByTestId('elapsed-time')).toHaveText(elapsed);
  await app.button('Play').tap();
  await expectToHear(app, 'Delta');
  await openQueue(app);
  await expectListed(app, ['Echo', 'Alpha']);
  expect(await app.query('SELECT title FROM tracks WHERE playCount = 1 ORDER BY title')).toEqual([
    { title: 'Alpha' },
    { title: 'Delta' },
  ]);

  await app.button('Clear upcoming').tap();
  await expect(page.getByText('Queue is empty')).toBeVisible();
  await expectToHear(app, 'Delta');
});

test('a missing file says "File not found" and is skipped, and play stops if all are', async ({
  app,
  page,
}) => {
  await importTones(app, 2, 120);
  await expect
    .poll(() => app.query(`SELECT id FROM tracks WHERE analysisState = 'pending'`))
    .toEqual([]);
  const [alpha, bravo] = await app.query('SELECT fileUri FROM tracks ORDER BY title');
  await removeStoredFile(page, alpha.fileUri);
  await app.rows('Alpha').tap();
  await expect(page.getByText('File not found: “Alpha” was skipped')).toBeVisible();
  await expectToHear(app, 'Bravo');

  await app.openDeck();
  await app.button('Repeat off').tap();
  await app.button('Close').tap();
  await removeStoredFile(page, bravo.fileUri);
  await app.rows('Bravo').tap();
  await expect(app.button('Play')).toBeVisible();
  await waitForSilence(page);
});
