import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { MovingView } from '@/components/ui/MovingView';
import type { ScratchGeometry } from '@/domain/scratch-hand';
import { recordAngleDeg } from '@/domain/turntable';
import { playhead } from '@/hooks/usePlayhead';
import { colors, glow, radii, shadows } from '@/theme';
import { turntableColors } from '@/theme/scratch';

import { Platter } from './Platter';
import { ScratchSurface } from './ScratchSurface';

interface TurntableProps {
  size: number;
  playing: boolean;
  /** Draws the artwork that serves as the record's label. */
  renderLabel: (size: number) => ReactNode;
}

const LABEL_SHARE = 0.345;
const GHOST_DASHES = [0, 1, 2, 3, 4, 5, 6, 7];

/** A record that turns with the audio, and moves the audio when it is turned. */
export function Turntable({ size, playing, renderLabel }: TurntableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const geometry = useMemo((): ScratchGeometry => ({ kind: 'record', radiusDp: size / 2 }), [size]);

  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${recordAngleDeg(playhead.positionMs.get())}deg` }],
  }));
  const ghostTurn = useAnimatedStyle(() => {
    const slipMs = playhead.slipMs.get();
    return {
      opacity: slipMs === null ? 0 : 1,
      transform: [{ rotate: `${recordAngleDeg(slipMs ?? 0)}deg` }],
    };
  });

  return (
    <ScratchSurface
      testID="turntable"
      label="Scratch the record"
      geometry={geometry}
      hint={'Turn it by hand.\nA second finger cuts.'}
      style={[styles.table, { width: size, height: size }]}
    >
      <Platter running={playing} />
      <MovingView style={[styles.hand, ghostTurn]}>
        <View style={[styles.marker, styles.ghost]}>
          {GHOST_DASHES.map((dash) => (
            <View key={dash} style={styles.dash} />
          ))}
        </View>
      </MovingView>
      <MovingView testID="turntable-marker" style={[styles.hand, turn]}>
        <View style={[styles.marker, styles.sticker]} />
      </MovingView>
      {/* With reduced motion the marker alone shows the angle. */}
      <MovingView style={[styles.label, !reducedMotion && turn]}>
        {renderLabel(Math.round(size * LABEL_SHARE))}
      </MovingView>
      <View style={styles.spindle} />
    </ScratchSurface>
  );
}

const styles = StyleSheet.create({
  table: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: glow(colors.action, 0.3, 32),
  },
  /** A sliver through the spindle, so that little is redrawn as it turns. */
  hand: { position: 'absolute', top: 0, bottom: 0, width: 5, alignItems: 'center' },
  marker: { position: 'absolute', top: '6%', height: '22%' },
  sticker: {
    width: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.active,
  },
  ghost: { width: 2, justifyContent: 'space-between' },
  dash: { height: '7%', backgroundColor: turntableColors.ghost },
  label: { borderRadius: radii.pill, overflow: 'hidden' },
  spindle: {
    position: 'absolute',
    width: '5.6%',
    height: '5.6%',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.black,
    backgroundColor: turntableColors.spindle,
  },
});
