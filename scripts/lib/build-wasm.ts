// Compiles the native module's C++ to WebAssembly with a compiler that comes from npm.
import type { Tree } from '@yowasp/clang';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

import { filesUnder, hashOfFiles, projectPath } from './project';

export interface WasmTarget {
  name: string;
  /** Files in the native module, matched by their path within it. Every .cpp is compiled. */
  sources: RegExp;
  /** Headers from other packages: the path to include them by, and the file (null: blank). */
  libraries: Record<string, string | null>;
  flags: string[];
}

const MODULE = projectPath('modules', 'deck-engine');
// Contraction is off so that wasm and native builds round alike.
const FLAGS =
  '-std=c++20 -O3 -msimd128 -fno-exceptions -fno-rtti -ffp-contract=off -mexec-model=reactor -Wall -Wextra -Werror -Wl,--strip-debug -I. -isystem libraries';

const pathInModule = (path: string): string => relative(MODULE, path).replaceAll(sep, '/');

/** The compiler's file system has no "..", so such includes are given from the module's root. */
function readSource(path: string): string {
  return readFileSync(path, 'utf8').replace(
    /^#include "(\.\..*)"/gm,
    (_, included: string) => `#include "${pathInModule(join(dirname(path), included))}"`,
  );
}

function treeOf(files: [string, string][]): Tree {
  const root: Tree = {};
  for (const [path, content] of files) {
    const folders = path.split('/');
    const name = folders.pop() ?? '';
    folders.reduce((tree, folder) => (tree[folder] ??= {}) as Tree, root)[name] = content;
  }
  return root;
}

async function compile(target: WasmTarget, sources: string[]): Promise<Uint8Array> {
  const { commands, runLLVM } = await import('@yowasp/clang');
  // Loads the compiler, which would otherwise print its progress to stdout.
  await runLLVM(undefined, {}, { fetchProgress: () => undefined });
  // One translation unit: it builds several times faster, and calls inline across files.
  const unit = sources
    .filter((path) => path.endsWith('.cpp'))
    .map((path) => `#include "${pathInModule(path)}"\n`);
  const tree = treeOf([
    ['unit.cpp', unit.join('')],
    ...sources.map((path): [string, string] => [pathInModule(path), readSource(path)]),
    ...Object.entries(target.libraries).map(([name, path]): [string, string] => [
      `libraries/${name}`,
      path === null ? '' : readFileSync(path, 'utf8'),
    ]),
  ]);
  const args = [...FLAGS.split(' '), ...target.flags, 'unit.cpp', '-o', 'out.wasm'];
  const output = await commands['clang++'](args, tree);
  return output?.['out.wasm'] as Uint8Array;
}

/** The path of the target's .wasm, compiled only if its sources have changed. */
export async function buildWasm(target: WasmTarget): Promise<string> {
  const sources = filesUnder(MODULE, /\.(h|cpp)$/).filter((path) =>
    target.sources.test(pathInModule(path)),
  );
  const recipes = filesUnder(__dirname, /wasm/);
  const libraries = Object.values(target.libraries).filter((path) => path !== null);
  const hash = hashOfFiles([...recipes, ...sources, ...libraries]);
  const path = projectPath('.cache', 'wasm', `${target.name}-${hash}.wasm`);
  if (!existsSync(path)) {
    const partial = `${path}.${process.pid}`;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(partial, await compile(target, sources));
    renameSync(partial, path);
  }
  return path;
}
