import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';

import { pitchHz } from '../../../../e2e/support/sound-measures';
import { danceMusic } from '../../../../scripts/lib/synth-music';
import { CONTRACT, CONTRACT_TRACK_MS } from '../../__tests__/support/contract';
import { createOfflineDeck } from '../../node/offline-deck';
import { SFX_IDS } from '../../src/types';
import { openAudioFile } from '../../wasm/reader-node';
import { onPhone, readFloats } from './support/on-phone';
import { scratchFile } from './support/paths';
import { differenceDb, toneTrack, uriOf, writeTrack } from './support/tracks';

const { fileUri: tone } = toneTrack('long', 60);

describe('the contract, with a device that opens only for sound', () => {
  const uris = {
    first: toneTrack('first', CONTRACT_TRACK_MS / 1000).fileUri,
    second: toneTrack('second', CONTRACT_TRACK_MS / 1000).fileUri,
    corrupt: uriOf(writeTrack('corrupt', Buffer.alloc(50_000, 'not audio'))),
    missing: uriOf(scratchFile('missing')),
  };

  it.each(Object.keys(CONTRACT))('%s', (name) =>
    onPhone(
      ({ CONTRACT, engine, advance }, { name, uris }) => CONTRACT[name]({ engine, advance, uris }),
      { name, uris },
    ),
  );
});

describe('a set that uses every control', () => {
  const first = writeTrack('first music', danceMusic({ bpm: 124, key: '8A', seconds: 12 }));
  const second = writeTrack('second music', danceMusic({ bpm: 96, key: '3B', seconds: 8 }));
  const strokes = Array.from({ length: 60 }, (_, step) => [
    6,
    'moveScratch',
    300 * Math.sin(step / 6),
    16 * step,
  ]);
  /** Each step is how many blocks to wait, then a call and its arguments. */
  const stepsFor = (uri: (path: string) => string, semitones: number): any[][] => [
    [0, 'load', uri(first)],
    [20, 'play'],
    [150, 'seek', 6000],
    [100, 'beginScratch', 0],
    ...strokes,
    [6, 'endScratch', 960],
    [150, 'setRate', 1.1],
    [150, 'setPitchSemitones', semitones],
    [100, 'setEq', -24, 3, -6],
    [50, 'setFilter', 0.4],
    ...['echo', 'reverb', 'noise', 'bitcrush'].map((kind) => [80, 'setColor', kind, 0.5]),
    [50, 'startLoop', 8000, 8400],
    [300, 'startTransition', uri(second), 2],
    [900, 'pause'],
    [50, 'unload'],
  ];

  const playOnPhone = (out: string, semitones: number) =>
    onPhone(
      async ({ rig, engine, platform, settle }, { steps, out }) => {
        platform.system.setDeckVisible(true);
        for (const [blocks, call, ...args] of steps) {
          await settle();
          rig.playBlocks(blocks);
          await engine[call](...args);
        }
        rig.writeFile(out, rig.takeHeard().buffer);
        const inRendering = rig.violations();
        rig.violate();
        return { inRendering, onPurpose: rig.violations() - inRendering };
      },
      { steps: stepsFor(uriOf, semitones), out },
    );

  it.each([0, 2])('at %i semitones sounds the same as in the browser', async (semitones) => {
    const deck = await createOfflineDeck(48000, openAudioFile);
    const [left, right] = [new Float32Array(128), new Float32Array(128)];
    const expected: number[] = [];
    for (const [blocks, call, ...args] of stepsFor((path) => path, semitones)) {
      for (let block = 0; block < blocks; block++) {
        deck.render(left, right);
        deck.supplyPages();
        left.forEach((sample, frame) => expected.push(sample, right[frame]));
      }
      await deck.engine[call](...args);
    }
    const out = scratchFile('set.f32');
    await playOnPhone(out, semitones);
    expect(differenceDb(readFloats(out), expected)).toBeLessThan(-90);
  });

  it('never allocates or locks in the render call', async () => {
    expect(await playOnPhone(scratchFile('unheard.f32'), 2)).toEqual({
      inRendering: 0,
      onPurpose: 3,
    });
  });
});

it('sounds a scratch from the UI thread while the JS thread is blocked', async () => {
  const out = scratchFile('scratch.f32');
  const positionMs = await onPhone(
    async (phone, { tone, out }) => {
      const { rig, engine } = phone;
      phone.platform.system.setDeckVisible(true);
      await engine.load(tone, { startMs: 30_000 });
      await phone.advance(100);
      rig.takeHeard();
      phone.startUiThread((gestures, playBlocks) => {
        gestures.beginScratch(0);
        for (let step = 1; step <= 60; step++) {
          playBlocks(6);
          gestures.moveScratch(-32 * step, 16 * step);
        }
      });
      rig.joinUiThread();
      rig.writeFile(out, rig.takeHeard().buffer);
      await phone.advance(300);
      return engine.position().positionMs;
    },
    { tone, out },
  );
  const left = readFloats(out)
    .filter((_, index) => index % 2 === 0)
    .slice(12_000);
  expect(pitchHz({ sampleRate: 48000, left, right: left }) / 880).toBeCloseTo(1, 1);
  expect(positionMs).toBeCloseTo(30_000 - 32 * 60, 0);
});

it.each(SFX_IDS)('wakes the device for the bundled %s', async (id) => {
  const level = await onPhone(async ({ engine, listen }, id) => {
    await engine.prepareSfx();
    engine.fireSfx(id);
    return listen(1500);
  }, id);
  expect(level).toBeGreaterThan(0.1);
});

it('keeps the order of more commands than the core holds at once', async () => {
  const positions = await onPhone(async ({ engine, platform, advance }, tone) => {
    await engine.load(tone);
    const positions = [];
    for (const deviceOpen of [false, true]) {
      platform.system.setDeckVisible(deviceOpen);
      await advance(10);
      for (let step = 1; step <= 3000; step++) engine.seek(step);
      engine.beginScrub();
      engine.endScrub(deviceOpen ? 7000 : 5000, 1);
      await advance(100);
      positions.push(Math.round(engine.position().positionMs));
    }
    return positions;
  }, tone);
  expect(positions).toEqual([5000, 7000]);
});

it('says "File not found" when a playing file can no longer be read', async () => {
  const { fileUri } = toneTrack('vanishing', 60);
  const errors = await onPhone(
    async ({ rig, engine, advance }, { fileUri, path }) => {
      const errors: string[] = [];
      engine.onError(({ message }) => errors.push(message));
      await engine.load(fileUri);
      engine.play();
      await advance(100);
      rig.writeFile(path, new ArrayBuffer(0));
      engine.seek(40_000);
      await advance(100);
      return errors;
    },
    { fileUri, path: fileURLToPath(fileUri) },
  );
  expect(errors).toEqual(['File not found']);
});

it.each(['nothing', 'library only'] as const)(
  'says how to get the engine in a build that links %s',
  async (linked) => {
    const message = await onPhone(
      ({ platform }) => platform.start().catch((error) => error.message),
      null,
      { linked },
    );
    expect(message).toContain('npm run ios');
  },
);
