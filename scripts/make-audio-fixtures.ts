// Encodes the audio fixtures with ffmpeg. They are committed, so tests do not need it.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { fixturePath, LATE_CLICK_MS, TONE_TAGS, toneFixtureSound } from './lib/audio-fixtures';
import { danceMusic } from './lib/synth-music';
import { encodeWav } from './lib/wav-file';

const ARTWORK =
  '-f lavfi -i testsrc2=size=96x96:rate=1:duration=1 -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic';
const BARE_MP3 = '-write_xing 0 -id3v2_version 0';

const TONES: Record<string, string> = {
  'tone-cbr.mp3': `${ARTWORK} -b:a 128k -id3v2_version 3`,
  'tone-vbr.mp3': `${ARTWORK} -q:a 4`,
  'tone-vbr-bare.mp3': `-q:a 4 ${BARE_MP3}`,
  'tone-22k.mp3': `${ARTWORK} -ar 22050 -b:a 48k`,
  'tone.flac': `${ARTWORK} -sample_fmt s16`,
  'tone-5.1.flac': `${ARTWORK} -sample_fmt s16 -ar 22050 -filter:a pan=5.1|FL=c0|FR=c1|BL=c0|BR=c1`,
  'tone.oga': '-c:a flac -sample_fmt s16 -ar 22050',
  'tone.aiff': `${ARTWORK} -ar 16000 -write_id3v2 1`,
  'tone.m4a': `${ARTWORK} -c:a aac -b:a 128k -movflags +faststart`,
  'tone-alac.m4a': `${ARTWORK} -c:a alac -sample_fmt s16p -ar 16000`,
  'tone.ogg': '-c:a libvorbis -q:a 5 -page_duration 200000',
  'tone.opus': '-c:a libopus -b:a 96k -page_duration 200000',
};

function encode(name: string, input: Buffer, options: string, tags: string[] = []): void {
  const args = ['-v', 'error', '-y', '-i', '-', ...options.split(' '), ...tags];
  execFileSync('ffmpeg', [...args, '-fflags', '+bitexact', fixturePath(name)], { input });
}

mkdirSync(fixturePath('.'), { recursive: true });
const tone = encodeWav(toneFixtureSound(), { float: true });
const tags = Object.entries(TONE_TAGS).flatMap(([name, text]) => ['-metadata', `${name}=${text}`]);
for (const [name, options] of Object.entries(TONES)) encode(name, tone, options, tags);

const music = danceMusic({ bpm: 128, key: '8A', seconds: 15 });
encode('music.mp3', encodeWav(music), `-b:a 128k ${BARE_MP3}`);

const click = Float32Array.from({ length: 44100 }, (_, frame) => (frame === 0 ? 0.9 : 0));
encode(
  'late-click.flac',
  encodeWav({ sampleRate: 44100, left: click, right: click }, { mono: true }),
  `-filter:a adelay=${LATE_CLICK_MS} -frame_size 32768`,
);
