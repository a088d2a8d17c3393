import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

import { installEngine } from './install-engine';

const PLATFORMS = ['ios', 'android'] as const;

/** At prebuild, puts the engine's C++ where react-native-audio-api's own build will take it. */
export const withDeckEngine: ConfigPlugin = (config) =>
  PLATFORMS.reduce(
    (current, platform) =>
      withDangerousMod(current, [
        platform,
        (mod) => {
          const { projectRoot } = mod.modRequest;
          installEngine({
            engine: join(projectRoot, 'modules/deck-engine'),
            library: join(projectRoot, 'node_modules/react-native-audio-api'),
            stretcher: join(projectRoot, 'node_modules/signalsmith-stretch-headers'),
          });
          return mod;
        },
      ]),
    config,
  );
