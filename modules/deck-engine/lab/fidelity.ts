// How cleanly a way of reading at a constant speed reproduces pure tones.
import { rms, slice } from '../../../e2e/support/sound-measures';
import { tone } from '../../../scripts/lib/synth-music';
import type { Sound } from '../../../scripts/lib/wav-file';
import { at, hear, OUTPUT_RATE, spin } from './studio';

/** Gives a stretch of `track`, read at `speed`, at `OUTPUT_RATE`. */
export type SpeedReader = (track: Sound, speed: number) => Promise<Sound>;

export interface Sweep {
  tonesHz: number[];
  speeds: number[];
  sourceRate?: number;
}

export const toDb = (ratio: number): number => 20 * Math.log10(ratio);

export const engineReader: SpeedReader = async (track, speed) => {
  const calls = [at(0, 'seek', speed > 0 ? 0 : 7000), ...spin(0, speed)];
  return slice(await hear(track, { durationMs: 400, calls }), 250);
};

/** The largest second difference. On a bass tone, anything over 0.01 is heard as a click. */
export function sharpness({ left }: Sound): number {
  return left.reduce((most, sample, frame) => {
    const bend = sample - 2 * (left[frame - 1] ?? NaN) + (left[frame - 2] ?? NaN);
    return frame < 2 ? most : Math.max(most, Math.abs(bend));
  }, 0);
}

/** A sound's level over that of what is left once the best-fitting sine at `hz` is taken out. */
function purityDb(sound: Sound, hz: number): number {
  const angle = (frame: number): number => (2 * Math.PI * hz * frame) / sound.sampleRate;
  const sum = (term: (sample: number, angle: number) => number): number =>
    sound.left.reduce((total, sample, frame) => total + term(sample, angle(frame)), 0);
  const [ss, cc] = [sum((_, a) => Math.sin(a) ** 2), sum((_, a) => Math.cos(a) ** 2)];
  const sc = sum((_, a) => Math.sin(a) * Math.cos(a));
  const [ys, yc] = [sum((y, a) => y * Math.sin(a)), sum((y, a) => y * Math.cos(a))];
  const sine = (ys * cc - yc * sc) / (ss * cc - sc * sc);
  const cosine = (yc - sine * sc) / cc;
  const rest = sum((y, a) => (y - sine * Math.sin(a) - cosine * Math.cos(a)) ** 2);
  return toDb(Math.sqrt(sum((y) => y * y) / rest));
}

async function sweep(
  read: SpeedReader,
  { tonesHz, speeds, sourceRate = 44100 }: Sweep,
  wanted: (heardHz: number) => boolean,
  measure: (heard: Sound, heardHz: number, track: Sound) => number,
): Promise<number[]> {
  const figures: number[] = [];
  for (const hz of tonesHz) {
    const track = tone({ hz, seconds: 7, sampleRate: sourceRate });
    for (const speed of speeds) {
      const heardHz = hz * Math.abs(speed);
      if (wanted(heardHz)) figures.push(measure(await read(track, speed), heardHz, track));
    }
  }
  if (figures.length === 0) throw new Error('The sweep holds nothing to measure');
  return figures;
}

/** Signal to noise and distortion, over the tones that come out audible. */
export async function worstPurityDb(read: SpeedReader, tones: Sweep): Promise<number> {
  return Math.min(...(await sweep(read, tones, (hz) => hz < 18000, purityDb)));
}

/** The level that is left of tones sped up until they would fold back into hearing. */
export async function worstAliasDb(read: SpeedReader, tones: Sweep): Promise<number> {
  const foldsBack = (hz: number): boolean => hz > 0.55 * OUTPUT_RATE;
  const levelDb = (heard: Sound, _hz: number, track: Sound): number =>
    toDb(rms(heard) / rms(track));
  return Math.max(...(await sweep(read, tones, foldsBack, levelDb)));
}
