// Hears what the app sends to the speakers. Every wait is on the audio clock, so a slow machine
// makes a test longer and does not change what it hears. sound-measures.ts measures the result.
import type { BrowserContext, Page } from '@playwright/test';

import { projectPath } from '../../scripts/lib/project';
import type { Sound } from '../../scripts/lib/wav-file';
import { AUDIBLE } from './sound-measures';

export interface Recording extends Sound {
  /** When the first sample leaves the device, on the page's `performance.now()` clock. */
  startMs: number;
}

declare const outputTap: {
  waitForLevel(loud: boolean, threshold: number, seconds: number): Promise<void>;
  start(): number;
  stop(
    id: number,
    afterSeconds: number,
  ): Promise<{ sampleRate: number; startMs: number; left: string; right: string }>;
};

/** Call it before the page loads. */
export async function tapOutput(target: Page | BrowserContext): Promise<void> {
  await target.addInitScript({ path: projectPath('e2e', 'support', 'output-tap.js') });
}

export const samplesOf = (base64: string): Float32Array =>
  new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);

/** What sounds while `action` runs, and for `afterSeconds` more. */
export async function recordDuring(
  page: Page,
  action: () => Promise<unknown>,
  afterSeconds = 0,
): Promise<Recording> {
  const id = await page.evaluate(() => outputTap.start());
  await action();
  const heard = await page.evaluate((end) => outputTap.stop(...end), [id, afterSeconds] as const);
  return { ...heard, left: samplesOf(heard.left), right: samplesOf(heard.right) };
}

/** At least the next `seconds` of output. */
export const record = (page: Page, seconds: number): Promise<Recording> =>
  recordDuring(page, () => Promise.resolve(), seconds);

/** Waits until something has sounded without a break for `seconds`. */
export const waitForSound = (page: Page, seconds = 0): Promise<void> =>
  page.evaluate((args) => outputTap.waitForLevel(...args), [true, AUDIBLE, seconds] as const);

export const waitForSilence = (page: Page, seconds = 0.2): Promise<void> =>
  page.evaluate((args) => outputTap.waitForLevel(...args), [false, AUDIBLE, seconds] as const);
