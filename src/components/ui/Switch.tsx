import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, radii, springs } from '@/theme';

import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB = 22;
const TRAVEL = 20;
const PADDING = 4;

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? TRAVEL : 0, springs.snappy) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      active={value}
      feel="tick"
      onPress={() => onChange(!value)}
      style={styles.box}
    >
      <View style={[styles.rail, value && styles.railOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  rail: {
    width: THUMB + TRAVEL + 2 * PADDING,
    padding: PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.rail,
  },
  railOn: { backgroundColor: colors.action },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.active },
});
