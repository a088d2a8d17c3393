// Sounds for tests, benchmarks and pictures. The same options always give the same samples.
import { playArrangement } from './synth-arrangement';
import type { Sound } from './wav-file';

interface Length {
  seconds: number;
  sampleRate?: number;
}

const USUAL_SAMPLE_RATE = 44100;

/** A sound with the same samples, a function of time, in both channels. */
export function synthesise(
  { seconds, sampleRate = USUAL_SAMPLE_RATE }: Length,
  sampleAt: (seconds: number) => number,
): Sound {
  const left = new Float32Array(Math.round(seconds * sampleRate));
  for (let frame = 0; frame < left.length; frame++) left[frame] = sampleAt(frame / sampleRate);
  return { sampleRate, left, right: left.slice() };
}

export function tone(options: Length & { hz: number; gain?: number }): Sound {
  const { hz, gain = 0.5 } = options;
  return synthesise(options, (time) => gain * Math.sin(2 * Math.PI * hz * time));
}

/** A tone whose pitch is `fromHz + hzPerSecond × time`, so that hearing it tells the position. */
export function risingTone(options: Length & { fromHz: number; hzPerSecond: number }): Sound {
  const { fromHz, hzPerSecond } = options;
  const cycles = (time: number): number => (fromHz + (hzPerSecond * time) / 2) * time;
  return synthesise(options, (time) => 0.5 * Math.sin(2 * Math.PI * cycles(time)));
}

/** A short ping on each beat, with silence between. */
export function clicks(options: Length & { bpm: number; firstBeatMs?: number }): Sound {
  const { bpm, firstBeatMs = 0 } = options;
  return synthesise(options, (time) => {
    const age = (time - firstBeatMs / 1000) % (60 / bpm);
    return age < 0 || age > 0.03
      ? 0
      : 0.8 * Math.cos(2 * Math.PI * 1500 * age) * Math.exp(-200 * age);
  });
}

export interface MusicOptions extends Length {
  bpm: number;
  /** A Camelot code, such as "8A". */
  key: string;
  seed?: number;
}

/** House music with its first beat at 0: an intro, a groove, a breakdown, a drop and an outro. */
export function danceMusic(options: MusicOptions): Sound {
  const { bpm, key, seed = 1 } = options;
  const sound = synthesise(options, () => 0);
  // One step round the Camelot wheel is a fifth, and 8A is A minor.
  const minor = key.endsWith('A');
  const tonic = (7 * (parseInt(key, 10) + 4) + (minor ? 9 : 0)) % 12;
  playArrangement(sound, { bpm, tonic, minor, seed });
  for (const channel of [sound.left, sound.right]) {
    channel.forEach((sample, frame) => (channel[frame] = 0.9 * Math.tanh(sample)));
  }
  return sound;
}
