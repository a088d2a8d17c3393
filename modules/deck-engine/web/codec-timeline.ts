import { OGG, type InputAudioTrack } from 'mediabunny';

/** Which of a track's timestamps are music, and how far ahead of one decoding must start. */
export interface Timeline {
  startSeconds: number;
  endSeconds: number;
  preRollSeconds: number;
}

/** AAC and Vorbis packets overlap their neighbours, and are never longer than this. */
const OVERLAP_FRAMES = 8192;
/** Opus adapts for this long before it sounds as it would have. */
const OPUS_SETTLE_SECONDS = 0.5;
const OPUS_CLOCK_HZ = 48000;
const OPUS_PRE_SKIP_OFFSET = 10;

const LARGEST_OGG_PAGE_BYTES = 65307;
/** "OggS", read as one number. */
const OGG_CAPTURE = 0x4f676753;
const OGG_LAST_PAGE_FLAG = 4;

/** The count of frames that an Ogg file's last page states, or Infinity if it was cut off. */
async function finalGranule(blob: Blob): Promise<number> {
  const tail = new DataView(await blob.slice(-LARGEST_OGG_PAGE_BYTES).arrayBuffer());
  for (let at = tail.byteLength - 14; at >= 0; at--) {
    if (tail.getUint32(at) === OGG_CAPTURE && tail.getUint8(at + 5) & OGG_LAST_PAGE_FLAG) {
      return Number(tail.getBigUint64(at + 6, true));
    }
  }
  return Infinity;
}

/** What an Opus decoder throws away each time it starts, wherever that is. */
async function opusPreSkipSeconds(track: InputAudioTrack): Promise<number> {
  const head = (await track.getDecoderConfig())?.description;
  if (!(head instanceof Uint8Array)) return 0;
  return (
    new DataView(head.buffer, head.byteOffset).getUint16(OPUS_PRE_SKIP_OFFSET, true) / OPUS_CLOCK_HZ
  );
}

export async function timelineOf(track: InputAudioTrack, blob: Blob): Promise<Timeline> {
  const opus = (await track.getCodec()) === 'opus';
  const clockHz = opus ? OPUS_CLOCK_HZ : await track.getSampleRate();
  const preSkipSeconds = opus ? await opusPreSkipSeconds(track) : 0;
  // mediabunny counts an Ogg file's last packet whole, and its padding would be a gap in an album.
  const ogg = (await track.input.getFormat()) === OGG;
  const statedEndSeconds = ogg ? (await finalGranule(blob)) / clockHz - preSkipSeconds : Infinity;
  return {
    // The encoder's delay lies before 0. A capture of a broadcast starts long after it.
    startSeconds: Math.max(0, await track.getFirstTimestamp()),
    endSeconds: Math.min(await track.computeDuration(), statedEndSeconds),
    preRollSeconds: opus ? OPUS_SETTLE_SECONDS + preSkipSeconds : OVERLAP_FRAMES / clockHz,
  };
}
