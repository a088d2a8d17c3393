import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@deck-engine': folder('modules/deck-engine/src') } },
  test: {
    include: ['{src,modules,plugins,scripts}/**/__tests__/**/*.test.ts'],
    globalSetup: 'scripts/lib/prepare-tests.ts',
    // Only a hang should ever reach these: speed is measured by the benchmarks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
