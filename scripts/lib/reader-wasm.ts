import type { WasmTarget } from './build-wasm';
import { projectPath } from './project';

const MINIAUDIO = 'audioapi/libs/miniaudio/miniaudio.h';

/** The file readers and the feature pass, on the same miniaudio that phones link. */
export const READER_WASM: WasmTarget = {
  name: 'reader',
  sources: /^(decode\/|core\/(analysis\/|dsp\/Lanes)|wasm\/reader-)/,
  libraries: {
    [MINIAUDIO]: projectPath('node_modules/react-native-audio-api/common/cpp', MINIAUDIO),
  },
  flags: ['-include', 'wasm/reader-miniaudio.h', '-Wl,-z,stack-size=262144'],
};
