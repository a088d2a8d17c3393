import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { LIBRARY_EDITS, LIBRARY_VERSION, type LibraryEdit } from './library-edits';

export interface EnginePaths {
  /** modules/deck-engine */
  engine: string;
  /** react-native-audio-api */
  library: string;
  /** The older release of that library, which holds the time-stretcher's headers. */
  stretcher: string;
}

/** The library's podspec and CMake both build all below this, and `dsp/` with optimisation. */
const SOURCES = 'common/cpp/audioapi';
const STRETCHER = `${SOURCES}/libs/signalsmith-stretch`;
const ENGINE_SOURCE = /^(core|decode|phone)[\\/](?!__tests__).*\.(h|cpp)$/;

const MARKED = /\/\* deck-engine \*\/.*?\/\* end of deck-engine \*\/\n/gs;
const marked = (text: string): string => `/* deck-engine */\n${text}\n/* end of deck-engine */\n`;

/** An unchanged file keeps its date, so that the native build does not compile it again. */
function put(path: string, content: string): void {
  if (existsSync(path) && readFileSync(path, 'utf8') === content) return;
  mkdirSync(dirname(path), { recursive: true });
  // A package manager may share this file with other projects through a hard link.
  rmSync(path, { force: true });
  writeFileSync(path, content);
}

function mirror(from: string, to: string, pattern: RegExp): void {
  const list = (folder: string): string[] =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => pattern.test(name));
  const names = list(from);
  for (const name of names) put(join(to, name), readFileSync(join(from, name), 'utf8'));
  for (const name of list(to)) if (!names.includes(name)) rmSync(join(to, name));
}

function applyEdit(source: string, { file, before, insert }: LibraryEdit): string {
  const parts = source.split(before);
  if (parts.length !== 2) {
    throw new Error(
      `Cannot add the audio engine: ${file} of react-native-audio-api should hold "${before}" once. Run "npm ci" and try again.`,
    );
  }
  return parts.join(marked(insert) + before);
}

/** Puts the engine into the library. It can be run again, and writes nothing unless every edit fits. */
export function installEngine({ engine, library, stretcher }: EnginePaths): void {
  const read = (file: string): string => readFileSync(join(library, file), 'utf8');
  const { version } = JSON.parse(read('package.json')) as { version: string };
  if (version !== LIBRARY_VERSION) {
    throw new Error(
      `The audio engine needs react-native-audio-api ${LIBRARY_VERSION}, but ${version} is installed. See docs/phone.md.`,
    );
  }

  const edited = new Map<string, string>();
  for (const edit of LIBRARY_EDITS) {
    const source = edited.get(edit.file) ?? read(edit.file).replace(MARKED, '');
    edited.set(edit.file, applyEdit(source, edit));
  }
  for (const [file, source] of edited) put(join(library, file), source);
  mirror(engine, join(library, SOURCES, 'dsp/deck-engine'), ENGINE_SOURCE);
  mirror(join(stretcher, STRETCHER), join(library, STRETCHER), /(stretch|stft|^fft)\.h$/);
  // Blank, as in the WebAssembly, so that the stretcher uses the same FFT and sounds the same.
  put(join(library, STRETCHER, 'fft-pffft.h'), '');
}
