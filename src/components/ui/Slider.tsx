import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/clamp';
import { onStep } from '@/domain/knob';
import { colors, radii, shadows, sizes } from '@/theme';

import { adjustableProps, type Adjustable } from './adjustable';

interface SliderProps extends Omit<Adjustable, 'onAdjust'> {
  /** Where the fill starts. The minimum, unless given. */
  neutral?: number;
  /** Called for each new value, all through a drag. */
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

const THUMB = 20;
const RAIL = 5;
/** A drag starts after this much sideways movement, so that a page can scroll from a slider. */
const DRAG_SLOP = 4;

export function Slider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  neutral = min,
  onChange,
  style,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState(false);

  const change = (wanted: number): void => {
    const next = clamp(onStep(wanted, step), min, max);
    if (next !== value) onChange(next);
  };
  const follow = ({ x }: { x: number }): void =>
    change(min + ((x - THUMB / 2) / (width - THUMB)) * (max - min));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(() => setHeld(true))
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => setHeld(false));
  const tap = Gesture.Tap().runOnJS(true).onStart(follow);

  const share = (span: number): DimensionValue => `${(100 * span) / (max - min)}%`;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...adjustableProps({ label, value, min, max, step, valueText, onAdjust: change })}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.box, style]}
      >
        <View style={styles.rail}>
          <View
            style={[
              styles.fill,
              {
                left: share(Math.min(value, neutral) - min),
                width: share(Math.abs(value - neutral)),
              },
            ]}
          />
          {neutral !== min && <View style={[styles.notch, { left: share(neutral - min) }]} />}
          <View style={[styles.thumb, held && styles.heldThumb, { left: share(value - min) }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { height: sizes.touch, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  rail: {
    height: RAIL,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.rail,
    pointerEvents: 'none',
  },
  fill: {
    position: 'absolute',
    height: RAIL,
    borderRadius: radii.pill,
    backgroundColor: colors.active,
  },
  notch: {
    position: 'absolute',
    width: 2,
    height: 3 * RAIL,
    marginLeft: -1,
    backgroundColor: colors.handle,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.action,
    backgroundColor: colors.white,
    boxShadow: shadows.action,
  },
  heldThumb: { transform: [{ scale: 1.25 }] },
});
