// Measures of a sound's left channel. Times are milliseconds from its start.
import type { Sound } from '../../scripts/lib/wav-file';

/** A sample over this (−60 dB) counts as sound. */
export const AUDIBLE = 0.001;

const toMs = (sound: Sound, frames: number): number => (1000 * frames) / sound.sampleRate;
const isAudible = (sample: number): boolean => Math.abs(sample) > AUDIBLE;

export const durationMs = (sound: Sound): number => toMs(sound, sound.left.length);

/** Negative times count back from the end. */
export function slice(sound: Sound, fromMs: number, untilMs = Infinity): Sound {
  const [from, until] = [fromMs, untilMs].map((ms) => Math.round((ms * sound.sampleRate) / 1000));
  const { sampleRate, left, right } = sound;
  return { sampleRate, left: left.subarray(from, until), right: right.subarray(from, until) };
}

/** The sound in consecutive pieces, for following a measure through time. */
export const windows = (sound: Sound, eachMs: number): Sound[] =>
  Array.from({ length: Math.floor(durationMs(sound) / eachMs) }, (_, index) =>
    slice(sound, index * eachMs, (index + 1) * eachMs),
  );

export const rms = ({ left }: Sound): number =>
  Math.sqrt(left.reduce((sum, sample) => sum + sample * sample, 0) / left.length);

/** The amplitude of one frequency, even among others. */
export function amplitudeAt({ left, sampleRate }: Sound, hz: number): number {
  let [real, imaginary] = [0, 0];
  left.forEach((sample, frame) => {
    const weighted = sample * (1 - Math.cos((2 * Math.PI * frame) / left.length));
    real += weighted * Math.cos((2 * Math.PI * hz * frame) / sampleRate);
    imaginary += weighted * Math.sin((2 * Math.PI * hz * frame) / sampleRate);
  });
  return (2 * Math.hypot(real, imaginary)) / left.length;
}

/** The pitch of a single tone, from its median period, so a gap does not sway it. 0 for silence. */
export function pitchHz({ left, sampleRate }: Sound): number {
  const crossings: number[] = [];
  let wasLow = false;
  left.forEach((sample, frame) => {
    if (sample < -AUDIBLE) wasLow = true;
    if (!wasLow || sample <= 0) return;
    crossings.push(frame - sample / (sample - (left[frame - 1] ?? 0)));
    wasLow = false;
  });
  const periods = crossings.slice(1).map((at, index) => at - (crossings[index] ?? 0));
  return sampleRate / (periods.sort((a, b) => a - b)[periods.length >> 1] ?? Infinity);
}

/** When each click or note starts: a sample over `threshold` after `quietMs` with none. */
export function onsetsMs(sound: Sound, threshold = 0.1, quietMs = 50): number[] {
  const onsets: number[] = [];
  let lastLoudMs = -Infinity;
  sound.left.forEach((sample, frame) => {
    if (Math.abs(sample) <= threshold) return;
    const atMs = toMs(sound, frame);
    if (atMs - lastLoudMs > quietMs) onsets.push(atMs);
    lastLoudMs = atMs;
  });
  return onsets;
}

/** The longest silence between the first sound and the last. */
export function longestGapMs(sound: Sound): number {
  let [longest, last] = [0, -1];
  sound.left.forEach((sample, frame) => {
    if (!isAudible(sample)) return;
    if (last >= 0) longest = Math.max(longest, frame - last - 1);
    last = frame;
  });
  return toMs(sound, longest);
}
