import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { tone } from '../../../../../scripts/lib/synth-music';
import { encodeWav, type Sound } from '../../../../../scripts/lib/wav-file';
import { floatsOf } from './on-phone';
import { scratchFile } from './paths';

export const uriOf = (path: string) => pathToFileURL(path).href;

/** Each check runs in a process of its own, which keeps their files apart. */
export function writeTrack(name: string, content: Sound | Uint8Array) {
  const path = scratchFile(`${process.pid} ${name}`);
  writeFileSync(path, content instanceof Uint8Array ? content : encodeWav(content));
  return path;
}

/** A steady 440 Hz at a level of 0.5, as the player's library would list it. */
export function toneTrack(id: string, seconds: number) {
  const fileUri = uriOf(writeTrack(`${id} ü`, tone({ hz: 440, seconds })));
  return { id, fileUri, durationMs: 1000 * seconds };
}

const ffmpeg = (...args: string[]) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { maxBuffer: 2 ** 28 });

export function encode(source: string, name: string, options: string) {
  const path = scratchFile(`${process.pid} ${name}`);
  ffmpeg('-i', source, ...options.split(' '), path);
  return path;
}

/** A stereo file decoded from start to end by another program, interleaved. */
export const decodeStraight = (path: string) => floatsOf(ffmpeg('-i', path, '-f', 'f32le', '-'));

/** How far below `expected` the difference between the two is. */
export function differenceDb(actual: ArrayLike<number>, expected: ArrayLike<number>) {
  let [difference, level] = [0, 0];
  for (let index = 0; index < expected.length; index++) {
    difference += (actual[index] - expected[index]) ** 2;
    level += expected[index] ** 2;
  }
  return 10 * Math.log10(difference / level);
}
