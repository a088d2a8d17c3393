import { beforeAll, describe, expect, test } from 'vitest';

import { amplitudeAt, onsetsMs } from '../../../e2e/support/sound-measures';
import {
  LATE_CLICK_MS,
  readFixture,
  TONE,
  toneFixtureSound,
} from '../../../scripts/lib/audio-fixtures';
import { seededRandom } from '../../../scripts/lib/seeded-random';
import { encodeWav } from '../../../scripts/lib/wav-file';
import { WasmReader } from '../wasm/reader';
import { readerModule } from '../wasm/reader-node';

const WAV = encodeWav(toneFixtureSound());
const WAV_DATA_SIZE_OFFSET = 40;
const GAPLESS = [
  'tone-cbr.mp3',
  'tone-vbr.mp3',
  'tone-22k.mp3',
  'tone.flac',
  'tone-5.1.flac',
  'tone.oga',
  'tone.aiff',
];
const FILES: Record<string, Buffer> = {
  '16-bit WAV': WAV,
  'float WAV': encodeWav(toneFixtureSound(96000), { float: true }),
  ...Object.fromEntries(GAPLESS.map((name) => [name, readFixture(name)])),
};
const BARE_MP3 = readFixture('tone-vbr-bare.mp3');

let module: WebAssembly.Module;
beforeAll(async () => void (module = await readerModule()));

function tryOpen(bytes: Buffer, index?: Uint8Array) {
  const read = (offset: number, into: Uint8Array) =>
    bytes.copy(into, 0, Math.min(offset, bytes.length));
  return WasmReader.open(module, { size: bytes.length, read }, index);
}
const open = (bytes: Buffer, index?: Uint8Array) => tryOpen(bytes, index) ?? expect.fail('Refused');

function soundOf(reader: WasmReader, first = 0, frames = reader.info.frames) {
  const planar = reader.read(first, frames);
  return {
    sampleRate: reader.info.sampleRate,
    left: planar.slice(0, frames),
    right: planar.slice(frames),
  };
}

const sameSamples = (a: Float32Array, b: Float32Array) =>
  a.length === b.length && a.every((sample, frame) => sample === b[frame]);

function clickMs(reader: WasmReader, first = 0, frames = reader.info.frames) {
  const { left, sampleRate } = soundOf(reader, first, frames);
  const loudest = left.reduce((most, sample) => Math.max(most, sample));
  return (1000 * (first + left.indexOf(loudest))) / sampleRate;
}

function edited(bytes: Buffer, edit: (copy: Buffer) => unknown) {
  const copy = Buffer.from(bytes);
  edit(copy);
  return copy;
}

function noise(count: number, seed = 1) {
  const random = seededRandom(seed);
  return Buffer.from(Uint8Array.from({ length: count }, () => 256 * random()));
}

