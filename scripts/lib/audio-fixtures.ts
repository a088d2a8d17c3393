// The small encoded files that tests share. scripts/make-audio-fixtures.ts makes them.
import { readFileSync } from 'node:fs';

import { projectPath } from './project';
import { synthesise } from './synth-music';
import type { Sound } from './wav-file';

/** Every `tone*` fixture is a tone in each channel, and one click over them. */
export const TONE = { seconds: 2, leftHz: 440, rightHz: 660, gain: 0.2, clickMs: 1000 };

/** The tags of every `tone*` fixture whose format has tags. MP3, FLAC, AIFF and M4A have artwork. */
export const TONE_TAGS = {
  title: 'Prüfton № 1',
  artist: 'Test Signal',
  album: 'Fixtures',
  genre: 'Electronic',
  date: '2024',
};

/** `late-click.flac` is silent but for a click here. */
export const LATE_CLICK_MS = 3_700_000;

export const fixturePath = (name: string): string =>
  projectPath('modules', 'deck-engine', '__tests__', 'fixtures', name);

export const readFixture = (name: string): Buffer<ArrayBuffer> => readFileSync(fixturePath(name));

/** What the `tone*` fixtures were encoded from. */
export function toneFixtureSound(sampleRate = 44100): Sound {
  const CLICK_WIDTH_SECONDS = 0.0001;
  const channel = (hz: number): Float32Array =>
    synthesise({ seconds: TONE.seconds, sampleRate }, (time) => {
      const click = Math.exp(-(((time - TONE.clickMs / 1000) / CLICK_WIDTH_SECONDS) ** 2));
      return TONE.gain * Math.sin(2 * Math.PI * hz * time) + 0.7 * click;
    }).left;
  return { sampleRate, left: channel(TONE.leftHz), right: channel(TONE.rightHz) };
}

/** An MP3 of about this length, at 128 kbit/s: `music.mp3` over and over. */
export function longMp3(seconds: number): Buffer {
  const BYTES_PER_SECOND = 128_000 / 8;
  return Buffer.alloc(Math.round(seconds * BYTES_PER_SECOND), readFixture('music.mp3'));
}
