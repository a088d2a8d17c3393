import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { adjustableProps } from '@/components/ui/adjustable';
import { Text } from '@/components/ui/Text';
import { neutralTurn, onStep, turnOf, valueAt, type KnobScale } from '@/domain/knob';
import { colors, sizes } from '@/theme';
import { controlSizes } from '@/theme/controls';

interface KnobProps {
  label: string;
  /** Under the dial, where that is shorter than the label. */
  name: string;
  value: number;
  scale: KnobScale;
  /** Within the dial, and as it is read out. */
  shortText: string;
  valueText: string;
  size: number;
  onChange: (value: number) => void;
}

const SWEEP_RADIANS = 1.5 * Math.PI;
/** A finger travels this far, up or to the right, to turn it from end to end. */
const FULL_TURN_DP = 140;
const DRAG_SLOP = 2;

/** Drag to turn it, and tap twice to return it to 0. */
export function Knob({
  label,
  name,
  value,
  scale,
  shortText,
  valueText,
  size,
  onChange,
}: KnobProps): ReactElement {
  const turn = turnOf(value, scale);
  const [grabbedTurn, setGrabbedTurn] = useState<number | null>(null);
  const change = (next: number): void => {
    if (next !== value) onChange(next);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .onBegin(() => setGrabbedTurn(turn))
    .onUpdate(({ translationX, translationY }) =>
      change(valueAt((grabbedTurn ?? turn) + (translationX - translationY) / FULL_TURN_DP, scale)),
    )
    .onFinalize(() => setGrabbedTurn(null));
  const reset = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(sizes.touch / 2)
    .onStart(() => change(0));

  const { stroke } = controlSizes.dial;
  const pointAt = (at: number): { cx: number; cy: number } => {
    const [angle, radius] = [(at - 0.5) * SWEEP_RADIANS, size / 2 - stroke];
    return { cx: size / 2 + radius * Math.sin(angle), cy: size / 2 - radius * Math.cos(angle) };
  };
  const arc = (from: number, to: number): string => {
    const [start, end] = [pointAt(Math.min(from, to)), pointAt(Math.max(from, to))];
    const large = Number(Math.abs(to - from) * SWEEP_RADIANS > Math.PI);
    const radius = size / 2 - stroke;
    return `M${start.cx} ${start.cy}A${radius} ${radius} 0 ${large} 1 ${end.cx} ${end.cy}`;
  };
  const line = { fill: 'none', strokeWidth: stroke, strokeLinecap: 'round' } as const;
  const onAdjust = (next: number): void => change(onStep(next, scale.step));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, reset)}>
      <View
        {...adjustableProps({ label, value, ...scale, valueText, onAdjust })}
        collapsable={false}
        style={styles.knob}
      >
        <View style={styles.dial}>
          <Svg width={size} height={size}>
            <Path d={arc(0, 1)} stroke={colors.rail} {...line} />
            {value !== 0 && (
              <Path d={arc(neutralTurn(scale), turn)} stroke={colors.active} {...line} />
            )}
            <Circle
              {...pointAt(turn)}
              r={stroke}
              fill={grabbedTurn === null ? colors.white : colors.active}
            />
          </Svg>
          <Text
            variant="unit"
            color={value === 0 ? colors.textSoft : colors.active}
            style={styles.value}
          >
            {shortText}
          </Text>
        </View>
        <Text variant="labelSmall" color={colors.textSoft} numberOfLines={1}>
          {name}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  knob: {
    flex: 1,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  dial: { alignItems: 'center', justifyContent: 'center' },
  value: { position: 'absolute' },
});
