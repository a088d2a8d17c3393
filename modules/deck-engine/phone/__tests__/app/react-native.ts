// The little of React Native that the engine and the audio library use outside components.
import { options } from './rig';
import { audioApiModule, system } from './system';

module.exports = {
  Platform: { OS: options.os, select: (choices: any) => choices[options.os] },
  TurboModuleRegistry: { get: () => (options.linked === 'nothing' ? null : audioApiModule) },
  AppState: {
    get currentState() {
      return system.appState;
    },
    addEventListener: (_: string, listener: () => void) => system.appStateListeners.push(listener),
  },
  StyleSheet: { create: (styles: object) => styles },
};
