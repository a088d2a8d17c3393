// The instruments and the score of `danceMusic`.
import { seededRandom } from './seeded-random';
import type { Sound } from './wav-file';

interface Style {
  bpm: number;
  /** Semitones above C. */
  tonic: number;
  minor: boolean;
  seed: number;
}

type Section = 'intro' | 'groove' | 'breakdown' | 'build' | 'drop' | 'outro';

/** Each section, and the share of the track that has played when it ends. */
const SECTIONS: [Section, number][] = [
  ['intro', 0.125],
  ['groove', 0.375],
  ['breakdown', 0.5],
  ['build', 0.5625],
  ['drop', 0.875],
  ['outro', Infinity],
];
/** One chord a bar, in semitones above the tonic: i VI iv V, and I vi IV V. */
const MINOR_CHORDS = [
  [0, 3, 7],
  [8, 12, 15],
  [5, 8, 12],
  [7, 11, 14],
];
const MAJOR_CHORDS = [
  [0, 4, 7],
  [9, 12, 16],
  [5, 9, 12],
  [7, 11, 14],
];
const STEPS_PER_BAR = 16;

type Instruments = Record<'kick' | 'clap' | 'closedHat' | 'openHat' | 'crash', Float32Array> &
  Record<'bass' | 'pluck' | 'pad', (midiNote: number) => Float32Array>;

const hzOf = (midiNote: number): number => 440 * 2 ** ((midiNote - 69) / 12);

function createInstruments(
  sampleRate: number,
  beatSeconds: number,
  random: () => number,
): Instruments {
  function note(seconds: number, sampleAt: (age: number) => number): Float32Array {
    const fadeOut = (age: number): number => Math.min(1, (seconds - age) / 0.01);
    return Float32Array.from({ length: seconds * sampleRate }, (_, frame) => {
      const age = frame / sampleRate;
      return sampleAt(age) * fadeOut(age);
    });
  }

  /** A sawtooth through a low-pass filter whose cut-off follows `brightHz`. */
  function saw(hz: number, brightHz: (age: number) => number): (age: number) => number {
    let [first, second] = [0, 0];
    return (age) => {
      const follow = 1 - Math.exp((-2 * Math.PI * brightHz(age)) / sampleRate);
      first += follow * (2 * ((hz * age) % 1) - 1 - first);
      return (second += follow * (first - second));
    };
  }

  const noise = (): number => 2 * random() - 1;
  const hat = (seconds: number): Float32Array => {
    let last = 0;
    return note(seconds, (age) => (last - (last = noise())) * Math.exp((-5 * age) / seconds));
  };
  const notes = new Map<string, Float32Array>();
  const pitched = (name: string, make: (hz: number) => Float32Array) => (midiNote: number) => {
    const made = notes.get(name + midiNote) ?? make(hzOf(midiNote));
    notes.set(name + midiNote, made);
    return made;
  };

  return {
    kick: note(0.25, (age) => {
      const cycles = 48 * age + 3.5 * (1 - Math.exp(-40 * age));
      return Math.sin(2 * Math.PI * cycles) * Math.exp(-11 * age);
    }),
    clap: note(0.18, (age) => noise() * Math.exp(-(age < 0.03 ? 150 * (age % 0.01) : 25 * age))),
    closedHat: hat(0.04),
    openHat: hat(0.14),
    crash: hat(1.8),
    bass: pitched('bass', (hz) =>
      note(
        0.45 * beatSeconds,
        saw(hz, (age) => 150 + 900 * Math.exp(-18 * age)),
      ),
    ),
    pluck: pitched('pluck', (hz) => {
      const wave = saw(hz, (age) => 600 + 5000 * Math.exp(-16 * age));
      return note(0.3, (age) => wave(age) * Math.exp(-9 * age));
    }),
    pad: pitched('pad', (hz) => {
      const [flat, sharp] = [saw(hz * 0.998, () => 1400), saw(hz * 1.002, () => 1400)];
      // It swells after each beat, as if the kick pushed it down.
      const swell = (age: number): number => Math.min(1, 0.3 + 2 * ((age / beatSeconds) % 1));
      return note(
        4 * beatSeconds,
        (age) => (flat(age) + sharp(age)) * swell(age) * Math.min(1, 50 * age),
      );
    }),
  };
}

export function playArrangement(sound: Sound, { bpm, tonic, minor, seed }: Style): void {
  const { sampleRate, left, right } = sound;
  const random = seededRandom(seed);
  const band = createInstruments(sampleRate, 60 / bpm, random);
  const stepFrames = (sampleRate * 60) / bpm / 4;
  const bars = left.length / stepFrames / STEPS_PER_BAR;
  const riff = Array.from({ length: STEPS_PER_BAR }, () => Math.floor(4.5 * random()));
  const sectionOf = (bar: number): Section | undefined =>
    SECTIONS.find(([, end]) => (bar + 0.5) / bars < end)?.[0];

  for (let at = 0; at * stepFrames < left.length; at++) {
    const [bar, step] = [Math.floor(at / STEPS_PER_BAR), at % STEPS_PER_BAR];
    const section = sectionOf(bar);
    const chord = ((minor ? MINOR_CHORDS : MAJOR_CHORDS)[bar % 4] ?? []).map(
      (note) => note + tonic,
    );
    const start = Math.round(at * stepFrames);
    const play = (samples: Float32Array, gain: number, pan = 0): void => {
      for (let i = 0; i < samples.length && start + i < left.length; i++) {
        const sample = gain * (samples[i] ?? 0);
        left[start + i] = (left[start + i] ?? 0) + sample * (1 - pan);
        right[start + i] = (right[start + i] ?? 0) + sample * (1 + pan);
      }
    };

    const drums = section !== 'breakdown' && section !== 'build';
    const full = section === 'groove' || section === 'drop';
    if (drums && step % 4 === 0) play(band.kick, full ? 1 : 0.7);
    if (drums && step % 4 === 2) play(band.openHat, 0.1, 0.2);
    if (full && step % 8 === 4) play(band.clap, 0.35);
    if (full && step % 4 === 2) play(band.bass(33 + (((chord[0] ?? 0) + 3) % 12)), 0.65);
    if (section === 'drop' && step % 2 === 1) play(band.closedHat, 0.09, -0.3);
    if (section === 'build') play(band.clap, 0.05 + step / 60);
    if (step === 0 && bar > 0 && section !== sectionOf(bar - 1)) play(band.crash, 0.14);
    if (step === 0) {
      chord.forEach((note, voice) =>
        play(band.pad(48 + note), drums ? 0.06 : 0.11, (voice - 1) / 3),
      );
    }
    const riffNote = chord[riff[step] ?? 0];
    if (riffNote !== undefined && (section === 'drop' || !drums)) {
      play(band.pluck(60 + riffNote), drums ? 0.36 : 0.18, step % 2 ? 0.3 : -0.3);
    }
  }
}
