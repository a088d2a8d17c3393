import { colors } from './index';

/** The colours of one track's wash, placeholder artwork and glow. */
export interface TrackColors {
  lead: string;
  second: string;
  third: string;
}

const HOUSE: TrackColors = { lead: colors.action, second: colors.active, third: colors.highlight };
const SETS: TrackColors[] = [
  HOUSE,
  { lead: '#FF2D55', second: '#5856D6', third: '#FF9500' },
  { lead: '#007AFF', second: '#00F0FF', third: '#5E5CE6' },
  { lead: '#FF375F', second: '#BF5AF2', third: '#FFD60A' },
  { lead: '#30D158', second: '#00C7BE', third: '#64D2FF' },
  { lead: '#AF52DE', second: '#FF2D55', third: '#5E5CE6' },
  { lead: '#FF9F0A', second: '#FF375F', third: '#BF5AF2' },
  { lead: '#0A84FF', second: '#32D74B', third: '#00E5FF' },
];

/** One of eight sets, always the same for an id. With no track, the app's own colours. */
export function trackColors(trackId: string | null): TrackColors {
  const sum = [...(trackId ?? '')].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return SETS[sum % SETS.length] ?? HOUSE;
}

/** A Camelot code's colour. The hue goes once round with the wheel, so neighbours look alike. */
export function keyColor(code: string, opacity = 1): string {
  return `hsla(${(parseInt(code, 10) * 30 + 30) % 360}, 100%, 78%, ${opacity})`;
}
