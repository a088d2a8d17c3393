import type { IAudioMetadata } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3';
import type { Tags } from '@/domain/track-tags';
import { chooseTags } from './choose-tags';
import type { Files } from './files';

/** Room for the largest picture. It also ends the search through a damaged file. */
const MAX_READ_BYTES = 64e6;
const READ_AHEAD = { windowSize: 64 * 1024, maxWindowSize: 1024 * 1024 };
/** The parser is chosen by extension, and knows these formats under another. */
const PARSER_EXTENSIONS: Record<string, string> = { aiff: 'aif', aifc: 'aif', webm: 'mka' };

interface StoredAudio {
  path: string;
  sizeBytes: number;
  format: string;
}

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo: IRandomAccessFileInfo;
  private readBytes = 0;

  constructor(
    private readonly files: Files,
    private readonly audio: StoredAudio,
  ) {
    super();
    const extension = PARSER_EXTENSIONS[audio.format] ?? audio.format;
    this.fileInfo = { size: audio.sizeBytes, path: `.${extension}` };
  }

  protected async readAt(target: Uint8Array, range: INormalizedReadChunkOptions): Promise<number> {
    this.readBytes += range.length;
    if (this.readBytes > MAX_READ_BYTES) throw new Error('The tags are too large');
    const bytes = await this.files.read(this.audio.path, range.position, range.length);
    if (bytes.length < range.length && !range.mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/** Whatever could be read before any damage. */
async function parse(files: Files, audio: StoredAudio): Promise<IAudioMetadata | undefined> {
  // Loaded on first use, since most starts import nothing.
  const { parseFromTokenizer } = await import('music-metadata');
  const tokenizer = new ReadAheadTokenizer(new RangeTokenizer(files, audio), {
    ...READ_AHEAD,
    maxBufferSize: MAX_READ_BYTES,
  });
  let soFar: IAudioMetadata | undefined;
  return parseFromTokenizer(tokenizer, { observer: ({ metadata }) => (soFar = metadata) }).catch(
    () => soFar,
  );
}

/** Reads by range, never the whole file. Broken tags give fewer tags, not an error. */
export async function readTags(
  files: Files,
  audio: StoredAudio,
): Promise<{ tags: Tags; picture: Uint8Array | null }> {
  const metadata = await parse(files, audio);
  if (!metadata) return { tags: {}, picture: null };
  const { picture = [] } = metadata.common;
  const cover = picture.find(({ type }) => type === 'Cover (front)') ?? picture[0];
  return { tags: chooseTags(metadata, audio.format), picture: cover?.data ?? null };
}
