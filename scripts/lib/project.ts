import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const ROOT = join(__dirname, '..', '..');

export const projectPath = (...parts: string[]): string => join(ROOT, ...parts);

/** Every file below `folder` whose path matches, sorted. */
export function filesUnder(folder: string, pattern = /./): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => pattern.test(path))
    .sort();
}

/** A cache key that changes with the name or content of any of these files. */
export function hashOfFiles(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(relative(ROOT, path)).update(readFileSync(path));
  return hash.digest('hex').slice(0, 16);
}
