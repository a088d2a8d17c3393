// The library that the README's pictures show: synthesised music under covers drawn here.
import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { danceMusic, type MusicOptions } from './synth-music';
import { encodeWav } from './wav-file';

interface PictureTrack extends MusicOptions {
  title: string;
  /** A CSS background. */
  cover: string;
}

const ARTIST = 'Synthesised';
const COVER_PX = 360;

const TRACKS: PictureTrack[] = [
  {
    title: 'Warm-up groove',
    bpm: 118,
    key: '9A',
    seconds: 152,
    cover: 'repeating-radial-gradient(circle at 20% 90%, #00C2FF 0 14px, #0B3B8C 15px 48px)',
  },
  {
    title: 'House in A minor',
    bpm: 124,
    key: '8A',
    seconds: 186,
    cover: `repeating-linear-gradient(#1A0533 0 9px, #0000 0 22px) bottom / 100% 42% no-repeat,
      radial-gradient(circle, #FFC95C, #FF3D81 37%, #0000 37.4%), linear-gradient(#2B0A66, #A100C2)`,
  },
  {
    title: 'Bright groove',
    bpm: 126,
    key: '4B',
    seconds: 141,
    cover: `conic-gradient(from 150deg at 50% 25%, #2B0A1E 60deg, #0000 60.4deg),
      linear-gradient(#FFB300, #FF3D5A)`,
  },
  {
    title: 'Slow groove',
    bpm: 104,
    key: '11A',
    seconds: 167,
    cover: `radial-gradient(circle at 60% 42%, #06403A 27%, #0000 27.4%),
      radial-gradient(circle, #DFFFE9 42%, #0000 42.4%), linear-gradient(200deg, #06403A 45%, #00B894)`,
  },
  {
    title: 'Fast four-four',
    bpm: 134,
    key: '2A',
    seconds: 129,
    cover: 'repeating-conic-gradient(at 50% 100%, #FF007A 0 9deg, #3A0CA3 9.3deg 18deg)',
  },
  {
    title: 'Closing groove',
    bpm: 120,
    key: '6B',
    seconds: 158,
    cover: 'repeating-linear-gradient(135deg, #C6FF3D 0 26px, #10261B 27px 64px)',
  },
];

/** Writes the tracks into `folder` as tagged FLAC files. `page` draws their covers. */
export async function writePictureTracks(page: Page, folder: string): Promise<string[]> {
  const paths = [];
  for (const [index, { title, cover, ...music }] of TRACKS.entries()) {
    const [coverPath, path] = [join(folder, `${title}.png`), join(folder, `${title}.flac`)];
    await page.setContent(
      `<div style="width:${COVER_PX}px;height:${COVER_PX}px;background:${cover}"></div>`,
    );
    await page.locator('div').screenshot({ path: coverPath });
    const input = encodeWav(danceMusic({ ...music, seed: index + 1 }));
    const tags = ['-metadata', `title=${title}`, '-metadata', `artist=${ARTIST}`];
    const attachCover = ['-i', coverPath, '-c:v', 'copy', '-disposition:v', 'attached_pic'];
    execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...attachCover, ...tags, path], { input });
    paths.push(path);
  }
  return paths;
}
