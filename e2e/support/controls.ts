import type { Locator } from '@playwright/test';

import { risingTone } from '../../scripts/lib/synth-music';
import { encodeWav, type Sound } from '../../scripts/lib/wav-file';
import { expect, type App } from './app';
import { pitchHz } from './sound-measures';
import { rewriteDatabase } from './storage';

const CLOCK = { fromHz: 200, hzPerSecond: 10 };

/** A track whose pitch says where in it the sound comes from. */
export const clockTone = (): Sound => risingTone({ ...CLOCK, seconds: 100, sampleRate: 16_000 });
export const secondsHeard = (sound: Sound): number =>
  (pitchHz(sound) - CLOCK.fromHz) / CLOCK.hzPerSecond;

/** Opens the Deck playing this sound, as a track of 120 BPM in 8A. */
export async function openDeckWith(app: App, sound: Sound): Promise<void> {
  await app.open();
  const buffer = encodeWav(sound, { mono: true, title: 'Take' });
  await app.importFiles([{ name: 'Take.wav', mimeType: 'audio/wav', buffer }]);
  await rewriteDatabase(app.page, "UPDATE tracks SET bpmOverride = 120, keyOverride = '8A'");
  await app.open();
  await app.play('Take');
  await app.openDeck();
}

export async function openPanel(app: App, name: string): Promise<void> {
  const tab = app.page.getByRole('tab', { name, exact: true });
  await tab.tap();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

export const cuePad = (app: App, slot: number): Locator => app.button(new RegExp(`^Cue ${slot},`));
export const slider = (app: App, name: string): Locator =>
  app.page.getByRole('slider', { name, exact: true });
