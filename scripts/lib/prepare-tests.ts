// Compiles the WebAssembly once, so that test files running in parallel find it cached.
import { buildWasm } from './build-wasm';
import { ENGINE_WASM } from './engine-wasm';
import { READER_WASM } from './reader-wasm';

export default async function prepareTests(): Promise<void> {
  await buildWasm(ENGINE_WASM);
  await buildWasm(READER_WASM);
}
