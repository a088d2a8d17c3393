import { describe, expect, it } from 'vitest';
import {
  BAND_COUNT,
  MS_PER_POINT,
  relativeAmplitude,
  type TrackWaveform,
} from '@/domain/waveform-detail';
import { danceMusic, synthesise, tone } from '../../../scripts/lib/synth-music';
import { analyzeSound } from '../support/analyze-sound';

const bandOf = (values: Uint8Array | Float32Array, band: number) =>
  [...values].filter((_, index) => index % BAND_COUNT === band);

/** The height at which each band is drawn over a tenth of a second. */
async function heightsAt(waveform: TrackWaveform, ms: number) {
  const levels = await waveform.read(ms / MS_PER_POINT, 100 / MS_PER_POINT);
  return [0, 1, 2].map((band) =>
    relativeAmplitude(Math.max(...bandOf(levels, band)), waveform.fullLevel),
  );
}

describe('the waveform', () => {
  it.each([8000, 22050, 44100, 96000])(
    'draws a click within 2 ms in every band at %d Hz',
    async (sampleRate) => {
      const sound = synthesise({ seconds: 62, sampleRate }, () => 0);
      sound.right[Math.round(61.2345 * sampleRate)] = 1;
      const { waveform } = await analyzeSound(sound);
      const levels = await waveform.read(30_000, 1000);
      for (const band of [0, 1, 2].map((index) => bandOf(levels, index))) {
        const drawnAtMs = (30_000 + band.indexOf(Math.max(...band)) + 0.5) * MS_PER_POINT;
        expect(Math.abs(drawnAtMs - 61_234.5)).toBeLessThanOrEqual(2);
      }
    },
  );

  it.each([
    [60, 0],
    [800, 1],
    [8000, 2],
  ])('draws %d Hz in band %d', async (hz, band) => {
    const heights = await heightsAt((await analyzeSound(tone({ seconds: 3, hz }))).waveform, 1000);
    expect(heights.splice(band, 1)[0]).toBeGreaterThan(0.9);
    expect(Math.max(...heights)).toBeLessThan(0.15);
  });

  it('fills the view with a recording at −40 dB, and keeps its proportions despite a pop', async () => {
    const sound = synthesise(
      { seconds: 20 },
      (time) => (time < 10 ? 0.01 : 0.005) * Math.sin(5000 * time),
    );
    sound.left[1000] = 1;
    const { waveform } = await analyzeSound(sound);
    expect((await heightsAt(waveform, 5000))[1]).toBe(1);
    expect((await heightsAt(waveform, 15_000))[1]).toBeCloseTo(0.5, 1);
  });

  it('draws channels that cancel each other, and carries on past damaged samples', async () => {
    const sound = tone({ seconds: 3, hz: 800 });
    sound.right = sound.left.map((sample) => -sample);
    sound.left.set([NaN, Infinity], 100);
    expect((await heightsAt((await analyzeSound(sound)).waveform, 2000))[1]).toBeGreaterThan(0.9);
  });

  it('shows the breakdown in an overview of about 2,000 values', async () => {
    const { overview } = (await analyzeSound(danceMusic({ seconds: 60, bpm: 128, key: '8A' })))
      .waveform;
    const lows = bandOf(overview, 0);
    expect(overview).toHaveLength(1998);
    expect(Math.max(...overview)).toBe(1);
    expect(Math.max(...lows.slice(270, 320))).toBeLessThan(Math.max(...lows.slice(400, 450)) / 3);
  });

  it('can be read while it is still being made, and is empty beyond what is ready', async () => {
    const seen: TrackWaveform[] = [];
    const { waveform, durationMs } = await analyzeSound(tone({ seconds: 30.25, hz: 800 }), {
      onWaveform: (partial) => seen.push(partial),
    });
    const { readyPoints, read } = seen[0];
    expect(readyPoints).toBeLessThan(waveform.pointCount);
    expect(bandOf(await read(readyPoints - 1, 2), 1).map(Math.sign)).toEqual([1, 0]);
    expect(bandOf(await read(-1, 2), 1).map(Math.sign)).toEqual([0, 1]);
    expect(durationMs).toBe(30_250);
    expect(seen.at(-1).readyPoints).toBe(30_250 / MS_PER_POINT);
  });

  it('stops when it is no longer wanted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onWaveform: () => controller.abort() };
    await expect(analyzeSound(tone({ seconds: 30, hz: 800 }), options)).rejects.toThrow(
      'cancelled',
    );
  });
});
