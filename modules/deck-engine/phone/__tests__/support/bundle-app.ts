import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { projectPath } from '../../../../../scripts/lib/project';
import { APP_BUNDLE, TESTS } from './paths';

/** Does what Metro does to bundled files and to the engine's worklets. */
const likeMetro: Plugin = {
  name: 'like-metro',
  setup(bundler) {
    bundler.onLoad({ filter: /\.(png|wav)$/ }, ({ path }) => ({
      contents: pathToFileURL(path).href,
      loader: 'text',
    }));
    bundler.onLoad({ filter: /deck-engine\/src\/gestures\.ts$/ }, async ({ path }) => {
      const compiled = await transformAsync(readFileSync(path, 'utf8'), {
        filename: path,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return { contents: compiled?.code ?? '' };
    });
  },
};

export async function bundleApp() {
  await build({
    entryPoints: [join(TESTS, 'app/phone.ts')],
    outfile: APP_BUNDLE,
    bundle: true,
    target: 'es2022',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
    tsconfigRaw: { compilerOptions: { jsx: 'react' } },
    alias: {
      '@': projectPath('src'),
      '@deck-engine': projectPath('modules/deck-engine/src'),
      'react-native': join(TESTS, 'app/react-native.ts'),
      'react-native-get-random-values': join(TESTS, 'app/globals.ts'),
      'expo-asset': join(TESTS, 'app/expo-asset.ts'),
    },
    // The audio library asks for this, and does without.
    external: ['react-native-worklets'],
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    plugins: [likeMetro],
    logLevel: 'error',
  });
}