function id3(content: Buffer, statedSize = content.length) {
  const size = [21, 14, 7, 0].map((shift) => (statedSize >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x04\0\0'), Buffer.from(size), content]);
}

describe.each(Object.entries(FILES))('%s', (_, bytes) => {
  test('has its exact length, each tone on its side, and its click on time', () => {
    const reader = open(bytes);
    const sound = soundOf(reader);
    expect(reader.info.frames).toBe(TONE.seconds * sound.sampleRate);
    expect(amplitudeAt(sound, TONE.leftHz)).toBeGreaterThan(TONE.gain / 2);
    expect(amplitudeAt(sound, TONE.rightHz)).toBeLessThan(0.002);
    expect(amplitudeAt({ ...sound, left: sound.right }, TONE.rightHz)).toBeGreaterThan(
      TONE.gain / 2,
    );
    expect(clickMs(reader)).toBeCloseTo(TONE.clickMs, 1);
  });

  test('plays what it has when cut short', () => {
    const cut = soundOf(open(bytes.subarray(0, Math.floor(0.6 * bytes.length))));
    const whole = soundOf(open(bytes));
    expect(cut.left.length / whole.left.length).toBeGreaterThan(0.3);
    expect(cut.left.length).toBeLessThan(whole.left.length);
    expect(sameSamples(cut.left, whole.left.subarray(0, cut.left.length))).toBe(true);
  });

  test('plays on after a damaged stretch', () => {
    const reader = open(edited(bytes, (copy) => noise(300).copy(copy, (copy.length >> 4) * 6)));
    const { frames, sampleRate } = reader.info;
    const ending = soundOf(reader, frames - sampleRate / 2, sampleRate / 2);
    expect(frames / sampleRate).toBeGreaterThan(0.9 * TONE.seconds);
    expect(amplitudeAt(ending, TONE.leftHz)).toBeGreaterThan(TONE.gain / 2);
  });

  test('is refused or gives sane samples whatever is damaged', () => {
    const random = seededRandom(7);
    for (let trial = 0; trial < 100; trial++) {
      const damaged = edited(bytes, (copy) => {
        const reach = trial % 2 ? copy.length : 64;
        for (let hit = 0; hit <= trial % 8; hit++)
          copy[Math.floor(random() * reach)] = 256 * random();
      });
      const reader = tryOpen(damaged);
      for (const share of reader ? [0.9, 0, 0.5, 1] : []) {
        const page = reader!.read(Math.floor(share * reader!.info.frames), 4096);
        expect(page.every((sample) => Math.abs(sample) <= 16)).toBe(true);
      }
    }
  });
});

test.each(Object.entries({ ...FILES, 'bare MP3': BARE_MP3, music: readFixture('music.mp3') }))(
  'any range of %s is the same as in a straight decode',
  (_, bytes) => {
    const whole = soundOf(open(bytes));
    const reader = open(bytes);
    const random = seededRandom(3);
    for (let trial = 0; trial < 100; trial++) {
      const first = Math.floor(random() * (reader.info.frames - 3000));
      const range = soundOf(reader, first, 3000);
      expect(sameSamples(range.left, whole.left.subarray(first, first + 3000))).toBe(true);
      expect(sameSamples(range.right, whole.right.subarray(first, first + 3000))).toBe(true);
    }
  },
);

describe('a click after more than an hour is on time', () => {
  const lateClickMs = (reader: WasmReader, nearMs: number) =>
    clickMs(reader, Math.round(44.1 * (nearMs - 400)), 44100);

  test('in FLAC', () => {
    expect(lateClickMs(open(readFixture('late-click.flac')), LATE_CLICK_MS)).toBeCloseTo(
      LATE_CLICK_MS,
      1,
    );
  });

  test('in MP3', () => {
    const repeats = 2000;
    const once = open(BARE_MP3);
    const expectedMs = ((repeats - 1) * once.info.frames) / 44.1 + clickMs(once);
    const reader = open(Buffer.alloc(repeats * BARE_MP3.length, BARE_MP3));
    expect(lateClickMs(reader, expectedMs)).toBeCloseTo(expectedMs, 1);
  });

  test('in a streamed WAV of over 4 GB', () => {
    const head = edited(WAV.subarray(0, 44), (copy) => copy.fill(0xff, WAV_DATA_SIZE_OFFSET));
    const clickOffset = head.length + 4 * 44100 * 30_000;
    const read = (offset: number, into: Uint8Array) => {
      into.fill(0).set(head.subarray(offset, offset + into.length));
      into[clickOffset + 1 - offset] = 0x70;
      return into.length;
    };
    const reader = WasmReader.open(module, { size: clickOffset + 1e6, read })!;
    expect(lateClickMs(reader, 30_000_000)).toBeCloseTo(30_000_000, 1);
  });
});

describe('files as people save them', () => {
  const wavSized = (size: number) =>
    edited(WAV, (copy) => copy.writeUInt32LE(size, WAV_DATA_SIZE_OFFSET));
  const ds64 = edited(Buffer.alloc(36), (chunk) => {
    chunk.write('ds64\x1c');
    chunk.writeUInt32LE(WAV.length - 44, 16);
  });
  const flac = readFixture('tone.flac');

  test.each<[string, Buffer, (Buffer | string)[]]>([
    ['an MP3 after junk', BARE_MP3, [noise(100_000), BARE_MP3]],
    [
      'an MP3 after a huge tag that holds another MP3',
      BARE_MP3,
      [id3(Buffer.alloc(20e6, readFixture('music.mp3'))), BARE_MP3],
    ],
    ['an MP3 whose tag misstates its size', BARE_MP3, [id3(noise(5000), 100), BARE_MP3]],
    ['an MP3 with a tag at its end', BARE_MP3, [BARE_MP3, 'APETAGEX', noise(50_000)]],
    ['a FLAC after two ID3 tags', flac, [id3(noise(50)), id3(noise(900)), flac]],
    ['a FLAC of unknown length', flac, [edited(flac, (copy) => copy.fill(0, 22, 26))]],
    ['a WAV whose size was never filled in', WAV, [wavSized(0)]],
    ['a streamed WAV', WAV, [wavSized(0xffffffff)]],
    ['a WAV whose size is too large', WAV, [wavSized(0x7ffffff0)]],
    [
      'a WAV with an unpadded chunk',
      WAV,
      [WAV.subarray(0, 36), 'note\x03\0\0\0abc', WAV.subarray(36)],
    ],
    ['RF64', WAV, ['RF64....WAVE', ds64, wavSized(0xffffffff).subarray(12), 'LIST\x04\0\0\0INFO']],
  ])('%s plays the same audio', (_, plain, parts) => {
    const saved = Buffer.concat(parts.map((part) => Buffer.from(part as Buffer)));
    expect(sameSamples(soundOf(open(saved)).left, soundOf(open(plain)).left)).toBe(true);
  });

  test('mono is heard on both sides', () => {
    const sound = soundOf(open(encodeWav(toneFixtureSound(8000), { mono: true })));
    expect(onsetsMs(sound, 0.5)).toEqual([TONE.clickMs]);
    expect(sameSamples(sound.left, sound.right)).toBe(true);
  });
});

test.each<[string, Buffer]>([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('Not music at all.\n'.repeat(500))],
  ['noise', noise(2e6)],
  ['a tag with nothing after it', id3(noise(4000))],
  ['a WAV header with no samples', WAV.subarray(0, 44)],
])('%s is refused', (_, bytes) => expect(tryOpen(bytes)).toBeNull());

describe("an MP3's seek index", () => {
  const music = readFixture('music.mp3');

  test('spares the scan once it is saved', () => {
    const scanned = open(music);
    const restored = open(music, scanned.newIndex!);
    expect(restored.newIndex).toBeNull();
    expect(sameSamples(restored.read(500_000, 4096), scanned.read(500_000, 4096))).toBe(true);
  });

  test("is rebuilt if it is damaged, cut short or another file's", () => {
    const index = Buffer.from(open(music).newIndex!);
    const wrong = [
      edited(index, (copy) => copy[40]!++),
      index.subarray(0, 64),
      open(BARE_MP3).newIndex!,
    ];
    for (const saved of wrong) expect(open(music, saved).newIndex).toEqual(new Uint8Array(index));
  });
});
