// Reads the Deck's waveform as it is drawn, and handles it.
import type { Page } from '@playwright/test';

import { expect, type App } from './app';
import { recordDuring, waitForSilence, waitForSound } from './audio';
import { pointIn } from './fingers';
import { AUDIBLE, onsetsMs, slice } from './sound-measures';

/** Longer than a finger's speed is remembered, so that a release is not a fling. */
const REST_MS = 150;

/** Drags the scrolling waveform, rests and lifts. Leftwards is later in the track. */
export async function dragWaveform(app: App, byDp: number): Promise<void> {
  const from = await app.fingers.down(
    await pointIn(app.page.getByTestId('waveform'), byDp < 0 ? 0.95 : 0.05, 0.6),
  );
  await app.fingers.move({ x: from.x + byDp, y: from.y }, { steps: 4 });
  await app.page.waitForTimeout(REST_MS);
  await app.fingers.up();
}

export async function tapOverview(app: App, across: number): Promise<void> {
  await app.fingers.tap(await pointIn(app.page.getByTestId('overview-bands'), across));
}

/** Flings the waveform at 3 dp a millisecond. Its touches carry times, so load cannot slow it. */
export async function flingWaveform(page: Page, direction: 'later' | 'earlier'): Promise<void> {
  const from = await pointIn(page.getByTestId('waveform'), direction === 'later' ? 0.9 : 0.1, 0.6);
  const session = await page.context().newCDPSession(page);
  const STEPS = 5;
  const startMs = Date.now();
  for (let step = 0; step <= STEPS + 1; step++) {
    const along = Math.min(step, STEPS);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : step > STEPS ? 'touchEnd' : 'touchMove',
      touchPoints: [{ x: from.x + along * (direction === 'later' ? -30 : 30), y: from.y }],
      timestamp: (startMs + along * 10) / 1000,
    });
  }
}

/** Pinches from one gap between two fingers to another. */
export async function pinchWaveform(app: App, fromDp: number, toDp: number): Promise<void> {
  const { x, y } = await app.fingers.down(
    await pointIn(app.page.getByTestId('waveform'), 0.05, 0.6),
  );
  await app.fingers.down({ x: x + fromDp, y }, 1);
  await app.fingers.move({ x: x + toDp, y }, { finger: 1, steps: 12 });
  await app.fingers.up(1);
  await app.fingers.up();
}

export async function pauseAtStart(app: App) {
  await app.page.getByTestId('play-pause').tap();
  await waitForSilence(app.page);
  await app.page.getByTestId('waveform').press('Home');
  await expect(app.page.getByTestId('elapsed-time')).toHaveText('0:00');
}

/** Presses play, and returns the first `ms` that it sounds. */
export async function soundOfPlay(app: App, ms: number) {
  const heard = await recordDuring(
    app.page,
    async () => {
      await app.page.getByTestId('play-pause').tap();
      await waitForSound(app.page);
    },
    ms / 1000,
  );
  const [startMs = NaN] = onsetsMs(heard, AUDIBLE);
  return slice(heard, startMs, startMs + ms);
}

export const secondsOf = (time: string): number =>
  time.split(':').reduce((total, part) => 60 * total + Number(part), 0);

export async function elapsedSec(page: Page): Promise<number> {
  return secondsOf(await page.getByTestId('elapsed-time').innerText());
}

export async function waveformWidth(page: Page): Promise<number> {
  return (await page.getByTestId('waveform').boundingBox())?.width ?? NaN;
}

/** How far right of the playhead, in dp, the middle of the tallest bar of highs in view is. */
export async function tallestBarDp(page: Page): Promise<number> {
  const find = (): Promise<number | null> =>
    page.getByTestId('waveform').evaluate((view) => {
      const box = view.getBoundingClientRect();
      let tallest = { half: 2, dp: null as number | null };
      for (const tile of view.querySelectorAll<SVGSVGElement>('[data-testid=waveform-tile]')) {
        if (!tile.checkVisibility({ opacityProperty: true })) continue;
        const { a: stretch, e: left } = tile.getScreenCTM() ?? new DOMMatrix();
        const highs = tile.querySelector('path:last-child')?.getAttribute('d') ?? '';
        for (const [, x, half] of highs.matchAll(/M([\d.]+) -[\d.]+V([\d.]+)/g)) {
          const at = left + Number(x) * stretch;
          if (at < box.left || at > box.right || Number(half) <= tallest.half) continue;
          tallest = { half: Number(half), dp: at - box.left - box.width / 2 };
        }
      }
      return tallest.dp;
    });
  // Analysing a long track can take most of a test's time.
  await expect.poll(find, { timeout: 0 }).not.toBeNull();
  return (await find()) ?? NaN;
}

export interface SeenFrame {
  time: string;
  /** The share of the view that tiles cover. */
  covered: number;
}

/** What every frame shows while `action` runs. */
export async function framesDuring(page: Page, action: () => Promise<void>): Promise<SeenFrame[]> {
  const watch = await page.getByTestId('waveform').evaluateHandle((view) => {
    const state = { frames: [] as SeenFrame[], on: true };
    const look = (): void => {
      const box = view.getBoundingClientRect();
      let covered = 0;
      for (const tile of view.querySelectorAll<SVGSVGElement>('[data-testid=waveform-tile]')) {
        if (!tile.checkVisibility({ opacityProperty: true })) continue;
        const { a: stretch, e: left } = tile.getScreenCTM() ?? new DOMMatrix();
        const right = left + stretch * tile.viewBox.baseVal.width;
        covered += Math.max(0, Math.min(right, box.right) - Math.max(left, box.left)) / box.width;
      }
      const time = document.querySelector('[data-testid=elapsed-time]')?.textContent ?? '';
      state.frames.push({ time, covered });
      if (state.on) requestAnimationFrame(look);
    };
    look();
    return state;
  });
  await action();
  return watch.evaluate((state) => Object.assign(state, { on: false }).frames);
}

/** Makes everything that the audio thread reports arrive late. Call it before the page loads. */
export async function delayReports(page: Page, delayMs: number): Promise<void> {
  await page.addInitScript((ms) => {
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...args: ConstructorParameters<typeof AudioWorkletNode>) {
        super(...args);
        if (args[1] === 'output-tap') return;
        const { port } = this;
        Object.defineProperty(port, 'onmessage', {
          set: (listener: (event: MessageEvent) => void) => {
            port.addEventListener('message', (event) => setTimeout(listener, ms, event));
            port.start();
          },
        });
      }
    };
  }, delayMs);
}
