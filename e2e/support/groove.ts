// A test record whose sound tells how far, and which way, it has moved.
import { synthesise } from '../../scripts/lib/synth-music';
import type { Sound } from '../../scripts/lib/wav-file';

/**
 * Far too low to hear, so that no cycle is missed while the engine, at rest and so silent, puts
 * the record back under a finger that stopped dead.
 */
const GROOVE_HZ = 0.5;
/** The phase of anything quieter than this is noise. */
const READABLE = 1e-5;

/** A tone a quarter of a cycle apart in the two channels, as on a timecode record. */
export function grooveTone(seconds: number, sampleRate = 16_000): Sound {
  const wave = (shape: (radians: number) => number): Sound =>
    synthesise({ seconds, sampleRate }, (time) => 0.5 * shape(2 * Math.PI * GROOVE_HZ * time));
  return { ...wave(Math.cos), right: wave(Math.sin).left };
}

/** For each frame of a recording of the groove tone, the milliseconds of track moved so far. */
export function travelPathMs({ left, right }: Sound): Float64Array {
  const path = new Float64Array(left.length);
  let [travelled, lastPhase] = [0, NaN];
  left.forEach((sample, frame) => {
    if (Math.hypot(sample, right[frame] ?? 0) > READABLE) {
      const phase = Math.atan2(right[frame] ?? 0, sample) / (2 * Math.PI);
      const cycles = phase - lastPhase || 0;
      travelled += (1000 * (cycles - Math.round(cycles))) / GROOVE_HZ;
      lastPhase = phase;
    }
    path[frame] = travelled;
  });
  return path;
}

/** For each frame, the groove tone's level, which is 0.5 at any phase unless something fades it. */
export const levels = ({ left, right }: Sound): Float32Array =>
  left.map((sample, frame) => Math.hypot(sample, right[frame] ?? 0));

export const travelMs = (sound: Sound): number => travelPathMs(sound).at(-1) ?? 0;

/** The mean speed of the groove tone in a recording: 1 is normal, negative is backwards. */
export const speedOf = (sound: Sound): number =>
  travelMs(sound) / ((1000 * sound.left.length) / sound.sampleRate);
