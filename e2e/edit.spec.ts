import { readFileSync } from 'node:fs';
import { plainPng, taggedMp3 } from '../src/__tests__/support/tagged-files';
import { expect, test, type App } from './support/app';
import { record, waitForSilence } from './support/audio';
import { pitchHz } from './support/sound-measures';
import { toneFile } from './support/tone-files';

const file = (name: string, buffer: Buffer) => ({ name, mimeType: 'audio/mpeg', buffer });
const SONG = file('song.mp3', taggedMp3({ TIT2: 'Song', APIC: plainPng(64, 64) }, 120));

const field = (app: App, name: string) => app.page.getByRole('textbox', { name, exact: true });
const storedArtwork = async (app: App) =>
  (await app.storedFiles()).filter((path) => path.startsWith('artwork/'));

async function chooseArtwork(app: App, buffer: Buffer) {
  const picker = app.page.waitForEvent('filechooser');
  await app.button('Choose artwork').tap();
  await (await picker).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

async function save(app: App) {
  await app.button('Save').tap();
  await expect(field(app, 'Title')).toBeHidden();
}

test.beforeEach(({ app }) => app.open());

test('acceptance 10: BPM 300 blocks the save, and saved lyrics show on the Deck', async ({
  app,
  page,
}) => {
  await app.importFiles([SONG]);
  await app.play('Song');
  await app.trackAction('Song', 'Edit');
  await field(app, 'BPM override').fill('300');
  await field(app, 'Lyrics').fill('First line\r\nSecond line');
  await app.button('Save').tap();
  await expect(page.getByText('BPM must be between 40 and 250')).toBeVisible();
  expect(await app.query('SELECT bpmOverride, lyrics FROM tracks')).toEqual([
    { bpmOverride: null, lyrics: null },
  ]);

  await field(app, 'BPM override').fill(' 128,5');
  await field(app, 'Key override').fill('am');
  await save(app);
  await expect(app.rows('Song')).toContainText('8A');
  await app.openDeck();
  await expect(page.getByTestId('deck-bpm')).toContainText('128.5');
  await app.button('Lyrics').tap();
  await expect(page.getByText('Second line')).toBeVisible();
});

test('Cancel discards everything, and Close asks first', async ({ app, page }) => {
  await app.importFiles([SONG]);
  const before = await storedArtwork(app);
  await app.trackAction('Song', 'Edit');
  await field(app, 'Title').fill('Changed');
  await chooseArtwork(app, plainPng(32, 32));
  await expect(page.getByRole('img', { name: 'New artwork' })).toBeVisible();

  await app.button('Close').tap();
  await app.answer('Keep editing');
  await expect(field(app, 'Title')).toHaveValue('Changed');
  await app.button('Cancel').tap();

  await expect(field(app, 'Title')).toBeHidden();
  expect(await app.query('SELECT title, artworkUri FROM tracks')).toEqual([
    { title: 'Song', artworkUri: before[0] },
  ]);
  expect(await storedArtwork(app)).toEqual(before);
});

test('the browser’s Back asks before it drops typed text', async ({ app, page }) => {
  await app.importFiles([SONG]);
  await app.trackAction('Song', 'Edit');
  await field(app, 'Lyrics').fill('An hour of typing');
  const session = await page.context().newCDPSession(page);
  // `page.goBack` would wait for a navigation that is refused.
  async function pressBack() {
    const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  await pressBack();
  await app.answer('Keep editing');
  await expect(field(app, 'Lyrics')).toHaveValue('An hour of typing');
  await expect(page).toHaveURL(/edit$/);
  await pressBack();
  await app.answer('Discard');
  await expect(field(app, 'Lyrics')).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('artwork is replaced and removed, and a broken picture changes nothing', async ({
  app,
  page,
}) => {
  await app.importFiles([SONG]);
  await app.trackAction('Song', 'Edit');
  await chooseArtwork(app, Buffer.from('not a picture'));
  await expect(page.getByText('That picture could not be read')).toBeVisible();
  await chooseArtwork(app, plainPng(32, 32));
  await expect(page.getByRole('img', { name: 'New artwork' })).toBeVisible();
  await save(app);
  await expect(app.rows('Song').locator('img').last()).toHaveJSProperty('naturalWidth', 32);
  expect(await storedArtwork(app)).toHaveLength(1);

  await app.trackAction('Song', 'Edit');
  await app.button('Remove artwork').tap();
  await field(app, 'Title').fill(' ');
  await save(app);
  await expect(app.rows()).toHaveText([/song/]);
  await expect(app.rows().locator('img')).toHaveCount(0);
  expect(await storedArtwork(app)).toEqual([]);
});

test('awkward text stays text on screen, in search and in a shared file’s name', async ({
  app,
  page,
}) => {
  const title = `../<b>"It's"</b> 100%_ #1 🎧`;
  await app.importFiles([SONG, file('100 ways.mp3', taggedMp3())]);
  await app.trackAction('Song', 'Edit');
  await field(app, 'Title').fill(title);
  await save(app);
  await app.open();
  await page.getByLabel(/^Search/).fill('100%_');
  await expect(app.rows()).toHaveCount(1);
  await expect(app.rows()).toContainText(title);

  const downloading = page.waitForEvent('download');
  await app.trackAction(title, 'Share');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`__b__It's___b_ 100%_ #1 🎧.mp3`);
  expect(readFileSync(await download.path()).equals(SONG.buffer)).toBe(true);
});

test('deleting a playing, queued track plays the next and leaves nothing of it', async ({
  app,
  page,
}) => {
  const next = toneFile({ title: 'next', hz: 660 });
  await app.importFiles([SONG, next]);
  await app.play('Song');
  await app.trackAction('Song', 'Add to queue');
  const [{ id }] = await app.query(`SELECT id FROM tracks WHERE title = 'Song'`);
  const queued = () => app.query('SELECT id FROM queue_items WHERE trackId = ?', [id]);
  const ownFiles = async () => (await app.storedFiles()).filter((path) => path.includes(`${id}`));
  await expect.poll(queued).toHaveLength(2);
  await expect.poll(ownFiles).toContain(`waveforms/${id}`);

  await app.trackAction('Song', 'Delete');
  await app.answer('Delete');
  await expect(page.getByTestId('now-playing')).toContainText('next');
  await expect.poll(async () => pitchHz(await record(page, 0.3))).toBeCloseTo(660, -1);
  await expect(app.rows()).toHaveText([/next/]);
  await expect.poll(ownFiles).toEqual([]);
  expect(await queued()).toEqual([]);
  expect(await app.query('SELECT title FROM tracks')).toEqual([{ title: 'next' }]);

  await app.openTab('Settings');
  await expect(page.getByText('2.65 MB')).toBeVisible();
  await app.button('Delete all music').tap();
  await app.answer('Delete');
  await waitForSilence(page);
  await expect
    .poll(async () => (await app.storedFiles()).filter((path) => !path.startsWith('analysis/')))
    .toEqual([]);
});
