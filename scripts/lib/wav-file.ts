export interface Sound {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

export interface WavOptions {
  /** 32-bit float instead of 16-bit. */
  float?: boolean;
  /** Keeps only the left channel. */
  mono?: boolean;
  title?: string;
  artist?: string;
  album?: string;
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const size = parts.reduce((sum, part) => sum + part.length, 0);
  const head = Buffer.alloc(8, name);
  head.writeUInt32LE(size, 4);
  return Buffer.concat([head, ...parts, Buffer.alloc(size % 2)]);
}

function tagChunks({ title, artist, album }: WavOptions): Buffer[] {
  const tags = Object.entries({ INAM: title, IART: artist, IPRD: album }).flatMap(([name, text]) =>
    text ? [chunk(name, Buffer.from(`${text}\0`))] : [],
  );
  return tags.length > 0 ? [chunk('LIST', Buffer.from('INFO'), ...tags)] : [];
}

export function encodeWav(sound: Sound, options: WavOptions = {}): Buffer {
  const channels = options.mono ? [sound.left] : [sound.left, sound.right];
  const samples = new (options.float ? Float32Array : Int16Array)(
    channels.length * sound.left.length,
  );
  channels.forEach((channel, side) => {
    for (let frame = 0; frame < channel.length; frame++) {
      const value = channel[frame] ?? 0;
      samples[frame * channels.length + side] = options.float
        ? value
        : Math.max(-32768, Math.min(32767, Math.round(value * 32768)));
    }
  });

  const frameBytes = channels.length * samples.BYTES_PER_ELEMENT;
  const format = Buffer.alloc(16);
  format.writeUInt16LE(options.float ? 3 : 1, 0);
  format.writeUInt16LE(channels.length, 2);
  format.writeUInt32LE(sound.sampleRate, 4);
  format.writeUInt32LE(sound.sampleRate * frameBytes, 8);
  format.writeUInt16LE(frameBytes, 12);
  format.writeUInt16LE(8 * samples.BYTES_PER_ELEMENT, 14);
  const data = chunk('data', Buffer.from(samples.buffer));
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), data, ...tagChunks(options));
}
