import { createEmitter, type Emitter } from './emitter';
import type { EngineHost } from './host';
import { COMMAND, REPORT, reportMark, reportPosition } from './protocol';
import type { DeckPosition } from './types';

export const AT_REST: DeckPosition = {
  positionMs: 0,
  rate: 0,
  heardAtMs: 0,
  playing: false,
  motion: 'motor',
  slipMs: null,
  loop: null,
  mix: null,
  scrubId: 0,
};

export interface PositionFeed {
  latest: () => DeckPosition;
  on: Emitter<[DeckPosition]>['on'];
  /** Says what the command just sent will do, and drops every report made before it. */
  foresee: (change: Partial<DeckPosition>) => void;
}

/** The core's position reports, less the stale ones that would snap the playhead back. */
export function createPositionFeed(host: EngineHost): PositionFeed {
  const positions = createEmitter<[DeckPosition]>();
  let latest = AT_REST;
  let mark = 0;

  function publish(position: DeckPosition): void {
    latest = position;
    positions.emit(position);
  }

  host.onReport((report, heardAtMs) => {
    if (report[0] !== REPORT.position || reportMark(report) !== mark) return;
    publish(reportPosition(report, heardAtMs));
  });

  return {
    latest: () => latest,
    on: positions.on,
    foresee: (change) => {
      host.send([COMMAND.mark, ++mark]);
      publish({ ...latest, ...change });
    },
  };
}
