import type { WasmTarget } from './build-wasm';
import { projectPath } from './project';

const STRETCH = 'audioapi/libs/signalsmith-stretch';
const header = (name: string): [string, string] => [
  `${STRETCH}/${name}`,
  projectPath('node_modules/signalsmith-stretch-headers/common/cpp', STRETCH, name),
];

/** The real-time core, as the AudioWorklet and the offline host run it. */
export const ENGINE_WASM: WasmTarget = {
  name: 'engine',
  sources: /^(core\/(?!analysis\/)|wasm\/engine-exports\.cpp)/,
  libraries: {
    ...Object.fromEntries(['signalsmith-stretch.h', 'stft.h', 'fft.h'].map(header)),
    // Left blank, so that the stretcher uses its own FFT and not a C library.
    [`${STRETCH}/fft-pffft.h`]: null,
  },
  flags: [],
};
