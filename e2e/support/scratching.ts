import type { Page } from '@playwright/test';

import { encodeWav, type Sound } from '../../scripts/lib/wav-file';
import { expect, type App } from './app';
import { record, recordDuring, waitForSilence, waitForSound } from './audio';
import { pointIn, type Point } from './fingers';
import { grooveTone, speedOf, travelMs } from './groove';

export const GROOVE = grooveTone(60);
/** A third of a dp on the waveform. */
const TOLERANCE_MS = 2;

const wav = (title: string, sound: Sound) => ({
  name: `${title}.wav`,
  mimeType: 'audio/wav',
  buffer: encodeWav(sound, { title }),
});

/** Plays the first of the tracks in Scratch mode, with room to scratch both ways. */
export async function openScratch(app: App, tracks: Record<string, Sound> = { Groove: GROOVE }) {
  await app.open();
  await app.importFiles(Object.entries(tracks).map(([title, sound]) => wav(title, sound)));
  await app.play(Object.keys(tracks)[0]!);
  await app.openDeck();
  await app.page.getByTestId('mode-scratch').tap();
  // Whatever order the Library is in, another track then follows the first.
  if (Object.keys(tracks).length > 1) await app.button('Repeat off').tap();
  await app.fingers.tap(await pointIn(app.page.getByTestId('waveform-overview'), 0.2));
  await waitForSound(app.page, 0.1);
  const strip = app.page.getByTestId('waveform');
  const { width } = (await strip.boundingBox())!;
  const middle = await pointIn(strip);
  return { strip, msPerDp: 2000 / width, at: (dx: number) => ({ x: middle.x + dx, y: middle.y }) };
}

export async function openTurntable(app: App) {
  await app.page.getByRole('radio', { name: 'Turntable' }).tap();
  const centre = await pointIn(app.page.getByTestId('turntable'));
  return (degrees: number, distance = 110) => ({
    x: centre.x + distance * Math.sin((degrees * Math.PI) / 180),
    y: centre.y - distance * Math.cos((degrees * Math.PI) / 180),
  });
}

export async function hold(app: App, point: Point) {
  await app.fingers.down(point);
  await waitForSilence(app.page, 0.1);
}

async function rest(page: Page) {
  await record(page, 0.1);
  await waitForSilence(page, 0.03);
}

/** What sounds from an action until the record is at rest again. */
export const untilRest = (page: Page, action: () => Promise<unknown>) =>
  recordDuring(page, async () => {
    await action();
    await rest(page);
  });

/** A finger that stops dead is overrun a little, so a stroke ends with a creep onto its mark. */
export const creepTo = (page: Page, to: Point, move: (to: Point, steps: number) => Promise<void>) =>
  untilRest(page, async () => {
    await move({ x: to.x + 0.1, y: to.y + 0.1 }, 6);
    await rest(page);
    await move(to, 1);
  });

export const stroke = (app: App, to: Point, finger = 0) =>
  creepTo(app.page, to, (point, steps) => app.fingers.move(point, { finger, steps }));

export function expectTravel(sound: Sound, wantedMs: number) {
  expect(Math.abs(travelMs(sound) - wantedMs), `${travelMs(sound)} ms`).toBeLessThan(TOLERANCE_MS);
}

export async function expectAtTempo(page: Page) {
  await expect.poll(async () => speedOf(await record(page, 0.15))).toBeCloseTo(1, 2);
}
