import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../../scripts/lib/seeded-random';
import { clicks, danceMusic, synthesise, tone } from '../../../scripts/lib/synth-music';
import type { Sound } from '../../../scripts/lib/wav-file';
import { analyzeSound } from '../support/analyze-sound';

const mapSamples = (sound: Sound, change: (sample: number) => number): Sound => ({
  ...sound,
  left: sound.left.map(change),
  right: sound.right.map(change),
});

function oneAfterAnother(...sounds: Sound[]): Sound {
  const join = (side: 'left' | 'right') =>
    new Float32Array(
      new Uint8Array(Buffer.concat(sounds.map((sound) => Buffer.from(sound[side].buffer)))).buffer,
    );
  return { sampleRate: sounds[0].sampleRate, left: join('left'), right: join('right') };
}

/** Syllables of uneven length and gliding pitch, with pauses. */
function speech(seconds: number, seed: number): Sound {
  const random = seededRandom(seed);
  let syllable = { start: 0, end: 0, next: 0, hz: 0 };
  return synthesise({ seconds, sampleRate: 16000 }, (time) => {
    if (time >= syllable.next) {
      const end = time + 0.08 + 0.2 * random();
      syllable = { start: time, end, next: end + 0.4 * random() ** 3, hz: 100 + 60 * random() };
    }
    const age = time - syllable.start;
    const loudness =
      time < syllable.end ? Math.min(1, age / 0.02, (syllable.end - time) / 0.04) : 0;
    return 0.3 * loudness * (((syllable.hz * age * (1 - 0.4 * age)) % 1) - 0.5);
  });
}

function noise(seconds: number, seed: number): Sound {
  const random = seededRandom(seed);
  let rumble = 0;
  return synthesise(
    { seconds, sampleRate: 16000 },
    () => (rumble = 0.9 * rumble + 0.1 * (random() - 0.5)),
  );
}

describe('tempo and grid', () => {
  it.each([63, 85, 100, 120, 140, 150])('reads a metronome at %d BPM exactly', async (bpm) => {
    const found = await analyzeSound(clicks({ seconds: 15, bpm, firstBeatMs: 137 }));
    expect(found.bpm).toBe(bpm);
    expect(Math.abs(found.firstBeatMs - 137)).toBeLessThanOrEqual(4);
  });

  it.each([
    [93.7, 22050],
    [124.37, 44100],
    [127.9, 48000],
    [172.5, 96000],
  ])('keeps the grid on the kicks to the end at %d BPM and %d Hz', async (bpm, sampleRate) => {
    const found = await analyzeSound(danceMusic({ seconds: 40, sampleRate, bpm, key: '8A' }));
    const lastBeat = Math.floor((40 * bpm) / 60);
    expect(found.firstBeatMs).not.toBeNull();
    expect(found.firstBeatMs).toBeLessThan(10);
    const driftMs = lastBeat * (60_000 / found.bpm - 60_000 / bpm);
    expect(Math.abs(found.firstBeatMs + driftMs)).toBeLessThan(10);
  });

  it('keeps the grid on the beats of a twenty-minute track', async () => {
    const found = await analyzeSound(clicks({ seconds: 1200, sampleRate: 8000, bpm: 121.337 }));
    expect(Math.abs(1_200_000 * (found.bpm / 121.337 - 1))).toBeLessThan(10);
    expect(found.firstBeatMs).not.toBeNull();
  });

  it('starts the grid where the music starts', async () => {
    const { firstBeatMs } = await analyzeSound(
      clicks({ seconds: 15, bpm: 120, firstBeatMs: 3217 }),
    );
    expect(Math.abs(firstBeatMs - 3217)).toBeLessThanOrEqual(4);
  });

  it.each([
    ['a little louder, by where the music starts', 1.15, 200],
    ['much louder, by the accents', 2, 450],
  ])('tells beats from half beats that are %s', async (_, offBeatGain, firstBeatMs) => {
    const [on, off] = [200, 450].map((ms) => clicks({ seconds: 20, bpm: 120, firstBeatMs: ms }));
    const left = on.left.map((sample, frame) => (sample + offBeatGain * off.left[frame]) / 2);
    const found = await analyzeSound(
      { ...on, left, right: left },
      { tags: { bpm: 120, key: null } },
    );
    expect(Math.abs(found.firstBeatMs - firstBeatMs)).toBeLessThanOrEqual(4);
  });

  it('hears a very quiet recording as it does a loud one', async () => {
    const music = danceMusic({ seconds: 20, bpm: 126, key: '5A' });
    const found = await analyzeSound(mapSamples(music, (sample) => sample / 300));
    expect(found).toMatchObject({ bpm: 126, key: '5A' });
  });

  it('draws no grid over a mix whose tempo changes', async () => {
    const parts = [120, 127, 133].map((bpm) => clicks({ seconds: 30, sampleRate: 16000, bpm }));
    const found = await analyzeSound(oneAfterAnother(...parts));
    expect([120, 127, 133]).toContain(found.bpm);
    expect(found.firstBeatMs).toBeNull();
  });

  it.each<[string, () => Sound]>([
    ['silence', () => synthesise({ seconds: 20 }, () => 0)],
    ['a held tone', () => tone({ seconds: 20, hz: 313 })],
    ['three seconds of music', () => danceMusic({ seconds: 3, bpm: 128, key: '8A' })],
    ['a single frame', () => synthesise({ seconds: 1 / 44100 }, () => 0.5)],
  ])('invents no tempo for %s', async (_, make) => {
    expect(await analyzeSound(make())).toMatchObject({ bpm: null, firstBeatMs: null });
  });

  it.each([
    ['speech', speech],
    ['noise', noise],
  ])('invents no tempo or key for %s of any length', async (_, make) => {
    for (let seed = 1; seed <= 20; seed++) {
      expect(await analyzeSound(make(5 + 2 * seed, seed))).toMatchObject({ bpm: null, key: null });
    }
  });
});

