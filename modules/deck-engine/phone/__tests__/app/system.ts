// The Kotlin and Objective-C half of the audio library, reduced to a record of what it is asked.
import { options, rig } from './rig';

const SPEAKER = { id: '2', name: 'Phone', category: 'Built-in Speaker' };
const HEADPHONES = { id: '31', name: 'Phone', category: 'Other (22)' };

let outputs = [SPEAKER];
let lockScreen: Record<string, any> = {};

export const system = {
  /** Both systems keep what an update leaves out. */
  lockScreen: () => lockScreen,
  observingInterruptions: false,
  appState: 'active',
  appStateListeners: [] as (() => void)[],
};

/** iOS names the change. Android only breaks the stream, if one is running. */
export function setHeadphones(pluggedIn: boolean) {
  outputs = pluggedIn ? [SPEAKER, HEADPHONES] : [SPEAKER];
  if (options.os === 'ios') {
    rig.dispatch('routeChange', {
      reason: pluggedIn ? 'NewDeviceAvailable' : 'OldDeviceUnavailable',
    });
  } else if (rig.device().running) rig.breakStream();
}

const pending = new Set<number>();
export const hasPendingRequests = () => pending.size > 0;

/** Notes which of the host's requests are unanswered, and changes nothing. */
function watchRequests(host: any) {
  const requests = /^(open|probe|nextFeatures|closeDevice)/;
  for (const name of Object.keys(host).filter((key) => requests.test(key))) {
    const call = host[name];
    host[name] = (requestId: number, ...rest: unknown[]) => {
      pending.add(requestId);
      call(requestId, ...rest);
    };
  }
  Object.defineProperty(host, 'listener', {
    configurable: true,
    set(listener) {
      const answering = (name: string) => (requestId: number, value: unknown) => {
        pending.delete(requestId);
        listener[name](requestId, value);
      };
      const answers = { onResolved: answering('onResolved'), onRejected: answering('onRejected') };
      Object.defineProperty(host, 'listener', { value: { ...listener, ...answers } });
    },
  });
}

export const audioApiModule = {
  install() {
    rig.install();
    const globals = globalThis as { deckHost?: unknown };
    if (options.linked === 'engine') watchRequests(globals.deckHost);
    else delete globals.deckHost;
  },
  observeAudioInterruptions(_focus: string, enabled: boolean) {
    system.observingInterruptions = enabled;
  },
  getDevicesInfo: async () => ({ availableOutputs: outputs }),
  async showNotification(_type: string, _key: string, { control, enabled, ...info }: any) {
    const controls = { ...lockScreen.controls, ...(control && { [control]: enabled }) };
    lockScreen = { ...lockScreen, ...info, controls };
    return { success: true };
  },
  async hideNotification() {
    lockScreen = {};
    return { success: true };
  },
};
