import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { fixturePath, longMp3, readFixture } from '../../../../scripts/lib/audio-fixtures';
import { seededRandom } from '../../../../scripts/lib/seeded-random';
import { danceMusic } from '../../../../scripts/lib/synth-music';
import { featureBlocks } from '../../../../src/domain/analysis/feature-blocks';
import { SEEK_INDEX_SUFFIX } from '../../src/host';
import { PAGE_FRAMES } from '../../src/protocol';
import { createNodeInspector, openAudioFile } from '../../wasm/reader-node';
import { onPhone, readFloats } from './support/on-phone';
import { scratchFile } from './support/paths';
import { decodeStraight, differenceDb, encode, uriOf, writeTrack } from './support/tracks';

const SECONDS = 20;
const source = writeTrack('source.wav', danceMusic({ bpm: 124, key: '8A', seconds: SECONDS }));
// Noise substitution is random by design, and would hide a small misplacement.
const AAC = '-c:a aac -aac_pns 0';
const WITH_ARTWORK =
  '-f lavfi -i color=s=16x16:d=0.04 -map 0 -map 1 -c:v png -disposition:v attached_pic';

async function readPages(path: string, pages: number[]) {
  const out = `${path}.pages`;
  const info = await onPhone(
    async ({ rig, platform }, { uri, path, pages, out }) => {
      const info = await platform.inspector.probe(uri);
      rig.writeFile(out, rig.readPages(path, pages).buffer);
      return info;
    },
    { uri: uriOf(path), path, pages, out },
    { build: 'address' },
  );
  const samples = readFloats(out);
  const pageAt = (index: number) =>
    samples.subarray(2 * PAGE_FRAMES * index, 2 * PAGE_FRAMES * (index + 1));
  return { info, read: pages.map((page, index) => ({ page, samples: pageAt(index) })) };
}

describe('pages read in any order line up with a straight decode by ffmpeg', () => {
  // Lossy decoders keep a little state across a seek, and ffmpeg has Opus and MP3 decoders of its own.
  it.each([
    ['vbr.mp3', '-q:a 4', 'mp3', -70],
    ['aac.m4a', AAC, 'm4a', -100],
    [
      'fragmented.m4a',
      `${AAC} -movflags frag_keyframe+delay_moov -frag_duration 1000000`,
      'm4a',
      -45,
    ],
    ['dash.m4a', `${AAC} -movflags dash+global_sidx+delay_moov -frag_duration 1000000`, 'm4a', -45],
    ['artwork.m4a', `${WITH_ARTWORK} ${AAC}`, 'm4a', -100],
    ['alac-16.m4a', '-c:a alac', 'm4a', -200],
    ['alac-24.m4a', '-c:a alac -sample_fmt s32p', 'm4a', -200],
    ['music.flac', '-c:a flac', 'flac', -200],
    ['music.wav', '-c:a pcm_s24le', 'wav', -200],
    ['music.aiff', '-c:a pcm_s16be', 'aiff', -200],
    ['music.ogg', '-c:a libvorbis', 'ogg', -100],
    ['music.opus', '-c:a libopus', 'opus', -45],
  ])('%s', async (name, options, format, withinDb) => {
    const path = encode(source, name, options);
    const straight = decodeStraight(path);
    const frames = SECONDS * (format === 'opus' ? 48000 : 44100);
    const last = Math.floor(frames / PAGE_FRAMES);
    const random = seededRandom(1);
    const jumps = Array.from({ length: 20 }, () => Math.floor(random() * last));
    const { info, read } = await readPages(path, [last, 0, 1, 2, 1, 0, ...jumps, last]);

    expect(info.format).toBe(format);
    // A fragmented file does not say how much padding it ends with.
    expect(Math.abs(info.frames - frames)).toBeLessThanOrEqual(/moov/.test(options) ? 1024 : 0);
    for (const { page, samples } of read) {
      const expected = samples.map((_, index) => {
        const frame = page * PAGE_FRAMES + (index % PAGE_FRAMES);
        return frame < info.frames ? straight[2 * frame + Math.floor(index / PAGE_FRAMES)] : 0;
      });
      expect(differenceDb(samples, expected), `page ${page}`).toBeLessThan(withinDb);
      expect(differenceDb(samples.subarray(1), expected.subarray(0, -1))).toBeGreaterThan(withinDb);
    }
  });
});

