import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { colors, durationsMs, radii, sizes, space, springs } from '@/theme';

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** A row let go this far to the left is removed. The bin is then fully drawn. */
const REMOVE_DISTANCE = 96;

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const offset = useSharedValue(0);
  const landedAtX = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX(-space.lg)
    .failOffsetY([-space.md, space.md])
    .onBegin(({ absoluteX }) => landedAtX.set(absoluteX))
    .onUpdate(({ absoluteX }) => offset.set(Math.min(0, absoluteX - landedAtX.get())))
    .onEnd((_event, completed) => {
      if (!completed || offset.get() > -REMOVE_DISTANCE) {
        return offset.set(withSpring(0, springs.sheet));
      }
      const leave = withTiming(-sizes.phoneWidth, { duration: durationsMs.quick }, () =>
        scheduleOnRN(onRemove),
      );
      offset.set(leave);
    });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const reveal = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / REMOVE_DISTANCE),
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.bin, reveal]}>
          <Icon name="trash" color={colors.dangerText} />
        </Animated.View>
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxl,
    borderRadius: radii.inner,
    backgroundColor: colors.dangerOutline,
  },
});
