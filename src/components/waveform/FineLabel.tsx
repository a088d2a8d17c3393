import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import type { SeekGesture } from '@/domain/seek-gesture';
import type { Gear } from '@/domain/seeking';
import { playhead } from '@/hooks/usePlayhead';
import { haptic } from '@/lib/haptics';
import { colors, radii, space } from '@/theme';

interface FineLabelProps {
  gesture: SharedValue<SeekGesture>;
}

/** Says how much a drag is slowed, with a tick as the finger slides into each finer gear. */
export function FineLabel({ gesture }: FineLabelProps): ReactElement | null {
  const [gear, setGear] = useState<Gear>(1);
  useAnimatedReaction(
    (): Gear => {
      const now = gesture.get();
      return now.phase === 'dragging' && playhead.motion.get() === 'scrubbed' ? now.drag.gear : 1;
    },
    (next, last) => {
      if (next === (last ?? 1)) return;
      scheduleOnRN(setGear, next);
      if (next > 1) scheduleOnRN(haptic, 'tick');
    },
  );
  if (gear === 1) return null;
  return (
    <View style={styles.label}>
      <Text variant="label" color={colors.textOnBright}>{`Fine 1/${gear}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.active,
    pointerEvents: 'none',
  },
});
