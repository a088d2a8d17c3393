import type { Settings } from './models';

export const DEFAULT_SETTINGS: Settings = {
  defaultTransitionSec: 8,
  matchTempo: true,
  preferKeyMatch: false,
  scratchSensitivity: 1,
  seekSpanSec: 6,
  scratchSpanSec: 2,
  scratchHintSeen: false,
};
