/** Picks a track's tags from all that music-metadata found, where its own choice falls short. */
import type { IAudioMetadata, ILyricsTag, ITag } from 'music-metadata';
import type { Tags } from '@/domain/track-tags';

/**
 * The blocks that players show, best first, with what joins several values. music-metadata would
 * let a stale APE block win, keep only the first artist, and so cut "AC/DC" down to "AC".
 */
const MAIN_BLOCKS = [
  { type: 'vorbis', separator: ', ' },
  { type: 'ID3v2.4', separator: ', ' },
  { type: 'ID3v2.3', separator: '/' },
  { type: 'ID3v2.2', separator: '/' },
];
const TITLE = /^(TIT2|TT2|TITLE)$/;
const ARTIST = /^(TPE?1|ARTIST)$/;
const ALBUM = /^(TALB?|ALBUM)$/;
/** Its common tags round a BPM down, and miss the key as DJ software names it and old lyrics. */
const BPM = /(^|:)(TBPM?|BPM|tmpo)$/i;
const KEY = /(^|:)(TKEY?|(INITIAL ?)?KEY)$/i;
const OLD_LYRICS = /^ULT$/;

const valuesOf = (tags: ITag[], name: RegExp): unknown[] =>
  tags.filter(({ id }) => name.test(id)).map(({ value }) => value);

const textOf = ({ text, syncText }: Partial<ILyricsTag>): string | undefined =>
  text ?? syncText?.map((line) => line.text).join('\n');

/** WAV's INFO tags are Latin-1 by the standard, and read as such, but most tools write UTF-8. */
function asUtf8(latin1: string): string {
  try {
    return decodeURIComponent(escape(latin1));
  } catch {
    return latin1;
  }
}

export function chooseTags({ common, native }: IAudioMetadata, format: string): Tags {
  const everyTag = Object.values(native).flat();
  const block = MAIN_BLOCKS.find(({ type }) => native[type]);
  const main = (name: RegExp): string | undefined =>
    block && [...new Set(valuesOf(native[block.type] ?? [], name))].join(block.separator);
  const lyrics = common.lyrics ?? (valuesOf(everyTag, OLD_LYRICS) as Partial<ILyricsTag>[]);

  const found: Record<keyof Tags, unknown> = {
    title: main(TITLE) || common.title,
    artist: main(ARTIST) || common.artist || common.albumartist,
    album: main(ALBUM) || common.album,
    genre: common.genre?.[0],
    year: common.year,
    bpm: valuesOf(everyTag, BPM)[0],
    key: valuesOf(everyTag, KEY)[0],
    lyrics: lyrics.map(textOf).find(Boolean),
  };
  const tags: Tags = {};
  for (const [name, value] of Object.entries(found) as [keyof Tags, unknown][]) {
    if (typeof value === 'number') tags[name] = String(value);
    if (typeof value === 'string') tags[name] = format === 'wav' ? asUtf8(value) : value;
  }
  return tags;
}
