/** Files as taggers write them, made in memory. */
import { crc32, deflateSync } from 'node:zlib';

export const MP3_FRAME_BYTES = 417;
export const MP3_FRAME_SAMPLES = 1152;
const UTF8 = '\x03';

const syncsafe = (size: number) => Buffer.from([21, 14, 7, 0].map((bits) => (size >> bits) & 127));

function id3Frame(id: string, value: string | Uint8Array) {
  const lead = { USLT: `${UTF8}eng\0`, APIC: `${UTF8}image/png\0\x03\0` }[id] ?? UTF8;
  const body = Buffer.concat([Buffer.from(lead), Buffer.from(value)]);
  return Buffer.concat([Buffer.from(id), syncsafe(body.length), Buffer.alloc(2), body]);
}

export function id3Tag(frames: Record<string, string | Uint8Array>) {
  const body = Buffer.concat(Object.entries(frames).map(([id, value]) => id3Frame(id, value)));
  return Buffer.concat([Buffer.from('ID3\x04\0\0'), syncsafe(body.length), body]);
}

/** Silence at 128 kbit/s under ID3v2.4 frames, such as `{ TIT2: 'Title', APIC: png }`. */
export function taggedMp3(frames: Record<string, string | Uint8Array> = {}, seconds = 1) {
  const frame = Buffer.alloc(MP3_FRAME_BYTES);
  frame.writeUInt32BE(0xfffb9000);
  const count = Math.round((seconds * 44100) / MP3_FRAME_SAMPLES);
  return Buffer.concat([id3Tag(frames), Buffer.alloc(count * frame.length, frame)]);
}

function pngChunk(name: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A PNG of one colour, which stays small at any size. */
export function plainPng(width: number, height: number, rgb = [255, 0, 122]) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 1, 3, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('PLTE', Buffer.from(rgb)),
    pngChunk('IDAT', deflateSync(Buffer.alloc(height * (1 + Math.ceil(width / 8))))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}
