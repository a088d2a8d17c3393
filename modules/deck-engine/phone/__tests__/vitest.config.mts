// The checks of `npm run test:phone`. They need Debian packages, so `npm test` leaves them out.
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: fileURLToPath(new URL('../../../../.cache/phone/vite', import.meta.url)),
  test: {
    include: ['*.check.ts'],
    globalSetup: 'support/prepare.ts',
    maxWorkers: 2,
    // Only a hang should ever reach these.
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
