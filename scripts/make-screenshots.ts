// Takes the README's pictures from the running app. Needs ffmpeg. Run: npx tsx scripts/make-screenshots.ts
import { expect } from '@playwright/test';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

import { withApp } from '../bench/lib/browser';
import type { App } from '../e2e/support/app';
import { pointIn, type Point } from '../e2e/support/fingers';
import { rewriteDatabase } from '../e2e/support/storage';
import { PHONE_BROWSER } from './lib/phone-browser';
import { writePictureTracks } from './lib/picture-tracks';
import { projectPath } from './lib/project';
import { recordGif } from './lib/screen-recording';

const FEATURED = 'House in A minor';
/** A track's colours follow from its id, and this one gives the app's own violet. */
const FEATURED_ID = '00000000-0000-4000-8000-000000000000';
/** Cues, as shares of the overview. The pictures are taken at the last. */
const CUE_SHARES = [0.16, 0.42, 0.62];
const ANALYSIS_TIMEOUT_MS = 300_000;

/** Where a finger is, from 0 at the start of its stroke to 1 at the end. */
type Path = (progress: number) => Point;

const imagePath = (name: string): string => projectPath('docs', 'images', name);
const eased = (progress: number): number => (1 - Math.cos(Math.PI * progress)) / 2;
const rubs = (count: number, progress: number): number => eased(2 * count * progress);

/** Lands a finger and moves it by the clock, so that it keeps its speed on a slow machine. */
async function trace({ fingers }: App, durationMs: number, path: Path): Promise<void> {
  await fingers.down(path(0));
  const startMs = performance.now();
  for (let progress = 0; progress < 1;) {
    progress = Math.min(1, (performance.now() - startMs) / durationMs);
    await fingers.move(path(progress));
  }
}

async function stroke(app: App, durationMs: number, path: Path): Promise<void> {
  await trace(app, durationMs, path);
  await app.fingers.up();
}

/** At two pixels to the dp, as a phone draws. */
async function photograph({ page }: App, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const clip = { x: 0, y: 0, ...PHONE_BROWSER.viewport, scale: 2 };
  const { data } = await session.send('Page.captureScreenshot', { clip });
  writeFileSync(imagePath(name), data, 'base64');
}

async function fillLibrary(app: App, folder: string): Promise<void> {
  const files = await writePictureTracks(app.page, folder);
  await app.open();
  await app.importFiles(files);
  await expect(app.rows('BPM')).toHaveCount(files.length, { timeout: ANALYSIS_TIMEOUT_MS });
  await rewriteDatabase(
    app.page,
    `UPDATE tracks SET id = '${FEATURED_ID}' WHERE title = '${FEATURED}'`,
  );
  await app.open();
  await app.play(FEATURED);
}

async function setCues(app: App): Promise<void> {
  for (const [index, share] of CUE_SHARES.entries()) {
    await app.fingers.tap(await pointIn(app.page.getByTestId('waveform-overview'), share));
    await wait(300);
    await app.button(`Cue ${index + 1}`).tap();
  }
  await app.button(/^Back to/).waitFor({ state: 'detached' });
}

async function aroundRecord({ page }: App): Promise<(turns: number) => Point> {
  const centre = await pointIn(page.getByTestId('turntable'));
  return (turns) => ({
    x: centre.x + 110 * Math.sin(2 * Math.PI * turns),
    y: centre.y - 110 * Math.cos(2 * Math.PI * turns),
  });
}

async function seekAndScratch(app: App): Promise<void> {
  const { page, fingers } = app;
  const strip = await pointIn(page.getByTestId('waveform'), 0.5, 0.6);
  const overview = await pointIn(page.getByTestId('waveform-overview'));
  const along = ({ x, y }: Point, dx: number): Point => ({ x: x + dx, y });

  await wait(500);
  await stroke(app, 1100, (progress) => along(strip, 120 - 240 * eased(progress)));
  await wait(300);
  await stroke(app, 1200, (progress) => along(overview, 50 - 140 * eased(progress)));
  await wait(400);
  await fingers.tap(page.getByTestId('mode-scratch'));
  await wait(400);
  await stroke(app, 2000, (progress) => along(strip, 70 - 110 * rubs(3, progress)));
  await wait(300);
  await fingers.tap(page.getByRole('radio', { name: 'Turntable' }));
  const around = await aroundRecord(app);
  await wait(300);
  await stroke(app, 2000, (progress) => around(0.38 - 0.2 * rubs(3, progress)));
  await wait(600);
}

async function takePictures(app: App, workFolder: string): Promise<void> {
  const { page } = app;
  const lastCue = app.button(`Cue ${CUE_SHARES.length}`);
  await fillLibrary(app, workFolder);
  await app.openDeck();
  await setCues(app);
  await lastCue.tap();
  await wait(1000);
  await photograph(app, 'deck.png');

  await page.getByRole('radio', { name: 'Turntable' }).tap();
  const around = await aroundRecord(app);
  await trace(app, 600, (progress) => around(0.45 - 0.1 * eased(progress)));
  await wait(300);
  await photograph(app, 'turntable.png');
  await app.fingers.up();

  await page.getByRole('radio', { name: 'Waveform' }).tap();
  await lastCue.tap();
  await wait(600);
  const recording = { path: imagePath('seek-and-scratch.gif'), workFolder };
  await recordGif(page, recording, () => seekAndScratch(app));

  await app.button('Close').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await photograph(app, 'library.png');
}

const workFolder = mkdtempSync(join(tmpdir(), 'local-dj-pictures-'));
void withApp((app) => takePictures(app, workFolder)).finally(() =>
  rmSync(workFolder, { recursive: true, force: true }),
);
