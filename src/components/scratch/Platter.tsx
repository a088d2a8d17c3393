import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme';
import { turntableColors } from '@/theme/scratch';

interface PlatterProps {
  /** Lights the dots of the rim. */
  running: boolean;
}

/** The drawing's radius is 100. */
const VINYL_RADIUS = 93;
const RIM_DOTS_RADIUS = 96.5;
const LIT_DOTS = 28;
const GROOVE_RADII = Array.from({ length: 24 }, (_, index) => 40 + index * 2.2);
const TRACK_GAP_RADII = [52, 66, 80];

/** Light falls on grooves in fans, centred on these bearings. */
const SHEENS = [
  { degrees: 40, color: colors.active, opacity: 0.016 },
  { degrees: 220, color: colors.active, opacity: 0.014 },
  { degrees: 18, color: colors.action, opacity: 0.03 },
  { degrees: 198, color: colors.action, opacity: 0.03 },
  { degrees: 300, color: colors.white, opacity: 0.006 },
  { degrees: 120, color: colors.white, opacity: 0.006 },
];
/** SVG has no conic gradient, so a fan is faint wedges piled up from wide to narrow. */
const WEDGE_HALF_ANGLES = Array.from({ length: 14 }, (_, index) => 1.5 * (index + 1));

function rimPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${VINYL_RADIUS * Math.sin(radians)} ${-VINYL_RADIUS * Math.cos(radians)}`;
}

const wedge = (degrees: number, half: number): string =>
  `M0 0L${rimPoint(degrees - half)}A${VINYL_RADIUS} ${VINYL_RADIUS} 0 0 1 ${rimPoint(degrees + half)}Z`;

const dots = (count: number): number[] => [0, (2 * Math.PI * RIM_DOTS_RADIUS) / count];

/** All of the turntable that looks the same at any angle, and so is drawn once and never turned. */
export const Platter = memo(function Platter({ running }: PlatterProps): ReactElement {
  const shadeId = useId();
  return (
    <Svg viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={shadeId}>
          <Stop offset={0.35} stopColor={turntableColors.vinyl} stopOpacity={0.9} />
          <Stop offset={0.7} stopColor={turntableColors.vinyl} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={99.6} fill={turntableColors.rim} stroke={colors.rail} strokeWidth={0.8} />
      <Circle r={VINYL_RADIUS} fill={turntableColors.vinyl} />
      {SHEENS.map(({ degrees, color, opacity }) => (
        <G key={degrees} fill={color} fillOpacity={opacity}>
          {WEDGE_HALF_ANGLES.map((half) => (
            <Path key={half} d={wedge(degrees, half)} />
          ))}
        </G>
      ))}
      <Circle r={VINYL_RADIUS} fill={`url(#${shadeId})`} stroke={colors.rail} strokeWidth={0.5} />
      <G fill="none" strokeLinecap="round">
        {GROOVE_RADII.map((radius) => (
          <Circle key={radius} r={radius} stroke={turntableColors.groove} strokeWidth={0.4} />
        ))}
        {TRACK_GAP_RADII.map((radius) => (
          <Circle key={radius} r={radius} stroke={turntableColors.gap} strokeWidth={1.2} />
        ))}
        <Circle r={36.5} stroke={colors.rail} strokeWidth={0.6} />
        <Circle
          r={RIM_DOTS_RADIUS}
          stroke={colors.handle}
          strokeWidth={1}
          strokeDasharray={dots(3 * LIT_DOTS)}
        />
        <Circle
          r={RIM_DOTS_RADIUS}
          stroke={running ? colors.active : colors.handle}
          strokeWidth={2.4}
          strokeDasharray={dots(LIT_DOTS)}
        />
      </G>
    </Svg>
  );
});
