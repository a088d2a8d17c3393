import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Recording {
  /** Where the GIF goes. */
  path: string;
  /** Takes the single frames. */
  workFolder: string;
}

interface Frame {
  png: string;
  atSec: number;
}

/** A GIF counts time in hundredths of a second, which this divides evenly. */
const FRAMES_PER_SEC = 20;
/** An ordered dither is the same in every frame, so what stands still is stored once. */
const TO_GIF = `fps=${FRAMES_PER_SEC},split[a][b];[a]palettegen[p];[b][p]paletteuse=bayer:5`;

async function framesDuring(page: Page, action: () => Promise<void>): Promise<Frame[]> {
  const frames: Frame[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    frames.push({ png: data, atSec: metadata.timestamp ?? 0 });
    // The last frame can arrive as the browser closes.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await session.send('Page.startScreencast', { format: 'png' });
  await action();
  await session.send('Page.stopScreencast');
  return frames.sort((first, second) => first.atSec - second.atSec);
}

/** Saves what the page shows during `action` as a GIF, at its true speed. Needs ffmpeg. */
export async function recordGif(
  page: Page,
  { path, workFolder }: Recording,
  action: () => Promise<void>,
): Promise<void> {
  const frames = await framesDuring(page, action);
  const entries = frames.map(({ png, atSec }, index) => {
    writeFileSync(join(workFolder, `${index}.png`), png, 'base64');
    const durationSec = (frames[index + 1]?.atSec ?? atSec) - atSec;
    return `file ${index}.png\nduration ${durationSec.toFixed(4)}\n`;
  });
  const list = join(workFolder, 'frames.txt');
  writeFileSync(list, entries.join(''));
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'concat', '-i', list, '-lavfi', TO_GIF, path]);
}
