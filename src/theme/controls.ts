import { colors } from './index';

export const controlSizes = {
  /** From this height the panel shows all of a tab's rows at once. */
  tallPanel: 190,
  tabMarker: { width: 32, height: 3 },
  dot: 6,
  cueBadge: { tall: 30, short: 22 },
  dial: { tall: 56, short: 40, stroke: 4 },
} as const;

export const controlColors = { loop: colors.success, pad: colors.actionText } as const;
