/** Every colour, size, font and spring that screens share. LOOK.md explains the choices. */

/** A six-digit hex colour at an opacity from 0 to 1. */
export function tint(hex: string, opacity: number): string {
  'worklet';
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hex}${alpha.padStart(2, '0')}`;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const INK = '#F5F5F7';
const VIOLET = '#7F00FF';
const CYAN = '#00E5FF';
const RED = '#FF3D5C';

export const colors = {
  white: WHITE,
  black: BLACK,
  page: '#030305',
  card: tint('#0C0C14', 0.85),
  cardSolid: '#0A0A10',
  cardCurrent: '#1B0636',
  sunken: '#050508',
  /** Bars, sheets and dialogs, which cover other content. */
  floating: '#12121C',
  scrim: tint('#040408', 0.8),
  shade: tint(BLACK, 0.55),
  glassFaint: tint(WHITE, 0.03),
  glass: tint(WHITE, 0.07),
  hairline: tint(WHITE, 0.07),
  outline: tint(WHITE, 0.12),
  rail: tint(WHITE, 0.14),
  handle: tint(WHITE, 0.32),

  /** Violet means "do it". It is too dark for text, which takes `actionText`. */
  action: VIOLET,
  actionText: '#B388FF',
  actionTint: tint(VIOLET, 0.14),
  actionOutline: tint(VIOLET, 0.45),
  /** Cyan means "this is on". */
  active: CYAN,
  activeTint: tint(CYAN, 0.14),
  activeOutline: tint(CYAN, 0.42),
  highlight: '#FF007A',
  success: '#00E676',
  warning: '#FFB300',
  danger: RED,
  dangerText: '#FF7088',
  dangerTint: tint(RED, 0.1),
  dangerOutline: tint(RED, 0.3),

  text: INK,
  textSoft: tint(INK, 0.76),
  textMuted: tint(INK, 0.62),
  /** On cyan, green and amber fills. */
  textOnBright: '#050507',
} as const;

export const gradients = {
  action: [VIOLET, '#B800FF'],
  signature: [VIOLET, CYAN],
} as const;

/** For scripts that our fonts lack, a phone falls back to its own sans, but a browser to a serif. */
const family = (name: string): string =>
  process.env.EXPO_OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  headingBold: family('Outfit_700Bold'),
  heading: family('Outfit_600SemiBold'),
  body: family('Manrope_500Medium'),
  bodyBold: family('Manrope_600SemiBold'),
  mono: family('JetBrainsMono_400Regular'),
  monoBold: family('JetBrainsMono_600SemiBold'),
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const typography = {
  display: face(fonts.headingBold, 28, 34, -0.8),
  title: face(fonts.headingBold, 22, 28, -0.5),
  heading: face(fonts.heading, 17, 22, -0.2),
  subheading: face(fonts.heading, 15, 20, -0.1),
  bodyLarge: face(fonts.body, 16, 24),
  bodyStrong: face(fonts.bodyBold, 15, 20),
  body: face(fonts.body, 14, 20, 0.1),
  caption: face(fonts.body, 12, 16, 0.2),
  label: face(fonts.bodyBold, 13, 18, 0.2),
  labelSmall: face(fonts.bodyBold, 11, 14, 0.4),
  overline: { ...face(fonts.bodyBold, 11, 14, 1.1), textTransform: 'uppercase' },
  readout: face(fonts.monoBold, 22, 28),
  numberStrong: face(fonts.monoBold, 14, 20),
  number: face(fonts.mono, 14, 20),
  numberSmall: face(fonts.mono, 12, 16),
  unit: face(fonts.mono, 10, 14),
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

export const radii = {
  xs: 6,
  sm: 10,
  md: 14,
  lg: 18,
  inner: 20,
  card: 24,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  /** The smallest box that can be touched. */
  touch: 48,
  gutter: 16,
  /** A wider window shows the app as a column of this width. */
  phoneWidth: 440,
  /** A track row, and the distance from one to the next. */
  trackRow: 78,
  trackRowPitch: 84,
  tabBar: 72,
  capsule: 68,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 30, hero: 48 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** A `boxShadow` that glows in a six-digit hex colour. */
export const glow = (hex: string, opacity = 0.45, blur = 20): string =>
  `0 0 ${blur}px ${tint(hex, opacity)}`;

/** Values for `boxShadow`. */
export const shadows = {
  floating: `0 10px 20px ${tint(BLACK, 0.5)}`,
  action: glow(VIOLET),
  active: glow(CYAN, 0.35, 10),
} as const;

export const springs = {
  snappy: { damping: 40, stiffness: 500, mass: 1 },
  sheet: { damping: 30, stiffness: 280, mass: 1, overshootClamping: true },
} as const;

export const durationsMs = { quick: 120, close: 200, wash: 450 } as const;
