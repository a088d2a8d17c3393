import type { EngineHost } from './host';
import { COMMAND } from './protocol';
import type { DeckGestures } from './types';

/** Worklets cannot call an object's methods, so these close over nothing but `send`. */
export function createGestures(send: EngineHost['send']): DeckGestures {
  return {
    beginScratch: (stampMs) => {
      'worklet';
      send([COMMAND.beginScratch, stampMs]);
    },
    moveScratch: (offsetMs, stampMs) => {
      'worklet';
      send([COMMAND.moveScratch, offsetMs, stampMs]);
    },
    scratch: (velocity) => {
      'worklet';
      send([COMMAND.spin, velocity]);
    },
    endScratch: (stampMs) => {
      'worklet';
      // The core drops a command with a bad number, but a lift must always let go.
      send([COMMAND.endScratch, Number.isFinite(stampMs) ? stampMs : Number.MAX_VALUE]);
    },
    setCut: (on) => {
      'worklet';
      send([COMMAND.setCut, Number(on)]);
    },
    beginScrub: () => {
      'worklet';
      send([COMMAND.beginScrub]);
    },
    moveScrub: (positionMs) => {
      'worklet';
      send([COMMAND.moveScrub, positionMs]);
    },
    endScrub: (positionMs, scrubId) => {
      'worklet';
      send([COMMAND.moveScrub, positionMs]);
      send([COMMAND.endScrub, scrubId]);
    },
  };
}
