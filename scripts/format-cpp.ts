// Formats the C++ with clang-format or, with --check, lists the files that it would change.
import { readFileSync, writeFileSync } from 'node:fs';

import { filesUnder, projectPath } from './lib/project';

async function main(checkOnly: boolean): Promise<void> {
  const { format } = await import('@wasm-fmt/clang-format');
  const style = `{${readFileSync(projectPath('.clang-format'), 'utf8').trim().replaceAll('\n', ', ')}}`;
  for (const path of filesUnder(projectPath('modules'), /\.(h|cpp)$/)) {
    const source = readFileSync(path, 'utf8');
    const formatted = format(source, path, style);
    if (formatted === source) continue;
    if (checkOnly) {
      console.error(`Not formatted: ${path}`);
      process.exitCode = 1;
    } else writeFileSync(path, formatted);
  }
}

void main(process.argv.includes('--check'));
