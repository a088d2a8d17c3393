interface MediaType {
  mimeType: string;
  /** Apple's name for the same thing. */
  UTI: string;
}

const MEDIA_TYPES: Record<string, MediaType> = {
  mp3: { mimeType: 'audio/mpeg', UTI: 'public.mp3' },
  m4a: { mimeType: 'audio/mp4', UTI: 'com.apple.m4a-audio' },
  aac: { mimeType: 'audio/aac', UTI: 'public.aac-audio' },
  wav: { mimeType: 'audio/wav', UTI: 'com.microsoft.waveform-audio' },
  aiff: { mimeType: 'audio/aiff', UTI: 'public.aiff-audio' },
  flac: { mimeType: 'audio/flac', UTI: 'org.xiph.flac' },
  ogg: { mimeType: 'audio/ogg', UTI: 'public.audio' },
  opus: { mimeType: 'audio/ogg', UTI: 'public.audio' },
};

export const mediaTypeOf = (format: string): MediaType =>
  MEDIA_TYPES[format] ?? { mimeType: `audio/${format}`, UTI: 'public.audio' };
