import { App, expect, test } from './support/app';
import { scan } from './support/scan';
import { rewriteDatabase } from './support/storage';
import { toneFile } from './support/tone-files';

test('a second tab waits, and carries on when the first closes', async ({ app, page, context }) => {
  await app.open();
  await app.importFiles([toneFile({ title: 'Kept', seconds: 2 })]);
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await scan('another tab', second.page.getByText('open in another tab'));
  await page.close();
  await expect(second.rows('Kept')).toBeVisible();
});

test('a library from a newer version is refused and left as it is', async ({ app, page }) => {
  await app.open();
  await app.importFiles([toneFile({ title: 'Kept', seconds: 2 })]);
  await rewriteDatabase(page, 'PRAGMA user_version = 999');
  const files = await app.storedFiles();
  await page.goto('/');
  await scan('a refused library', page.getByText('saved by a newer version'));
  expect(await app.query('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
  expect(await app.storedFiles()).toEqual(files);
});

test('a screen that fails gives way to a recovery screen, and the rest still works', async ({
  app,
  page,
}) => {
  await app.open();
  await app.importFiles([toneFile({ title: 'Kept', seconds: 2 })]);
  await page.evaluate(() => {
    const { toPrecision } = Number.prototype;
    const prototype = Number.prototype;
    prototype.toPrecision = () => {
      throw new Error('Broken on purpose');
    };
    window.repair = () => (prototype.toPrecision = toPrecision);
  });
  await app.openTab('Settings');
  await scan('recovery', page.getByText('Something went wrong'));
  await page.evaluate(() => void window.repair());
  await app.button('Try again').tap();
  await expect(page.getByText('Storage used')).toBeVisible();
});

test('links and reloads work on any route', async ({ app, page }) => {
  await app.open();
  await app.importFiles([toneFile({ title: 'Kept', seconds: 2 })]);
  await app.button('More for Kept').tap();
  await expect(page).toHaveURL(/actions$/);
  await page.reload();
  await expect(page.getByRole('dialog', { name: 'Kept' })).toBeVisible();
  await app.button('Close').tap();
  await expect(app.button('More for Kept')).toBeVisible();

  for (const gone of ['/track/gone/actions', '/track/gone/edit', '/track/gone/add-to-list']) {
    await app.open(gone);
    await expect(app.button('More for Kept')).toBeVisible();
  }

  await page.goto('/no/such/screen');
  await app.button('Open the Library').tap();
  await expect(app.button('More for Kept')).toBeVisible();
});
