import { expect, test } from './support/app';
import { pointIn } from './support/fingers';
import { seedLibrary } from './support/large-library';
import {
  createList,
  dragOnto,
  expectListed,
  expectToHear,
  fillList,
  handleOf,
  importTones,
  seedList,
  swipeLeft,
} from './support/lists';

test('acceptance 11: a deleted track leaves both playlists, the queue and the storage used', async ({
  app,
  page,
}) => {
  await importTones(app, 3, 120);
  for (const name of ['Morning', 'Evening']) {
    await app.trackAction('Bravo', 'Add to playlist');
    await createList(app, 'playlist', name);
  }
  await app.trackAction('Alpha', 'Add to playlist');
  await app.button('Morning').tap();
  await app.play('Alpha');
  await app.openTab('Playlists');
  await expect(app.button('Morning')).toContainText('2 tracks');
  await expect(app.button('Evening')).toContainText('1 track');
  await app.openTab('Settings');
  await expect(page.getByText('15.9 MB')).toBeVisible();
  const [bravo] = await app.query(`SELECT id, fileUri FROM tracks WHERE title = 'Bravo'`);

  await app.openTab('Library');
  await app.trackAction('Bravo', 'Delete');
  await app.answer('Delete');
  await app.openTab('Settings');
  await expect(page.getByText('10.6 MB')).toBeVisible();
  await app.openTab('Playlists');
  await expect(app.button('Morning')).toContainText('1 track');
  await expect(app.button('Evening')).toContainText('0 tracks');
  await app.openDeck();
  await app.button('Queue').tap();
  await expectListed(app, ['Charlie']);
  await expectToHear(app, 'Alpha');

  const uses = 'SELECT trackId FROM playlist_entries UNION SELECT trackId FROM queue_items';
  expect(await app.query(uses)).not.toContainEqual({ trackId: bravo.id });
  await expect.poll(() => app.storedFiles()).not.toContain(bravo.fileUri);
});

test('a playlist is reordered, trimmed, played, shared and deleted, and its tracks stay', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await importTones(app, 3, 60);
  await app.openTab('Playlists');
  await fillList(app, 'playlist', 'Road', ['Alpha', 'Bravo', 'Charlie']);
  await dragOnto(app, handleOf(app, 'Alpha'), handleOf(app, 'Charlie'));
  await swipeLeft(app, 'Bravo', 160);
  await expectListed(app, ['Charlie', 'Alpha']);
  await app.button('Play').tap();
  await expectToHear(app, 'Charlie');

  await app.button('Share').tap();
  await expect(page.getByText('Titles copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Road\n1. Charlie\n2. Alpha',
  );

  await app.open('/playlists');
  await app.button('Road').tap();
  await expectListed(app, ['Charlie', 'Alpha']);
  await app.button('Delete playlist').tap();
  await app.answer('Delete');
  await expect(page.getByText('No lists yet')).toBeVisible();
  await app.openTab('Library');
  await expect(app.rows()).toHaveCount(3);
});

test('a name that is empty, too long or taken is refused, and what was typed stays', async ({
  app,
  page,
}) => {
  await app.open('/playlists');
  await createList(app, 'playlist', 'Road');
  await createList(app, 'Mix List', 'road');
  await app.button('Create playlist').tap();
  const name = page.getByRole('textbox', { name: 'Name' });
  for (const [typed, error] of [
    [' ', 'Enter a name'],
    ['x'.repeat(61), '1 to 60 characters'],
    [' ROAD ', 'already exists'],
  ]) {
    await name.fill(typed);
    await name.press('Enter');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(error);
  }
  await app.button('Close').tap();
  await app.answer('Keep editing');
  await expect(name).toHaveValue(' ROAD ');
});

test('a row held at the edge scrolls a long list, and lands far from where it began', async ({
  app,
  page,
}) => {
  await seedLibrary(app, 300);
  await seedList(app, 'Everything');
  await app.open('/playlists');
  await app.button('Everything').tap();
  const handle = handleOf(app, 'Seed');
  await expect(handle).toHaveAccessibleName('Reorder Seed, 1 of 300');
  expect(await page.getByRole('listitem').count()).toBeLessThan(30);

  const list = page.getByRole('list', { name: 'Everything' });
  const from = await app.fingers.down(handle);
  await app.fingers.move({ x: from.x, y: (await pointIn(list, 0.5, 0.99)).y }, { steps: 10 });
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(2000);
  await app.fingers.move(await pointIn(list, 0.9, 0.5), { steps: 3 });
  await app.fingers.up();

  await expect(handle).toHaveAccessibleName(/^Reorder Seed, \d\d+ of 300/);
  await expect(handle).toBeInViewport();
  const place = Number((await handle.getAttribute('aria-label')).match(/\d+/)[0]);
  await expect
    .poll(() =>
      app.query(
        `SELECT position FROM playlist_entries JOIN tracks ON tracks.id = trackId WHERE title = 'Seed'`,
      ),
    )
    .toEqual([{ position: place - 1 }]);
});