it('reads the end of a two-hour MP3 as the browser does, and keeps its index', async () => {
  const path = writeTrack('mix', longMp3(7200));
  const browser = await openAudioFile(path);
  const { info, read } = await readPages(path, [19_000, 3, 18_999]);
  expect(info).toEqual(browser.info);
  expect(existsSync(path + SEEK_INDEX_SUFFIX)).toBe(true);
  for (const { page, samples } of read) {
    expect(differenceDb(samples, browser.read(page * PAGE_FRAMES, PAGE_FRAMES))).toBeLessThan(-100);
  }
});

it('gives analysis the same features as the browser', async () => {
  const stream = await (await createNodeInspector()).openFeatures(source);
  const expected = [];
  for (let bytes; (bytes = await stream.next());) expected.push(...bytes);

  const actual = await onPhone(async ({ platform }, uri) => {
    const stream = await platform.inspector.openFeatures(uri);
    const all = [];
    for (let bytes; (bytes = await stream.next());) all.push(...bytes);
    stream.close();
    return all;
  }, uriOf(source));
  expect(actual).toHaveLength(expected.length);
  // The two maths libraries round differently, which can also move a level by one step.
  for (const [part, withinDb] of [
    ['flux', -80],
    ['chroma', -80],
    ['levels', -50],
  ] as const) {
    const valuesOf = (bytes: number[]) =>
      [...featureBlocks(Uint8Array.from(bytes))].flatMap((block) => [...block[part]]);
    expect(differenceDb(valuesOf(actual), valuesOf(expected)), part).toBeLessThan(withinDb);
  }
});

describe('a bad file', () => {
  const analyseAll = (paths: string[]) =>
    onPhone(
      async ({ platform }, uris) => {
        const outcomes = [];
        for (const uri of uris) {
          try {
            const stream = await platform.inspector.openFeatures(uri);
            await stream.next();
            stream.close();
            outcomes.push('read');
          } catch (error: any) {
            outcomes.push(error.message);
          }
        }
        return outcomes;
      },
      paths.map(uriOf),
      { build: 'address' },
    );

  it('is refused with a clear message', async () => {
    const random = seededRandom(2);
    const junk = Buffer.alloc(40_000).map(() => 256 * random());
    const unreadable = [
      writeTrack('empty', Buffer.alloc(0)),
      writeTrack('junk', junk),
      writeTrack('playlist', Buffer.from('#EXTM3U\n#EXTINF:1,\nmusic.mp3\n')),
      encode(source, 'other-codec.m4a', '-c:a ac3 -f mp4'),
      ...['tone.m4a', 'tone.ogg', 'tone.opus'].map((name) =>
        writeTrack(`head of ${name}`, Buffer.concat([readFixture(name).subarray(0, 40), junk])),
      ),
    ];
    expect(await analyseAll([scratchFile('absent'), ...unreadable])).toEqual([
      'File not found',
      ...unreadable.map(() => 'Unsupported on this device'),
    ]);
  });

  it.each(['tone.m4a', 'tone-alac.m4a', 'tone.ogg', 'tone.opus', 'tone-vbr.mp3', 'tone.flac'])(
    'made by damaging %s is read or refused, and never crashes',
    async (name) => {
      const random = seededRandom(3);
      const paths = Array.from({ length: 40 }, (_, index) => {
        const bytes = readFileSync(fixturePath(name));
        const anywhere = () => Math.floor(random() * bytes.length);
        for (let hit = 0; hit < index; hit++) bytes[anywhere()] = 256 * random();
        return writeTrack(
          `${index} ${name}`,
          index % 4 === 3 ? bytes.subarray(0, anywhere()) : bytes,
        );
      });
      const outcomes = new Set(await analyseAll(paths));
      outcomes.delete('Unsupported on this device');
      expect([...outcomes]).toEqual(['read']);
    },
  );
});
