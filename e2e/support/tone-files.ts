import { tone } from '../../scripts/lib/synth-music';
import { encodeWav } from '../../scripts/lib/wav-file';
import type { FileToImport } from './app';

interface ToneTrack {
  title: string;
  artist?: string;
  /** Tells by ear which track is playing. */
  hz?: number;
  seconds?: number;
}

/** A tagged WAV of one steady tone, as the picker would hand it over. */
export function toneFile({
  hz = 440,
  seconds = 60,
  ...tags
}: ToneTrack): Exclude<FileToImport, string> {
  return {
    name: `${tags.title}.wav`,
    mimeType: 'audio/wav',
    buffer: encodeWav(tone({ hz, seconds, sampleRate: 22_050 }), { mono: true, ...tags }),
  };
}
