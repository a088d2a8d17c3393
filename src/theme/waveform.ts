import { colors, tint } from './index';

export const waveformColors = {
  /** Lows, mids and highs. */
  bands: ['#7F1FFF', '#00C8F0', colors.text],
  ground: colors.sunken,
  played: tint(colors.sunken, 0.34),
  playedOverview: tint(colors.sunken, 0.48),
  beat: tint(colors.white, 0.11),
  bar: tint(colors.white, 0.2),
  window: tint(colors.white, 0.16),
  loop: colors.success,
  loopRegion: tint(colors.success, 0.12),
  slip: colors.actionText,
  slipRegion: tint(colors.actionText, 0.12),
} as const;

const CUE_COLORS = ['#FF4D9D', colors.warning, '#64D2FF', '#FF8A50'];

/** The colour of a hot cue's pad and markers. Slots run from 1 to 4. */
export const cueColor = (slot: number): string => CUE_COLORS[slot - 1] ?? colors.text;
