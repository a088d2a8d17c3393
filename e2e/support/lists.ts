import type { Locator } from '@playwright/test';

import type { Sound } from '../../scripts/lib/wav-file';
import { expect, type App } from './app';
import { record } from './audio';
import { pointIn } from './fingers';
import { amplitudeAt } from './sound-measures';
import { rewriteDatabase } from './storage';
import { toneFile } from './tone-files';

/** Tracks that can be told apart by ear, even while two of them overlap. */
export const TONES = { Alpha: 300, Bravo: 500, Charlie: 700, Delta: 900, Echo: 1100, Fox: 1300 };
type Title = keyof typeof TONES;

/** Imports the first `count` tones into a fresh app, and sorts the Library into their order. */
export async function importTones(app: App, count: number, seconds: number) {
  await app.open();
  const tones = Object.entries(TONES).slice(0, count);
  await app.importFiles(tones.map(([title, hz]) => toneFile({ title, hz, seconds })));
  await app.button('Title').tap();
}

/** The tones in a sound, of the 0.5 that each has at full level. */
export const titlesIn = (sound: Sound, level = 0.02): string[] =>
  Object.entries(TONES).flatMap(([title, hz]) => (amplitudeAt(sound, hz) > level ? title : []));

export async function expectToHear(app: App, ...titles: Title[]) {
  await expect.poll(async () => titlesIn(await record(app.page, 0.2))).toEqual(titles);
}

export async function createList(app: App, kind: 'playlist' | 'Mix List', name: string) {
  await app.button(`Create ${kind}`).tap();
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.button('Create').tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Closes the sheet on top. */
export async function closeSheet(app: App, title: string) {
  const sheet = app.page.getByRole('dialog', { name: title });
  await sheet.getByRole('button', { name: 'Close' }).tap();
  await sheet.waitFor({ state: 'detached' });
}

/** From the Playlists tab, makes a list of these tracks and stays on it. */
export async function fillList(
  app: App,
  kind: 'playlist' | 'Mix List',
  name: string,
  titles: Title[],
) {
  await createList(app, kind, name);
  await app.button(name).tap();
  await app.button('Add tracks').tap();
  for (const title of titles) await app.page.getByRole('checkbox', { name: `Add ${title}` }).tap();
  await closeSheet(app, 'Add tracks');
}

export const handleOf = (app: App, title: string): Locator =>
  app.page.getByRole('button', { name: `Reorder ${title},` });

/** The titles in the queue or list on screen, as far as its rows are drawn. */
export const listedTitles = (app: App): Promise<string[]> =>
  app.page
    .getByRole('button', { name: /^Reorder / })
    .evaluateAll((handles) =>
      handles.map((handle) => handle.ariaLabel?.split(/^Reorder |,/)[1] ?? ''),
    );

export async function expectListed(app: App, titles: string[]) {
  await expect.poll(() => listedTitles(app)).toEqual(titles);
}

/** Drags a row's handle onto another's, and lets go. */
export async function dragOnto(app: App, handle: Locator, target: Locator) {
  const to = await pointIn(target);
  await app.fingers.down(handle);
  await app.fingers.move(to, { steps: 12 });
  await app.fingers.up();
}

export async function swipeLeft(app: App, title: string, distance: number) {
  const row = app.page.getByRole('listitem').filter({ hasText: title });
  const from = await app.fingers.down(await pointIn(row, 0.6));
  await app.fingers.move({ x: from.x - distance, y: from.y }, { steps: 10 });
  await app.fingers.up();
}

/** Closes the app and stores a playlist of the whole library, newest track first. */
export function seedList(app: App, name: string) {
  return rewriteDatabase(
    app.page,
    `INSERT INTO playlists VALUES ('seeded', '${name}', 'playlist', 0, 0);
     INSERT INTO playlist_entries (id, playlistId, trackId, position)
     SELECT id, 'seeded', id, row_number() OVER (ORDER BY addedAt DESC) - 1 FROM tracks`,
  );
}
