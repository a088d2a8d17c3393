import type { WasmTarget } from './build-wasm';

/** The real-time core, as the AudioWorklet and the offline host run it. */
export const ENGINE_WASM: WasmTarget = {
  name: 'engine',
  sources: /^(core\/(?!analysis\/)|wasm\/engine-exports\.cpp)/,
  libraries: {},
  flags: [],
};
