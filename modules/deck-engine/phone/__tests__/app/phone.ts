// The bundle's entry: the app's engine code on the phone host, and what a test may do with it.
import './globals';

import { createDeckEngine } from '@deck-engine/deck-engine';
import { createGestures } from '@deck-engine/gestures';
import { seededRandom } from '../../../../../scripts/lib/seeded-random';
import { CONTRACT } from '../../../__tests__/support/contract';
import { platform } from '../../platform';
import { startPlayer, type TestTrack } from './player';
import { rig } from './rig';
import { hasPendingRequests, setHeadphones, system } from './system';

const BLOCK_MS = 128 / 48;
const BLOCKS_PER_TURN = 4;
const engine = createDeckEngine(platform.host);
let owedMs = 0;

const nextTurn = () => new Promise<void>((resolve) => rig.post(resolve));

/** Resolves when neither JS nor the host has anything left to do. */
async function settle() {
  for (let quietTurns = 0; quietTurns < 2;) {
    const tasksBefore = rig.tasksRun();
    rig.waitForSleepers();
    await nextTurn();
    const quiet = rig.tasksRun() === tasksBefore + 1 && !hasPendingRequests();
    quietTurns = quiet ? quietTurns + 1 : 0;
  }
}

async function advance(ms: number) {
  await settle();
  for (owedMs += ms; owedMs >= BLOCK_MS;) {
    const blocks = Math.min(BLOCKS_PER_TURN, Math.floor(owedMs / BLOCK_MS));
    rig.playBlocks(blocks);
    owedMs -= blocks * BLOCK_MS;
    await settle();
  }
}

const peakOf = (samples: Float32Array) => samples.reduce((top, x) => Math.max(top, Math.abs(x)), 0);

/** The source that gives another runtime these worklets, as `gestures`. */
function gestureWorklets() {
  const worklets = Object.entries(createGestures(platform.host.send)).map(([name, worklet]) => {
    const { __initData, __closure } = worklet as any;
    const captured = Object.entries(__closure).map(
      ([key, value]) => `${key}: ${value === platform.host.send ? 'send' : JSON.stringify(value)}`,
    );
    return `${name}: (${__initData.code}).bind({ __closure: { ${captured} } })`;
  });
  return `const gestures = { ${worklets} };`;
}

const phone = {
  rig,
  platform,
  engine,
  system,
  CONTRACT,
  seededRandom,
  nextTurn,
  settle,
  advance,
  peakOf,
  plugIn: () => setHeadphones(true),
  unplug: () => setHeadphones(false),
  startPlayer: (tracks: TestTrack[]) => startPlayer({ engine, system: platform.system }, tracks),

  /** The loudest sample of the next stretch of time. */
  async listen(ms: number) {
    rig.takeHeard();
    await advance(ms);
    return peakOf(rig.takeHeard());
  },

  /** For what takes real time. A condition that never comes true is ended by the test's timeout. */
  async until(condition: () => boolean) {
    while (!condition()) await settle();
  },

  async systemEvent(name: string, body = {}) {
    rig.dispatch(name, body);
    await settle();
  },

  async setAppState(state: 'active' | 'background') {
    system.appState = state;
    system.appStateListeners.forEach((listener) => listener());
    await settle();
  },

  startUiThread<Input>(
    hand: (gestures: ReturnType<typeof createGestures>, play: Play, input: Input) => void,
    input?: Input,
  ) {
    const source = `${gestureWorklets()} (${hand})(gestures, playBlocks, ${JSON.stringify(input)})`;
    rig.startUiThread(source, platform.host.send);
  },
};

type Play = (blocks: number) => void;
export type Phone = typeof phone;

Object.assign(globalThis, { phone });
