import { readFixture, TONE_TAGS } from '../scripts/lib/audio-fixtures';
import { plainPng, taggedMp3 } from '../src/__tests__/support/tagged-files';
import { expect, test, type App } from './support/app';
import { removeStoredFile } from './support/storage';
import { toneFile } from './support/tone-files';

const file = (name: string, buffer: Buffer) => ({ name, mimeType: 'audio/mpeg', buffer });
const wav = (title: string, seconds: number) => toneFile({ title, seconds });
const sheetOf = (app: App) => app.page.getByTestId('import-sheet');

const storedAudio = async (app: App) =>
  (await app.storedFiles()).filter((path) => /^audio\//.test(path) && !path.endsWith('.index'));

async function expectFilesToMatchRows(app: App) {
  const rows = await app.query('SELECT fileUri FROM tracks ORDER BY fileUri');
  expect(await storedAudio(app)).toEqual(rows.map((row) => row.fileUri));
}

test.beforeEach(({ app }) => app.open());

test('acceptance 2: two valid files appear with durations, and a corrupt one is refused', async ({
  app,
}) => {
  await app.pickFiles([
    wav('First', 3),
    file('broken.mp3', Buffer.from('This is not audio. '.repeat(500))),
    file('second.mp3', readFixture('music.mp3')),
  ]);
  await expect(sheetOf(app)).toContainText('2 of 3 imported');
  await expect(sheetOf(app)).toContainText(/broken\.mp3\s*Unsupported on this device/);
  await app.button('Done').tap();

  await expect(app.rows()).toHaveText([/First.*0:03/, /0:15/]);
  await expectFilesToMatchRows(app);
});

test('a chosen file is never read into memory whole', async ({ app, page }) => {
  await page.evaluate(() => {
    window.FileReader = undefined;
    File.prototype.arrayBuffer = undefined;
  });
  await app.importFiles([wav('Streamed', 3)]);
  await expect(app.rows()).toHaveText([/Streamed/]);
});

test('tags and artwork are read from every format, whatever the file is called', async ({
  app,
}) => {
  const formats = ['mp3', 'flac', 'aiff', 'm4a', 'ogg', 'opus'];
  const fixtures = formats.map((format) => (format === 'mp3' ? 'tone-vbr.mp3' : `tone.${format}`));
  await app.importFiles(fixtures.map((name, index) => file(`${index}.wav`, readFixture(name))));

  const { date, ...names } = TONE_TAGS;
  expect(await app.query('SELECT * FROM tracks ORDER BY rowid')).toMatchObject(
    formats.map((format) => ({
      ...names,
      format,
      year: Number(date),
      durationMs: expect.closeTo(2000, -2),
      artworkUri: ['ogg', 'opus'].includes(format) ? null : expect.stringMatching(/^artwork/),
    })),
  );
  await expect(app.rows().first().locator('img')).toBeVisible();
});

test('large artwork is scaled down, and broken or oversized artwork is left out', async ({
  app,
}) => {
  const pictures = {
    Large: plainPng(3000, 1500),
    Broken: plainPng(600, 600).subarray(0, 20),
    Oversized: plainPng(20_000, 20_000),
  };
  await app.importFiles(
    Object.entries(pictures).map(([TIT2, APIC]) => file(`${TIT2}.mp3`, taggedMp3({ TIT2, APIC }))),
  );

  await expect(app.rows()).toHaveCount(3);
  await expect(app.rows('Large').locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect((await app.storedFiles()).filter((path) => path.startsWith('artwork/'))).toHaveLength(1);
});

test('a file imported twice is reported, and restores its track once that has lost it', async ({
  app,
}) => {
  await app.importFiles([wav('Only', 2)]);
  const before = await app.query('SELECT id FROM tracks');
  await app.pickFiles([wav('Only', 2)]);
  await expect(sheetOf(app)).toContainText('Already in your library');
  await app.button('Done').tap();

  await removeStoredFile(app.page, (await storedAudio(app))[0]);
  await app.importFiles([wav('Only', 2)]);
  await app.play('Only');
  expect(await app.query('SELECT id FROM tracks')).toEqual(before);
  await expectFilesToMatchRows(app);
});

for (const when of ['before', 'during']) {
  test(`storage that fills ${when} a copy stops the batch, and leaves no stray`, async ({
    app,
    page,
    baseURL,
  }) => {
    const session = await page.context().newCDPSession(page);
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin: baseURL });
    await session.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize: usage + 4e6,
    });
    // What a browser says is free is a guess: here it is right, or far too hopeful.
    await page.evaluate(
      (quota) => (navigator.storage.estimate = async () => ({ quota, usage: 0 })),
      when === 'before' ? 4e6 : 1e10,
    );
    await app.pickFiles([wav('Fits', 1), wav('Too big', 200), wav('After', 1)]);

    await expect(sheetOf(app)).toContainText(/Too big\.wav\s*Not enough space/);
    await expect(sheetOf(app)).toContainText(/After\.wav\s*Not imported/);
    await app.button('Done').tap();
    await expect(app.rows()).toHaveText([/Fits/]);
    await expectFilesToMatchRows(app);
  });
}

test('leaving the picker returns to the Library', async ({ app, page }) => {
  const picker = page.waitForEvent('filechooser');
  await page.getByTestId('import-button').tap();
  await expect(sheetOf(app)).toBeVisible();
  await (await picker).element().dispatchEvent('cancel');
  await expect(sheetOf(app)).toBeHidden();
  await expect(page.getByText('No music yet')).toBeVisible();
});
