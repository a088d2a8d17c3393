import { expect, test } from './support/app';
import { record, waitForSound } from './support/audio';
import { seedLibrary } from './support/large-library';
import { pitchHz } from './support/sound-measures';
import { toneFile } from './support/tone-files';

const TRACKS = [
  toneFile({ title: 'Night 10', artist: 'Alto', hz: 300 }),
  toneFile({ title: 'Night 2', artist: 'Zed', hz: 500 }),
  toneFile({ title: 'Écho <b>100%', artist: 'Mid', hz: 700 }),
];

const heardHz = async (page) => Math.round(pitchHz(await record(page, 0.2)) / 10) * 10;

test('acceptance 1: a fresh install shows "No music yet" and Import', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No music yet')).toBeVisible();
  await expect(app.button('Import')).toBeVisible();
  await expect(page.getByTestId('now-playing')).toHaveCount(0);
});

test.describe('with three tracks', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.importFiles(TRACKS);
  });

  test('search and sort shape the list, and a tap queues it as shown', async ({ app, page }) => {
    await app.button('Artist').tap();
    await expect(app.rows()).toContainText(['Night 10', 'Écho <b>100%', 'Night 2']);
    await app.button('Title').tap();
    await expect(app.rows()).toContainText(['Écho <b>100%', 'Night 2', 'Night 10']);

    const search = page.getByRole('textbox', { name: 'Search' });
    await search.fill('ECHO');
    await expect(app.rows()).toHaveText([/Écho <b>100%.*Mid.*1:00/]);
    await search.fill('_');
    await expect(page.getByText('No matches')).toBeVisible();
    await app.button('Clear search').tap();
    await expect(app.rows()).toHaveCount(3);

    await search.fill('night');
    await app.play('Night 2');
    await expect.poll(() => heardHz(page)).toBe(500);
    await expect
      .poll(() =>
        app.query(
          'SELECT title FROM queue_items JOIN tracks ON tracks.id = trackId ORDER BY position',
        ),
      )
      .toEqual([{ title: 'Night 2' }, { title: 'Night 10' }]);
    await app.button('Next').tap();
    await expect.poll(() => heardHz(page)).toBe(300);
  });

  test('a long press offers six actions without playing, and Play next is heard next', async ({
    app,
    page,
  }) => {
    const sheet = page.getByRole('dialog');
    await app.longPress(app.rows('Night 2'), () => sheet.waitFor());
    for (const action of [
      'Play next',
      'Add to queue',
      'Add to playlist',
      'Edit',
      'Share',
      'Delete',
    ]) {
      await expect(app.button(action)).toBeVisible();
    }
    await expect(page.getByTestId('now-playing')).toHaveCount(0);
    await app.button('Close').tap();

    await page.getByRole('textbox').fill('echo');
    await app.play('Écho');
    await app.button('Clear search').tap();
    await app.trackAction('Night 10', 'Add to queue');
    await app.trackAction('Night 2', 'Play next');
    await app.button('Next').tap();
    await expect.poll(() => heardHz(page)).toBe(500);
    await app.button('Next').tap();
    await expect.poll(() => heardHz(page)).toBe(300);
  });

  test('"Delete all music" asks first, then frees all the storage', async ({ app, page }) => {
    await app.play('Night 2');
    await app.openTab('Settings');
    await expect(page.getByText('7.94 MB')).toBeVisible();
    await app.button('Delete all music').tap();
    await app.answer('Cancel');
    expect(await app.query('SELECT id FROM tracks')).toHaveLength(3);

    await app.button('Delete all music').tap();
    await app.answer('Delete');
    await expect(page.getByText('0 B', { exact: true })).toBeVisible();
    await expect(page.getByTestId('now-playing')).toHaveCount(0);
    await expect
      .poll(async () => (await app.storedFiles()).join())
      .not.toMatch(/audio\/|waveforms\//);
    await app.openTab('Library');
    await expect(page.getByText('No music yet')).toBeVisible();
  });

  test('the keyboard alone plays a track, opens its actions and leaves them', async ({
    app,
    page,
  }) => {
    const row = app.rows('Night 2').getByRole('button');
    await row.first().press('Enter');
    await waitForSound(page);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(app.button('Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(row.last()).toBeFocused();
  });

  test('a button answers a second finger while the first is held down', async ({ app, page }) => {
    await app.play('Night 2');
    await app.fingers.down(page.getByRole('heading', { name: 'Library' }));
    await app.fingers.tap(app.button('Pause'), 1);
    await expect(app.button('Play')).toBeVisible();
    await app.fingers.up();
  });
});

test('a long list scrolls without playing, and keeps its place across tabs', async ({
  app,
  page,
}) => {
  await seedLibrary(app, 300);
  await app.open();
  const from = await app.fingers.down({ x: 200, y: 640 });
  await app.fingers.move({ x: from.x, y: 220 }, { steps: 20 });
  await app.fingers.cancel();
  await expect(app.rows('Seed')).not.toBeInViewport();

  await app.openTab('Settings');
  await expect(page.getByRole('textbox')).toBeHidden();
  await app.openTab('Library');
  await expect(app.rows(/ 8(?!\d)/)).toBeInViewport();
  await expect(app.rows('Seed')).not.toBeInViewport();
  await expect(page.getByTestId('now-playing')).toHaveCount(0);
  expect(await app.rows().count()).toBeLessThan(40);
});

test('the Tab key walks a long list in order, past the rows that are reused', async ({
  app,
  page,
}) => {
  await seedLibrary(app, 60);
  await app.open();
  await app.button('More for Seed').focus();
  for (let row = 1; row <= 20; row++) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(app.button(new RegExp(`^More for .* ${row}$`))).toBeFocused();
    await expect(app.rows(new RegExp(` ${row + 1}(?!\\d)`))).toBeAttached();
  }
});
