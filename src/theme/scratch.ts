import { colors, tint } from './index';

export const turntableColors = {
  rim: '#1A1B24',
  vinyl: '#07070B',
  groove: tint(colors.white, 0.06),
  gap: tint(colors.black, 0.7),
  spindle: '#C9CDD8',
  ghost: '#D9C7FF',
} as const;

export const cutColors = {
  ink: '#FF7DB8',
  outline: tint(colors.highlight, 0.55),
  fill: [tint(colors.highlight, 0.32), tint(colors.highlight, 0.1)],
  held: tint(colors.highlight, 0.5),
} as const;
