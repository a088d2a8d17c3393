import { expect, test, vi } from 'vitest';
import { fieldsFromTags } from '@/domain/track-tags';
import { readTags } from '@/services/tags.service';
import { seededRandom } from '../../../scripts/lib/seeded-random';
import { tone } from '../../../scripts/lib/synth-music';
import { encodeWav } from '../../../scripts/lib/wav-file';
import { createMemoryFiles } from '../support/memory-files';
import { plainPng, taggedMp3 } from '../support/tagged-files';

async function fieldsOf(bytes: Uint8Array, format = 'mp3') {
  const files = createMemoryFiles(new Map([['audio/a', new Uint8Array(bytes)]]));
  const read = vi.spyOn(files, 'read');
  const audio = { path: 'audio/a', sizeBytes: bytes.length, format };
  const { tags, picture } = await readTags(files, audio);
  const readBytes = read.mock.calls.reduce((sum, [, , length]) => sum + length, 0);
  return { ...fieldsFromTags(tags, `file.${format}`), picture, readBytes };
}

const ALL_TAGS = {
  TIT2: '夜のドライブ',
  TPE1: 'Zoë',
  TALB: 'Two Rooms',
  TCON: '(35)',
  TDRC: '2019-05-04',
  TBPM: '127.5',
  TKEY: 'F#m',
  USLT: 'one\r\ntwo',
  APIC: plainPng(4, 4),
};

test('a track arrives with everything its tags say', async () => {
  expect(await fieldsOf(taggedMp3(ALL_TAGS))).toMatchObject({
    title: '夜のドライブ',
    artist: 'Zoë',
    album: 'Two Rooms',
    genre: 'House',
    year: 2019,
    bpmDetected: 127.5,
    keyDetected: '11A',
    lyrics: 'one\ntwo',
    picture: new Uint8Array(ALL_TAGS.APIC),
  });
});

test('tags outside the limits are trimmed or left out', async () => {
  const tags = {
    TIT2: '🎧'.repeat(300),
    TDRC: '0000',
    TBPM: '0',
    TKEY: 'o',
    USLT: 'la'.repeat(2e4),
  };
  expect(await fieldsOf(taggedMp3(tags))).toMatchObject({
    title: '🎧'.repeat(200),
    year: null,
    bpmDetected: null,
    keyDetected: null,
    lyrics: 'la'.repeat(1e4),
  });
});

test('AC/DC is one artist in an older tag, and two artists are both named', async () => {
  const older = taggedMp3({ TPE1: 'AC/DC' }).fill(3, 3, 4);
  expect((await fieldsOf(older)).artist).toBe('AC/DC');
  expect((await fieldsOf(taggedMp3({ TPE1: 'One\0Two' }))).artist).toBe('One, Two');
});

test('accents in a WAV are right, whether it was tagged in UTF-8 or in Latin-1', async () => {
  const wav = encodeWav(tone({ hz: 440, seconds: 0.1 }), { title: 'Café ☕', artist: 'Zo?' });
  wav[wav.lastIndexOf('Zo?') + 2] = 0xeb;
  expect(await fieldsOf(wav, 'wav')).toMatchObject({ title: 'Café ☕', artist: 'Zoë' });
});

test('the tags of an hour-long mix are read without reading the mix', async () => {
  const { title, readBytes } = await fieldsOf(taggedMp3({ TIT2: 'Long' }, 3600));
  expect(title).toBe('Long');
  expect(readBytes).toBeLessThan(500_000);
});

test('a file with damaged tags still gets a title', async () => {
  const random = seededRandom(7);
  const wav = encodeWav(tone({ hz: 440, seconds: 0.001 }), { title: 'Tone' });
  for (let round = 0; round < 300; round++) {
    const [bytes, format] = round % 2 ? [taggedMp3(ALL_TAGS), 'mp3'] : [Buffer.from(wav), 'wav'];
    for (let hit = 0; hit < 6; hit++) bytes[Math.floor(random() * 250)] = random() * 256;
    expect((await fieldsOf(bytes, format)).title).not.toBe('');
  }
});
