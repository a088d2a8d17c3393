export interface WithMemory {
  memory: WebAssembly.Memory;
}

const WASI_NOT_SUPPORTED = 58;

/** Starts one of our modules. libc links in a few file calls, which our code never reaches. */
export function instantiate<Exports extends WithMemory>(
  module: WebAssembly.Module,
  env: WebAssembly.ModuleImports = {},
): Exports {
  const wasi = WebAssembly.Module.imports(module)
    .filter((wanted) => wanted.module === 'wasi_snapshot_preview1')
    .map(({ name }): [string, () => number] => [name, () => WASI_NOT_SUPPORTED]);
  const { exports } = new WebAssembly.Instance(module, {
    env,
    wasi_snapshot_preview1: Object.fromEntries(wasi),
  });
  (exports._initialize as () => void)();
  return exports as unknown as Exports;
}
