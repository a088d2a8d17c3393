// Synthesises the six sound pads into assets/sfx.
import { mkdirSync, writeFileSync } from 'node:fs';

import { SFX_IDS, type SfxId } from '../modules/deck-engine/src/types';
import { projectPath } from './lib/project';
import { seededRandom } from './lib/seeded-random';
import { synthesise } from './lib/synth-music';
import { encodeWav } from './lib/wav-file';

const SAMPLE_RATE = 44100;
/** Leaves room for the music underneath. */
const PEAK = 0.6;
const FADE_IN_SECONDS = 0.002;
const FADE_OUT_SECONDS = 0.03;

type Signal = (seconds: number) => number;

/** Harmonics that fall off as a sawtooth's do, stopping short of where they would alias. */
function oscillator(hzAt: Signal, harmonics: number): Signal {
  let phase = 0;
  return (time) => {
    const hz = hzAt(time);
    phase += (2 * Math.PI * hz) / SAMPLE_RATE;
    let sum = 0;
    for (let n = 1; n <= harmonics && n * hz < 18_000; n++) sum += Math.sin(n * phase) / n;
    return sum;
  };
}

/** White noise through a band-pass filter. */
function noiseBand(hzAt: Signal, damping: number): Signal {
  const random = seededRandom(1);
  let [low, band] = [0, 0];
  return (time) => {
    const tuning = 2 * Math.sin((Math.PI * hzAt(time)) / SAMPLE_RATE);
    low += tuning * band;
    band += tuning * (2 * random() - 1 - low - damping * band);
    return band;
  };
}

const decay = (age: number, seconds: number): number => (age < 0 ? 0 : Math.exp(-age / seconds));
const gate = (time: number, from: number, until: number): number =>
  Math.max(0, Math.min(1, (time - from) / 0.01, (until - time) / 0.02));

function horn(): Signal {
  const reeds = [466, 470, 587].map((hz) =>
    oscillator((time) => hz * (1 - 0.1 * decay(time, 0.03)), 24),
  );
  return (time) => {
    const blasts = gate(time, 0, 0.14) + gate(time, 0.17, 0.31) + gate(time, 0.34, 1.2);
    return blasts * reeds.reduce((sum, reed) => sum + reed(time), 0);
  };
}

const shaped =
  (signal: Signal, levelAt: Signal): Signal =>
  (time) =>
    signal(time) * levelAt(time);

function riser(): Signal {
  const air = noiseBand((time) => 400 * 2 ** (2 * time), 0.4);
  const note = oscillator((time) => 160 * 2 ** (1.5 * time), 8);
  return (time) => (air(time) + 0.3 * note(time)) * (0.15 + time) ** 1.5;
}

const SOUNDS: Record<SfxId, { seconds: number; signal: Signal }> = {
  horn: { seconds: 1.2, signal: horn() },
  siren: {
    seconds: 1.6,
    signal: shaped(
      oscillator((time) => 880 - 260 * Math.cos(5 * Math.PI * time), 3),
      (time) => decay(time, 2),
    ),
  },
  laser: {
    seconds: 0.45,
    signal: shaped(
      oscillator((time) => 180 + 3800 * decay(time, 0.07), 4),
      (time) => decay(time, 0.16),
    ),
  },
  drop: {
    seconds: 1.6,
    // Its harmonics let a phone's speaker play it.
    signal: shaped(
      oscillator((time) => 34 + 150 * decay(time, 0.35), 5),
      (time) => decay(time, 0.7),
    ),
  },
  clap: {
    seconds: 0.35,
    signal: shaped(
      noiseBand(() => 1300, 0.7),
      (time) => decay(time, 0.004) + decay(time - 0.011, 0.004) + decay(time - 0.023, 0.06),
    ),
  },
  riser: { seconds: 1.9, signal: riser() },
};

mkdirSync(projectPath('assets', 'sfx'), { recursive: true });
for (const id of SFX_IDS) {
  const { seconds, signal } = SOUNDS[id];
  const edges: Signal = (time) =>
    Math.min(1, time / FADE_IN_SECONDS, (seconds - time) / FADE_OUT_SECONDS);
  const sound = synthesise({ seconds, sampleRate: SAMPLE_RATE }, shaped(signal, edges));
  const peak = sound.left.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const left = sound.left.map((sample) => (sample * PEAK) / peak);
  writeFileSync(
    projectPath('assets', 'sfx', `${id}.wav`),
    encodeWav({ ...sound, left }, { mono: true }),
  );
}
