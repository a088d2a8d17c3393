import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { keyProps } from '@/components/touch/key-props';
import { runOnUiThread } from '@/lib/ui-thread';
import { TouchSurface, type TouchHandlers } from '@/components/touch/TouchSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, iconSizes, radii, sizes, space } from '@/theme';
import { cutColors } from '@/theme/scratch';

import { cutHolders, holdCut } from './cut';

interface CutPadProps {
  /** Puts the icon over the words, for a tall and narrow pad. */
  upright: boolean;
}

const PRESS_KEYS = ['Enter', ' '];
const ICON_FROM_WIDTH = 128;

/** Mutes while held. It takes raw touches, since a cut cannot wait for the JS thread. */
export function CutPad({ upright }: CutPadProps): ReactElement {
  const [cramped, setCramped] = useState(false);
  const fingers = useSharedValue(0);
  const handlers = useMemo((): TouchHandlers => {
    const count = (down: number): void => {
      'worklet';
      fingers.set(down);
      holdCut('pad', down > 0);
    };
    return {
      onDown: () => {
        'worklet';
        count(fingers.get() + 1);
      },
      onMove: () => {
        'worklet';
      },
      onUp: () => {
        'worklet';
        count(fingers.get() - 1);
      },
      onCancel: () => {
        'worklet';
        count(0);
      },
    };
  }, [fingers]);

  // A key holds the pad down. A screen reader cannot hold, so it switches the pad on and off.
  const [latched, setLatched] = useState(false);
  useEffect(() => {
    if (!latched) return undefined;
    runOnUiThread(holdCut, 'latch', true);
    return () => runOnUiThread(holdCut, 'latch', false);
  }, [latched]);
  const keys = keyProps({
    onKeyDown: (key) => {
      if (PRESS_KEYS.includes(key)) setLatched(true);
      return PRESS_KEYS.includes(key);
    },
    onKeyUp: (key) => PRESS_KEYS.includes(key) && setLatched(false),
    onBlur: () => setLatched(false),
    onActivate: () => setLatched(!latched),
  });

  const light = useAnimatedStyle(() => ({ opacity: cutHolders.get().length > 0 ? 1 : 0 }));

  return (
    <TouchSurface
      handlers={handlers}
      accessible
      role="button"
      aria-label="Cut, hold to mute"
      accessibilityHint={latched ? 'Brings the sound back' : 'Mutes until pressed again'}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => setLatched(!latched)}
      {...keys}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.width < ICON_FROM_WIDTH)}
      style={[styles.pad, !upright && styles.wide]}
    >
      <LinearGradient colors={cutColors.fill} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.light, light]} />
      {(upright || !cramped) && (
        <Icon name="volume-mute-outline" size={iconSizes.lg} color={cutColors.ink} />
      )}
      <View style={(upright || cramped) && styles.centred}>
        <Text variant="heading">Cut</Text>
        <Text variant="labelSmall" color={colors.textSoft} numberOfLines={1} style={styles.hint}>
          Hold to mute
        </Text>
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: cutColors.outline,
    overflow: 'hidden',
    cursor: 'pointer',
  },
  wide: { flexDirection: 'row', gap: space.sm },
  light: { ...StyleSheet.absoluteFill, backgroundColor: cutColors.held },
  centred: { alignItems: 'center' },
  hint: { letterSpacing: 0 },
});
