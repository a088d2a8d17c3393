import { fixturePath, LATE_CLICK_MS, TONE, toneFixtureSound } from '../scripts/lib/audio-fixtures';
import { encodeWav } from '../scripts/lib/wav-file';
import { expect, test, type App, type FileToImport } from './support/app';
import { recordDuring } from './support/audio';
import { AUDIBLE, onsetsMs } from './support/sound-measures';
import {
  dragWaveform,
  pinchWaveform,
  soundOfPlay,
  tallestBarDp,
  waveformWidth,
} from './support/waveform';

const AGREE_MS = 2;
const PAGE_KEY_MS = 50_000;
/** A sound may lie anywhere within its bar, which is this far to each side of the middle. */
const HALF_BAR_DP = 1;

/** Opens a file's Deck, paused at its start with 1 s across. Resolves to the scale. */
async function openClosely(app: App, file: FileToImport) {
  await app.open();
  await app.importFiles([file]);
  await app.rows().tap();
  await app.openDeck();
  // A short track may have stopped already. Ending it leaves any track paused.
  await app.page.getByTestId('waveform').press('End');
  await expect(app.page.getByTestId('play-pause')).toHaveAccessibleName('Play');
  await app.page.getByTestId('waveform').press('Home');
  await pinchWaveform(app, 30, 300);
  return 1000 / (await waveformWidth(app.page));
}

const FILES: Record<string, FileToImport> = {
  WAV: { name: 'tone.wav', mimeType: 'audio/wav', buffer: encodeWav(toneFixtureSound()) },
  MP3: fixturePath('tone-cbr.mp3'),
  FLAC: fixturePath('tone.flac'),
  M4A: fixturePath('tone.m4a'),
};

for (const [format, file] of Object.entries(FILES)) {
  test(`picture, time and sound agree on a click in ${format}`, async ({ app, page }) => {
    const msPerDp = await openClosely(app, file);
    await dragWaveform(app, -700 / msPerDp);
    await expect(page.getByTestId('elapsed-time')).toHaveText('0:00');
    const dueMs = TONE.clickMs - 700;

    await expect
      .poll(async () => Math.abs((await tallestBarDp(page)) * msPerDp - dueMs))
      .toBeLessThanOrEqual(AGREE_MS + HALF_BAR_DP * msPerDp);
    const [heardMs] = onsetsMs(await soundOfPlay(app, 400), 0.45);
    expect(Math.abs(heardMs - dueMs)).toBeLessThanOrEqual(AGREE_MS);
  });
}

// With no header to say what the encoder added, the click is late in the file itself.
test('picture and sound agree on a click in a VBR MP3 with no header', async ({ app, page }) => {
  const msPerDp = await openClosely(app, fixturePath('tone-vbr-bare.mp3'));
  await dragWaveform(app, -700 / msPerDp);
  await expect.poll(async () => (await tallestBarDp(page)) * msPerDp).toBeCloseTo(320, -2);
  const drawnMs = (await tallestBarDp(page)) * msPerDp;
  const [heardMs] = onsetsMs(await soundOfPlay(app, 400), 0.45);
  expect(Math.abs(heardMs - drawnMs)).toBeLessThanOrEqual(AGREE_MS + HALF_BAR_DP * msPerDp);
});

test('picture, time and sound agree on a click over an hour in', async ({ app, page }) => {
  test.slow();
  const msPerDp = await openClosely(app, fixturePath('late-click.flac'));
  const slider = page.getByTestId('waveform');

  // The file is otherwise silent, so the click is placed by playing from each side of it.
  for (const [offsetMs, clicksHeard] of [
    [-AGREE_MS, 1],
    [AGREE_MS, 0],
  ]) {
    await slider.press('Home');
    for (let ms = 0; ms < LATE_CLICK_MS; ms += PAGE_KEY_MS) await page.keyboard.press('PageUp');
    await expect(page.getByTestId('elapsed-time')).toHaveText('1:01:40');
    const drawnMs = (await tallestBarDp(page)) * msPerDp;
    expect(Math.abs(drawnMs)).toBeLessThanOrEqual(AGREE_MS + HALF_BAR_DP * msPerDp);

    await dragWaveform(app, 50);
    await dragWaveform(app, -50 - offsetMs / msPerDp);
    const heard = await recordDuring(page, async () => {
      await page.getByTestId('play-pause').tap();
      await expect(page.getByTestId('elapsed-time')).toHaveText('1:01:41');
      await expect(page.getByTestId('play-pause')).toHaveAccessibleName('Play');
    });
    expect(onsetsMs(heard, AUDIBLE)).toHaveLength(clicksHeard);
  }
});