describe('tags', () => {
  const tagged = (bpm: number, taggedBpm: number) =>
    analyzeSound(clicks({ seconds: 20, bpm }), { tags: { bpm: taggedBpm, key: '3B' } });

  it('refines a rounded BPM tag, and keeps the key tag', async () => {
    const found = await tagged(127.6, 128);
    expect(found.bpm).toBeCloseTo(127.6, 1);
    expect(found.key).toBe('3B');
  });

  it('keeps a tag at half or double the estimate, with a grid to match', async () => {
    expect(await tagged(140, 70)).toMatchObject({ bpm: 70, firstBeatMs: expect.any(Number) });
    expect(await tagged(87, 174)).toMatchObject({ bpm: 174, firstBeatMs: expect.any(Number) });
  });

  it('keeps a tag that the sound disagrees with, but draws no grid from it', async () => {
    expect(await tagged(126, 128)).toMatchObject({ bpm: 128, firstBeatMs: null });
  });
});

describe('key', () => {
  it('finds nine in ten keys of the wheel, and takes the others for their relatives', async () => {
    const wheel = Array.from({ length: 24 }, (_, index) => `${1 + (index >> 1)}${'AB'[index % 2]}`);
    const found = [];
    for (const key of wheel) {
      const music = danceMusic({ seconds: 30, sampleRate: 16_000, bpm: 124, key });
      found.push((await analyzeSound(music)).key);
    }
    expect(found.map((key) => parseInt(key))).toEqual(wheel.map((key) => parseInt(key)));
    expect(found.filter((key, index) => key === wheel[index]).length).toBeGreaterThanOrEqual(22);
  });

  it('finds the key of a record played a third of a semitone flat', async () => {
    const music = danceMusic({ seconds: 30, bpm: 124, key: '8A' });
    const sampleRate = Math.round(music.sampleRate * 2 ** (-1 / 36));
    expect((await analyzeSound({ ...music, sampleRate })).key).toBe('8A');
  });

  it('gives silence no key', async () => {
    expect((await analyzeSound(synthesise({ seconds: 5 }, () => 0))).key).toBeNull();
  });
});
